"""Reads and validates `neighborhoods.csv`."""

from pathlib import Path

from rest_framework import serializers

from directory.fields import LATITUDE_BOUNDS, LONGITUDE_BOUNDS, CoordinateField
from directory.importing.cells import normalize_decimal
from directory.importing.csv_table import CsvRow, read_csv_table
from directory.importing.errors import ErrorCollector
from directory.importing.records import SourceRecord, validate_records
from directory.serializers import Record
from geocoding.models import AreaKind
from geocoding.text import build_search_key

AREA_COLUMNS = ["name", "kind", "locality", "lat", "lon"]


class AreaSerializer(serializers.Serializer[Record]):
    name = serializers.CharField(max_length=100)
    kind = serializers.ChoiceField(
        AreaKind.values,
        error_messages={"invalid_choice": f"Expected one of {', '.join(AreaKind.values)}."},
    )
    locality = serializers.CharField(max_length=100)
    lat = CoordinateField(LATITUDE_BOUNDS, other_axis_bounds=LONGITUDE_BOUNDS)
    lon = CoordinateField(LONGITUDE_BOUNDS, other_axis_bounds=LATITUDE_BOUNDS)

    def validate_name(self, name: str) -> str:
        if not build_search_key(name):
            raise serializers.ValidationError("Must contain a word other than an article.")
        return name


def load_areas(path: Path, errors: ErrorCollector) -> list[Record]:
    areas = [_read_area(row) for row in read_csv_table(path, AREA_COLUMNS, errors)]
    _check_localities(areas, errors)
    return [area.data for area in validate_records(areas, AreaSerializer(), errors)]


def _read_area(row: CsvRow) -> SourceRecord:
    area = {
        "name": row.cells["name"],
        "kind": row.cells["kind"].lower(),
        "locality": row.cells["locality"],
        "lat": normalize_decimal(row.cells["lat"]),
        "lon": normalize_decimal(row.cells["lon"]),
    }
    return SourceRecord(area, row.locate_field)


def _check_localities(areas: list[SourceRecord], errors: ErrorCollector) -> None:
    """The geocoder joins an area to its localidad by the exact text of `locality`."""
    localities = {area.data["locality"] for area in areas if area.data["kind"] == AreaKind.LOCALITY}
    for area in areas:
        locality = area.data["locality"]
        if locality and locality not in localities:
            message = f"Unknown locality '{locality}'. Spell it as in its row of kind 'locality'."
            errors.add_error(area.locate_field(("locality",)), message)
