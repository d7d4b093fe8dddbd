import pytest

from routing.serializers import RouteSerializer
from routing.status import get_routing_status
from routing.tests.synthetic_city import get_corner

TRUNK_ORIGIN, TRUNK_DESTINATION = get_corner(1, 1), get_corner(30, 1)
ZONAL_SOUTH_END, ZONAL_NORTH_END = get_corner(1, 10), get_corner(30, 10)


@pytest.fixture(autouse=True)
def set_daytime(published_tiles, set_local_time):
    set_local_time("10:00")


def get_transit_steps(response):
    return [step for step in response.json()["steps"] if step["kind"] == "transit"]


def test_ride_names_the_line_and_both_stations(request_route):
    [step] = get_transit_steps(request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit"))

    assert step["transit"] == {
        "line": "B10",
        "headsign": "Portal Norte",
        "boardingStop": "Portal Sur",
        "alightingStop": "Estación Héroes",
        "stopCount": 2,
    }


@pytest.mark.parametrize(
    ("origin", "destination", "expected_sign"),
    [
        (ZONAL_SOUTH_END, ZONAL_NORTH_END, ("A538", "El Retiro")),
        (ZONAL_NORTH_END, ZONAL_SOUTH_END, ("G538", "Bosa Centro")),
    ],
)
def test_loop_route_has_the_sign_of_its_direction(
    request_route, origin, destination, expected_sign
):
    [step] = get_transit_steps(request_route(origin, destination, "transit"))

    assert (step["transit"]["line"], step["transit"]["headsign"]) == expected_sign


def test_instruction_states_the_wait(request_route, set_local_time):
    set_local_time("04:40")

    [step] = get_transit_steps(request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit"))

    assert step["instruction"] == (
        "En Portal Sur, toma el bus B10 hacia Portal Norte. Bájate en Estación Héroes. "
        "Espera estimada: 16 min."
    )


def test_duration_includes_the_walks_the_wait_and_the_ride(request_route):
    route = request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit").json()

    # The 10:10 bus arrives at 10:20, a 3-minute walk from the destination.
    assert route["durationS"] == pytest.approx(23 * 60, abs=60)


def test_response_matches_the_documented_schema(request_route):
    route = request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit").json()

    assert RouteSerializer(route).data == route


@pytest.mark.parametrize("clock_time", ["22:40", "23:40", "03:00", "04:15"])
def test_route_outside_service_hours_is_the_walk(request_route, set_local_time, clock_time):
    set_local_time(clock_time)

    route = request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit").json()

    assert route == request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "walk").json()


def test_final_run_after_midnight_is_not_offered(request_route, set_local_time):
    set_local_time("01:50")

    assert get_transit_steps(request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit")) == []


def test_short_trip_is_a_walk(request_route):
    route = request_route(get_corner(8, 5), get_corner(9, 5), "transit").json()

    assert {step["kind"] for step in route["steps"]} == {"walk"}


def test_expired_timetable_is_geodata_unavailable(request_route, set_local_time):
    set_local_time("10:00", day_offset=60)

    response = request_route(TRUNK_ORIGIN, TRUNK_DESTINATION, "transit")

    assert (response.status_code, response.json()["code"]) == (503, "geodata_unavailable")


def test_expired_timetable_leaves_street_modes_ready(set_local_time):
    set_local_time("10:00", day_offset=60)

    status = get_routing_status()

    assert (status.walk_ready, status.drive_ready, status.transit_ready) == (True, True, False)
