"""Reads a CSV file as a spreadsheet saves it."""

import csv
import io
import re
from dataclasses import dataclass
from itertools import zip_longest
from pathlib import Path

from directory.importing.errors import ContentError, ErrorCollector
from directory.importing.files import read_text_file
from directory.importing.records import ENGLISH_PATH, FieldPath, format_snake_case

DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 20


@dataclass(frozen=True)
class CsvRow:
    file_name: str
    row_number: int  # As a spreadsheet shows it.
    cells: dict[str, str]

    def locate_field(self, path: FieldPath) -> str:
        is_english = path[:2] == ENGLISH_PATH
        column = format_snake_case((*path[2:], "en") if is_english else path)
        location = f"{self.file_name}, row {self.row_number}"
        return f"{location}, column {column}" if column else location


def read_csv_table(path: Path, columns: list[str], errors: ErrorCollector) -> list[CsvRow]:
    """Returns the non-empty rows below the header. Columns other than `columns` are ignored.

    A malformed row is reported to `errors` and omitted. An unreadable file gives no rows.
    """
    rows: list[CsvRow] = []
    with errors.collect_errors():
        try:
            rows = _read_rows(path, columns, errors)
        except csv.Error as error:
            errors.add_error(path.name, f"Malformed CSV: {error}.")
    return rows


def _read_rows(path: Path, columns: list[str], errors: ErrorCollector) -> list[CsvRow]:
    lines = list(io.StringIO(read_text_file(path)))
    if not lines:
        raise ContentError(f"{path.name}: The file is empty.")
    header_index = _find_header_index(lines, columns)
    delimiter = csv.Sniffer().sniff(lines[header_index], DELIMITERS).delimiter
    reader = csv.reader(lines[header_index:], delimiter=delimiter, skipinitialspace=True)

    header = ["_".join(name.lower().split()) for name in next(reader)]
    _check_header(header, columns, location=f"{path.name}, row {header_index + 1}")
    min_cell_count = max(header.index(column) for column in columns) + 1

    rows = []
    for row_number, raw_values in enumerate(reader, start=header_index + 2):
        values = [value.strip() for value in raw_values]
        if not any(values):
            continue
        cells = list(zip_longest(header, values, fillvalue=""))
        has_surplus_cell = any(value and not name for name, value in cells[min_cell_count:])
        if len(values) < min_cell_count or has_surplus_cell:
            errors.add_error(
                f"{path.name}, row {row_number}",
                f"The row's {len(values)} cells do not match the header. "
                f"Check for an unquoted {delimiter!r} or an unclosed quotation mark.",
            )
        else:
            rows.append(CsvRow(path.name, row_number, dict(cells)))
    if not rows:
        raise ContentError(f"{path.name}: The file has no data rows.")
    return rows


def _find_header_index(lines: list[str], columns: list[str]) -> int:
    """The header is the line that names the most `columns`; a title may precede it."""
    match_counts = [
        len(set(columns) & set(re.findall(r"\w+", line.lower())))
        for line in lines[:MAX_HEADER_LINE]
    ]
    return match_counts.index(max(match_counts))


def _check_header(header: list[str], columns: list[str], location: str) -> None:
    if missing_columns := [column for column in columns if column not in header]:
        raise ContentError(f"{location}: Missing columns: {', '.join(missing_columns)}.")
    if repeated_columns := [column for column in columns if header.count(column) > 1]:
        raise ContentError(f"{location}: Repeated columns: {', '.join(repeated_columns)}.")
