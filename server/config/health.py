from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ErrorSerializer
from directory.models import Publication
from geocoding.status import get_geocoder_status
from routing.status import get_routing_status


class GeocoderHealthSerializer(serializers.Serializer[Any]):
    areas = serializers.BooleanField(source="areas_ready")
    addresses = serializers.BooleanField(source="addresses_ready")


class RoutingHealthSerializer(serializers.Serializer[Any]):
    walk = serializers.BooleanField(source="walk_ready")
    drive = serializers.BooleanField(source="drive_ready")
    transit = serializers.BooleanField(source="transit_ready")
    transitExpiresOn = serializers.DateField(source="transit_expires_on", allow_null=True)  # noqa: N815


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.BooleanField()
    directory = serializers.BooleanField()
    geocoder = GeocoderHealthSerializer()
    routing = RoutingHealthSerializer()


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """Which features are ready. Answers 503 while the database is unavailable."""
        health = {
            "directory": Publication.objects.exists(),
            "geocoder": get_geocoder_status(),
            "routing": get_routing_status(),
            "database": True,  # Otherwise the queries above have raised.
        }
        return Response(HealthSerializer(health).data, headers={"Cache-Control": "no-store"})
