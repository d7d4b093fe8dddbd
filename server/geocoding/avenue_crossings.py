"""Crosses two named avenues by their geometry, because both may be numbered as carreras."""

from itertools import product

import shapely

from geocoding.address_parser import NamedAvenue, ParsedAddress
from geocoding.avenues import find_avenue_sections
from geocoding.intersection_builder import MAX_GAP_M
from geocoding.projection import Position
from geocoding.results import GeocodeMatch, Precision


def find_avenue_crossing(parsed: ParsedAddress) -> GeocodeMatch | None:
    """Returns None unless `parsed` names two different avenues that meet on the map."""
    if not (isinstance(parsed.main, NamedAvenue) and isinstance(parsed.cross, NamedAvenue)):
        return None
    main_sections = find_avenue_sections(parsed.main.name)
    cross_sections = find_avenue_sections(parsed.cross.name)
    for main, cross in product(main_sections, cross_sections):
        if cross in main_sections or main.street_name == cross.street_name:
            continue
        gap = shapely.shortest_line(main.geometry, cross.geometry)
        if gap is not None and gap.length <= MAX_GAP_M:
            position = Position(*gap.coords[0])
            label = f"{main.name} con {cross.name}"
            return GeocodeMatch(position.lat, position.lon, label, Precision.INTERSECTION)
    return None
