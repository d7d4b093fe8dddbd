import io

import pytest
from django.core.management import call_command

from routing.tests.synthetic_city import (
    create_grid_ways,
    create_urban_perimeter,
    write_gtfs_feed,
    write_osm_file,
)


@pytest.fixture(autouse=True)
def use_empty_tiles_directory(settings, tmp_path):
    settings.ROUTING_TILES_DIRECTORY = tmp_path / "tiles"


@pytest.fixture
def committed_content(transactional_db, settings):
    """Imports server/content/ outside a transaction, so that another process can read it."""
    call_command("import_content", settings.CONTENT_DIRECTORY, stdout=io.StringIO())


@pytest.fixture
def committed_geodata(transactional_db, tmp_path):
    osm_path, gtfs_path = tmp_path / "city.osm.pbf", tmp_path / "city.zip"
    write_osm_file(osm_path, create_grid_ways(), [create_urban_perimeter()])
    write_gtfs_feed(gtfs_path)
    call_command("import_geodata", osm=str(osm_path), gtfs=str(gtfs_path), stdout=io.StringIO())
