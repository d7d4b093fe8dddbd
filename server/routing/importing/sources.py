"""Turns a `PATH_OR_URL` argument into a local file."""

from collections.abc import Callable
from http.client import HTTPException
from pathlib import Path
from urllib.request import urlopen

from routing.importing.errors import GeodataImportError

SOCKET_TIMEOUT_S = 60


def fetch_source(source: str, download_path: Path, report_progress: Callable[[str], None]) -> Path:
    """Returns `source` if it is a file; downloads it to `download_path` if it is a URL."""
    if source.lower().startswith(("http://", "https://")):
        report_progress(f"Downloading {source}")
        try:
            with urlopen(source, timeout=SOCKET_TIMEOUT_S) as response:
                # Unlike a read in chunks, this raises if the connection drops.
                download_path.write_bytes(response.read())
        except (OSError, HTTPException, ValueError) as error:
            raise GeodataImportError(f"Cannot download {source}: {error}") from error
        return download_path

    path = Path(source).expanduser().absolute()
    if not path.is_file():
        raise GeodataImportError(f"No such file: {path}")
    return path
