"""Renders every error as `{code, message}`."""

import logging
from typing import Any

from django.core.exceptions import TooManyFieldsSent
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import serializers
from rest_framework.exceptions import APIException
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

INTERNAL_ERROR = {"code": "internal_error", "message": "The server failed to handle the request."}


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier, such as `invalid_parameter`.")
    message = serializers.CharField(help_text="Technical description in English.")


class ApiError(APIException):
    """An expected failure, answered with `status_code` and `{code, message}`."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response:
    """REST framework's `EXCEPTION_HANDLER`."""
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("The database is unavailable (%s)", type(exception).__name__)
        exception = ApiError(503, "database_unavailable", "The database is unavailable.")
    elif isinstance(exception, TooManyFieldsSent):
        exception = ApiError(400, "invalid_parameter", "The query has too many parameters.")

    response = exception_handler(exception, context)
    if response is None:
        logger.error("Unhandled exception", exc_info=exception)
        return Response(INTERNAL_ERROR, status=500)

    detail = response.data["detail"]
    response.data = {"code": detail.code, "message": str(detail)}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request is malformed, or its Host header is not in DJANGO_ALLOWED_HOSTS."
    return JsonResponse({"code": "bad_request", "message": message}, status=400)


def handle_not_found(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "unknown_path", "message": "No such endpoint."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(INTERNAL_ERROR, status=500)
