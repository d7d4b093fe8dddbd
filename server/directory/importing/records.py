"""Validation of records, whichever file they come from."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from typing import Any

from rest_framework.serializers import Serializer, ValidationError

from directory.importing.errors import ErrorCollector
from directory.serializers import Record

type FieldPath = tuple[str, ...]

ENGLISH_PATH: FieldPath = ("translations", "en")


@dataclass(frozen=True)
class SourceRecord:
    """A record in the API's shape, and a function that names where a field is in its file."""

    data: Record
    locate_field: Callable[[FieldPath], str]


def validate_records(
    records: list[SourceRecord], serializer: Serializer[Any], errors: ErrorCollector
) -> list[SourceRecord]:
    """Returns the valid records with normalized data, and reports the others to `errors`."""
    valid_records = []
    for record in records:
        try:
            valid_records.append(replace(record, data=serializer.run_validation(record.data)))
        except ValidationError as error:
            for path, message in _flatten_errors(error.detail):
                errors.add_error(record.locate_field(path), message)
    return valid_records


def check_unique_ids(records: list[SourceRecord], errors: ErrorCollector) -> None:
    first_locations: dict[str, str] = {}
    for record in records:
        record_id = str(record.data.get("id") or "").strip()
        location = record.locate_field(("id",))
        if record_id in first_locations:
            errors.add_error(
                location, f"Duplicate id '{record_id}', first used at {first_locations[record_id]}."
            )
        elif record_id:
            first_locations[record_id] = location


def format_snake_case(path: FieldPath) -> str:
    """Turns `("source", "date")` into `source_date`, and `("sourcesDate",)` into `sources_date`."""
    return re.sub(r"(?=[A-Z])", "_", "_".join(path)).lower()


def _flatten_errors(detail: Any, path: FieldPath = ()) -> Iterator[tuple[FieldPath, str]]:
    """List indexes are left out of the paths, because a list is one cell of a CSV file."""
    if isinstance(detail, dict):
        for key, nested_detail in detail.items():
            is_field_name = isinstance(key, str) and key != "non_field_errors"
            yield from _flatten_errors(nested_detail, (*path, key) if is_field_name else path)
    elif isinstance(detail, list):
        for nested_detail in detail:
            yield from _flatten_errors(nested_detail, path)
    else:
        yield path, str(detail)
