"""Reads a CSV file as a spreadsheet saves it."""

import csv
import io
import re
from dataclasses import dataclass
from pathlib import Path

from directory.importing.errors import ContentError, ErrorCollector
from directory.importing.files import read_text_file
from directory.importing.records import ENGLISH_PATH, FieldPath, format_snake_case

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
# What a failed formula leaves in a cell, such as #N/A, #REF! or #¿NOMBRE?
FORMULA_ERROR = re.compile(r"#N/[AD]|#[¡¿]?[A-Z/0]+[!?]")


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
    values_by_row_number = {
        row_number: [value.replace("\N{NO-BREAK SPACE}", " ").strip() for value in values]
        for row_number, values in enumerate(reader, start=header_index + 2)
        if "".join(values).strip()
    }
    if not values_by_row_number:
        raise ContentError(f"{path.name}: The file has no data rows.")

    rows = []
    for row_number, values in values_by_row_number.items():
        row = CsvRow(path.name, row_number, dict(zip(header, values, strict=False)))
        with errors.collect_errors():
            _check_row(row, columns, surplus_values=values[len(header) :])
            rows.append(row)
    return rows


def _find_header_index(lines: list[str], columns: list[str]) -> int:
    """The header is the line that names the most `columns`; a title may precede it."""
    match_counts = [
        len(set(columns) & set(re.findall(r"\w+", line.lower())))
        for line in lines[:MAX_HEADER_LINE_NUMBER]
    ]
    return match_counts.index(max(match_counts))


def _check_header(header: list[str], columns: list[str], location: str) -> None:
    if missing_columns := [column for column in columns if column not in header]:
        raise ContentError(f"{location}: Missing columns: {', '.join(missing_columns)}.")
    if repeated_columns := [column for column in columns if header.count(column) > 1]:
        raise ContentError(f"{location}: Repeated columns: {', '.join(repeated_columns)}.")


def _check_row(row: CsvRow, columns: list[str], surplus_values: list[str]) -> None:
    if any(surplus_values) or any(column not in row.cells for column in columns):
        raise ContentError(
            f"{row.locate_field(())}: The cell count differs from the header's. "
            "Check for an unquoted delimiter or an unclosed quotation mark."
        )
    for column in columns:
        if FORMULA_ERROR.fullmatch(row.cells[column]):
            location = row.locate_field((column,))
            raise ContentError(f"{location}: {row.cells[column]} is a spreadsheet formula error.")
