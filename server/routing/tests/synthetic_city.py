"""Writes a small OSM file and GTFS feed, on which tests run the real importers and engine.

The default city is a grid of Calles 1-30 (south to north) and Carreras 1-10 (east to west).
"""

import csv
import io
import zipfile
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import osmium

CALLE_NUMBERS = range(1, 31)
CARRERA_NUMBERS = range(1, 11)
BLOCK_SIZE_DEG = 0.001
BLOCK_LENGTH_M = 111
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


class Point(NamedTuple):
    lat: float
    lon: float


@dataclass
class Way:
    tags: dict[str, str]
    points: list[Point]


@dataclass
class Relation:
    tags: dict[str, str]
    outer_ways: list[Way]


def get_corner(calle, carrera):
    """Returns the grid position of `calle` and `carrera`, which may be fractional."""
    return Point(
        lat=round(4.6 + calle * BLOCK_SIZE_DEG, 7), lon=round(-74.08 - carrera * BLOCK_SIZE_DEG, 7)
    )


def create_grid_ways():
    """Carrera 3 is one-way northbound, and Carrera 6 is the only lit street."""
    extra_tags_by_carrera = {3: {"oneway": "yes"}, 6: {"lit": "yes"}}
    calles = [
        Way(
            {"highway": "residential", "name": f"Calle {calle}"},
            [get_corner(calle, carrera) for carrera in CARRERA_NUMBERS],
        )
        for calle in CALLE_NUMBERS
    ]
    carreras = [
        Way(
            {"highway": "residential", "name": f"Carrera {carrera}"}
            | extra_tags_by_carrera.get(carrera, {}),
            [get_corner(calle, carrera) for calle in CALLE_NUMBERS],
        )
        for carrera in CARRERA_NUMBERS
    ]
    return calles + carreras


def create_urban_perimeter(corners=None):
    """Returns Bogotá's boundary through `corners`; by default, one that encloses the grid."""
    corners = corners or [get_corner(*pair) for pair in [(0, 0), (0, 11), (31, 11), (31, 0)]]
    tags = {"type": "boundary", "boundary": "administrative", "admin_level": "7", "name": "Bogotá"}
    return Relation(tags, [Way({}, [*corners, corners[0]])])


def write_osm_file(path, ways, relations=()):
    """Writes `path` (*.osm.pbf). Ways are connected wherever they have an equal point."""
    all_ways = [*ways, *(way for relation in relations for way in relation.outer_ways)]
    points = dict.fromkeys(point for way in all_ways for point in way.points)
    node_ids = {point: node_id for node_id, point in enumerate(points, start=1)}

    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for (lat, lon), node_id in node_ids.items():
            writer.add_node(osmium.osm.mutable.Node(id=node_id, location=(lon, lat)))
        for way_id, way in enumerate(all_ways, start=1):
            way_node_ids = [node_ids[point] for point in way.points]
            writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=way_node_ids, tags=way.tags))
        for relation_id, relation in enumerate(relations, start=1):
            members = [("w", all_ways.index(way) + 1, "outer") for way in relation.outer_ways]
            writer.add_relation(
                osmium.osm.mutable.Relation(id=relation_id, members=members, tags=relation.tags)
            )
    return path


class Stop(NamedTuple):
    name: str
    calle: float
    carrera: float
    location_type: int = 0
    parent_station: str = ""


class BusRoute(NamedTuple):
    short_name: str
    long_name: str
    stop_ids: list[str]
    stop_headsigns: list[str]


