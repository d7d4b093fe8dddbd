"""Converts Valhalla's maneuvers to the steps of a route."""

from datetime import datetime

from routing.bus_signs import get_bus_sign
from routing.engine import EngineJson
from routing.instructions import describe_ride, describe_street_maneuver
from routing.route_types import Language, Mode, RouteStep, TransitRide
from routing.transit_labels import TransitLabels, get_gtfs_id, get_segment_key

# Valhalla's mean speed over trips of 1 to 12 km in Bogotá; it assumes empty roads.
FREE_FLOW_SPEED_KMH = 45.4
# TomTom Traffic Index 2025 for Bogotá: 31 min 45 s per 10 km.
MEASURED_SPEED_KMH = 18.9
DRIVE_DURATION_FACTOR = FREE_FLOW_SPEED_KMH / MEASURED_SPEED_KMH


def estimate_duration_s(engine_duration_s: float, mode: Mode) -> int:
    return round(engine_duration_s * (DRIVE_DURATION_FACTOR if mode == "drive" else 1))


def create_street_step(maneuver: EngineJson, language: Language) -> RouteStep:
    kind: Mode = "drive" if maneuver["travel_mode"] == "drive" else "walk"
    return {
        "kind": kind,
        "instruction": describe_street_maneuver(maneuver, language),
        "distanceM": round(maneuver["length"] * 1000),
        "durationS": estimate_duration_s(maneuver["time"], kind),
        "transit": None,
    }


def create_transit_step(
    maneuver: EngineJson, labels: TransitLabels, language: Language
) -> RouteStep:
    ride = _create_ride(maneuver["transit_info"], labels)
    return {
        "kind": "transit",
        "instruction": describe_ride(ride, maneuver["travel_type"], get_wait_s(maneuver), language),
        "distanceM": round(maneuver["length"] * 1000),
        "durationS": round(maneuver["time"]),
        "transit": ride,
    }


def is_ride(maneuver: EngineJson) -> bool:
    return "transit_info" in maneuver


def get_wait_s(ride_maneuver: EngineJson) -> float:
    """Valhalla counts the wait at the boarding stop as part of the ride's time."""
    stops = ride_maneuver["transit_info"]["transit_stops"]
    departure_time = datetime.fromisoformat(stops[0]["departure_date_time"])
    arrival_time = datetime.fromisoformat(stops[-1]["arrival_date_time"])
    return float(ride_maneuver["time"]) - (arrival_time - departure_time).total_seconds()


def _create_ride(transit_info: EngineJson, labels: TransitLabels) -> TransitRide:
    stops = transit_info["transit_stops"]
    segment_key = get_segment_key(
        route_id=get_gtfs_id(transit_info["onestop_id"]),
        stop_id=get_gtfs_id(stops[0]["onestop_id"]),
        next_stop_id=get_gtfs_id(stops[1]["onestop_id"]),
    )
    stop_headsign = labels.headsigns_by_segment_key.get(segment_key)
    sign = get_bus_sign(
        short_name=transit_info.get("short_name", ""),
        long_name=transit_info.get("long_name", ""),
        headsign=stop_headsign or transit_info.get("headsign", ""),
    )
    return {
        "line": sign.line,
        "headsign": sign.destination or None,
        "boardingStop": _get_stop_name(stops[0], labels),
        "alightingStop": _get_stop_name(stops[-1], labels),
        "stopCount": len(stops) - 1,
    }


def _get_stop_name(stop: EngineJson, labels: TransitLabels) -> str:
    """Adds "Estación" because many stations are named after a street, such as "Calle 100"."""
    name: str = stop["name"]
    is_station = get_gtfs_id(stop["onestop_id"]) in labels.station_ids
    if is_station and not name.startswith(("Estación", "Portal")):
        return f"Estación {name}"
    return name
