from typing import Any

from rest_framework import serializers

from config.query import MAX_PARAMETER_LENGTH
from geocoding.results import Precision


class GeocodeQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(
        max_length=MAX_PARAMETER_LENGTH,
        help_text="An address, corner, barrio, localidad or TransMilenio station in Bogotá.",
    )


class GeocodeMatchSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    # The metaclass removes declared fields from the class, so `Field.label` is not shadowed.
    label = serializers.CharField(  # type: ignore[assignment]
        help_text="What was understood, in Spanish, such as `Carrera 24 # 18-90 Sur`."
    )
    precision = serializers.ChoiceField(
        choices=[precision.value for precision in Precision],
        help_text=(
            "`intersection`: measured from a mapped corner. `interpolated`: estimated from "
            "nearby corners. `area`: one point for a barrio, localidad or station."
        ),
    )


class GeocodeResultSerializer(GeocodeMatchSerializer):
    alternatives = GeocodeMatchSerializer(
        many=True, help_text="Other readings of an ambiguous query, the likeliest first."
    )
