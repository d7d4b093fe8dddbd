import pytest

from geocoding.geocoder import geocode_address
from geocoding.results import Precision
from geocoding.tests.matches import get_labels, measure_error_m
from routing.tests.synthetic_city import get_corner

pytestmark = pytest.mark.usefixtures("city")

TOLERANCE_M = 20


@pytest.mark.parametrize(
    ("text", "expected_calle", "expected_carrera"),
    [
        ("calle 26 # 5-55", 26, 5.5),
        ("carrera 24 # 18-55", 18.5, 24),
        ("carrera 24 # 18-55 sur", -18.5, 24),
        ("calle 9 # 2-55 este", 9, -2.5),
    ],
)
def test_moves_by_the_plate_towards_higher_numbers(text, expected_calle, expected_carrera):
    assert measure_error_m(geocode_address(text)[0], expected_calle, expected_carrera) < TOLERANCE_M


def test_puts_even_plates_north_of_a_calle_and_odd_plates_south():
    even, odd = geocode_address("calle 26 # 5-54")[0], geocode_address("calle 26 # 5-55")[0]

    assert odd.lat < get_corner(26, 5).lat < even.lat


def test_reports_a_mapped_corner_as_an_intersection():
    assert geocode_address("calle 26 con carrera 5")[0].precision is Precision.INTERSECTION


def test_interpolates_an_unmapped_cross_street():
    match = geocode_address("calle 26 con carrera 5b")[0]

    assert match.precision is Precision.INTERPOLATED
    assert measure_error_m(match, 26, 5.5) < TOLERANCE_M


def test_interpolates_when_neither_street_is_mapped():
    assert measure_error_m(geocode_address("calle 26b con carrera 5b")[0], 26.5, 5.5) < TOLERANCE_M


def test_distinguishes_a_diagonal_from_the_calle_of_its_number():
    assert measure_error_m(geocode_address("dg 25 con 20")[0], 25.5, 20) < TOLERANCE_M


def test_uses_the_calle_when_the_diagonal_does_not_exist():
    assert measure_error_m(geocode_address("dg 28 con 20")[0], 28, 20) < TOLERANCE_M


def test_reads_a_bare_number_as_the_avenue_of_that_number():
    assert get_labels("la séptima con 24")[0] == "Carrera 7 con Calle 24"


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("av caracas # 5-20", "Avenida Caracas # 5-20"),
        ("karakas con 5", "Avenida Caracas con Calle 5"),
        ("calle 26 con cali", "Calle 26 con Avenida Ciudad de Cali"),
        ("caracas con 1 de mayo", "Avenida Caracas con Avenida Primero de Mayo"),
    ],
)
def test_finds_an_avenue_by_name(text, expected_label):
    assert get_labels(text)[0] == expected_label


def test_takes_sur_from_the_avenue_name():
    assert measure_error_m(geocode_address("primero de mayo con 10")[0], -15, 10) < TOLERANCE_M


def test_interpolates_an_unmapped_section_of_an_avenue():
    assert measure_error_m(geocode_address("caracas con 16")[0], 16, 14) < TOLERANCE_M


def test_offers_sur_as_an_alternative_when_both_addresses_exist():
    assert get_labels("cra 24 # 18-90") == ["Carrera 24 # 18-90", "Carrera 24 # 18-90 Sur"]


@pytest.mark.parametrize("text", ["cra 24 # 18-90 sur", "cra 24 # 18-90 norte", "cra 24 # 28-90"])
def test_offers_no_alternative_for_an_unambiguous_address(text):
    assert len(geocode_address(text)) == 1


def test_adds_sur_when_the_address_exists_only_in_the_south():
    assert get_labels("calle 55 # 42n-10") == ["Calle 55 Sur # 42N-10"]


@pytest.mark.parametrize(
    "text",
    ["cra 24 # 18-90 kenedy", "cra 24 18 90 apto 3 barrio patio bonito", "Kennedy, cra 24 18-90"],
)
def test_resolves_an_omitted_sur_from_the_area_name(text):
    assert get_labels(text) == ["Carrera 24 # 18-90 Sur"]


def test_keeps_a_typed_sur_despite_a_conflicting_area_name():
    assert get_labels("cra 24 # 18-90 sur usaquén") == ["Carrera 24 # 18-90 Sur"]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("cra 42 n 55 10 sur", "Carrera 42N # 55-10 Sur"),
        ("cra 24 n 18 90 sur", "Carrera 24 # 18-90 Sur"),
        ("cl 18 s # 24-05", "Calle 18 Sur # 24-05"),
    ],
)
def test_resolves_an_initial_by_the_streets_that_exist(text, expected_label):
    assert get_labels(text) == [expected_label]


def test_finds_an_address_in_the_former_numbering_of_usme():
    [match] = geocode_address("carrera 1 con 76 sur")

    assert match.label == "Carrera 1 con Calle 76 Sur (nomenclatura antigua)"
    assert measure_error_m(match, -76, 14) < TOLERANCE_M


@pytest.mark.parametrize("text", ["cra 7 # 13-20 Soacha", "calle 10 # 4-20, Medellín, Colombia"])
def test_rejects_an_address_in_another_town(text):
    assert geocode_address(text) == []


def test_ignores_streets_outside_the_perimeter():
    assert geocode_address("calle 70 # 80-10") == []


def test_ignores_a_mislabelled_street():
    assert geocode_address("calle 95 # 4-10") == []


@pytest.mark.parametrize("text", ["calle 300 # 10-10", "calle 26 con calle 28", "xyz con abc"])
def test_rejects_an_impossible_address(text):
    assert geocode_address(text) == []
