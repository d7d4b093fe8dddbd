"""Reads Bogotá's named streets from an OpenStreetMap file."""

import re
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

import osmium
import shapely
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.geom import WKBFactory
from shapely import LineString
from shapely.geometry.base import BaseGeometry

from geocoding.address_parser import parse_street_name
from geocoding.projection import project_coordinate
from geocoding.streets import Street

_NAME_TAGS = ("name", "alt_name", "official_name", "short_name", "loc_name")
_ARTERIAL_HIGHWAYS = ("trunk", "primary", "secondary")
_AVENUE_NAME = re.compile(r"(Avenida|Autopista) (?!Calle|Carrera)\D+")
# Many ways share each name.
_parse_street_name = cache(parse_street_name)


@dataclass(frozen=True)
class StreetWay:
    """An OSM way with a street number, an avenue name or both. `line` is in projected metres."""

    line: LineString
    streets: list[Street]
    avenue_names: list[str]


def read_street_ways(osm_path: Path) -> list[StreetWay]:
    """Returns the ways inside Bogotá. Soacha and other towns reuse its street numbers."""
    perimeter = _read_urban_perimeter(osm_path)
    ways = (
        osmium.FileProcessor(osm_path)
        .with_locations()
        .with_filter(KeyFilter("highway"))
        .with_filter(KeyFilter(*_NAME_TAGS))
    )
    street_ways = (_read_way(way, perimeter) for way in ways if isinstance(way, osmium.osm.Way))
    return [way for way in street_ways if way]


def _read_urban_perimeter(osm_path: Path) -> BaseGeometry:
    level_filter = TagFilter(("admin_level", "7"))
    areas = (
        osmium.FileProcessor(osm_path)
        .with_areas(level_filter)
        .with_filter(EntityFilter(osmium.osm.AREA))
        .with_filter(level_filter)
    )
    for area in areas:
        if isinstance(area, osmium.osm.Area) and area.tags.get("name") == "Bogotá":
            perimeter = shapely.from_wkb(WKBFactory().create_multipolygon(area))
            shapely.prepare(perimeter)
            return perimeter
    raise ValueError(f"{osm_path} has no complete boundary with admin_level=7 and name=Bogotá.")


def _read_way(way: osmium.osm.Way, perimeter: BaseGeometry) -> StreetWay | None:
    values = [way.tags[tag] for tag in _NAME_TAGS if tag in way.tags]
    names = [name.strip() for value in values for name in value.split(";")]
    streets = [street for name in names if (street := _parse_street_name(name))]
    avenue_names = [name for name in names if _AVENUE_NAME.fullmatch(name)]
    coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    if not (streets or avenue_names) or len(set(coordinates)) < 2:
        return None
    if not perimeter.intersects(LineString(coordinates)):
        return None
    if way.tags["highway"] in _ARTERIAL_HIGHWAYS:
        streets = [replace(street, is_avenue=True) for street in streets]
    line = LineString([project_coordinate(lat, lon) for lon, lat in coordinates])
    return StreetWay(line, list(dict.fromkeys(streets)), avenue_names)
