"""Builds the geocoder's tables and the routing tiles, and puts them in service."""

from collections.abc import Callable
from pathlib import Path

from django.db import connection
from django.utils import timezone

from geocoding.importer import import_geocoder_data
from geocoding.status import get_geocoder_status
from routing import tile_store
from routing.importing.errors import GeodataImportError
from routing.importing.feed_labels import collect_transit_labels
from routing.importing.gtfs import extract_feed, get_timetable_end_date
from routing.importing.osm import crop_osm_file
from routing.importing.sources import fetch_source
from routing.importing.tiles import build_street_tiles, build_transit_tiles
from routing.importing.work_directory import lock_work_directory
from routing.transit_labels import FEED_NAME, write_transit_labels


def import_geodata(
    osm_source: str, gtfs_source: str, report_progress: Callable[[str], None]
) -> None:
    """Imports from paths or URLs.

    Data that is missing enters service as soon as it is built. Data that is in service is
    replaced only after everything has been built, so a failure leaves it untouched.
    """
    has_geocoder_data = get_geocoder_status().addresses_ready
    with lock_work_directory() as work_directory:
        gtfs_path = fetch_source(gtfs_source, work_directory / "source.zip", report_progress)
        report_progress("Validating the GTFS feed")
        feed_directory = work_directory / "feeds" / FEED_NAME
        extract_feed(gtfs_path, feed_directory)
        transit_expires_on = get_timetable_end_date(feed_directory, timezone.localdate())
        transit_labels = collect_transit_labels(feed_directory)

        source_path = fetch_source(osm_source, work_directory / "source.osm.pbf", report_progress)
        report_progress("Cropping the OSM file to Bogotá")
        osm_path = work_directory / "cropped.osm.pbf"
        crop_osm_file(source_path, osm_path)

        if not has_geocoder_data:
            _import_geocoder_tables(osm_path, gtfs_path, report_progress)
        if tile_store.get_published_build() is None:
            report_progress("Building street tiles")
            street_build = tile_store.create_build(transit_expires_on=None)
            build_street_tiles(osm_path, work_directory / "streets", street_build.archive_path)
            tile_store.publish_build(street_build)
            report_progress("Walking and driving routes are in service")

        build = tile_store.create_build(transit_expires_on)
        write_transit_labels(transit_labels, build.transit_labels_path)
        build_transit_tiles(
            osm_path, feed_directory, work_directory / "all", build.archive_path, report_progress
        )
        if has_geocoder_data:
            _import_geocoder_tables(osm_path, gtfs_path, report_progress)
        tile_store.publish_build(build)
        report_progress(f"Import complete. Transit routes are served until {transit_expires_on}")


def _import_geocoder_tables(
    osm_path: Path, gtfs_path: Path, report_progress: Callable[[str], None]
) -> None:
    # PostgreSQL or a firewall may have dropped the connection while it was idle during a build.
    if not connection.is_usable():
        connection.close()
    try:
        import_geocoder_data(osm_path, gtfs_path, report_progress)
    except ValueError as error:
        raise GeodataImportError(f"Cannot build the geocoder's tables: {error}") from error
