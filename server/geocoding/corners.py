"""Reads intersections as corners, whose columns are relative to an address's main street."""

from typing import NamedTuple

from django.db.models import QuerySet

from geocoding.grid_address import GridAddress
from geocoding.models import Intersection
from geocoding.projection import Position
from geocoding.streets import ORDINALS_PER_NUMBER, Axis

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


def fetch_exact_corners(addresses: list[GridAddress]) -> dict[GridAddress, list[Corner]]:
    """Returns the corners with each address's two street numbers, in one query for each axis."""
    corners_by_address = {}
    for main_axis in {address.main.axis for address in addresses}:
        group = [address for address in addresses if address.main.axis is main_axis]
        intersections = Intersection.objects.filter(
            calle_ordinal__in={address.calle.ordinal for address in group},
            carrera_ordinal__in={address.carrera.ordinal for address in group},
        )
        corners = _read_corners(intersections, main_axis)
        for address in group:
            ordinals = (address.main.ordinal, address.cross.ordinal)
            corners_by_address[address] = [
                item for item in corners if (item.main_ordinal, item.cross_ordinal) == ordinals
            ]
    return corners_by_address


def fetch_nearby_corners(address: GridAddress, number_radius: int) -> list[Corner]:
    """Returns the corners within `number_radius` street numbers of both streets of `address`."""
    calle_ordinal, carrera_ordinal = address.calle.ordinal, address.carrera.ordinal
    radius = number_radius * ORDINALS_PER_NUMBER
    intersections = Intersection.objects.filter(
        calle_ordinal__range=(calle_ordinal - radius, calle_ordinal + radius),
        carrera_ordinal__range=(carrera_ordinal - radius, carrera_ordinal + radius),
    )
    return _read_corners(intersections, address.main.axis)


def _read_corners(intersections: QuerySet[Intersection], main_axis: Axis) -> list[Corner]:
    axes = (main_axis, main_axis.perpendicular)
    columns = [f"{axis.value}_{name}" for axis in axes for name in _STREET_COLUMNS]
    # Sorted, so that ties resolve the same way on every request.
    return sorted(Corner(*row) for row in intersections.values_list(*columns, "x_m", "y_m"))
