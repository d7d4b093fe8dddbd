from typing import Any, get_args

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from routing.region import Coordinate
from routing.route_types import Language, Mode, Route, RouteStep, TransitRide


@extend_schema_field({"type": "string", "example": "4.5981,-74.0760"})
class CoordinateField(serializers.Field[Coordinate, str, str, Any]):
    default_error_messages = {
        "invalid": "Must be LAT,LON in decimal degrees.",
        "out_of_range": "Latitude must be within [-90, 90] and longitude within [-180, 180].",
    }

    def to_internal_value(self, data: str) -> Coordinate:
        try:
            lat, lon = map(float, data.split(","))
        except ValueError:
            self.fail("invalid")
        # NaN and infinity fail these comparisons too.
        if not (abs(lat) <= 90 and abs(lon) <= 180):
            self.fail("out_of_range")
        return Coordinate(lat, lon)


class RouteQuerySerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so the fields cannot be class attributes.
        return {
            "from": CoordinateField(help_text="Origin, as LAT,LON."),
            "to": CoordinateField(help_text="Destination, as LAT,LON."),
            "mode": serializers.ChoiceField(get_args(Mode)),
            "language": serializers.ChoiceField(get_args(Language), default="es"),
        }


class TransitRideSerializer(serializers.Serializer[TransitRide]):
    line = serializers.CharField(help_text="The code on the vehicle's sign, such as `B10`.")
    headsign = serializers.CharField(allow_null=True, help_text="The destination on the sign.")
    boardingStop = serializers.CharField()
    alightingStop = serializers.CharField()
    stopCount = serializers.IntegerField(help_text="Stops after boarding, the last one included.")


class RouteStepSerializer(serializers.Serializer[RouteStep]):
    kind = serializers.ChoiceField(get_args(Mode))
    instruction = serializers.CharField()
    distanceM = serializers.IntegerField()
    durationS = serializers.IntegerField(help_text="For a transit step, includes the wait.")
    transit = TransitRideSerializer(allow_null=True)


class RouteSerializer(serializers.Serializer[Route]):
    distanceM = serializers.IntegerField()
    durationS = serializers.IntegerField(help_text="An estimate, for a departure now.")
    geometry = serializers.ListField(
        child=serializers.ListField(child=serializers.FloatField(), min_length=2, max_length=2),
        help_text="`[lon, lat]` pairs.",
    )
    steps = RouteStepSerializer(many=True)
