"""The GTFS data that a transit step needs and Valhalla's response lacks."""

import functools
import json
from dataclasses import asdict, dataclass
from pathlib import Path

# Valhalla prefixes each GTFS identifier with the name of the feed's directory and "_".
FEED_NAME = "feed"
# It also generates a station, with this suffix, for each stop that has none.
GENERATED_STATION_SUFFIX = "_transit_station"


@dataclass(frozen=True)
class TransitLabels:
    """Identifiers are the feed's. As in Valhalla, a platform is identified by its station."""

    headsigns_by_segment_key: dict[str, str]
    station_ids: list[str]


def get_segment_key(route_id: str, stop_id: str, next_stop_id: str) -> str:
    """`next_stop_id` tells the directions apart when a loop serves `stop_id` twice."""
    return f"{route_id}|{stop_id}|{next_stop_id}"


def get_gtfs_id(onestop_id: str) -> str:
    return onestop_id.removeprefix(f"{FEED_NAME}_").removesuffix(GENERATED_STATION_SUFFIX)


def write_transit_labels(labels: TransitLabels, path: Path) -> None:
    path.write_text(json.dumps(asdict(labels)))


@functools.lru_cache(maxsize=1)
def read_transit_labels(path: Path) -> TransitLabels:
    return TransitLabels(**json.loads(path.read_bytes()))
