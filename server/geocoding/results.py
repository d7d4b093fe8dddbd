import math
from dataclasses import dataclass
from enum import StrEnum

from geocoding.projection import project_coordinate

# Closer matches lead to the same institutions, so choosing between them would not help.
MIN_MATCH_SEPARATION_M = 1000


class Precision(StrEnum):
    INTERSECTION = "intersection"
    INTERPOLATED = "interpolated"
    AREA = "area"


@dataclass(frozen=True)
class GeocodeMatch:
    lat: float
    lon: float
    label: str
    precision: Precision

    def measure_distance_m(self, lat: float, lon: float) -> float:
        return math.dist(project_coordinate(self.lat, self.lon), project_coordinate(lat, lon))

    def is_near(self, other: "GeocodeMatch") -> bool:
        return self.measure_distance_m(other.lat, other.lon) < MIN_MATCH_SEPARATION_M
