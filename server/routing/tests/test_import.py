import io
import signal
from datetime import timedelta

import pytest
from django.core.management import CommandError
from django.db import connection
from django.utils import timezone

from config.database import connect_to_maintenance_database
from geocoding.models import Intersection
from geocoding.status import get_geocoder_status
from routing.importing.work_directory import lock_work_directory
from routing.status import RoutingStatus, get_routing_status
from routing.tests.synthetic_city import (
    Way,
    create_grid_ways,
    create_gtfs_tables,
    create_urban_perimeter,
    get_corner,
    write_gtfs_feed,
    write_osm_file,
)

pytestmark = pytest.mark.django_db


class TerminatingOutput(io.StringIO):
    """Sends SIGTERM to this process when the import reports its first transit stage."""

    def write(self, text):
        if "Transit tiles" in text:
            signal.raise_signal(signal.SIGTERM)
        return super().write(text)


class DisconnectingOutput(io.StringIO):
    """Terminates this process's database connection when the import reports the OSM crop."""

    def write(self, text):
        if "Cropping" in text:
            process_id = connection.connection.info.backend_pid
            with connect_to_maintenance_database() as server:
                server.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])
        return super().write(text)


@pytest.fixture
def run_interrupted_import(run_import):
    def run_command(**sources):
        with pytest.raises(CommandError, match="interrupted"):
            run_import(stdout=TerminatingOutput(), **sources)

    return run_command


def read_files(directory):
    return {path: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


def test_first_import_serves_streets_before_transit(run_interrupted_import, request_route):
    run_interrupted_import()

    status_codes = {
        mode: request_route(get_corner(1, 1), get_corner(4, 4), mode).status_code
        for mode in ["walk", "drive", "transit"]
    }
    assert status_codes == {"walk": 200, "drive": 200, "transit": 503}


@pytest.mark.usefixtures("published_tiles")
def test_interrupted_import_leaves_the_tiles_unchanged(run_interrupted_import, tiles_directory):
    previous_files = read_files(tiles_directory)

    run_interrupted_import()

    assert read_files(tiles_directory) == previous_files


def test_interrupted_import_leaves_the_geocoder_unchanged(run_interrupted_import):
    run_interrupted_import()
    previous_intersections = set(Intersection.objects.all())

    run_interrupted_import()

    assert previous_intersections
    assert set(Intersection.objects.all()) == previous_intersections


@pytest.mark.usefixtures("published_tiles")
def test_engine_failure_leaves_the_tiles_unchanged(run_import, tiles_directory, tmp_path):
    previous_files = read_files(tiles_directory)
    tables = create_gtfs_tables()
    tables["stop_times.txt"][1][1] = "not a time"

    with pytest.raises(CommandError, match=r"(?i)valhalla"):
        run_import(gtfs=write_gtfs_feed(tmp_path / "feed.zip", tables))

    assert read_files(tiles_directory) == previous_files


@pytest.mark.usefixtures("published_tiles")
def test_new_import_is_served_without_a_restart(run_import, request_route, tmp_path):
    origin, destination = get_corner(1, 10), get_corner(1, 20)
    ways = [*create_grid_ways(), Way({"highway": "residential"}, [origin, destination])]
    assert request_route(origin, destination, "walk").status_code == 404

    run_import(osm=write_osm_file(tmp_path / "new.osm.pbf", ways, [create_urban_perimeter()]))

    assert request_route(origin, destination, "walk").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_import_replaces_a_connection_that_was_terminated_while_idle(run_import):
    run_import(stdout=DisconnectingOutput())

    assert get_geocoder_status().addresses_ready


def test_concurrent_import_is_refused(run_import):
    with lock_work_directory(), pytest.raises(CommandError, match="Another import"):
        run_import()


def test_files_of_a_killed_import_are_deleted(tiles_directory):
    (tiles_directory / "import.tmp" / "streets").mkdir(parents=True)
    (tiles_directory / "build-partial").mkdir()

    with lock_work_directory():
        pass

    assert [path.name for path in tiles_directory.iterdir()] == ["import.lock"]


@pytest.mark.usefixtures("published_tiles")
def test_feed_with_byte_order_marks_is_imported(run_import, tmp_path):
    end_date = timezone.localdate() + timedelta(days=10)
    tables = create_gtfs_tables(end_date)

    run_import(gtfs=write_gtfs_feed(tmp_path / "feed.zip", tables, encoding="utf-8-sig"))

    assert get_routing_status() == RoutingStatus(True, True, True, transit_expires_on=end_date)
