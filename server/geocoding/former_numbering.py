"""Usme's former carrera numbers, which registries still use: Avenida Caracas was Carrera 1."""

from dataclasses import replace

from geocoding.grid_address import GridAddress
from geocoding.streets import Axis, Street, StreetNumber

_RENUMBERED_SOUTH_CALLES = range(64, 113)
# Approximate, from the registry addresses' coordinates. Keys are (former number, is Este).
_CURRENT_CARRERAS = {
    (3, False): StreetNumber(14, "R"),
    (2, False): StreetNumber(14, "F"),
    (1, False): StreetNumber(14),
    (0, False): StreetNumber(14),
    (0, True): StreetNumber(12),
    (1, True): StreetNumber(10),
    (2, True): StreetNumber(7),
    (3, True): StreetNumber(5),
    (4, True): StreetNumber(4),
}


def convert_former_address(address: GridAddress) -> GridAddress | None:
    """Returns the approximate current address, or None if `address` cannot be a former one."""
    calle, carrera = address.calle, address.carrera
    number = _CURRENT_CARRERAS.get((carrera.number.value, carrera.is_negative))
    if not (number and calle.is_negative and calle.number.value in _RENUMBERED_SOUTH_CALLES):
        return None
    if address.main.axis is Axis.CARRERA:
        return replace(address, main=Street(Axis.CARRERA, number))
    return replace(address, cross=Street(Axis.CARRERA, number))
