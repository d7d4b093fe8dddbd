"""Runs Valhalla's tile-building executables."""

import functools
import json
import subprocess
import sys
import sysconfig
from collections.abc import Callable
from pathlib import Path

from routing.engine import create_engine_config
from routing.importing.errors import GeodataImportError
from routing.importing.frequencies import expand_frequencies

# A city extract has no country boundary. This SpatiaLite database gives Valhalla one rectangle
# around Bogotá with right-hand traffic and the America/Bogota time zone.
REGION_DATABASE_PATH = Path(__file__).with_name("valhalla-region.sqlite")
# Valhalla rereads a tile's first intermediate file for each line that enters the tile, so its
# default of 20,000 trips makes the conversion many times slower.
TRIPS_PER_INTERMEDIATE_FILE = 200
TRANSIT_LEVEL = "3"
REPORTED_OUTPUT_LINE_COUNT = 5


def build_street_tiles(osm_path: Path, work_directory: Path, archive_path: Path) -> None:
    config_path = _write_config(work_directory, archive_path, feeds_directory=None)
    _build_archive(config_path, osm_path)


def build_transit_tiles(
    osm_path: Path,
    feed_directory: Path,
    work_directory: Path,
    archive_path: Path,
    report_progress: Callable[[str], None],
) -> None:
    """Builds streets and transit together. `feed_directory` must have no sibling directory."""
    config_path = _write_config(work_directory, archive_path, feed_directory.parent)
    report_progress("Transit tiles 1/4: expanding frequency-based trips")
    expand_frequencies(feed_directory)
    report_progress("Transit tiles 2/4: reading the timetable (the longest stage)")
    # Each thread would hold its own copy of the feed, which takes gigabytes.
    _run_executable(
        _get_executable_directory() / "valhalla_ingest_transit", config_path, "--concurrency=1"
    )
    report_progress("Transit tiles 3/4: building the transit graph")
    _run_executable(_get_executable_directory() / "valhalla_convert_transit", config_path)
    # Both executables exit with status 0 after skipping a feed that they cannot parse.
    if not any((work_directory / "transit" / TRANSIT_LEVEL).rglob("*.gph")):
        raise GeodataImportError("Valhalla found no usable trips in the --gtfs feed.")
    report_progress("Transit tiles 4/4: connecting stops to streets")
    _build_archive(config_path, osm_path)


def _write_config(work_directory: Path, archive_path: Path, feeds_directory: Path | None) -> Path:
    config = create_engine_config(archive_path)
    config["logging"] = {"type": "std_out", "color": False}
    config["mjolnir"].update(
        admin=str(REGION_DATABASE_PATH),
        timezone=str(REGION_DATABASE_PATH),
        tile_dir=str(work_directory / "tiles"),
        transit_dir=str(work_directory / "transit"),
        transit_feeds_dir=str(feeds_directory or ""),
        transit_pbf_limit=TRIPS_PER_INTERMEDIATE_FILE,
    )
    work_directory.mkdir()
    config_path = work_directory / "valhalla.json"
    config_path.write_text(json.dumps(config))
    return config_path


def _build_archive(config_path: Path, osm_path: Path) -> None:
    _run_executable(_get_executable_directory() / "valhalla_build_tiles", config_path, osm_path)
    _run_executable(Path(sysconfig.get_path("scripts")) / "valhalla_build_extract", config_path)


@functools.cache
def _get_executable_directory() -> Path:
    """Executables are run directly: under pyvalhalla's wrappers they outlive an interrupt."""
    command = [sys.executable, "-m", "valhalla", "print_bin_path"]
    return Path(subprocess.check_output(command, text=True).strip())


def _run_executable(executable: Path, config_path: Path, *arguments: Path | str) -> None:
    result = subprocess.run(
        [executable, "--config", config_path, *arguments],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        errors="replace",
    )
    if result.returncode != 0:
        output = "\n".join(result.stdout.splitlines()[-REPORTED_OUTPUT_LINE_COUNT:])
        raise GeodataImportError(
            f"{executable.name} exited with status {result.returncode}:\n{output}"
        )
