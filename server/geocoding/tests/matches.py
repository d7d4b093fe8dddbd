"""Helpers for assertions on the geocoder's matches."""

from geocoding.geocoder import geocode_address
from routing.tests.synthetic_city import get_corner


def get_labels(text):
    return [match.label for match in geocode_address(text)]


def measure_error_m(match, calle, carrera):
    return match.measure_distance_m(*get_corner(calle, carrera))
