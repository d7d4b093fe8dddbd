import pytest

from routing.importing.errors import GeodataImportError
from routing.importing.frequencies import expand_frequencies
from routing.importing.gtfs import extract_feed, read_rows
from routing.tests.synthetic_city import create_gtfs_tables, get_corner, write_gtfs_feed

TEMPLATE_TRIP_ID = "zonal_300"


def write_frequency_feed(path, periods):
    """Replaces the zonal route's trips by one that repeats over `periods` (start, end, headway)."""
    tables = create_gtfs_tables()
    for file_name in ["trips.txt", "stop_times.txt"]:
        header, *rows = tables[file_name]
        index = header.index("trip_id")
        kept_rows = [row for row in rows if row[index].startswith(("trunk", TEMPLATE_TRIP_ID))]
        tables[file_name] = [header, *kept_rows]
    tables["frequencies.txt"] = [
        ["trip_id", "start_time", "end_time", "headway_secs"],
        *([TEMPLATE_TRIP_ID, *period] for period in periods),
    ]
    return write_gtfs_feed(path, tables)


def expand_feed(tmp_path, periods):
    extract_feed(write_frequency_feed(tmp_path / "feed.zip", periods), tmp_path / "feed")
    expand_frequencies(tmp_path / "feed")
    return tmp_path / "feed"


def read_arrival_times(feed_directory, stop_id):
    rows = read_rows(feed_directory, "stop_times.txt")
    return [row["arrival_time"] for row in rows if row["stop_id"] == stop_id]


def test_each_departure_of_each_period_becomes_a_trip(tmp_path):
    periods = [("06:00:00", "06:20:00", 600), ("23:58:00", "24:00:00", 600)]

    arrival_times = read_arrival_times(expand_feed(tmp_path, periods), "north_stop")

    assert arrival_times == ["06:05:00", "06:15:00", "24:03:00"]


def test_trips_with_a_timetable_are_unchanged(tmp_path):
    extract_feed(write_gtfs_feed(tmp_path / "original.zip"), tmp_path / "original")
    expected_times = read_arrival_times(tmp_path / "original", "north_platform")

    feed_directory = expand_feed(tmp_path, [("06:00:00", "06:20:00", 600)])

    assert read_arrival_times(feed_directory, "north_platform") == expected_times


@pytest.mark.parametrize("period", [("6 am", "07:00:00", 600), ("06:00:00", "07:00:00", 0)])
def test_invalid_period_is_rejected(tmp_path, period):
    with pytest.raises(GeodataImportError, match=r"frequencies\.txt"):
        expand_feed(tmp_path, [period])


@pytest.mark.usefixtures("published_tiles")
def test_last_bus_of_a_period_can_be_boarded(run_import, request_route, set_local_time, tmp_path):
    run_import(gtfs=write_frequency_feed(tmp_path / "feed.zip", [("05:00:00", "22:00:01", 600)]))
    set_local_time("21:55")

    route = request_route(get_corner(30, 10), get_corner(1, 10), "transit").json()

    assert [step["transit"]["line"] for step in route["steps"] if step["transit"]] == ["G538"]
