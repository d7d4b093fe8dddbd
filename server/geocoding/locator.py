"""Finds the position of one unambiguous grid address."""

import math
from dataclasses import dataclass

from geocoding.corners import Corner
from geocoding.grid_address import GridAddress
from geocoding.interpolation import estimate_corner, estimate_from_other_streets
from geocoding.projection import Position
from geocoding.results import Precision

# People often write "calle" for a diagonal, or "carrera" for a transversal.
OBLIQUE_MISMATCH_PENALTY_M = 40
# Only a tie-breaker, because a house number does not state its cross street's type.
CROSS_OBLIQUE_MISMATCH_PENALTY_M = 5
NOT_AN_AVENUE_PENALTY_M = 100
INTERPOLATION_PENALTY_M = 30
# Unless the map has the street, "59 S" means 59 Sur, and "33 N 15" means 33 # 15.
UNMAPPED_INITIAL_PENALTY_M = 500
# Corners with equal numbers that lie this far apart are checked against their neighbours.
CONFLICT_DISTANCE_M = 150
CONFLICT_PENALTY_PER_METRE = 0.1

MAX_PLATE_DISTANCE_M = 150
# From the street's centre line to its buildings.
SETBACK_M = 15


@dataclass(frozen=True)
class AddressLocation:
    position: Position
    precision: Precision
    penalty_m: float


def locate_address(address: GridAddress, corners: list[Corner]) -> list[AddressLocation]:
    """Locates `address` from each of `corners`, the mapped intersections of its two numbers."""
    has_conflict = any(
        math.dist(corner.position, corners[0].position) > CONFLICT_DISTANCE_M for corner in corners
    )
    expected = estimate_from_other_streets(address) if has_conflict else None
    locations = []
    for corner in corners:
        penalty_m = _compute_type_penalty_m(address, corner)
        if expected:
            penalty_m += math.dist(corner.position, expected.position) * CONFLICT_PENALTY_PER_METRE
        position = _move_to_plate(address, corner.position, corner.main_heading)
        locations.append(AddressLocation(position, Precision.INTERSECTION, penalty_m))
    return locations


def estimate_address(address: GridAddress) -> AddressLocation | None:
    """Locates an address whose intersection is not mapped."""
    estimate = estimate_corner(address)
    if not estimate:
        return None
    penalty_m = INTERPOLATION_PENALTY_M + estimate.uncertainty_m
    if {address.main.number.letter, address.cross.number.letter} & {"N", "S"}:
        penalty_m += UNMAPPED_INITIAL_PENALTY_M
    position = _move_to_plate(address, estimate.position, estimate.main_heading)
    return AddressLocation(position, Precision.INTERPOLATED, penalty_m)


def _compute_type_penalty_m(address: GridAddress, corner: Corner) -> float:
    main, cross = address.main, address.cross
    return (
        OBLIQUE_MISMATCH_PENALTY_M * (main.is_oblique != corner.main_is_oblique)
        + CROSS_OBLIQUE_MISMATCH_PENALTY_M * (cross.is_oblique != corner.cross_is_oblique)
        + NOT_AN_AVENUE_PENALTY_M * (main.is_avenue and not corner.main_is_avenue)
        + NOT_AN_AVENUE_PENALTY_M * (cross.is_avenue and not corner.cross_is_avenue)
    )


def _move_to_plate(address: GridAddress, corner: Position, heading: float) -> Position:
    """Moves `plate` metres towards higher numbers, then to the plate's side of the street.

    Even plates are on the north side of a calle and on the east side of a carrera.
    """
    if address.plate is None:
        return corner
    distance_m = min(address.plate, MAX_PLATE_DISTANCE_M)
    on_street = corner.translate(heading, -distance_m if address.cross.is_negative else distance_m)
    left_heading = heading + math.pi / 2
    return on_street.translate(left_heading, SETBACK_M if address.plate % 2 else -SETBACK_M)
