"""The layout of `ROUTING_TILES_DIRECTORY`.

Each import writes a new build directory. `manifest.json` names the build in service and is
replaced atomically, so a reader sees one complete build or none.
"""

import functools
import json
import shutil
import uuid
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from django.conf import settings

FORMAT_VERSION = 1
MANIFEST_FILE_NAME = "manifest.json"
BUILD_DIRECTORY_PREFIX = "build-"


@dataclass(frozen=True)
class TileBuild:
    directory: Path
    # The last date with a timetable; None when the build has streets only.
    transit_expires_on: date | None

    @functools.cached_property
    def archive_path(self) -> Path:
        return self.directory / "tiles.tar"

    @functools.cached_property
    def transit_labels_path(self) -> Path:
        return self.directory / "transit-labels.json"

    def has_timetable_for(self, service_date: date) -> bool:
        return self.transit_expires_on is not None and service_date <= self.transit_expires_on


def get_tiles_directory() -> Path:
    return Path(settings.ROUTING_TILES_DIRECTORY).absolute()


def get_published_build() -> TileBuild | None:
    tiles_directory = get_tiles_directory()
    try:
        manifest_bytes = (tiles_directory / MANIFEST_FILE_NAME).read_bytes()
    except FileNotFoundError:
        return None
    build = _parse_manifest(tiles_directory, manifest_bytes)
    return build if build.archive_path.is_file() else None


@functools.lru_cache(maxsize=1)
def _parse_manifest(tiles_directory: Path, manifest_bytes: bytes) -> TileBuild:
    manifest = json.loads(manifest_bytes)
    expires_on = manifest["transitExpiresOn"]
    return TileBuild(
        directory=tiles_directory / manifest["buildDirectory"],
        transit_expires_on=date.fromisoformat(expires_on) if expires_on else None,
    )


def create_build(transit_expires_on: date | None) -> TileBuild:
    """Creates an empty, unpublished build directory."""
    directory = get_tiles_directory() / f"{BUILD_DIRECTORY_PREFIX}{uuid.uuid4().hex}"
    directory.mkdir(parents=True)
    return TileBuild(directory, transit_expires_on)


def publish_build(build: TileBuild) -> None:
    expires_on = build.transit_expires_on
    manifest = {
        "formatVersion": FORMAT_VERSION,
        "buildDirectory": build.directory.name,
        "transitExpiresOn": expires_on.isoformat() if expires_on else None,
    }
    pending_path = build.directory / MANIFEST_FILE_NAME
    pending_path.write_text(json.dumps(manifest))
    pending_path.replace(get_tiles_directory() / MANIFEST_FILE_NAME)


def delete_unpublished_builds() -> None:
    """A worker that still uses a deleted build is unaffected: its archive is memory-mapped."""
    published_build = get_published_build()
    for directory in get_tiles_directory().glob(f"{BUILD_DIRECTORY_PREFIX}*"):
        if published_build is None or directory != published_build.directory:
            shutil.rmtree(directory)
