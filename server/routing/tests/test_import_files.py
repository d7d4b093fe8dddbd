from datetime import timedelta

import osmium
import pytest
from django.core.management import CommandError
from django.utils import timezone

from routing.importing.gtfs import extract_feed, get_timetable_end_date
from routing.importing.osm import crop_osm_file
from routing.tests.synthetic_city import (
    Point,
    Way,
    create_grid_ways,
    create_gtfs_tables,
    get_corner,
    write_gtfs_feed,
    write_osm_file,
)

pytestmark = pytest.mark.django_db

MEDELLIN_WAY = Way({"name": "Avenida Oriental"}, [Point(6.25, -75.56), Point(6.24, -75.57)])
INTERCITY_WAY = Way({"name": "Autopista Norte"}, [get_corner(1, 1), Point(5.53, -73.36)])


def crop_ways(tmp_path, ways):
    output_path = tmp_path / "cropped.osm.pbf"
    crop_osm_file(write_osm_file(tmp_path / "colombia.osm.pbf", ways), output_path)
    return output_path


def test_crop_drops_ways_outside_bogota(tmp_path):
    output_path = crop_ways(tmp_path, [MEDELLIN_WAY, INTERCITY_WAY])

    names = [way.tags["name"] for way in osmium.FileProcessor(output_path, osmium.osm.WAY)]
    assert names == ["Autopista Norte"]


def test_crop_keeps_every_node_of_a_way_that_leaves_bogota(tmp_path):
    output_path = crop_ways(tmp_path, [MEDELLIN_WAY, INTERCITY_WAY])

    points = [(node.lat, node.lon) for node in osmium.FileProcessor(output_path, osmium.osm.NODE)]
    assert points == INTERCITY_WAY.points


@pytest.mark.parametrize("option", ["osm", "gtfs"])
def test_missing_file_is_named(run_import, tmp_path, option):
    with pytest.raises(CommandError, match=r"No such file: .*absent"):
        run_import(**{option: tmp_path / "absent"})


@pytest.mark.parametrize(("option", "file_name"), [("osm", "city.osm.pbf"), ("gtfs", "city.zip")])
def test_truncated_file_is_rejected(run_import, geodata_directory, tmp_path, option, file_name):
    content = (geodata_directory / file_name).read_bytes()
    (tmp_path / file_name).write_bytes(content[:-30])

    with pytest.raises(CommandError, match=f"The --{option} file is not"):
        run_import(**{option: tmp_path / file_name})


def test_osm_file_of_another_city_is_rejected(run_import, tmp_path):
    with pytest.raises(CommandError, match="no ways in Bogotá"):
        run_import(osm=write_osm_file(tmp_path / "medellin.osm.pbf", [MEDELLIN_WAY]))


def test_osm_file_without_the_city_boundary_is_rejected(run_import, tmp_path):
    with pytest.raises(CommandError, match="Cannot build the geocoder's tables"):
        run_import(osm=write_osm_file(tmp_path / "grid.osm.pbf", create_grid_ways()))


def test_feed_without_shapes_is_rejected(run_import, tmp_path):
    tables = create_gtfs_tables()
    del tables["shapes.txt"]

    with pytest.raises(CommandError, match=r"has no shapes\.txt"):
        run_import(gtfs=write_gtfs_feed(tmp_path / "feed.zip", tables))


@pytest.mark.parametrize(
    ("file_name", "row_index", "column", "value", "expected_message"),
    [
        ("stops.txt", 0, "stop_lat", "latitude", "stops.txt has no stop_lat column"),
        ("calendar.txt", 1, "end_date", "31/12/2030", "calendar.txt has an invalid date"),
        ("calendar.txt", 1, "end_date", "20200101", "to 2020-01-01, which excludes"),
        ("stop_times.txt", 1, "stop_id", "absent", "undefined id 'absent'"),
        ("stop_times.txt", 1, "stop_sequence", "first", "invalid stop_sequence"),
    ],
)
def test_invalid_feed_value_is_rejected_with_the_cause(
    run_import, tmp_path, file_name, row_index, column, value, expected_message
):
    tables = create_gtfs_tables()
    rows = tables[file_name]
    rows[row_index][rows[0].index(column)] = value

    with pytest.raises(CommandError, match=expected_message):
        run_import(gtfs=write_gtfs_feed(tmp_path / "feed.zip", tables))


def test_feed_in_another_encoding_is_rejected(run_import, tmp_path):
    with pytest.raises(CommandError, match=r"stops\.txt is not UTF-8"):
        run_import(gtfs=write_gtfs_feed(tmp_path / "feed.zip", encoding="cp1252"))


@pytest.mark.parametrize(("feed_day_count", "expected_day_count"), [(10, 10), (365, 59)])
def test_timetable_ends_with_the_feed_or_the_tiles(tmp_path, feed_day_count, expected_day_count):
    today = timezone.localdate()
    tables = create_gtfs_tables(end_date=today + timedelta(days=feed_day_count))
    extract_feed(write_gtfs_feed(tmp_path / "feed.zip", tables), tmp_path / "feed")

    end_date = get_timetable_end_date(tmp_path / "feed", build_date=today)

    assert end_date == today + timedelta(days=expected_day_count)
