"""Reads TransMilenio's stations from a GTFS feed."""

import csv
import re
import zipfile
from pathlib import Path

from geocoding.models import Station
from geocoding.text import build_search_key

GTFS_STATION_LOCATION_TYPE = "1"


def read_stations(gtfs_path: Path) -> list[Station]:
    with (
        zipfile.ZipFile(gtfs_path) as archive,
        zipfile.Path(archive, "stops.txt").open(encoding="utf-8-sig", newline="") as stops_file,
    ):
        stops = list(csv.DictReader(stops_file))
    return [
        station
        for stop in stops
        if stop.get("location_type") == GTFS_STATION_LOCATION_TYPE
        for station in _build_station_rows(stop)
    ]


def _build_station_rows(stop: dict[str, str]) -> list[Station]:
    """A name with a second part, such as "Guatoque - Veraguas", is found whole and by each part."""
    name = stop["stop_name"].removeprefix("Estación ")
    keys = {build_search_key(alias) for alias in [name, *re.split(r" [-–] ", name)]}
    lat, lon = float(stop["stop_lat"]), float(stop["stop_lon"])
    return [Station(name=name, search_key=key, lat=lat, lon=lon) for key in sorted(keys)]
