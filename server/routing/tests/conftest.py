import io
import shutil
from datetime import datetime, time, timedelta

import pytest
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from routing.tests.synthetic_city import (
    Way,
    create_grid_ways,
    create_urban_perimeter,
    get_corner,
    write_gtfs_feed,
    write_osm_file,
)

ISOLATED_WAY = Way({"highway": "residential"}, [get_corner(1, 40), get_corner(2, 40)])
SUNDAY_CLOSURE_TAGS = {"highway": "primary", "motor_vehicle:conditional": "no @ (Su 07:00-14:00)"}
WAYS_NORTH_OF_GRID = [
    # A closed shortcut and an open detour, both ending at corner (32, 5).
    Way(SUNDAY_CLOSURE_TAGS, [get_corner(30, 5), get_corner(32, 5)]),
    Way({"highway": "primary"}, [get_corner(30, 7), get_corner(32, 7), get_corner(32, 5)]),
    Way({"highway": "primary"}, [get_corner(32, 5), get_corner(33, 5)]),
    # A closed street without a detour, which leads to corner (35, 5).
    Way(SUNDAY_CLOSURE_TAGS, [get_corner(33, 5), get_corner(34, 5)]),
    Way({"highway": "primary"}, [get_corner(34, 5), get_corner(35, 5)]),
]


@pytest.fixture(scope="session")
def geodata_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("geodata")
    ways = [*create_grid_ways(), *WAYS_NORTH_OF_GRID, ISOLATED_WAY]
    write_osm_file(directory / "city.osm.pbf", ways, [create_urban_perimeter()])
    write_gtfs_feed(directory / "city.zip")
    return directory


@pytest.fixture(scope="session")
def run_import(geodata_directory):
    """Runs `import_geodata`, on the synthetic city unless `osm` or `gtfs` is given."""

    def run_command(
        osm=geodata_directory / "city.osm.pbf", gtfs=geodata_directory / "city.zip", stdout=None
    ):
        call_command("import_geodata", osm=str(osm), gtfs=str(gtfs), stdout=stdout or io.StringIO())

    return run_command


@pytest.fixture(scope="session")
def imported_tiles_directory(tmp_path_factory, run_import, django_db_setup, django_db_blocker):
    directory = tmp_path_factory.mktemp("tiles")
    with (
        override_settings(ROUTING_TILES_DIRECTORY=directory),
        django_db_blocker.unblock(),
        transaction.atomic(),
    ):
        run_import()
        transaction.set_rollback(True)
    return directory


@pytest.fixture(autouse=True)
def tiles_directory(settings, tmp_path):
    settings.ROUTING_TILES_DIRECTORY = tmp_path / "tiles"
    return settings.ROUTING_TILES_DIRECTORY


@pytest.fixture
def published_tiles(db, imported_tiles_directory, tiles_directory):
    shutil.copytree(imported_tiles_directory, tiles_directory)


@pytest.fixture
def set_local_time(monkeypatch):
    """Sets the clock to `clock_time` (HH:MM) in Bogotá, `day_offset` days from today."""
    today = timezone.localdate()

    def set_time(clock_time, day_offset=1):
        day = today + timedelta(days=day_offset)
        now = datetime.combine(day, time.fromisoformat(clock_time), timezone.get_default_timezone())
        monkeypatch.setattr(timezone, "now", lambda: now)

    return set_time


@pytest.fixture
def request_route(client):
    def send_request(origin, destination, mode, **parameters):
        query = {
            "from": f"{origin.lat},{origin.lon}",
            "to": f"{destination.lat},{destination.lon}",
            "mode": mode,
        }
        return client.get("/route", query | parameters)

    return send_request
