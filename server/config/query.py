"""Validation of query parameters."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer

from config.errors import ApiError

MAX_PARAMETER_LENGTH = 200


class InvalidParameterError(ApiError):
    def __init__(self, name: str, reason: str) -> None:
        super().__init__(400, "invalid_parameter", f"Parameter '{name}': {reason}")


def validate_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Returns the query's `validated_data`, or raises a 400 that names the invalid parameter.

    Parameters that `serializer_class` does not declare are ignored.
    """
    query = request.query_params
    serializer = serializer_class(data=query.dict())
    for name in map(str, serializer.fields):
        _check_raw_values(name, query.getlist(name))
    if not serializer.is_valid():
        name, reasons = next(iter(serializer.errors.items()))
        raise InvalidParameterError(name, reasons[0])
    return dict(serializer.validated_data)


def _check_raw_values(name: str, values: list[str]) -> None:
    if len(values) > 1:
        raise InvalidParameterError(name, "Must not be repeated.")
    if any(len(value) > MAX_PARAMETER_LENGTH for value in values):
        raise InvalidParameterError(name, f"Must not exceed {MAX_PARAMETER_LENGTH} characters.")
