"""Extracts, validates and reads a GTFS feed."""

import csv
import zipfile
import zlib
from collections.abc import Iterator
from datetime import date, timedelta
from pathlib import Path

from routing.importing.errors import GeodataImportError

# Valhalla stores the timetable of this many days, starting on the day of the build.
TIMETABLE_DAY_COUNT = 60

# GTFS makes two of these optional. Without calendar.txt Valhalla skips every trip, and without
# shapes.txt it draws straight lines between stops.
REQUIRED_COLUMNS_BY_FILE_NAME = {
    "agency.txt": ["agency_name"],
    "calendar.txt": ["service_id", "start_date", "end_date"],
    "routes.txt": ["route_id", "route_short_name", "route_long_name"],
    "shapes.txt": ["shape_id", "shape_pt_lat", "shape_pt_lon"],
    "stop_times.txt": ["trip_id", "stop_id", "stop_sequence", "arrival_time", "departure_time"],
    "stops.txt": ["stop_id", "stop_name", "stop_lat", "stop_lon"],
    "trips.txt": ["route_id", "service_id", "trip_id", "shape_id"],
}


def extract_feed(gtfs_path: Path, feed_directory: Path) -> None:
    try:
        with zipfile.ZipFile(gtfs_path) as archive:
            archive.extractall(feed_directory)
    except (zipfile.BadZipFile, zlib.error) as error:
        raise GeodataImportError(f"The --gtfs file is not a valid zip archive: {error}") from error

    for file_name, required_columns in REQUIRED_COLUMNS_BY_FILE_NAME.items():
        if not (feed_directory / file_name).is_file():
            raise GeodataImportError(f"The --gtfs archive has no {file_name} at its top level.")
        first_row = next(read_rows(feed_directory, file_name), None)
        if first_row is None:
            raise GeodataImportError(f"GTFS {file_name} has no rows.")
        for column in required_columns:
            if column not in first_row:
                raise GeodataImportError(f"GTFS {file_name} has no {column} column.")


def read_rows(feed_directory: Path, file_name: str) -> Iterator[dict[str, str]]:
    with (feed_directory / file_name).open(encoding="utf-8-sig", newline="") as file:
        try:
            yield from csv.DictReader(file, restval="")
        except (UnicodeDecodeError, csv.Error) as error:
            raise GeodataImportError(f"GTFS {file_name} is not UTF-8 CSV: {error}") from error


def get_timetable_end_date(feed_directory: Path, build_date: date) -> date:
    """Returns the last date for which tiles built on `build_date` hold departures."""
    services = list(read_rows(feed_directory, "calendar.txt"))
    try:
        start_date = min(date.fromisoformat(service["start_date"]) for service in services)
        end_date = max(date.fromisoformat(service["end_date"]) for service in services)
    except ValueError as error:
        raise GeodataImportError(f"GTFS calendar.txt has an invalid date: {error}") from error
    if not start_date <= build_date <= end_date:
        raise GeodataImportError(
            f"GTFS calendar.txt runs from {start_date} to {end_date}, which excludes {build_date}."
        )
    return min(end_date, build_date + timedelta(days=TIMETABLE_DAY_COUNT - 1))
