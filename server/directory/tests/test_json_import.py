import pytest

from directory.document import compute_version
from directory.importing.loader import load_content
from directory.tests.sample_content import list_errors, load_institution, write_json

INSTITUTION = {
    "id": "comisaria-1",
    "name": "Comisaría de Familia",
    "purposes": ["protection"],
    "address": "Calle 63 # 9-76",
    "lat": 4.65,
    "lon": -74.06,
    "phone": "(601) 380 8400",
    "hours": "24 horas",
    "services": ["Medidas de protección"],
    "locality": None,
}
TOPIC = {"id": "report", "title": "Denunciar", "body": "Llama al 122.", "purposes": [], "order": 1}
MINIMAL_DIRECTORY = {
    "version": "1",
    "updatedAt": "2027-01-01T00:00:00Z",
    "institutions": [INSTITUTION],
    "topics": [TOPIC],
}


@pytest.fixture
def json_path(tmp_path):
    return tmp_path / "directory.json"


def write_institution(json_path, **fields):
    return write_json(json_path, MINIMAL_DIRECTORY | {"institutions": [INSTITUTION | fields]})


def test_the_minimal_format_gets_dialable_phones(json_path):
    assert load_institution(write_institution(json_path))["phone"] == "6013808400"


def test_the_minimal_format_gets_the_default_helplines(json_path):
    assert load_content(write_institution(json_path)).directory.helplines[0]["phone"] == "123"


def test_derives_opening_periods_from_recognized_hours(json_path):
    institution = load_institution(write_institution(json_path, hours="lunes 24 horas"))

    assert institution["openingPeriods"] == [{"days": ["mon"], "opens": "00:00", "closes": "24:00"}]


def test_unrecognized_hours_stay_text_without_periods(json_path):
    institution = load_institution(write_institution(json_path, hours="Con cita previa"))

    assert (institution["hours"], institution["openingPeriods"]) == ("Con cita previa", None)


def test_rejects_periods_that_contradict_the_hours(json_path):
    periods = [{"days": ["mon"], "opens": "07:00", "closes": "16:00"}]

    [error] = list_errors(write_institution(json_path, openingPeriods=periods))
    assert "The periods contradict hours" in error


def test_a_published_file_imports_to_the_same_version(json_path, published_directory):
    content = load_content(write_json(json_path, published_directory))

    assert compute_version(content.directory) == published_directory["version"]


def test_locates_an_invalid_field(json_path):
    [error] = list_errors(write_institution(json_path, purposes=["legal"]))

    assert error.startswith("directory.json, institutions[0].purposes: Unknown purpose 'legal'")


@pytest.mark.parametrize("section", ["institutions", "topics", "helplines"])
def test_rejects_an_empty_section(json_path, section):
    write_json(json_path, MINIMAL_DIRECTORY | {section: []})

    assert list_errors(json_path) == [f"directory.json, {section}: Expected a non-empty array."]


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ('{"topics": [', "line 1, column 13: Invalid JSON"),
        ("<html></html>", "Invalid JSON"),
        ("[]", "Expected an object"),
    ],
)
def test_rejects_a_file_that_is_not_a_json_object(json_path, text, expected_cause):
    json_path.write_text(text)

    [error] = list_errors(json_path)
    assert expected_cause in error
