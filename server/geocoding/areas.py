"""Validation and storage of the rows of `content/neighborhoods.csv`."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.db import transaction
from rest_framework import serializers

from geocoding.models import Area, AreaKind
from geocoding.text import build_search_key


class AreaSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100)
    kind = serializers.ChoiceField(choices=AreaKind.values)
    locality = serializers.CharField(max_length=100)
    # The bounding box of the Capital District, Sumapaz included.
    lat = serializers.FloatField(min_value=3.7, max_value=4.85)
    lon = serializers.FloatField(min_value=-74.5, max_value=-73.98)

    def validate_name(self, name: str) -> str:
        if not build_search_key(name):
            raise serializers.ValidationError("Must contain a word other than an article.")
        return name


@transaction.atomic
def replace_areas(rows: Iterable[Mapping[str, Any]]) -> None:
    """Replaces every area with `rows`, each the `validated_data` of an `AreaSerializer`."""
    Area.objects.all().delete()
    Area.objects.bulk_create(Area(**row, search_key=build_search_key(row["name"])) for row in rows)
