from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from config.errors import ErrorSerializer
from config.query import validate_query
from config.views import PrivateQueryView
from routing.planner import compute_route
from routing.renderers import RouteRenderer
from routing.serializers import RouteQuerySerializer, RouteSerializer


class RouteView(PrivateQueryView):
    renderer_classes = (RouteRenderer,)

    @extend_schema(
        operation_id="getRoute",
        parameters=[RouteQuerySerializer],
        responses={
            200: RouteSerializer,
            400: OpenApiResponse(ErrorSerializer, "`invalid_parameter`"),
            404: OpenApiResponse(ErrorSerializer, "`outside_coverage` or `no_route`"),
            429: OpenApiResponse(ErrorSerializer, "`throttled`"),
            503: OpenApiResponse(ErrorSerializer, "`geodata_unavailable`"),
        },
    )
    def get(self, request: Request) -> Response:
        """Returns a route that departs now. A transit route without a `transit` step is a walk."""
        query = validate_query(request, RouteQuerySerializer)
        return Response(compute_route(query["from"], query["to"], query["mode"], query["language"]))
