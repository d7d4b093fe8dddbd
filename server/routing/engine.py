"""Valhalla, running inside the worker process."""

import copy
import functools
import threading
from datetime import datetime
from pathlib import Path
from typing import Any

import valhalla

from routing.region import Coordinate
from routing.route_types import Mode

# An object of Valhalla's configuration or route API.
type EngineJson = dict[str, Any]

# Valhalla's default would start a route on a street up to 35 km away.
MAX_SNAP_DISTANCE_M = 500
COSTING_BY_MODE = {"walk": "pedestrian", "drive": "auto", "transit": "multimodal"}
COSTING_OPTIONS = {
    # Few of Bogotá's streets are tagged as lit; at 1, detours to them can double a walk.
    "pedestrian": {"use_lit": 0.25},
    # The defaults prefer walking kilometres to riding. A transfer must save 15 minutes.
    "transit": {"use_bus": 0.5, "use_rail": 0.5, "transfer_penalty": 15 * 60},
}
# Seconds of cost that the search continues after its two halves meet. Valhalla's default is 420.
SEARCH_THRESHOLD_DELTA = 60.0
DATE_TIME_DEPART_AT = 1
DATE_TIME_INVARIANT = 3
# Unconnected regions, no street near a location, too far from transit, unreachable, no path.
NO_ROUTE_ERROR_CODES = {170, 171, 440, 441, 442}

# An Actor is not thread-safe, and it releases the GIL.
_actor_lock = threading.Lock()


def create_engine_config(archive_path: Path) -> EngineJson:
    # `get_config` returns nested dictionaries that every caller shares.
    config: EngineJson = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    config["mjolnir"]["tile_extract"] = str(archive_path)
    # Valhalla's log messages quote coordinates.
    config["logging"] = {"type": ""}
    return config


def create_engine_request(
    origin: Coordinate, destination: Coordinate, mode: Mode, departure_time: datetime
) -> EngineJson:
    request: EngineJson = {
        "locations": [
            {"lat": lat, "lon": lon, "search_cutoff": MAX_SNAP_DISTANCE_M}
            for lat, lon in (origin, destination)
        ],
        "costing": COSTING_BY_MODE[mode],
        "costing_options": COSTING_OPTIONS,
        "directions_type": "maneuvers",
    }
    local_time = f"{departure_time:%Y-%m-%dT%H:%M}"
    if mode == "transit":
        request["date_time"] = {"type": DATE_TIME_DEPART_AT, "value": local_time}
    elif mode == "drive":
        # Applies timed closures, such as the Sunday Ciclovía. An invariant time keeps the
        # faster, bidirectional search.
        request["date_time"] = {"type": DATE_TIME_INVARIANT, "value": local_time}
    return request


def find_leg(archive_path: Path, request: EngineJson) -> EngineJson | None:
    """Returns the only leg of the route, or None when no route exists."""
    try:
        with _actor_lock:
            response = load_actor(archive_path).route(request)
    except valhalla.ValhallaError as error:
        if error.code in NO_ROUTE_ERROR_CODES:
            return None
        raise
    leg: EngineJson = response["trip"]["legs"][0]
    return leg


@functools.lru_cache(maxsize=1)
def load_actor(archive_path: Path) -> valhalla.Actor:
    """A new build has a new `archive_path`, so it replaces the cached actor."""
    config = create_engine_config(archive_path)
    config["thor"]["bidirectional_astar"]["threshold_delta"] = SEARCH_THRESHOLD_DELTA
    return valhalla.Actor(config)