STOPS = {
    "south_station": Stop("Portal Sur", 2.5, 2, location_type=1),
    "south_platform": Stop("Portal Sur T1", 2.5, 2, parent_station="south_station"),
    "central_station": Stop("Ricaurte", 15.5, 2, location_type=1),
    "central_platform": Stop("Ricaurte A - 2 ó 5", 15.5, 2, parent_station="central_station"),
    "north_station": Stop("Héroes", 28.5, 2, location_type=1),
    "north_platform": Stop("Héroes B - 4 ó 6", 28.5, 2, parent_station="north_station"),
    "south_stop": Stop("Br. Bosa Centro", 2.5, 9),
    "north_stop": Stop("Br. El Retiro", 28.5, 9),
}
# As in TransMilenio's feed: a trunk route, and a zonal loop whose sign changes at the far end.
BUS_ROUTES = {
    "trunk": BusRoute(
        "B10", "Portal Norte", ["south_platform", "central_platform", "north_platform"], [""] * 3
    ),
    "zonal": BusRoute(
        "GA538",
        "A538 El Retiro || G538 Bosa Centro",
        ["south_stop", "north_stop", "south_stop"],
        ["A538", "G538", "G538"],
    ),
}
# Every 10 minutes from 05:00 to 22:00, and one final run at 02:00.
DEPARTURE_MINUTES = [2 * 60, *range(5 * 60, 22 * 60 + 1, 10)]
MINUTES_BETWEEN_STOPS = 5


def create_gtfs_tables(end_date=None):
    """Returns rows by file name. Buses run daily until `end_date`, by default a year from now."""
    start_date = datetime.now(UTC) - timedelta(days=365)
    end_date = end_date or datetime.now(UTC) + timedelta(days=365)
    return {
        "agency.txt": [
            ["agency_id", "agency_name", "agency_url", "agency_timezone"],
            ["1", "Synthetic Transit", "https://example.org", "America/Bogota"],
        ],
        "calendar.txt": [
            ["service_id", *WEEKDAYS, "start_date", "end_date"],
            ["daily", *[1] * 7, f"{start_date:%Y%m%d}", f"{end_date:%Y%m%d}"],
        ],
        "stops.txt": list(_generate_stop_rows()),
        "routes.txt": list(_generate_route_rows()),
        "shapes.txt": list(_generate_shape_rows()),
        "trips.txt": list(_generate_trip_rows()),
        "stop_times.txt": list(_generate_stop_time_rows()),
    }


def write_gtfs_feed(path, tables=None, encoding="utf-8"):
    """Writes `tables`, by default those of `create_gtfs_tables`, to the zip archive `path`."""
    with zipfile.ZipFile(path, "w") as archive:
        for file_name, rows in (tables or create_gtfs_tables()).items():
            content = io.StringIO()
            csv.writer(content).writerows(rows)
            archive.writestr(file_name, content.getvalue().encode(encoding))
    return path


def _generate_stop_rows():
    yield ["stop_id", "stop_name", "stop_lat", "stop_lon", "location_type", "parent_station"]
    for stop_id, stop in STOPS.items():
        point = get_corner(stop.calle, stop.carrera)
        yield [stop_id, stop.name, *point, stop.location_type, stop.parent_station]


def _generate_route_rows():
    yield ["route_id", "route_short_name", "route_long_name", "agency_id", "route_type"]
    for route_id, route in BUS_ROUTES.items():
        yield [route_id, route.short_name, route.long_name, "1", 3]


def _generate_shape_rows():
    yield ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"]
    for route_id, route in BUS_ROUTES.items():
        for index, stop_id in enumerate(route.stop_ids):
            yield [route_id, *get_corner(STOPS[stop_id].calle, STOPS[stop_id].carrera), index]


def _generate_trip_rows():
    yield ["route_id", "service_id", "trip_id", "shape_id"]
    for route_id in BUS_ROUTES:
        for departure_minute in DEPARTURE_MINUTES:
            yield [route_id, "daily", f"{route_id}_{departure_minute}", route_id]


def _generate_stop_time_rows():
    yield ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence", "stop_headsign"]
    for route_id, route in BUS_ROUTES.items():
        for departure_minute in DEPARTURE_MINUTES:
            trip_id = f"{route_id}_{departure_minute}"
            for index, stop_id in enumerate(route.stop_ids):
                hour, minute = divmod(departure_minute + index * MINUTES_BETWEEN_STOPS, 60)
                stop_time = f"{hour:02}:{minute:02}:00"
                yield [trip_id, stop_time, stop_time, stop_id, index, route.stop_headsigns[index]]
