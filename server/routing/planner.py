"""Computes a route between two coordinates."""

from datetime import datetime

from django.utils import timezone
from valhalla.midgard.utils import decode_polyline

from config.errors import ApiError
from routing.engine import MAX_SNAP_DISTANCE_M, EngineJson, create_engine_request, find_leg
from routing.region import Coordinate, is_in_coverage
from routing.route_types import Language, Mode, Route, RouteStep
from routing.steps import (
    create_street_step,
    create_transit_step,
    estimate_duration_s,
    get_wait_s,
    is_ride,
)
from routing.tile_store import TileBuild, get_published_build
from routing.transit_labels import read_transit_labels

# After the last bus, Valhalla's best itinerary waits at a stop until the next morning.
MAX_WAIT_S = 30 * 60
# The feed still lists final runs in these hours, but no later bus follows one that is missed.
HOURS_WITHOUT_TRANSIT = range(0, 4)


def compute_route(
    origin: Coordinate, destination: Coordinate, mode: Mode, language: Language
) -> Route:
    """Returns a route that departs now. Without a usable bus, a transit route is a walk."""
    _check_coverage("from", origin)
    _check_coverage("to", destination)
    departure_time = timezone.localtime()
    build = _get_usable_build(mode, departure_time)
    if mode == "transit" and departure_time.hour in HOURS_WITHOUT_TRANSIT:
        mode = "walk"

    request = create_engine_request(origin, destination, mode, departure_time)
    leg = find_leg(build.archive_path, request)
    if mode == "transit" and (leg is None or not _has_usable_rides(leg)):
        return compute_route(origin, destination, "walk", language)
    if mode == "drive" and leg is None:
        # An endpoint may be reachable only through a street under a timed closure.
        del request["date_time"]
        leg = find_leg(build.archive_path, request)
    if leg is None:
        message = f"No connected streets lie within {MAX_SNAP_DISTANCE_M} m of 'from' and 'to'."
        raise ApiError(404, "no_route", message)

    # Only the summary includes the metres between a street and a stop or platform.
    return {
        "distanceM": round(leg["summary"]["length"] * 1000),
        "durationS": estimate_duration_s(leg["summary"]["time"], mode),
        "geometry": _decode_geometry(leg["shape"]),
        "steps": [_create_step(maneuver, build, language) for maneuver in leg["maneuvers"]],
    }


def _check_coverage(parameter_name: str, coordinate: Coordinate) -> None:
    if not is_in_coverage(coordinate.lat, coordinate.lon):
        raise ApiError(404, "outside_coverage", f"Parameter '{parameter_name}' is outside Bogotá.")


def _get_usable_build(mode: Mode, departure_time: datetime) -> TileBuild:
    build = get_published_build()
    if build is None:
        message = "No routing tiles are imported. Run the import_geodata command."
        raise ApiError(503, "geodata_unavailable", message)
    if mode == "transit" and not build.has_timetable_for(departure_time.date()):
        message = "The transit timetable is missing or expired. Run the import_geodata command."
        raise ApiError(503, "geodata_unavailable", message)
    return build


def _has_usable_rides(leg: EngineJson) -> bool:
    waits_s = [get_wait_s(maneuver) for maneuver in leg["maneuvers"] if is_ride(maneuver)]
    return len(waits_s) > 0 and max(waits_s) <= MAX_WAIT_S


def _create_step(maneuver: EngineJson, build: TileBuild, language: Language) -> RouteStep:
    if is_ride(maneuver):
        labels = read_transit_labels(build.transit_labels_path)
        return create_transit_step(maneuver, labels, language)
    return create_street_step(maneuver, language)


def _decode_geometry(shape: str) -> list[tuple[float, float]]:
    # Dividing integers avoids the long decimals (-74.03403999999999) of the default decoding.
    points_microdeg = decode_polyline(shape, precision=0)
    return [(lon / 1e6, lat / 1e6) for lon, lat in points_microdeg]
