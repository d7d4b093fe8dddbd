import pytest

from routing.tests.synthetic_city import get_corner

pytestmark = pytest.mark.usefixtures("city")


def test_answers_with_the_match_and_its_alternatives(client):
    response = client.get("/geocode", {"q": "cra 24 con 18"})

    assert response.json() == {
        **get_corner(18, 24)._asdict(),
        "label": "Carrera 24 con Calle 18",
        "precision": "intersection",
        "alternatives": [
            {
                **get_corner(-18, 24)._asdict(),
                "label": "Carrera 24 con Calle 18 Sur",
                "precision": "intersection",
            }
        ],
    }


def test_answers_404_for_unmatched_text(client):
    response = client.get("/geocode", {"q": "asdfgh"})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("value", [[], "", "  ", "a" * 201, "calle\0 26", ["suba", "bosa"]])
def test_answers_400_naming_the_invalid_parameter(client, value):
    response = client.get("/geocode", {"q": value})

    assert response.status_code == 400
    assert "'q'" in response.json()["message"]


@pytest.mark.parametrize("text", ["kennedy", "asdfgh", ""])
def test_forbids_caching(client, text):
    assert client.get("/geocode", {"q": text})["Cache-Control"] == "no-store"


def test_finds_a_mapped_address_with_one_query(client, django_assert_num_queries):
    with django_assert_num_queries(1):
        client.get("/geocode", {"q": "cra 24 # 18-90 sur apto 301"})
