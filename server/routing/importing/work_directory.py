import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from routing import tile_store
from routing.importing.errors import ImportInProgressError


@contextmanager
def lock_work_directory() -> Iterator[Path]:
    """Excludes other imports, and yields an empty directory for intermediate files."""
    tiles_directory = tile_store.get_tiles_directory()
    tiles_directory.mkdir(parents=True, exist_ok=True)
    work_directory = tiles_directory / "import.tmp"
    with (tiles_directory / "import.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise ImportInProgressError(f"Another import is using {tiles_directory}.") from error
        # An import that was killed leaves its work directory behind.
        shutil.rmtree(work_directory, ignore_errors=True)
        work_directory.mkdir()
        try:
            yield work_directory
        finally:
            shutil.rmtree(work_directory)
            tile_store.delete_unpublished_builds()
