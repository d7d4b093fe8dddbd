"""Collects headsigns and stations from a GTFS feed."""

import sys
from collections import defaultdict
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

from geocoding.stations import GTFS_STATION_LOCATION_TYPE
from routing.importing.errors import GeodataImportError
from routing.importing.gtfs import read_rows
from routing.transit_labels import TransitLabels, get_segment_key


class StopTime(NamedTuple):
    sequence: int
    stop_id: str
    headsign: str


def collect_transit_labels(feed_directory: Path) -> TransitLabels:
    try:
        headsigns_by_segment_key = _collect_headsigns(feed_directory)
    except KeyError as error:
        raise GeodataImportError(f"GTFS stop_times.txt has the undefined id {error}.") from error
    except ValueError as error:
        raise GeodataImportError(
            f"GTFS stop_times.txt has an invalid stop_sequence: {error}"
        ) from error
    station_ids = [
        stop["stop_id"]
        for stop in read_rows(feed_directory, "stops.txt")
        if stop.get("location_type") == GTFS_STATION_LOCATION_TYPE
    ]
    return TransitLabels(headsigns_by_segment_key, station_ids)


def _collect_headsigns(feed_directory: Path) -> dict[str, str]:
    route_ids = {row["trip_id"]: row["route_id"] for row in read_rows(feed_directory, "trips.txt")}
    headsigns = {}
    for trip_id, stop_times in _group_stop_times_by_trip(feed_directory).items():
        route_id = route_ids[trip_id]
        for stop_time, next_stop_time in pairwise(sorted(stop_times)):
            if stop_time.headsign:
                segment_key = get_segment_key(route_id, stop_time.stop_id, next_stop_time.stop_id)
                headsigns[segment_key] = stop_time.headsign
    return headsigns


def _group_stop_times_by_trip(feed_directory: Path) -> dict[str, list[StopTime]]:
    station_or_stop_ids = {
        stop["stop_id"]: stop.get("parent_station") or stop["stop_id"]
        for stop in read_rows(feed_directory, "stops.txt")
    }
    stop_times_by_trip_id = defaultdict(list)
    for row in read_rows(feed_directory, "stop_times.txt"):
        stop_time = StopTime(
            sequence=int(row["stop_sequence"]),
            stop_id=station_or_stop_ids[row["stop_id"]],
            # A full timetable repeats a few hundred headsigns over millions of rows.
            headsign=sys.intern(row.get("stop_headsign", "")),
        )
        stop_times_by_trip_id[row["trip_id"]].append(stop_time)
    return stop_times_by_trip_id
