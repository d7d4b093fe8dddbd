import pytest
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from routing.serializers import CoordinateField

VALID_QUERY = {"from": "4.601,-74.081", "to": "4.604,-74.084", "mode": "walk"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("from", []),
        ("to", []),
        ("mode", []),
        ("from", ""),
        ("from", "4.6"),
        ("from", "4,6,-74,1"),
        ("from", "nan,-74.1"),
        ("to", "4.6,inf"),
        ("to", "91,-74.1"),
        ("to", "4.6,-181"),
        ("to", "4.6,-74.1\0"),
        pytest.param("to", "4.6,-74." + "1" * 300, id="over-long"),
        ("to", ["4.6,-74.1", "4.7,-74.1"]),
        ("mode", "bicycle"),
        ("language", "fr"),
    ],
)
def test_invalid_parameter_is_named(client, name, value):
    response = client.get("/route", VALID_QUERY | {name: value})

    assert response.status_code == 400
    assert f"'{name}'" in response.json()["message"]


@pytest.mark.parametrize("name", ["from", "to"])
def test_coordinate_in_medellin_is_outside_coverage(client, name):
    response = client.get("/route", VALID_QUERY | {name: "6.25,-75.57"})

    assert (response.status_code, response.json()["code"]) == (404, "outside_coverage")


def test_route_before_any_import_is_geodata_unavailable(client):
    response = client.get("/route", VALID_QUERY)

    assert (response.status_code, response.json()["code"]) == (503, "geodata_unavailable")


def test_response_is_not_cacheable(client):
    assert client.get("/route", VALID_QUERY)["Cache-Control"] == "no-store"


@given(lat=st.floats(-90, 90), lon=st.floats(-180, 180), separator=st.sampled_from([",", ", "]))
def test_valid_coordinate_round_trips(lat, lon, separator):
    assert CoordinateField().to_internal_value(f"{lat}{separator}{lon}") == (lat, lon)


@given(lat=st.floats().filter(lambda value: not -90 <= value <= 90))
def test_latitude_out_of_range_is_rejected(lat):
    with pytest.raises(ValidationError):
        CoordinateField().to_internal_value(f"{lat},-74.1")
