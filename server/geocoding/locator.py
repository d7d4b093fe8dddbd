"""Finds the position of one unambiguous grid address."""

import math
from dataclasses import dataclass

from geocoding.corners import Corner, fetch_corners
from geocoding.grid_address import GridAddress
from geocoding.interpolation import estimate_corner
from geocoding.projection import Position
from geocoding.results import Precision

# People often write "calle" for a diagonal, and omit or add "avenida".
OBLIQUE_MISMATCH_PENALTY_M = 40
NOT_AN_AVENUE_PENALTY_M = 30
# "La 80 con 68" more likely names two avenues than two side streets.
SIDE_STREET_PENALTY_M = 10
INTERPOLATION_PENALTY_M = 30
MAX_PLATE_DISTANCE_M = 150
# From the street's centre line to its buildings.
SETBACK_M = 12


@dataclass(frozen=True)
class AddressLocation:
    position: Position
    precision: Precision
    penalty_m: float


def locate_address(address: GridAddress) -> list[AddressLocation]:
    """Returns a location for each mapped intersection of the address's two street numbers."""
    return [
        AddressLocation(
            position=_move_to_plate(address, corner.position, corner.main_heading),
            precision=Precision.INTERSECTION,
            penalty_m=_compute_penalty_m(address, corner),
        )
        for corner in fetch_corners(address.main, address.cross)
    ]


def estimate_address(address: GridAddress) -> AddressLocation | None:
    estimate = estimate_corner(address.main, address.cross)
    if not estimate:
        return None
    return AddressLocation(
        position=_move_to_plate(address, estimate.position, estimate.main_heading),
        precision=Precision.INTERPOLATED,
        penalty_m=INTERPOLATION_PENALTY_M + estimate.uncertainty_m,
    )


def _compute_penalty_m(address: GridAddress, corner: Corner) -> float:
    penalty_m = 0
    for street, is_oblique, is_avenue in [
        (address.main, corner.main_is_oblique, corner.main_is_avenue),
        (address.cross, corner.cross_is_oblique, corner.cross_is_avenue),
    ]:
        if street.is_oblique != is_oblique:
            # A house number does not state its cross street's type.
            penalty_m += OBLIQUE_MISMATCH_PENALTY_M if street is address.main else 11
        if not is_avenue:
            penalty_m += NOT_AN_AVENUE_PENALTY_M if street.is_avenue else SIDE_STREET_PENALTY_M
    return penalty_m


def _move_to_plate(address: GridAddress, corner: Position, heading: float) -> Position:
    """Moves `plate` metres along the street, then to the side that the plate's parity gives."""
    if address.plate is None:
        return corner
    on_street = corner.translate(heading, min(address.plate, MAX_PLATE_DISTANCE_M))
    even_is_on_right = not address.cross.is_negative
    is_on_right = even_is_on_right == (address.plate % 2 == 0)
    return on_street.translate(heading + (-math.pi if is_on_right else math.pi) / 2, SETBACK_M)
