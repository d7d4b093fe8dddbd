"""Reads a `directory.json` with the required fields only, or as the server publishes it."""

import json
from functools import partial
from pathlib import Path

from directory.hours.parsing import parse_hours
from directory.importing.errors import ContentError, ErrorCollector
from directory.importing.files import read_text_file
from directory.importing.records import FieldPath, SourceRecord
from directory.serializers import Record

DEFAULTS_BY_SECTION: dict[str, Record] = {
    "institutions": {
        "category": None,
        "locality": None,
        "lat": None,
        "lon": None,
        "phone": None,
        "phoneMenuOption": None,
        "phoneExtension": None,
        "hours": None,
        "openingPeriods": None,
        "source": None,
        "translations": {},
    },
    "topics": {
        "subtitle": None,
        "summary": None,
        "icon": None,
        "keywords": [],
        "sources": [],
        "sourcesDate": None,
        "protectionScopes": [],
        "relatedTopicIds": [],
        "translations": {},
    },
    "helplines": {
        "phoneMenuOption": None,
        "whatsapp": None,
        "hours": None,
        "source": None,
        "translations": {},
    },
}


def read_json_file(path: Path, errors: ErrorCollector) -> dict[str, list[SourceRecord]]:
    """Returns the records by section. Only `helplines` may be absent."""
    try:
        document = json.loads(read_text_file(path))
    except json.JSONDecodeError as error:
        location = f"{path.name}, line {error.lineno}, column {error.colno}"
        raise ContentError(f"{location}: Invalid JSON: {error.msg}.") from error
    if not isinstance(document, dict):
        raise ContentError(f"{path.name}: Expected an object with institutions and topics.")

    sections = {
        section: _read_section(document, section, path.name, errors)
        for section in DEFAULTS_BY_SECTION
        if section in document or section != "helplines"
    }
    for institution in sections["institutions"]:
        _derive_opening_periods(institution, errors)
    return sections


def _read_section(
    document: Record, section: str, file_name: str, errors: ErrorCollector
) -> list[SourceRecord]:
    items = document.get(section)
    if not isinstance(items, list) or not items:
        errors.add_error(f"{file_name}, {section}", "Expected a non-empty array.")
        return []

    records = []
    for index, item in enumerate(items):
        location = f"{file_name}, {section}[{index}]"
        if isinstance(item, dict):
            values = {name: value for name, value in item.items() if value not in ("", None)}
            data = DEFAULTS_BY_SECTION[section] | values
            records.append(SourceRecord(data, partial(_locate_field, location)))
        else:
            errors.add_error(location, "Expected an object.")
    return records


def _derive_opening_periods(institution: SourceRecord, errors: ErrorCollector) -> None:
    """`hours` is free text in this format, so text that does not parse is not an error."""
    try:
        periods = parse_hours(str(institution.data["hours"]))
    except ValueError:
        return
    if institution.data["openingPeriods"] not in (None, periods):
        message = "The periods contradict hours. Remove openingPeriods to derive them from hours."
        errors.add_error(institution.locate_field(("openingPeriods",)), message)
    institution.data["openingPeriods"] = periods


def _locate_field(record_location: str, path: FieldPath) -> str:
    return ".".join((record_location, *path))
