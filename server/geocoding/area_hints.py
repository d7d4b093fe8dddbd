"""Relates grid addresses to the barrios and localidades around them."""

import re

from django.db.models import F

from geocoding.address_parser import ParsedAddress
from geocoding.models import Area, AreaKind
from geocoding.name_search import PARTIAL_MATCH_WEIGHT
from geocoding.place_search import find_areas
from geocoding.projection import Position, project_coordinate

# Splits "apto 301 barrio kennedy" into the phrases that may be an area's name.
_PHRASE_SEPARATOR = re.compile(
    r"\d+|#|\b(?:barrio|apto|apt|apartamento|casa(?= \d)|pisos?|interior|int|torre|bloque|local"
    r"|oficina|cons|consul\w*)\b"
)
MIN_PHRASE_LENGTH = 4
MAX_PHRASE_COUNT = 3


def find_hinted_positions(parsed: ParsedAddress) -> list[Position]:
    """Returns the points of the areas named around `parsed`; a localidad gives all its barrios."""
    phrases = [
        phrase
        for text in (parsed.trailing_text, parsed.leading_text)
        for phrase in _PHRASE_SEPARATOR.split(text)
        if len(phrase.strip()) >= MIN_PHRASE_LENGTH
    ]
    areas = [
        match.feature
        for phrase in phrases[:MAX_PHRASE_COUNT]
        for match in find_areas(phrase)
        if match.score > PARTIAL_MATCH_WEIGHT
    ]
    localities = [area.locality for area in areas if area.kind == AreaKind.LOCALITY]
    coordinates = [(area.lat, area.lon) for area in areas]
    if localities:
        coordinates += Area.objects.filter(locality__in=localities).values_list("lat", "lon")
    return [project_coordinate(lat, lon) for lat, lon in coordinates]


def find_nearest_area(lat: float, lon: float) -> Area | None:
    return Area.objects.order_by((F("lat") - lat) ** 2 + (F("lon") - lon) ** 2).first()
