"""Expands a parsed address into the grid addresses that it may mean.

A penalty is in metres, so that it adds to the uncertainty of an estimated position.
"""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import product

import shapely
from shapely.geometry.base import BaseGeometry

from geocoding.address_parser import (
    NamedAvenue,
    NumberedStreet,
    ParsedAddress,
    StreetMention,
    parse_street_name,
)
from geocoding.avenues import find_avenue_sections
from geocoding.former_numbering import convert_former_address
from geocoding.grid_address import GridAddress
from geocoding.streets import Axis, Street

OMITTED_SOUTH_PENALTY_M = 300
OMITTED_EAST_PENALTY_M = 350
UNUSUAL_AXIS_PENALTY_M = 40
MAP_GAP_PENALTY_M = 60
FORMER_NUMBERING_PENALTY_M = 30
MAX_AVENUE_DISTANCE_M = 300
MAP_GAP_MARGIN_M = 2000
# Without a street type these numbers usually name a carrera, and all others a calle.
WELL_KNOWN_CARRERAS = frozenset({7, 9, 10, 11, 15, 19, 27, 30, 50, 68})


@dataclass(frozen=True)
class Interpretation:
    """`address` is valid only near each of `extents`, the hulls of its avenues' sections."""

    address: GridAddress
    label: str
    penalty_m: float
    extents: list[BaseGeometry]
    is_approximate: bool = False


@dataclass(frozen=True)
class _StreetOption:
    street: Street
    penalty_m: float = 0
    avenue_name: str = ""
    extent: BaseGeometry | None = None


def generate_interpretations(parsed: ParsedAddress) -> Iterator[Interpretation]:
    main_options = _generate_options(parsed.main, parsed)
    cross_options = _generate_options(parsed.cross, parsed)
    for main, cross in product(main_options, cross_options):
        if not _can_cross(main, cross):
            continue
        address = GridAddress(
            main.street, cross.street, parsed.plate, main.avenue_name, cross.avenue_name
        )
        penalty_m = main.penalty_m + cross.penalty_m
        extents = [option.extent for option in (main, cross) if option.extent]
        label = str(address)
        if isinstance(parsed.main, NumberedStreet) and parsed.main.axis is None:
            # A bare number, as in "la 80 con 68", most likely names an avenue.
            address = replace(address, main=replace(main.street, is_avenue=True))
        yield Interpretation(address, label, penalty_m, extents)
        if penalty_m == 0 and (current_address := convert_former_address(address)):
            label = f"{label} (nomenclatura antigua)"
            yield Interpretation(
                current_address, label, FORMER_NUMBERING_PENALTY_M, extents, is_approximate=True
            )


def _can_cross(main: _StreetOption, cross: _StreetOption) -> bool:
    if main.street.axis is cross.street.axis:
        return False
    if main.extent and cross.extent:
        distance_m = main.extent.distance(cross.extent)
        return main.avenue_name != cross.avenue_name and distance_m <= MAX_AVENUE_DISTANCE_M
    return True


def _generate_options(mention: StreetMention, parsed: ParsedAddress) -> Iterator[_StreetOption]:
    if isinstance(mention, NamedAvenue):
        return _generate_avenue_options(mention, parsed)
    return _generate_numbered_options(mention, parsed)


def _generate_avenue_options(avenue: NamedAvenue, parsed: ParsedAddress) -> Iterator[_StreetOption]:
    sections = find_avenue_sections(avenue.name)
    options = [
        _StreetOption(street, 0, section.name, section.geometry.convex_hull)
        for section in sections
        if (street := parse_street_name(section.street_name))
    ]
    if not options:
        return
    longest = options[0]
    # The longest section's number bridges gaps in the map, such as central Avenida Caracas.
    extents = [option.extent for option in options if option.avenue_name == longest.avenue_name]
    hull = shapely.GeometryCollection(extents).convex_hull
    options.append(
        replace(longest, penalty_m=MAP_GAP_PENALTY_M, extent=hull.buffer(MAP_GAP_MARGIN_M))
    )
    for option in options:
        if _has_quadrant(parsed, option.street.axis) and not option.street.is_negative:
            continue
        is_usual_axis = option.street.axis is longest.street.axis
        yield option if is_usual_axis else replace(option, penalty_m=UNUSUAL_AXIS_PENALTY_M)


def _generate_numbered_options(
    mention: NumberedStreet, parsed: ParsedAddress
) -> Iterator[_StreetOption]:
    for axis in [mention.axis] if mention.axis else Axis:
        street = Street(
            axis, mention.number, is_oblique=mention.is_oblique, is_avenue=mention.is_avenue
        )
        negative_street = replace(street, is_negative=True)
        is_usual_axis = (axis is Axis.CARRERA) == (mention.number.value in WELL_KNOWN_CARRERAS)
        is_untyped_main = mention is parsed.main and mention.axis is None
        penalty_m = UNUSUAL_AXIS_PENALTY_M if is_untyped_main and not is_usual_axis else 0
        if _has_quadrant(parsed, axis):
            yield _StreetOption(negative_street, penalty_m)
            continue
        yield _StreetOption(street, penalty_m)
        if axis is Axis.CARRERA:
            yield _StreetOption(negative_street, penalty_m + OMITTED_EAST_PENALTY_M)
        elif not parsed.is_north:
            yield _StreetOption(negative_street, penalty_m + OMITTED_SOUTH_PENALTY_M)


def _has_quadrant(parsed: ParsedAddress, axis: Axis) -> bool:
    """Sur belongs to the calle and Este to the carrera, wherever either was typed."""
    return parsed.is_south if axis is Axis.CALLE else parsed.is_east
