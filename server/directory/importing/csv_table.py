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

    A file that is unreadable or has malformed rows is reported to `errors` and gives no rows, so
    that references to its rows cause no further errors.
    """
    with errors.collect_errors():
        return _read_rows(path, columns)
    return []


def _read_rows(path: Path, columns: list[str]) -> list[CsvRow]:
    (header_row_number, names), *data_rows = _parse_file(path, columns)
    header = ["_".join(name.lower().split()) for name in names]
    _check_header(header, columns, location=f"{path.name}, row {header_row_number}")
    if not data_rows:
        raise ContentError(f"{path.name}: The file has no data rows.")

    rows = []
    row_errors = ErrorCollector()
    for row_number, values in data_rows:
        row = CsvRow(path.name, row_number, dict(zip(header, values, strict=False)))
        with row_errors.collect_errors():
            _check_row(row, columns, surplus_values=values[len(header) :])
        rows.append(row)
    row_errors.raise_errors()
    return rows


def _parse_file(path: Path, columns: list[str]) -> list[tuple[int, list[str]]]:
    """Returns the number and the values of each non-empty row, starting with the header."""
    lines = list(io.StringIO(read_text_file(path)))
    if not lines:
        raise ContentError(f"{path.name}: The file is empty.")
    header_index = _find_header_index(lines, columns)
    if header_index is None:
        raise ContentError(f"{path.name}: No header row. Expected {', '.join(columns)}.")

    rows = []
    row_number = header_index + 1
    try:
        delimiter = csv.Sniffer().sniff(lines[header_index], DELIMITERS).delimiter
        # Without `strict`, an unclosed quotation mark makes the remaining rows one cell.
        for raw_values in csv.reader(
            lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
        ):
            values = [value.replace("\N{NO-BREAK SPACE}", " ").strip() for value in raw_values]
            if any(values):
                rows.append((row_number, values))
            row_number += 1
    except csv.Error as error:
        raise ContentError(
            f"{path.name}, row {row_number}: Malformed CSV: {error}. "
            "Check the row's quotation marks and delimiters."
        ) from error
    return rows


def _find_header_index(lines: list[str], columns: list[str]) -> int | None:
    """The header is the line that names the most `columns`; a title may precede it."""
    match_counts = [
        len(set(columns) & set(re.findall(r"\w+", line.lower())))
        for line in lines[:MAX_HEADER_LINE_NUMBER]
    ]
    return match_counts.index(max(match_counts)) if any(match_counts) else None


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
