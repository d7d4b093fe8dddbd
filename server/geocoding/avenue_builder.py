"""Derives the `AvenueSection` rows, which map an avenue's name to its street numbers."""

from collections import Counter, defaultdict
from dataclasses import replace

from shapely import LineString, MultiLineString, line_merge

from geocoding.avenues import build_avenue_key
from geocoding.models import AvenueSection
from geocoding.osm_streets import StreetWay
from geocoding.streets import Street

SIMPLIFY_TOLERANCE_M = 5


def build_avenue_sections(ways: list[StreetWay]) -> list[AvenueSection]:
    ways_by_key: defaultdict[str, list[StreetWay]] = defaultdict(list)
    spellings_by_key: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for way in ways:
        for name in way.avenue_names:
            key = build_avenue_key(name)
            ways_by_key[key].append(way)
            spellings_by_key[key][name] += 1
    return [
        AvenueSection(
            name=spellings_by_key[key].most_common(1)[0][0],
            search_key=key,
            street_name=str(street),
            length_m=geometry.length,
            extent=line_merge(geometry).simplify(SIMPLIFY_TOLERANCE_M).wkb,
        )
        for key, avenue_ways in ways_by_key.items()
        for street, geometry in _group_by_street(avenue_ways).items()
    ]


def _group_by_street(ways: list[StreetWay]) -> dict[Street, MultiLineString]:
    """A way without a number takes that of the nearest numbered way in `ways`."""
    numbered_ways = [way for way in ways if way.streets]
    if not numbered_ways:
        return {}
    lines_by_street: defaultdict[Street, list[LineString]] = defaultdict(list)
    for way in ways:
        for street in way.streets or _find_nearest_way(way.line, numbered_ways).streets:
            lines_by_street[replace(street, is_avenue=False)].append(way.line)
    return {street: MultiLineString(lines) for street, lines in lines_by_street.items()}


def _find_nearest_way(line: LineString, ways: list[StreetWay]) -> StreetWay:
    return min(ways, key=lambda way: way.line.distance(line))
