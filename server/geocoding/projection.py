"""An equirectangular projection in metres. Its scale error within Bogotá is under 0.1%."""

import math
from typing import NamedTuple

ORIGIN_LAT = 4.65
ORIGIN_LON = -74.1
METRES_PER_DEGREE_LAT = 110_582
METRES_PER_DEGREE_LON = 110_955


class Position(NamedTuple):
    x_m: float
    y_m: float

    @property
    def lat(self) -> float:
        return round(ORIGIN_LAT + self.y_m / METRES_PER_DEGREE_LAT, 6)

    @property
    def lon(self) -> float:
        return round(ORIGIN_LON + self.x_m / METRES_PER_DEGREE_LON, 6)

    def translate(self, heading: float, distance_m: float) -> "Position":
        """`heading` is in radians anticlockwise from east."""
        return Position(
            self.x_m + math.cos(heading) * distance_m, self.y_m + math.sin(heading) * distance_m
        )


def project_coordinate(lat: float, lon: float) -> Position:
    return Position(
        (lon - ORIGIN_LON) * METRES_PER_DEGREE_LON, (lat - ORIGIN_LAT) * METRES_PER_DEGREE_LAT
    )
