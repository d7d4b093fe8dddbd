import calendar
from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise

import pytest
from django.utils import timezone

from routing.planner import compute_route
from routing.tests.synthetic_city import BLOCK_LENGTH_M, get_corner

pytestmark = pytest.mark.usefixtures("published_tiles")


def get_instructions(response):
    return [step["instruction"] for step in response.json()["steps"]]


def count_days_until(weekday):
    return (weekday - timezone.localtime().weekday()) % 7


def test_geometry_runs_from_origin_to_destination_as_lon_lat_pairs(request_route):
    origin, destination = get_corner(1, 1), get_corner(4, 4)

    geometry = request_route(origin, destination, "walk").json()["geometry"]

    assert geometry[0] == pytest.approx([origin.lon, origin.lat], abs=1e-5)
    assert geometry[-1] == pytest.approx([destination.lon, destination.lat], abs=1e-5)


@pytest.mark.parametrize("mode", ["walk", "drive"])
def test_geometry_never_crosses_a_block_diagonally(request_route, mode):
    geometry = request_route(get_corner(1, 1), get_corner(4, 4), mode).json()["geometry"]

    for (lon, lat), (next_lon, next_lat) in pairwise(geometry):
        assert min(abs(lon - next_lon), abs(lat - next_lat)) < 1e-5


@pytest.mark.parametrize("mode", ["walk", "drive"])
def test_distance_is_measured_along_streets(request_route, mode):
    route = request_route(get_corner(1, 1), get_corner(4, 4), mode).json()

    assert route["distanceM"] == pytest.approx(6 * BLOCK_LENGTH_M, abs=5)


@pytest.mark.parametrize("mode", ["walk", "drive"])
def test_step_kind_is_the_mode(request_route, mode):
    route = request_route(get_corner(1, 1), get_corner(4, 4), mode).json()

    assert {step["kind"] for step in route["steps"]} == {mode}


@pytest.mark.parametrize(("mode", "min_kmh", "max_kmh"), [("walk", 4, 5.5), ("drive", 10, 20)])
def test_duration_reflects_city_speeds(request_route, mode, min_kmh, max_kmh):
    route = request_route(get_corner(1, 6), get_corner(30, 6), mode).json()

    assert min_kmh < 3.6 * route["distanceM"] / route["durationS"] < max_kmh


@pytest.mark.parametrize(("mode", "expected_block_count"), [("walk", 1), ("drive", 3)])
def test_one_way_street_restricts_only_cars(request_route, mode, expected_block_count):
    route = request_route(get_corner(11, 3), get_corner(10, 3), mode).json()

    assert route["distanceM"] == pytest.approx(expected_block_count * BLOCK_LENGTH_M, abs=5)


@pytest.mark.parametrize(
    ("weekday", "expected_block_count"), [(calendar.MONDAY, 5), (calendar.SUNDAY, 9)]
)
def test_drive_avoids_a_street_only_while_it_is_closed(
    request_route, set_local_time, weekday, expected_block_count
):
    set_local_time("10:00", day_offset=count_days_until(weekday))

    route = request_route(get_corner(28, 5), get_corner(33, 5), "drive").json()

    assert route["distanceM"] == pytest.approx(expected_block_count * BLOCK_LENGTH_M, abs=5)


def test_drive_uses_a_closed_street_that_has_no_detour(request_route, set_local_time):
    set_local_time("10:00", day_offset=count_days_until(calendar.SUNDAY))

    assert request_route(get_corner(28, 5), get_corner(35, 5), "drive").status_code == 200


def test_walk_detours_to_a_lit_street(request_route):
    response = request_route(get_corner(1, 5), get_corner(20, 5), "walk")

    assert "Gira a la derecha por la Carrera 6." in get_instructions(response)


def test_instructions_default_to_spanish(request_route):
    response = request_route(get_corner(1, 1.5), get_corner(1.5, 2), "walk")

    assert get_instructions(response) == [
        "Camina hacia el occidente por la Calle 1.",
        "Gira a la derecha por la Carrera 2.",
        "Llegas a tu destino.",
    ]


def test_instructions_are_available_in_english(request_route):
    response = request_route(get_corner(1, 1.5), get_corner(1.5, 2), "drive", language="en")

    assert get_instructions(response) == [
        "Drive west on Calle 1.",
        "Turn right on Carrera 2.",
        "You arrive at your destination.",
    ]


@pytest.mark.parametrize("mode", ["walk", "drive", "transit"])
def test_equal_origin_and_destination_have_zero_distance(request_route, mode):
    point = get_corner(5, 4.5)

    assert request_route(point, point, mode).json()["distanceM"] == 0


@pytest.mark.parametrize("mode", ["walk", "drive", "transit"])
@pytest.mark.parametrize(
    "destination",
    [
        pytest.param(get_corner(1, 40), id="disconnected street"),
        pytest.param(get_corner(1, 17), id="770 m from any street"),
    ],
)
def test_unreachable_destination_is_no_route(request_route, destination, mode):
    response = request_route(get_corner(1, 1), destination, mode)

    assert (response.status_code, response.json()["code"]) == (404, "no_route")


def test_engine_writes_no_output(request_route, capfd):
    for mode in ["walk", "drive", "transit"]:
        request_route(get_corner(1, 1), get_corner(30, 3), mode)
        request_route(get_corner(1, 1), get_corner(1, 40), mode)

    assert capfd.readouterr() == ("", "")


def test_concurrent_requests_get_their_own_routes():
    def compute_route_to(calle):
        return compute_route(get_corner(1, 1), get_corner(calle, 9), "walk", "es")

    calles = range(1, 31)
    with ThreadPoolExecutor(max_workers=8) as executor:
        routes = list(executor.map(compute_route_to, calles))

    assert routes == [compute_route_to(calle) for calle in calles]
