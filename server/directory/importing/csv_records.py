"""Converts the maintainer's CSV files to records in the API's shape."""

from dataclasses import dataclass
from pathlib import Path

from directory.hours.formatting import ENGLISH, SPANISH, format_hours
from directory.hours.parsing import parse_hours
from directory.hours.periods import OpeningPeriod
from directory.importing.cells import (
    normalize_dates,
    normalize_decimal,
    split_identifiers,
    split_sentences,
)
from directory.importing.csv_table import CsvRow, read_csv_table
from directory.importing.errors import ErrorCollector
from directory.importing.records import SourceRecord, check_unique_ids
from directory.serializers import Record

CATEGORY_COLUMNS = ["id", "services", "services_en"]
SHARED_COLUMNS = ["id", "name", "phone", "phone_menu_option", "hours", "source_name", "source_date"]
INSTITUTION_COLUMNS = [
    *SHARED_COLUMNS,
    "category",
    "purposes",
    "address",
    "locality",
    "lat",
    "lon",
    "phone_extension",
    "services",
    "services_en",
]
HELPLINE_COLUMNS = [
    *SHARED_COLUMNS,
    "order",
    "name_en",
    "description",
    "description_en",
    "whatsapp",
]
# The app lists these under a filter of their own, and every other institution by its purposes.
POLICE_CATEGORIES = ["cai", "police_station"]


@dataclass(frozen=True)
class Service:
    spanish: str
    english: str


def read_institutions(content_directory: Path, errors: ErrorCollector) -> list[SourceRecord]:
    services_by_category = _read_categories(content_directory / "categories.csv", errors)
    rows = read_csv_table(content_directory / "institutions.csv", INSTITUTION_COLUMNS, errors)

    records = []
    for row, source in zip(rows, _read_sources(rows), strict=True):
        cells = row.cells
        category = cells["category"].lower()
        # An unreadable categories.csv is one error, not one per institution.
        if category and services_by_category and category not in services_by_category:
            message = f"Unknown category '{category}'. Expected an id from categories.csv."
            errors.add_error(row.locate_field(("category",)), message)
        purposes = split_identifiers(cells["purposes"])
        if not purposes and category not in POLICE_CATEGORIES:
            message = f"Required unless category is {' or '.join(POLICE_CATEGORIES)}."
            errors.add_error(row.locate_field(("purposes",)), message)
        services = services_by_category.get(category, []) + _read_services(row, errors)
        periods = _read_opening_periods(row, errors)
        institution = {
            "id": cells["id"].lower(),
            "name": cells["name"],
            "category": category or None,
            "purposes": purposes,
            "address": cells["address"],
            "locality": cells["locality"] or None,
            "lat": normalize_decimal(cells["lat"]),
            "lon": normalize_decimal(cells["lon"]),
            "phone": cells["phone"] or None,
            "phoneMenuOption": cells["phone_menu_option"] or None,
            "phoneExtension": cells["phone_extension"] or None,
            "hours": periods and format_hours(periods, SPANISH),
            "openingPeriods": periods,
            "services": [service.spanish for service in services],
            "source": source,
            "translations": {
                "en": {
                    "hours": periods and format_hours(periods, ENGLISH),
                    "services": [service.english for service in services],
                }
            },
        }
        records.append(SourceRecord(institution, row.locate_field))
    return records


def read_helplines(content_directory: Path, errors: ErrorCollector) -> list[SourceRecord]:
    rows = read_csv_table(content_directory / "helplines.csv", HELPLINE_COLUMNS, errors)

    records = []
    for row, source in zip(rows, _read_sources(rows), strict=True):
        cells = row.cells
        periods = _read_opening_periods(row, errors)
        helpline = {
            "id": cells["id"].lower(),
            "order": cells["order"],
            "name": cells["name"],
            "description": cells["description"],
            "phone": cells["phone"],
            "phoneMenuOption": cells["phone_menu_option"] or None,
            "whatsapp": cells["whatsapp"] or None,
            "hours": periods and format_hours(periods, SPANISH),
            "source": source,
            "translations": {
                "en": {
                    "name": cells["name_en"],
                    "description": cells["description_en"],
                    "hours": periods and format_hours(periods, ENGLISH),
                }
            },
        }
        records.append(SourceRecord(helpline, row.locate_field))
    return records


def _read_categories(path: Path, errors: ErrorCollector) -> dict[str, list[Service]]:
    categories = [
        SourceRecord(
            {"id": row.cells["id"].lower(), "services": _read_services(row, errors)},
            row.locate_field,
        )
        for row in read_csv_table(path, CATEGORY_COLUMNS, errors)
    ]
    check_unique_ids(categories, errors)
    return {category.data["id"]: category.data["services"] for category in categories}


def _read_services(row: CsvRow, errors: ErrorCollector) -> list[Service]:
    spanish = split_sentences(row.cells["services"])
    english = split_sentences(row.cells["services_en"])
    if len(spanish) != len(english):
        message = f"services has {len(spanish)} item(s) but services_en has {len(english)}."
        errors.add_error(row.locate_field(("services_en",)), message)
        return []
    return [Service(*texts) for texts in zip(spanish, english, strict=True)]


def _read_opening_periods(row: CsvRow, errors: ErrorCollector) -> list[OpeningPeriod] | None:
    if not row.cells["hours"]:
        return None
    try:
        return parse_hours(row.cells["hours"])
    except ValueError as error:
        errors.add_error(row.locate_field(("hours",)), str(error))
        return None


def _read_sources(rows: list[CsvRow]) -> list[Record | None]:
    names = [row.cells["source_name"] for row in rows]
    dates = normalize_dates([row.cells["source_date"] for row in rows])
    return [
        {"name": name, "date": date} if name or date else None
        for name, date in zip(names, dates, strict=True)
    ]
