import pytest

from geocoding.geocoder import geocode_address
from geocoding.tests.matches import get_labels

pytestmark = pytest.mark.usefixtures("city")


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("kenedy", "Localidad de Kennedy"),
        ("USAKEN", "Localidad de Usaquén"),
        ("localidad de cuidad bolibar", "Localidad de Ciudad Bolívar"),
        ("vivo en el barrio patio bonito, Bogotá", "Barrio Patio Bonito, Kennedy"),
        ("patiobonito", "Barrio Patio Bonito, Kennedy"),
        ("patio bonto", "Barrio Patio Bonito, Kennedy"),
        ("patio bonito II sector", "Barrio Patio Bonito, Kennedy"),
        ("20 de julio", "Barrio Veinte de Julio, San Cristóbal"),
        ("el recreo", "Barrio Ciudadela el Recreo, Bosa"),
    ],
)
def test_finds_an_area_by_each_spelling(text, expected_label):
    assert get_labels(text) == [expected_label]


def test_lists_each_barrio_of_a_repeated_name_with_the_rural_one_last():
    assert get_labels("la esperanza") == [
        "Barrio La Esperanza, Usaquén",
        "Barrio La Esperanza, Kennedy",
        "Barrio La Esperanza, Sumapaz",
    ]


@pytest.mark.parametrize("text", ["la esperanza, kenedy", "kennedy la esperanza"])
def test_resolves_a_repeated_name_by_its_locality(text):
    assert get_labels(text) == ["Barrio La Esperanza, Kennedy"]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("heroes", "Estación Héroes, TransMilenio"),
        ("estación de transmilenio ricaute", "Estación Ricaurte, TransMilenio"),
        ("portal del sur", "Portal Sur, TransMilenio"),
    ],
)
def test_finds_a_station(text, expected_label):
    assert get_labels(text) == [expected_label]


@pytest.mark.parametrize(
    "text",
    ["asdfgh", "mi casa", "hospital", "sur", "barrio", "bogotá", "carrera 7", "20", "😀", "%"],
)
def test_finds_nothing_for_random_text_or_a_generic_word(text):
    assert geocode_address(text) == []
