"""Stores the rows of `content/neighborhoods.csv`."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.db import transaction

from geocoding.models import Area
from geocoding.text import build_search_key


@transaction.atomic
def replace_areas(rows: Iterable[Mapping[str, Any]]) -> None:
    """Replaces every area with `rows`, which `load_areas` has validated."""
    Area.objects.all().delete()
    Area.objects.bulk_create(Area(**row, search_key=build_search_key(row["name"])) for row in rows)
