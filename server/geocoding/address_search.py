"""Ranks the locations that a parsed address may mean, by their total penalty."""

import math
from dataclasses import dataclass, replace

from shapely import Point

from geocoding.address_parser import ParsedAddress
from geocoding.area_hints import find_hinted_positions, find_nearest_area
from geocoding.avenue_crossings import find_avenue_crossing
from geocoding.corners import fetch_exact_corners
from geocoding.interpretations import (
    MAX_AVENUE_DISTANCE_M,
    OMITTED_SOUTH_PENALTY_M,
    Interpretation,
    generate_interpretations,
)
from geocoding.locator import (
    INTERPOLATION_PENALTY_M,
    AddressLocation,
    estimate_address,
    locate_address,
)
from geocoding.projection import Position
from geocoding.results import GeocodeMatch, Precision

MAX_ESTIMATE_COUNT = 14
HINT_RADIUS_M = 1500
TIE_MARGIN_M = 20
# Admits a mapped intersection with Sur as an alternative to the same numbers without it.
ALTERNATIVE_MARGIN_M = OMITTED_SOUTH_PENALTY_M + 15
# Large enough that an area's name resolves an omitted Sur, and leaves no alternative.
OUTSIDE_HINT_PENALTY_M = OMITTED_SOUTH_PENALTY_M + ALTERNATIVE_MARGIN_M + 50


@dataclass(frozen=True)
class _Candidate:
    match: GeocodeMatch
    penalty_m: float


def search_address(parses: list[ParsedAddress]) -> list[GeocodeMatch]:
    """Returns the plausible matches for one text's non-empty `parses`, the likeliest first."""
    if crossing := find_avenue_crossing(parses[0]):
        return [crossing]
    hinted_positions = find_hinted_positions(parses[0])
    interpretations = [item for parsed in parses for item in generate_interpretations(parsed)]
    candidates = _find_candidates(interpretations, hinted_positions)
    candidates.sort(key=lambda candidate: candidate.penalty_m)
    if not candidates:
        return []
    best = candidates[0]
    alternatives = [
        candidate.match
        for candidate in candidates
        if candidate.match.label != best.match.label
        and candidate.penalty_m <= best.penalty_m + ALTERNATIVE_MARGIN_M
    ]
    return _distinguish_ties(best, candidates) + alternatives


def _distinguish_ties(best: _Candidate, candidates: list[_Candidate]) -> list[GeocodeMatch]:
    """If the same streets cross in distant areas, returns each crossing with its area's name."""
    ties = [
        candidate.match
        for candidate in candidates
        if candidate.match.label == best.match.label
        and candidate.penalty_m <= best.penalty_m + TIE_MARGIN_M
    ]
    if all(match.is_near(best.match) for match in ties):
        return [best.match]
    return [
        replace(match, label=f"{match.label}, cerca de {area.name}")
        if (area := find_nearest_area(match.lat, match.lon))
        else match
        for match in ties
    ]


def _find_candidates(
    interpretations: list[Interpretation], hinted_positions: list[Position]
) -> list[_Candidate]:
    candidates: list[_Candidate] = []
    unmapped_interpretations = []
    corners = fetch_exact_corners([interpretation.address for interpretation in interpretations])
    for interpretation in interpretations:
        address = interpretation.address
        mapped_candidates = [
            _build_candidate(interpretation, location, hinted_positions)
            for location in locate_address(address, corners[address])
            if _is_on_named_avenues(interpretation, location)
        ]
        candidates += mapped_candidates
        if not mapped_candidates:
            unmapped_interpretations.append(interpretation)

    unmapped_interpretations.sort(key=lambda interpretation: interpretation.penalty_m)
    for interpretation in unmapped_interpretations[:MAX_ESTIMATE_COUNT]:
        # An estimate is slow, and worth reporting only if it can be the best match.
        min_penalty_m = interpretation.penalty_m + INTERPOLATION_PENALTY_M
        if any(candidate.penalty_m <= min_penalty_m for candidate in candidates):
            break
        location = estimate_address(interpretation.address)
        if location and _is_on_named_avenues(interpretation, location):
            candidates.append(_build_candidate(interpretation, location, hinted_positions))
    return candidates


def _is_on_named_avenues(interpretation: Interpretation, location: AddressLocation) -> bool:
    return _measure_avenue_distance_m(interpretation, location) <= MAX_AVENUE_DISTANCE_M


def _measure_avenue_distance_m(interpretation: Interpretation, location: AddressLocation) -> float:
    return sum(extent.distance(Point(location.position)) for extent in interpretation.extents)


def _build_candidate(
    interpretation: Interpretation, location: AddressLocation, hinted_positions: list[Position]
) -> _Candidate:
    position = location.position
    hint_distance_m = min((math.dist(position, hint) for hint in hinted_positions), default=0)
    penalty_m = (
        interpretation.penalty_m
        + location.penalty_m
        + _measure_avenue_distance_m(interpretation, location)
        + (OUTSIDE_HINT_PENALTY_M if hint_distance_m > HINT_RADIUS_M else 0)
    )
    precision = Precision.INTERPOLATED if interpretation.is_approximate else location.precision
    return _Candidate(
        GeocodeMatch(position.lat, position.lon, interpretation.label, precision), penalty_m
    )
