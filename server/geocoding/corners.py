"""Reads intersections as corners: from the viewpoint of an address's main street."""

from typing import NamedTuple

from geocoding.models import Intersection
from geocoding.projection import Position
from geocoding.streets import ORDINALS_PER_NUMBER, Axis, Street

_STREET_COLUMNS = ("ordinal", "is_oblique", "is_avenue", "heading")


class Corner(NamedTuple):
    main_ordinal: int
    main_is_oblique: bool
    main_is_avenue: bool
    main_heading: float
    cross_ordinal: int
    cross_is_oblique: bool
    cross_is_avenue: bool
    cross_heading: float
    x_m: float
    y_m: float

    @property
    def position(self) -> Position:
        return Position(self.x_m, self.y_m)


def fetch_corners(main: Street, cross: Street, number_radius: int = 0) -> list[Corner]:
    """Returns the corners within `number_radius` street numbers of both `main` and `cross`."""
    calle, carrera = (main, cross) if main.axis is Axis.CALLE else (cross, main)
    radius = number_radius * ORDINALS_PER_NUMBER
    intersections = Intersection.objects.filter(
        calle_ordinal__range=(calle.ordinal - radius, calle.ordinal + radius),
        carrera_ordinal__range=(carrera.ordinal - radius, carrera.ordinal + radius),
    )
    columns = [
        f"{street.axis.value}_{name}" for street in (main, cross) for name in _STREET_COLUMNS
    ]
    return sorted(Corner(*row) for row in intersections.values_list(*columns, "x_m", "y_m"))
