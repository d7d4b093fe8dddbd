"""Maps avenue names to street numbers. A name is valid only along the ways that bear it."""

from collections import Counter, defaultdict
from dataclasses import replace

from shapely import LineString, MultiLineString, line_merge

from geocoding.models import AvenueSection
from geocoding.name_search import are_keys_similar, search_by_name
from geocoding.osm_streets import StreetWay
from geocoding.streets import Street
from geocoding.text import build_search_key

SIMPLIFY_TOLERANCE_M = 5
_AVENUE_KEY = build_search_key("Avenida")
# Excludes the first words that many names share: "San", "Santa", "Ciudad".
MIN_PREFIX_LENGTH = 7


def build_avenue_sections(ways: list[StreetWay]) -> list[AvenueSection]:
    ways_by_key: defaultdict[str, list[StreetWay]] = defaultdict(list)
    spellings_by_key: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for way in ways:
        for name in way.avenue_names:
            key = _build_avenue_key(name)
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


def find_avenue_sections(text: str) -> list[AvenueSection]:
    """Returns the sections of the avenue named at the start of `text`, the longest first."""
    words = _build_avenue_key(text).split()
    for word_count in range(len(words), 0, -1):
        key = " ".join(words[:word_count])
        sections = [
            match.feature
            for match in search_by_name(AvenueSection.objects.all(), key)
            if not match.is_partial or _is_short_name(key, match.feature.search_key)
        ]
        if sections:
            return sorted(sections, key=lambda section: -section.length_m)
    return []


def _build_avenue_key(name: str) -> str:
    return build_search_key(name).removeprefix(f"{_AVENUE_KEY} ")


def _is_short_name(key: str, avenue_key: str) -> bool:
    """People keep one end of a name: "la Cali" (Ciudad de Cali), "la Autopista" (Norte)."""
    words, word_count = avenue_key.split(), len(key.split())
    if are_keys_similar(key, " ".join(words[-word_count:])):
        return True
    return len(key) >= MIN_PREFIX_LENGTH and are_keys_similar(key, " ".join(words[:word_count]))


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
