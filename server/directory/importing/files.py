import unicodedata
from pathlib import Path

from directory.importing.errors import ContentError

# Also the largest directory.json that the app accepts.
MAX_FILE_BYTES = 5_000_000


def read_text_file(path: Path) -> str:
    """Returns the text of a UTF-8 file, in NFC and with `\\n` line endings."""
    if not path.is_file():
        raise ContentError(f"{path}: No such file.")
    size_bytes = path.stat().st_size
    if size_bytes > MAX_FILE_BYTES:
        raise ContentError(f"{path.name}: The file has {size_bytes} bytes; the limit is 5 MB.")

    try:
        return unicodedata.normalize("NFC", path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        raise ContentError(
            f"{path.name}: The file is not UTF-8 text. Save it as UTF-8 ('CSV UTF-8' in Excel)."
        ) from error
