import pytest

from directory.tests.sample_content import list_errors, load_institution, write_institutions


def test_hours_give_the_opening_periods(content_directory):
    write_institutions(content_directory, {"hours": "SABADOS 8AM - 1PM"})

    institution = load_institution(content_directory)
    assert institution["openingPeriods"] == [{"days": ["sat"], "opens": "08:00", "closes": "13:00"}]


def test_hours_are_formatted_in_both_languages(content_directory):
    write_institutions(content_directory, {"hours": "SABADOS 8AM - 1PM"})

    institution = load_institution(content_directory)
    assert institution["hours"] == "Sábado, 8:00 a.m. a 1:00 p.m."
    assert institution["translations"]["en"]["hours"] == "Saturday, 8:00 a.m. to 1:00 p.m."


def test_a_row_adds_services_to_those_of_its_category(content_directory):
    write_institutions(content_directory, {"services": "Abogada, gratis", "services_en": "Lawyer"})

    institution = load_institution(content_directory)
    assert institution["services"] == ["Protección", "Abogada, gratis"]
    assert institution["translations"]["en"]["services"] == ["Protection", "Lawyer"]


@pytest.mark.parametrize(
    ("columns", "fields"),
    [
        (["lat", "lon"], ["lat", "lon"]),
        (["hours"], ["hours", "openingPeriods"]),
        (["phone", "phone_extension"], ["phone", "phoneExtension"]),
        (["source_name", "source_date"], ["source"]),
    ],
)
def test_an_empty_cell_is_null(content_directory, columns, fields):
    write_institutions(content_directory, dict.fromkeys(columns, ""))

    institution = load_institution(content_directory)
    assert {field: institution[field] for field in fields} == dict.fromkeys(fields)


@pytest.mark.parametrize(
    ("column", "value", "expected_cause"),
    [
        ("name", "", "may not be blank"),
        ("name", "Casa Refugio Norte", "confidential"),
        ("address", "#¡REF!", "formula error"),
        ("purposes", "protection | legal", "Unknown purpose 'legal'"),
        ("purposes", "", "Required unless category is cai or police_station"),
        ("category", "hospital", "Unknown category 'hospital'"),
        ("lat", "6.2442", "outside Bogotá"),
        ("lon", "74.103308", "outside Bogotá"),
        ("lat", "4.584.352", "thousands separators"),
        ("lat", "NaN", "Expected decimal degrees"),
        ("lat", "", "both lat and lon"),
        ("phone", "6,01E+09", "scientific notation"),
        ("phone_extension", "67760-67763", "1 to 6 digits"),
        ("hours", "por la mañana", "Cannot parse"),
        ("services_en", "Lawyer", "services has 0 item(s)"),
        ("source_date", "01/02/2024", "ambiguous"),
        ("source_date", "2024-02-30", "invalid"),
        ("source_name", "", "may not be blank"),
    ],
)
def test_an_invalid_cell_is_located_with_its_cause(
    content_directory, column, value, expected_cause
):
    write_institutions(content_directory, {column: value})

    [error] = list_errors(content_directory)
    assert error.startswith(f"institutions.csv, row 2, column {column}: ")
    assert expected_cause in error


def test_names_swapped_coordinates(content_directory):
    write_institutions(content_directory, {"lat": "-74.103308", "lon": "4.584352"})

    assert "lat and lon are swapped" in list_errors(content_directory)[0]


def test_a_duplicate_id_names_both_rows(content_directory):
    write_institutions(content_directory, {"id": "bosa"}, {"id": "Bosa"})

    assert list_errors(content_directory) == [
        "institutions.csv, row 3, column id: "
        "Duplicate id 'bosa', first used at institutions.csv, row 2, column id."
    ]


def test_lists_every_error_in_one_run(content_directory):
    write_institutions(content_directory, {"lat": "1", "phone": "12", "hours": "?"}, {"name": ""})

    assert {error.split(":")[0] for error in list_errors(content_directory)} == {
        "institutions.csv, row 2, column lat",
        "institutions.csv, row 2, column phone",
        "institutions.csv, row 2, column hours",
        "institutions.csv, row 3, column name",
    }
