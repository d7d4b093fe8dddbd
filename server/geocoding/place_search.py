"""Finds barrios, localidades and TransMilenio stations by name."""

import re
from collections.abc import Iterator

from geocoding.models import Area, AreaKind, Station
from geocoding.name_search import PARTIAL_MATCH_WEIGHT, NameMatch, are_keys_similar, search_by_name
from geocoding.results import GeocodeMatch, Precision
from geocoding.text import build_search_key, remove_leading_filler, split_words

MAX_NAME_WORD_COUNT = 10

_GENERIC_WORDS = re.compile(
    r"\b(bogota( d ?c)?( colombia)?|barrio(?! unidos)|br|localidad|urbanizacion|urb|upz|vereda"
    r"|sector|etapa)\b"
)
_STATION_KEYWORDS = re.compile(r"^(la )?estacion\b|\b(transmilenio|trasmilenio|transmi|tm)\b")
# These occur in a few names, but alone they identify nothing.
_COMMON_NOUN_KEYS = frozenset(
    build_search_key(
        "hospital colegio escuela parque cementerio club zona ciudad casa finca hacienda puente"
    ).split()
)
# Matches a search key: "Britalia 2", "Chapinero Alto".
_SUBDIVISION_SUFFIX = re.compile(r" (\d|alt[ao]|baj[ao]|sentro|sentral)$")
# The rural localidad repeats urban names, and has very few residents.
_RURAL_LOCALITY = "Sumapaz"


def search_places(text: str) -> list[GeocodeMatch]:
    """Returns the areas and stations that match `text` best, the likeliest first."""
    name = _extract_name(text)
    station_key = build_search_key(_STATION_KEYWORDS.sub("", name))
    stations = search_by_name(Station.objects.all(), station_key)
    if stations and _STATION_KEYWORDS.search(name):
        return _describe_best_matches([], stations)
    if build_search_key(name) in _COMMON_NOUN_KEYS:
        return []
    areas = sorted(find_areas(name), key=_get_area_sort_key)
    if areas and areas[0].score == 1 and areas[0].feature.kind == AreaKind.LOCALITY:
        return _describe_best_matches(areas, [])
    return _describe_best_matches(areas, [match for match in stations if not match.is_partial])


def find_areas(text: str) -> list[NameMatch[Area]]:
    """Returns the areas that `text` names. It may add a localidad or a subdivision."""
    key = build_search_key(_extract_name(text))
    if len(key.split()) > MAX_NAME_WORD_COUNT:
        return []
    matches = search_by_name(Area.objects.all(), key)
    if any(match.score == 1 for match in matches):
        return matches
    for barrio_key, locality in _split_locality(key):
        matches += search_by_name(Area.objects.filter(locality=locality), barrio_key)
    if not matches and _SUBDIVISION_SUFFIX.search(key):
        parents = Area.objects.filter(search_key=_SUBDIVISION_SUFFIX.sub("", key)).order_by("pk")
        return [NameMatch(area, PARTIAL_MATCH_WEIGHT, is_partial=True) for area in parents]
    return matches


def _get_area_sort_key(match: NameMatch[Area]) -> tuple[float, bool, int]:
    area = match.feature
    return -match.score, area.locality == _RURAL_LOCALITY, AreaKind.values.index(area.kind)


def _describe_best_matches(
    areas: list[NameMatch[Area]], stations: list[NameMatch[Station]]
) -> list[GeocodeMatch]:
    scored_matches = [(match.score, _describe_area(match.feature)) for match in areas]
    scored_matches += [(match.score, _describe_station(match.feature)) for match in stations]
    best_score = max((score for score, _ in scored_matches), default=0)
    return [match for score, match in scored_matches if score == best_score]


def _extract_name(text: str) -> str:
    return _GENERIC_WORDS.sub("", remove_leading_filler(" ".join(split_words(text)))).strip()


def _split_locality(key: str) -> Iterator[tuple[str, str]]:
    """Yields (rest of `key`, localidad) for each localidad that starts or ends `key`."""
    words = key.split()
    localities = Area.objects.filter(kind=AreaKind.LOCALITY).values_list("search_key", "locality")
    for index in range(1, len(words)):
        start, end = " ".join(words[:index]), " ".join(words[index:])
        for locality_key, locality in localities:
            if are_keys_similar(end, locality_key):
                yield start, locality
            if are_keys_similar(start, locality_key):
                yield end, locality


def _describe_area(area: Area) -> GeocodeMatch:
    if area.kind == AreaKind.LOCALITY:
        label = f"Localidad de {area.locality}"
    elif area.kind in (AreaKind.UPZ, AreaKind.UPL):
        label = f"Sector {area.name}, {area.locality}"
    else:
        label = f"Barrio {area.name}, {area.locality}"
    return GeocodeMatch(area.lat, area.lon, label, Precision.AREA)


def _describe_station(station: Station) -> GeocodeMatch:
    name = station.name if station.name.startswith("Portal ") else f"Estación {station.name}"
    return GeocodeMatch(station.lat, station.lon, f"{name}, TransMilenio", Precision.AREA)
