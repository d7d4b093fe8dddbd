"""Builds the geocoder's street and station tables from OpenStreetMap and GTFS files."""

from collections.abc import Callable
from pathlib import Path

from django.db import transaction

from geocoding.avenue_builder import build_avenue_sections
from geocoding.intersection_builder import build_intersections
from geocoding.models import AvenueSection, Intersection, Station
from geocoding.osm_streets import read_street_ways
from geocoding.stations import read_stations

INSERT_BATCH_SIZE = 2000


def import_geocoder_data(
    osm_path: Path, gtfs_path: Path, report_progress: Callable[[str], None]
) -> None:
    """Replaces the tables in one transaction. Workers cache nothing, so they need no restart.

    Raises `ValueError` if `osm_path` lacks Bogotá's boundary or its numbered streets.
    """
    report_progress("Reading stations and street names")
    stations = read_stations(gtfs_path)
    ways = read_street_ways(osm_path)

    report_progress(f"Finding the intersections of {len(ways)} ways")
    intersections = build_intersections(ways)
    if not intersections:
        raise ValueError(f"{osm_path} has no intersection of a calle and a carrera in Bogotá.")
    avenue_sections = build_avenue_sections(ways)

    report_progress(f"Storing {len(intersections)} intersections")
    with transaction.atomic():
        Intersection.objects.all().delete()
        Intersection.objects.bulk_create(intersections, batch_size=INSERT_BATCH_SIZE)
        AvenueSection.objects.all().delete()
        AvenueSection.objects.bulk_create(avenue_sections)
        Station.objects.all().delete()
        Station.objects.bulk_create(stations)
