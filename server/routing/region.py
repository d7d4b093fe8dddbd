"""The area in which routes are computed."""

from typing import NamedTuple

# Urban Bogotá with Soacha, Funza, Mosquera and Cota.
MIN_LAT, MAX_LAT = 4.45, 4.85
MIN_LON, MAX_LON = -74.27, -73.98


class Coordinate(NamedTuple):
    lat: float
    lon: float


def is_in_coverage(lat: float, lon: float) -> bool:
    return MIN_LAT <= lat <= MAX_LAT and MIN_LON <= lon <= MAX_LON
