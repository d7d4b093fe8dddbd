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
from geocoding.grid_address import GridAddress
from geocoding.streets import Axis, Street

OMITTED_SOUTH_PENALTY_M = 150
OMITTED_EAST_PENALTY_M = 250


@dataclass(frozen=True)
class Interpretation:
    """`address` is valid only near each of `extents`, the named avenues' sections."""

    address: GridAddress
    penalty_m: float
    extents: list[BaseGeometry]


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
        if main.street.axis is cross.street.axis:
            continue
        yield Interpretation(
            address=GridAddress(
                main.street, cross.street, parsed.plate, main.avenue_name, cross.avenue_name
            ),
            penalty_m=main.penalty_m + cross.penalty_m,
            extents=[option.extent for option in (main, cross) if option.extent],
        )


def _generate_options(mention: StreetMention, parsed: ParsedAddress) -> Iterator[_StreetOption]:
    if isinstance(mention, NamedAvenue):
        return _generate_avenue_options(mention, parsed)
    return _generate_numbered_options(mention, parsed)


def _generate_avenue_options(avenue: NamedAvenue, parsed: ParsedAddress) -> Iterator[_StreetOption]:
    sections = find_avenue_sections(avenue.name)
    for section in sections:
        street = parse_street_name(section.street_name)
        if street and (street.is_negative or not _has_quadrant(parsed, street.axis)):
            extent = shapely.from_wkb(bytes(section.extent))
            yield _StreetOption(street, avenue_name=section.name, extent=extent)


def _generate_numbered_options(
    mention: NumberedStreet, parsed: ParsedAddress
) -> Iterator[_StreetOption]:
    for axis in [mention.axis] if mention.axis else Axis:
        street = Street(
            axis, mention.number, is_oblique=mention.is_oblique, is_avenue=mention.is_avenue
        )
        negative_street = replace(street, is_negative=True)
        if _has_quadrant(parsed, axis):
            yield _StreetOption(negative_street)
            continue
        yield _StreetOption(street)
        if axis is Axis.CARRERA:
            yield _StreetOption(negative_street, OMITTED_EAST_PENALTY_M)
        elif not parsed.is_north:
            yield _StreetOption(negative_street, OMITTED_SOUTH_PENALTY_M)


def _has_quadrant(parsed: ParsedAddress, axis: Axis) -> bool:
    """Sur belongs to the calle and Este to the carrera, wherever either was typed."""
    return parsed.is_south if axis is Axis.CALLE else parsed.is_east
