"""Turns a `PATH_OR_URL` argument into a local file."""

from collections.abc import Callable
from http.client import HTTPException
from pathlib import Path
from urllib.request import urlopen

from routing.importing.errors import GeodataImportError

SOCKET_TIMEOUT_S = 60
BYTES_PER_MB = 1_000_000
CHUNK_SIZE_BYTES = 25 * BYTES_PER_MB


def fetch_source(source: str, download_path: Path, report_progress: Callable[[str], None]) -> Path:
    """Returns `source` if it is a file; downloads it to `download_path` if it is a URL."""
    if source.lower().startswith(("http://", "https://")):
        try:
            _download_file(source, download_path, report_progress)
        except (OSError, HTTPException, ValueError) as error:
            raise GeodataImportError(f"Cannot download {source}: {error}") from error
        return download_path

    path = Path(source).expanduser().absolute()
    if not path.is_file():
        raise GeodataImportError(f"No such file: {path}")
    return path


def _download_file(url: str, download_path: Path, report_progress: Callable[[str], None]) -> None:
    report_progress(f"Downloading {url}")
    with urlopen(url, timeout=SOCKET_TIMEOUT_S) as response, download_path.open("wb") as file:
        while chunk := response.read(CHUNK_SIZE_BYTES):
            file.write(chunk)
            report_progress(f"Downloaded {file.tell() / BYTES_PER_MB:.1f} MB")
        # `read(size)` reports a dropped connection as the end of the body.
        expected_size = int(response.headers.get("Content-Length", file.tell()))
        if file.tell() < expected_size:
            raise ConnectionError(f"received {file.tell()} of {expected_size} bytes")
