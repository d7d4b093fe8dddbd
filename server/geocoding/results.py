import math
from dataclasses import dataclass
from enum import StrEnum

from geocoding.projection import project_coordinate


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
