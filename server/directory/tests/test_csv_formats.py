import unicodedata

import pytest

from directory.importing.cells import normalize_dates
from directory.tests.sample_content import (
    INSTITUTION_ROW,
    format_csv,
    list_errors,
    load_institution,
)

CLEAN_CSV = format_csv([INSTITUTION_ROW])
EXCEL_ROW = INSTITUTION_ROW | {"lat": "4,584352", "lon": "-74,103308", "source_date": "14/11/2023"}
EXCEL_CSV = f"Directorio, enero de 2027;;;\n;;;\n{format_csv([EXCEL_ROW], ';')};;;\n"
UPPERCASE_VALUES = {
    "id": "Comisaria-1",
    "category": "COMISARIA_FAMILIA",
    "purposes": "Protection; JUSTICE",
}

EQUIVALENT_FILES = {
    "colombian excel": EXCEL_CSV.replace("\n", "\r\n").encode("cp1252"),
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "unicode text": format_csv([INSTITUTION_ROW], "\t").encode("utf-16"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_CSV).encode(),
    "empty rows": CLEAN_CSV.replace("\n", "\n\n").encode(),
    "uppercase header": format_csv(
        [{name.upper(): value for name, value in INSTITUTION_ROW.items()}]
    ).encode(),
    "uppercase values": format_csv([INSTITUTION_ROW | UPPERCASE_VALUES]).encode(),
    "reordered columns": format_csv([dict(reversed(INSTITUTION_ROW.items()))]).encode(),
    "extra column": format_csv([INSTITUTION_ROW | {"notas": "Llamar el lunes"}]).encode(),
}
UNREADABLE_FILES = {
    "The file is empty": b"",
    "No header row": CLEAN_CSV.splitlines()[1].encode(),
    "no data rows": CLEAN_CSV.splitlines()[0].encode(),
    "row 1: Missing columns: address": CLEAN_CSV.replace("address", "direccion").encode(),
    "row 1: Repeated columns: phone": format_csv([INSTITUTION_ROW | {"Phone": "123"}]).encode(),
    "row 2: The cell count differs": CLEAN_CSV.replace('"', "").encode(),
    "Not a text file": b"PK\x03\x04\x14\x00\x06\x00",
    "the limit is 5 MB": CLEAN_CSV.encode().ljust(5_000_001),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_a_file_saved_by_a_spreadsheet_equals_the_clean_file(content_directory, variant):
    expected = load_institution(content_directory)
    (content_directory / "institutions.csv").write_bytes(EQUIVALENT_FILES[variant])

    assert load_institution(content_directory) == expected


@pytest.mark.parametrize("expected_cause", UNREADABLE_FILES)
def test_an_unreadable_file_gives_one_error_with_the_cause(content_directory, expected_cause):
    (content_directory / "institutions.csv").write_bytes(UNREADABLE_FILES[expected_cause])

    [error] = list_errors(content_directory)
    assert error.startswith("institutions.csv")
    assert expected_cause in error


@pytest.mark.parametrize("file_name", ["categories.csv", "helplines.csv", "institutions.csv"])
def test_a_missing_file_gives_one_error(content_directory, file_name):
    (content_directory / file_name).unlink()

    assert list_errors(content_directory) == [f"{content_directory / file_name}: No such file."]


def test_an_unclosed_quotation_mark_does_not_drop_the_following_rows(content_directory):
    header, row = CLEAN_CSV.splitlines()
    text = f'{header},notas\n{row},"Llamar el lunes\n{row}\n'
    (content_directory / "institutions.csv").write_bytes(text.encode())

    [error] = list_errors(content_directory)
    assert error.startswith("institutions.csv, row 2: Malformed CSV")


def test_a_malformed_helpline_row_causes_no_topic_errors(content_directory):
    path = content_directory / "helplines.csv"
    path.write_bytes(path.read_bytes().replace(b"linea-123,", b"#REF!,"))

    [error] = list_errors(content_directory)
    assert "column id: #REF! is a spreadsheet formula error" in error


def test_row_numbers_count_the_title_and_empty_rows(content_directory):
    (content_directory / "institutions.csv").write_bytes(EXCEL_CSV.replace("601", "").encode())

    [error] = list_errors(content_directory)
    assert error.startswith("institutions.csv, row 4, column phone:")


@pytest.mark.parametrize(
    ("other_cell", "expected_date"), [("30/06/2025", "2027-02-03"), ("06/30/2025", "2027-03-02")]
)
def test_infers_the_order_of_day_and_month_from_the_column(other_cell, expected_date):
    assert normalize_dates(["3/02/2027", other_cell]) == [expected_date, "2025-06-30"]


def test_restores_a_month_that_excel_rewrote():
    assert normalize_dates(["jul-25", "sept-26"]) == ["2025-07", "2026-09"]


@pytest.mark.parametrize(
    "damaged_bytes", ["ñ".encode("cp1252"), "\N{REPLACEMENT CHARACTER}".encode()]
)
def test_rejects_mixed_encodings_and_lost_characters(content_directory, damaged_bytes):
    damaged_csv = CLEAN_CSV.encode().replace("ñ".encode(), damaged_bytes)
    (content_directory / "institutions.csv").write_bytes(damaged_csv)

    [error] = list_errors(content_directory)
    assert error.startswith("institutions.csv, line 2:")
    assert "wrong encoding" in error


@pytest.mark.parametrize("encoding", ["cp850", "mac_roman"])
def test_rejects_the_ms_dos_and_macintosh_encodings(content_directory, encoding):
    text = format_csv([INSTITUTION_ROW | {"name": "Comisaría de Familia Engativá y Fontibón"}])
    (content_directory / "institutions.csv").write_bytes(text.encode(encoding))

    [error] = list_errors(content_directory)
    assert "wrong encoding" in error
