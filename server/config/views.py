from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.throttling import ClientAddressThrottle


class PrivateQueryView(APIView):
    """Base of the endpoints whose query reveals a location: rate-limited and never cached."""

    throttle_classes = (ClientAddressThrottle,)

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        response = super().finalize_response(request, response, *args, **kwargs)
        response["Cache-Control"] = "no-store"
        return response
