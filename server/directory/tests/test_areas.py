import pytest

from directory.importing.loader import load_content
from directory.tests.sample_content import AREA_ROW, list_errors, write_csv

BARRIO_ROW = AREA_ROW | {"name": "Venecia", "kind": "upz"}


def write_barrio(content_directory, **cells):
    write_csv(content_directory / "neighborhoods.csv", [AREA_ROW, BARRIO_ROW | cells])


@pytest.mark.parametrize(
    ("column", "value", "expected_value"), [("lat", "4,59", 4.59), ("kind", "UPZ", "upz")]
)
def test_normalizes_a_cell(content_directory, column, value, expected_value):
    write_barrio(content_directory, **{column: value})

    assert load_content(content_directory).areas[1][column] == expected_value


@pytest.mark.parametrize(
    ("column", "value", "expected_cause"),
    [
        ("name", "", "may not be blank"),
        ("name", "La", "other than an article"),
        ("kind", "town", "Expected one of locality, upz"),
        ("locality", "tunjuelito", "Unknown locality 'tunjuelito'"),
        ("lat", "nan", "Expected decimal degrees"),
        ("lon", "74.151", "outside Bogotá"),
    ],
)
def test_an_invalid_cell_is_located_with_its_cause(
    content_directory, column, value, expected_cause
):
    write_barrio(content_directory, **{column: value})

    [error] = list_errors(content_directory)
    assert error.startswith(f"neighborhoods.csv, row 3, column {column}: ")
    assert expected_cause in error
