"""Serializer fields with the validation rules of the directory."""

import re
from collections.abc import Callable
from datetime import date
from typing import Any

from rest_framework import serializers

PURPOSES = ["information", "health", "protection", "justice"]

type Bounds = tuple[float, float]

# The bounding box of the Capital District, rural Sumapaz included.
LATITUDE_BOUNDS: Bounds = (3.7, 4.85)
LONGITUDE_BOUNDS: Bounds = (-74.5, -73.98)


class CoordinateField(serializers.FloatField):
    """A latitude or longitude in Bogotá. A value within `other_axis_bounds` was swapped."""

    default_error_messages = {
        "invalid": "Expected decimal degrees without thousands separators, such as 4.584352.",
        "swapped": "{value} belongs in the other field: lat and lon are swapped.",
        "outside": "{value} is outside Bogotá ({bounds[0]} to {bounds[1]}).",
    }

    def __init__(self, bounds: Bounds, other_axis_bounds: Bounds, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.bounds = bounds
        self.other_axis_bounds = other_axis_bounds

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if self.other_axis_bounds[0] <= value <= self.other_axis_bounds[1]:
            self.fail("swapped", value=value)
        if not self.bounds[0] <= value <= self.bounds[1]:
            self.fail("outside", value=value, bounds=self.bounds)
        return value


class InstitutionNameField(serializers.CharField):
    default_error_messages = {
        "shelter": "A shelter's location is confidential and must not be published."
    }

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if re.search(r"casas?\W+(de\W+)?(refugio|acogida)", name, re.IGNORECASE):
            self.fail("shelter")
        return name


class PartialDateField(serializers.CharField):
    default_error_messages = {
        "invalid_date": "'{text}' is invalid or ambiguous. Expected YYYY-MM-DD, YYYY-MM or YYYY."
    }

    def __init__(self) -> None:
        super().__init__(allow_null=True, help_text="YYYY-MM-DD, YYYY-MM or YYYY.")

    def to_internal_value(self, data: Any) -> str:
        # YAML gives an unquoted date as a `date`, and a year as an `int`.
        text = str(data).strip()
        try:
            parse_partial_date(text)
        except ValueError:
            self.fail("invalid_date", text=text)
        return text


class ParsedField(serializers.CharField):
    """Text that `parse` normalizes, or rejects with a `ValueError`."""

    def __init__(self, parse: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.parse = parse

    def to_internal_value(self, data: Any) -> str:
        try:
            return self.parse(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error


class KeypadDigitsField(serializers.RegexField):
    """A menu option or an extension, keyed in after the call connects."""

    default_error_messages = {"invalid": "Expected 1 to 6 digits, without separators."}

    def __init__(self) -> None:
        super().__init__(r"^[0-9]{1,6}$", allow_null=True)


class TextListField(serializers.ListField):
    child = serializers.CharField()


class PurposeListField(serializers.ListField):
    child = serializers.ChoiceField(
        PURPOSES,
        error_messages={
            "invalid_choice": f"Unknown purpose '{{input}}'. Expected {', '.join(PURPOSES)}."
        },
    )


def parse_partial_date(text: str) -> date:
    """Returns the first day of `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or raises `ValueError`."""
    match = re.fullmatch(r"([0-9]{4})(?:-([0-9]{2}))?(?:-([0-9]{2}))?", text)
    if match is None:
        raise ValueError(f"{text!r} is not an ISO 8601 date.")
    return date(*map(int, match.groups(default="1")))
