"""Rewrites a GTFS feed's frequency-based trips as individual trips.

Valhalla 3.9 reads only a trip's first row in frequencies.txt, and crashes with a segmentation
fault when an itinerary reaches the end of that row's period.
"""

import csv
import functools
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

from routing.importing.errors import GeodataImportError
from routing.importing.gtfs import read_rows

type Row = dict[str, str]
type DeparturesByTripId = dict[str, list[int]]


def expand_frequencies(feed_directory: Path) -> None:
    frequencies_path = feed_directory / "frequencies.txt"
    if not frequencies_path.exists():
        return
    try:
        departures = _read_departures(feed_directory)
        _replace_rows(feed_directory / "trips.txt", _expand_trips(feed_directory, departures))
        stop_times = _expand_stop_times(feed_directory, departures)
        _replace_rows(feed_directory / "stop_times.txt", stop_times)
    except (KeyError, ValueError) as error:
        raise GeodataImportError(f"Cannot expand GTFS frequencies.txt: {error!r}") from error
    frequencies_path.unlink()


def _read_departures(feed_directory: Path) -> DeparturesByTripId:
    """Returns departure times in seconds after midnight."""
    departures: DeparturesByTripId = {}
    for row in read_rows(feed_directory, "frequencies.txt"):
        start_s, end_s = _parse_time(row["start_time"]), _parse_time(row["end_time"])
        period_departures = range(start_s, end_s, int(row["headway_secs"]))
        departures.setdefault(row["trip_id"], []).extend(period_departures)
    return departures


def _expand_trips(feed_directory: Path, departures: DeparturesByTripId) -> Iterator[Row]:
    for row in read_rows(feed_directory, "trips.txt"):
        if row["trip_id"] in departures:
            for departure_s in departures[row["trip_id"]]:
                yield row | {"trip_id": _get_expanded_trip_id(row, departure_s)}
        else:
            yield row


def _expand_stop_times(feed_directory: Path, departures: DeparturesByTripId) -> Iterator[Row]:
    template_rows_by_trip_id = defaultdict(list)
    for row in read_rows(feed_directory, "stop_times.txt"):
        if row["trip_id"] in departures:
            template_rows_by_trip_id[row["trip_id"]].append(row)
        else:
            yield row

    for trip_id, template_rows in template_rows_by_trip_id.items():
        first_row = min(template_rows, key=lambda row: int(row["stop_sequence"]))
        for departure_s in departures[trip_id]:
            offset_s = departure_s - _parse_time(first_row["departure_time"])
            for row in template_rows:
                yield row | {
                    "trip_id": _get_expanded_trip_id(row, departure_s),
                    "arrival_time": _shift_time(row["arrival_time"], offset_s),
                    "departure_time": _shift_time(row["departure_time"], offset_s),
                }


def _replace_rows(path: Path, rows: Iterator[Row]) -> None:
    """Writes to another file first, because `rows` reads `path` lazily."""
    pending_path = path.with_suffix(".tmp")
    first_row = next(rows)
    with pending_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerows([first_row.keys(), first_row.values()])
        writer.writerows(row.values() for row in rows)
    pending_path.replace(path)


def _get_expanded_trip_id(row: Row, departure_s: int) -> str:
    return f"{row['trip_id']}@{departure_s}"


def _shift_time(gtfs_time: str, offset_s: int) -> str:
    return _format_time(_parse_time(gtfs_time) + offset_s) if gtfs_time else ""


@functools.cache
def _parse_time(gtfs_time: str) -> int:
    """A GTFS time can exceed 24:00:00, so `datetime.time` cannot hold it."""
    hours, minutes, seconds = map(int, gtfs_time.split(":"))
    return hours * 3600 + minutes * 60 + seconds


@functools.cache
def _format_time(time_s: int) -> str:
    return f"{time_s // 3600:02}:{time_s // 60 % 60:02}:{time_s % 60:02}"
