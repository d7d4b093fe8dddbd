"""The geocoder's entry point."""

import re

from geocoding.address_parser import parse_address
from geocoding.address_search import search_address
from geocoding.place_search import search_places
from geocoding.results import GeocodeMatch
from geocoding.status import get_geocoder_status
from geocoding.text import split_words

MAX_MATCH_COUNT = 8

# Other towns reuse Bogotá's street numbers. "Avenida Cali" and "con Cali" name an avenue.
_ENDS_WITH_OTHER_TOWN = re.compile(
    r"\b(?!(?:av\w*|auto\w*|con|de|la|por|via|barrio|[xy]) )\w+ "
    r"(?:soacha|sibate|chia|cota|cajica|funza|mosquera|madrid|facatativa|zipaquira|la calera"
    r"|fusagasuga|medellin|cali|barranquilla|cartagena|bucaramanga|cucuta|ibague|pereira|tunja"
    r"|manizales|neiva|villavicencio)(?: cundinamarca| antioquia)?(?: colombia)?$"
    r"|\bsoacha\b"
)


class GeodataUnavailableError(Exception):
    """The text is a grid address, and no streets are imported."""


def geocode_address(text: str) -> list[GeocodeMatch]:
    """Returns the best match followed by its alternatives, or nothing if `text` is not found."""
    parses = parse_address(text)
    if parses and _ENDS_WITH_OTHER_TOWN.search(" ".join(split_words(text))):
        return []
    matches = (search_address(parses) if parses else []) or search_places(text)
    if parses and not matches and not get_geocoder_status().addresses_ready:
        raise GeodataUnavailableError
    return _select_distinct(matches)[:MAX_MATCH_COUNT]


def _select_distinct(matches: list[GeocodeMatch]) -> list[GeocodeMatch]:
    distinct: list[GeocodeMatch] = []
    for match in matches:
        if not any(match.label == other.label or match.is_near(other) for other in distinct):
            distinct.append(match)
    return distinct
