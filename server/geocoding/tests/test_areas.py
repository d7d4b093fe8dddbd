from geocoding.areas import replace_areas
from geocoding.models import Area

ROW = {"name": "Timiza", "kind": "upz", "locality": "Kennedy", "lat": 4.616, "lon": -74.151}


def test_replaces_the_previous_areas(areas):
    replace_areas([ROW])

    assert [area.name for area in Area.objects.all()] == ["Timiza"]


def test_finds_an_area_before_any_geodata_import(client, areas):
    assert client.get("/geocode", {"q": "kennedy"}).json()["precision"] == "area"


def test_answers_503_for_a_grid_address_before_any_geodata_import(client, areas):
    response = client.get("/geocode", {"q": "cra 24 # 18-90 sur"})

    assert (response.status_code, response.json()["code"]) == (503, "geodata_unavailable")


def test_answers_404_for_unmatched_text_before_any_geodata_import(client, areas):
    assert client.get("/geocode", {"q": "asdfgh"}).status_code == 404
