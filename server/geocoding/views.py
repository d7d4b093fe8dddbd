from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from config.errors import ApiError, ErrorSerializer
from config.query import validate_query
from config.views import PrivateQueryView
from geocoding.geocoder import GeodataUnavailableError, geocode_address
from geocoding.serializers import GeocodeQuerySerializer, GeocodeResultSerializer


class GeocodeView(PrivateQueryView):
    @extend_schema(
        operation_id="geocode",
        summary="Finds a typed address, corner, barrio, localidad or station.",
        parameters=[GeocodeQuerySerializer],
        responses={
            200: GeocodeResultSerializer,
            400: ErrorSerializer,
            404: ErrorSerializer,
            429: ErrorSerializer,
            503: ErrorSerializer,
        },
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, GeocodeQuerySerializer)
        try:
            matches = geocode_address(query["q"])
        except GeodataUnavailableError as error:
            message = "No streets are imported. Run the import_geodata command."
            raise ApiError(503, "geodata_unavailable", message) from error
        if not matches:
            raise ApiError(404, "not_found", "Parameter 'q' matches no location in Bogotá.")
        result = asdict(matches[0]) | {"alternatives": matches[1:]}
        return Response(GeocodeResultSerializer(result).data)
