"""Derives the `Intersection` rows from street geometry."""

import math
from collections import defaultdict
from dataclasses import dataclass, replace
from statistics import fmean

import shapely
from shapely import LineString, Point, STRtree

from geocoding.models import Intersection
from geocoding.osm_streets import StreetWay
from geocoding.projection import Position
from geocoding.streets import ORDINALS_PER_NUMBER, Axis, Street

# A side street often ends at a service road or a pavement, short of the avenue's centre line.
MAX_GAP_M = 35
# The carriageways of two avenues cross several times within this distance.
CLUSTER_RADIUS_M = 120
NEIGHBOR_RADIUS_M = 250
# A street is mislabelled unless this fraction of its neighbours has a similar number.
MIN_SIMILAR_FRACTION = 0.15
MAX_NEIGHBOR_DIFFERENCE = 12 * ORDINALS_PER_NUMBER
MIN_NEIGHBOR_COUNT = 4


@dataclass(frozen=True)
class _Crossing:
    position: Position
    gap_m: float
    streets: dict[Axis, Street]
    lines: dict[Axis, LineString]
    ordinals: dict[Axis, int]


def build_intersections(ways: list[StreetWay]) -> list[Intersection]:
    crossings = _merge_crossings(_find_crossings(ways))
    points = [Point(crossing.position) for crossing in crossings]
    tree = STRtree(points)
    intersections = []
    for crossing, point in zip(crossings, points, strict=True):
        indexes = tree.query(point, predicate="dwithin", distance=NEIGHBOR_RADIUS_M)
        neighbors = [crossings[index] for index in indexes]
        if all(_is_consistent_with_neighbors(crossing, neighbors, axis) for axis in Axis):
            intersections.append(_build_intersection(crossing, neighbors))
    return intersections


def _find_crossings(ways: list[StreetWay]) -> list[_Crossing]:
    segments = [(street, way.line) for way in ways for street in way.streets]
    calles = [segment for segment in segments if segment[0].axis is Axis.CALLE]
    carreras = [segment for segment in segments if segment[0].axis is Axis.CARRERA]
    tree = STRtree([line for _, line in carreras])
    crossings = []
    for calle, calle_line in calles:
        for index in tree.query(calle_line, predicate="dwithin", distance=MAX_GAP_M):
            carrera, carrera_line = carreras[index]
            if carrera_line is calle_line:
                continue
            start, end = shapely.get_coordinates(shapely.shortest_line(calle_line, carrera_line))
            crossings.append(
                _Crossing(
                    position=Position(*((start + end) / 2).tolist()),
                    gap_m=math.dist(start, end),
                    streets={Axis.CALLE: calle, Axis.CARRERA: carrera},
                    lines={Axis.CALLE: calle_line, Axis.CARRERA: carrera_line},
                    ordinals={Axis.CALLE: calle.ordinal, Axis.CARRERA: carrera.ordinal},
                )
            )
    return crossings


def _merge_crossings(crossings: list[_Crossing]) -> list[_Crossing]:
    """Merges nearby crossings of the same two streets into one."""
    clusters_by_streets: defaultdict[object, list[list[_Crossing]]] = defaultdict(list)
    for crossing in sorted(crossings, key=lambda crossing: crossing.gap_m):
        key = tuple((street.ordinal, street.is_oblique) for street in crossing.streets.values())
        for cluster in clusters_by_streets[key]:
            if math.dist(cluster[0].position, crossing.position) <= CLUSTER_RADIUS_M:
                cluster.append(crossing)
                break
        else:
            clusters_by_streets[key].append([crossing])
    return [_merge_cluster(cluster) for group in clusters_by_streets.values() for cluster in group]


def _merge_cluster(cluster: list[_Crossing]) -> _Crossing:
    """Averages the crossings with the smallest gap. `cluster` is sorted by `gap_m`."""
    closest = [crossing.position for crossing in cluster if crossing.gap_m <= cluster[0].gap_m + 1]
    position = Position(fmean(x for x, _ in closest), fmean(y for _, y in closest))
    streets = max((crossing.streets for crossing in cluster), key=_count_avenues)
    return replace(cluster[0], position=position, streets=streets)


def _count_avenues(streets: dict[Axis, Street]) -> int:
    return sum(street.is_avenue for street in streets.values())


def _is_consistent_with_neighbors(
    crossing: _Crossing, neighbors: list[_Crossing], axis: Axis
) -> bool:
    """False for a mislabelled street, such as a Calle 48 among Calles 47 Sur and 49 Sur."""
    ordinal = crossing.ordinals[axis]
    others = {neighbor.ordinals[axis] for neighbor in neighbors} - {ordinal}
    similar_count = sum(abs(other - ordinal) <= MAX_NEIGHBOR_DIFFERENCE for other in others)
    return len(others) < MIN_NEIGHBOR_COUNT or similar_count >= MIN_SIMILAR_FRACTION * len(others)


def _build_intersection(crossing: _Crossing, neighbors: list[_Crossing]) -> Intersection:
    calle, carrera = crossing.streets[Axis.CALLE], crossing.streets[Axis.CARRERA]
    return Intersection(
        calle_ordinal=calle.ordinal,
        calle_is_oblique=calle.is_oblique,
        calle_is_avenue=calle.is_avenue,
        calle_heading=_compute_heading(crossing, neighbors, Axis.CALLE),
        carrera_ordinal=carrera.ordinal,
        carrera_is_oblique=carrera.is_oblique,
        carrera_is_avenue=carrera.is_avenue,
        carrera_heading=_compute_heading(crossing, neighbors, Axis.CARRERA),
        x_m=crossing.position.x_m,
        y_m=crossing.position.y_m,
    )


def _compute_heading(crossing: _Crossing, neighbors: list[_Crossing], axis: Axis) -> float:
    """Returns the direction of the `axis` street in which most cross streets' ordinals grow."""
    dx, dy = _compute_tangent(crossing.lines[axis], crossing.position)
    cross_axis = axis.perpendicular
    cross_ordinal = crossing.ordinals[cross_axis]
    x_m, y_m = crossing.position
    alignment = 0.0
    for neighbor in neighbors:
        if difference := neighbor.ordinals[cross_axis] - cross_ordinal:
            advance = (neighbor.position.x_m - x_m) * dx + (neighbor.position.y_m - y_m) * dy
            alignment += advance if difference > 0 else -advance
    # Without neighbours, the city-wide rule applies: ordinals grow westwards and northwards.
    alignment = alignment or (-dx if axis is Axis.CALLE else dy)
    return math.atan2(dy, dx) if alignment > 0 else math.atan2(-dy, -dx)


def _compute_tangent(line: LineString, position: Position) -> tuple[float, float]:
    distance_m = line.project(Point(position))
    start = line.interpolate(max(distance_m - MAX_GAP_M, 0))
    end = line.interpolate(distance_m + MAX_GAP_M)
    return end.x - start.x, end.y - start.y
