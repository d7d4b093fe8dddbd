"""Estimates where two streets would cross when the map has no such intersection."""

import math
from dataclasses import dataclass, replace

import numpy as np

from geocoding.corners import Corner, fetch_nearby_corners
from geocoding.grid_address import GridAddress
from geocoding.projection import Position
from geocoding.streets import get_grid_coordinate

# In street numbers. The wider search serves the parks, hills and edges of the city.
SEARCH_RADII = (2, 8)
OTHER_STREETS_RADIUS = 3
ACCEPTABLE_UNCERTAINTY_M = 150
MAX_UNCERTAINTY_M = 450
# Expected error for each metre between an estimate and the corners that support it.
UNCERTAINTY_PER_METRE = 0.25
# Streets that meet at under 30° give an unstable crossing.
MIN_CROSSING_SINE = 0.5
FIT_CORNER_COUNT = 24
UNCERTAINTY_PER_NUMBER_M = 10


@dataclass(frozen=True)
class CornerEstimate:
    position: Position
    main_heading: float
    uncertainty_m: float


@dataclass(frozen=True)
class _Neighbor:
    """A mapped corner, with its offsets in street numbers from the corner to estimate."""

    corner: Corner
    main_offset: float
    cross_offset: float

    @property
    def grid_distance(self) -> float:
        return math.hypot(self.main_offset, self.cross_offset)


def estimate_corner(address: GridAddress) -> CornerEstimate | None:
    """Returns None if no mapped corners are near enough to support an estimate."""
    estimate = None
    for radius in SEARCH_RADII:
        neighbors = _fetch_neighbors(address, radius)
        on_main = [neighbor for neighbor in neighbors if neighbor.main_offset == 0]
        on_same_type = [
            neighbor
            for neighbor in on_main
            if neighbor.corner.main_is_oblique == address.main.is_oblique
        ]
        on_cross = [neighbor for neighbor in neighbors if neighbor.cross_offset == 0]
        estimate = _combine_estimates(
            _extend_streets(on_same_type or on_main, on_cross),
            _interpolate_along_street(on_same_type or on_main),
            _interpolate_along_street(on_cross),
            _fit_local_grid(neighbors[:FIT_CORNER_COUNT]),
        )
        if estimate and estimate.uncertainty_m <= ACCEPTABLE_UNCERTAINTY_M:
            break
    return estimate if estimate and estimate.uncertainty_m <= MAX_UNCERTAINTY_M else None


def estimate_from_other_streets(address: GridAddress) -> CornerEstimate | None:
    """Ignores both streets of `address`, because a misplaced street would support itself."""
    neighbors = _fetch_neighbors(address, OTHER_STREETS_RADIUS)
    others = [neighbor for neighbor in neighbors if neighbor.main_offset and neighbor.cross_offset]
    return _fit_local_grid(others[:FIT_CORNER_COUNT])


def _combine_estimates(*results: CornerEstimate | None) -> CornerEstimate | None:
    """Returns the least uncertain estimate, moved to the inverse-variance mean of all."""
    estimates = [estimate for estimate in results if estimate]
    if not estimates:
        return None
    weights = [(estimate.uncertainty_m + 1) ** -2 for estimate in estimates]
    mean = np.average([estimate.position for estimate in estimates], axis=0, weights=weights)
    best = min(estimates, key=lambda estimate: estimate.uncertainty_m)
    return replace(best, position=Position(*mean.tolist()))


def _fetch_neighbors(address: GridAddress, radius: int) -> list[_Neighbor]:
    """Returns the other corners within `radius` street numbers, the nearest first."""
    main_coordinate = get_grid_coordinate(address.main.ordinal)
    cross_coordinate = get_grid_coordinate(address.cross.ordinal)
    neighbors = (
        _Neighbor(
            corner,
            main_offset=get_grid_coordinate(corner.main_ordinal) - main_coordinate,
            cross_offset=get_grid_coordinate(corner.cross_ordinal) - cross_coordinate,
        )
        for corner in fetch_nearby_corners(address, radius)
    )
    others = (neighbor for neighbor in neighbors if neighbor.grid_distance > 0)
    return sorted(others, key=lambda neighbor: neighbor.grid_distance)


def _compute_uncertainty_m(distance_m: float, *supports: _Neighbor) -> float:
    grid_distance = sum(neighbor.grid_distance for neighbor in supports)
    return distance_m * UNCERTAINTY_PER_METRE + grid_distance * UNCERTAINTY_PER_NUMBER_M


def _extend_streets(on_main: list[_Neighbor], on_cross: list[_Neighbor]) -> CornerEstimate | None:
    """Extends each street in a straight line from its nearest corner until the two cross."""
    if not on_main or not on_cross:
        return None
    main, cross = on_main[0].corner, on_cross[0].corner
    sine = math.sin(cross.cross_heading - main.main_heading)
    if abs(sine) < MIN_CROSSING_SINE:
        return None
    dx, dy = cross.x_m - main.x_m, cross.y_m - main.y_m
    advance_m = (dx * math.sin(cross.cross_heading) - dy * math.cos(cross.cross_heading)) / sine
    position = main.position.translate(main.main_heading, advance_m)
    extension_m = abs(advance_m) + math.dist(position, cross.position)
    uncertainty_m = _compute_uncertainty_m(extension_m, on_main[0], on_cross[0])
    return CornerEstimate(position, main.main_heading, uncertainty_m)


def _interpolate_along_street(on_street: list[_Neighbor]) -> CornerEstimate | None:
    """Interpolates between one street's nearest corner on each side."""
    before = next((item for item in on_street if item.main_offset + item.cross_offset < 0), None)
    after = next((item for item in on_street if item.main_offset + item.cross_offset > 0), None)
    if not before or not after:
        return None
    fraction = before.grid_distance / (before.grid_distance + after.grid_distance)
    start, end = before.corner.position, after.corner.position
    position = Position(
        start.x_m + (end.x_m - start.x_m) * fraction, start.y_m + (end.y_m - start.y_m) * fraction
    )
    # Doubled, because block lengths vary widely between two corners.
    uncertainty_m = 2 * _compute_uncertainty_m(math.dist(start, end), before, after)
    return CornerEstimate(position, on_street[0].corner.main_heading, uncertainty_m)


def _fit_local_grid(neighbors: list[_Neighbor]) -> CornerEstimate | None:
    """Fits an affine map from street numbers to positions, by weighted least squares."""
    if not neighbors:
        return None
    offsets = np.array([(1, item.main_offset, item.cross_offset) for item in neighbors])
    positions = np.array([neighbor.corner.position for neighbor in neighbors])
    weights = np.array([[1 / (neighbor.grid_distance + 0.2)] for neighbor in neighbors])
    coefficients, _, rank, _ = np.linalg.lstsq(offsets * weights, positions * weights)
    if rank < offsets.shape[1]:
        return None
    position = Position(*coefficients[0].tolist())
    residual_m = float(np.linalg.norm(offsets @ coefficients - positions, axis=1).mean())
    nearest = neighbors[0].corner
    # Neither street supports this estimate, so the distance counts for both.
    distance_m = 2 * math.dist(position, nearest.position)
    uncertainty_m = residual_m + _compute_uncertainty_m(distance_m, *neighbors[:2])
    return CornerEstimate(position, nearest.main_heading, uncertainty_m)
