"""Derives what a bus displays from TransMilenio's GTFS fields.

A zonal loop has an internal `route_short_name` (`GA538`) that no bus displays. Its
`route_long_name` lists one sign per direction (`A538 El Retiro || G538 Bosa Centro`), and
`stop_headsign` (`A538`) tells which one applies at a stop.
"""

import re
from typing import NamedTuple

DIRECTION_SEPARATOR = "||"
# Marks the variant of a route that runs while the Ciclovía closes streets.
DETOUR_SUFFIX = " Ciclovía"
# "A538" and "6-5C" are codes; the "20" of "20 de Julio" is not.
LINE_CODE_PATTERN = re.compile(r"[A-Z]{1,2}\d+[A-Z]?\b|\d+(-\d+)?[A-Z]?$")


class BusSign(NamedTuple):
    """A field that is unknown is empty."""

    line: str
    destination: str


def get_bus_sign(short_name: str, long_name: str, headsign: str) -> BusSign:
    """When the direction is unknown, returns every line code of the route and no destination."""
    directions = [
        _parse_sign(text)
        for text in long_name.removesuffix(DETOUR_SUFFIX).split(DIRECTION_SEPARATOR)
    ]
    stop_sign = _parse_sign(headsign)
    candidates = [sign for sign in directions if sign.line and sign.line == stop_sign.line]
    candidates = candidates or directions

    line = " / ".join(sorted({sign.line for sign in candidates if sign.line}))
    destination = candidates[0].destination if len(candidates) == 1 else ""
    return BusSign(line or stop_sign.line or short_name, stop_sign.destination or destination)


def _parse_sign(text: str) -> BusSign:
    text = text.strip()
    match = LINE_CODE_PATTERN.match(text)
    line = match.group() if match else ""
    return BusSign(line, text.removeprefix(line).strip())
