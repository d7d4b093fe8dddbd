"""Validation rules of the directory's fields."""

import re
from datetime import date

from rest_framework.serializers import ValidationError

# The bounding box of the Capital District, rural Sumapaz included.
MIN_LATITUDE, MAX_LATITUDE = 3.7, 4.85
MIN_LONGITUDE, MAX_LONGITUDE = -74.46, -73.98


def validate_coordinates(lat: float | None, lon: float | None) -> None:
    """Accepts a point in Bogotá, or no point."""
    if lat is None and lon is None:
        return
    if lat is None or lon is None:
        empty_field = "lat" if lat is None else "lon"
        raise ValidationError({empty_field: "lat and lon must be both set or both empty."})
    if MIN_LATITUDE <= lon <= MAX_LATITUDE and MIN_LONGITUDE <= lat <= MAX_LONGITUDE:
        raise ValidationError({"lat": f"lat {lat} and lon {lon} are swapped."})

    errors = {}
    if not MIN_LATITUDE <= lat <= MAX_LATITUDE:
        errors["lat"] = f"{lat} is outside Bogotá ({MIN_LATITUDE} to {MAX_LATITUDE})."
    if not MIN_LONGITUDE <= lon <= MAX_LONGITUDE:
        errors["lon"] = f"{lon} is outside Bogotá ({MIN_LONGITUDE} to {MAX_LONGITUDE})."
    if errors:
        raise ValidationError(errors)


def validate_not_shelter(name: str) -> None:
    if re.search(r"casas?\W+(de\W+)?(refugio|acogida)", name, re.IGNORECASE):
        raise ValidationError("A shelter's location is confidential and must not be published.")


def parse_partial_date(text: str) -> date:
    """Returns the first day of `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or raises `ValueError`."""
    missing_part_count = 2 - text.count("-")
    return date.fromisoformat(text + "-01" * missing_part_count)


def validate_partial_date(text: str) -> None:
    try:
        parse_partial_date(text)
    except ValueError as error:
        message = f"{text!r} is invalid or ambiguous. Expected YYYY-MM-DD, YYYY-MM or YYYY."
        raise ValidationError(message) from error
