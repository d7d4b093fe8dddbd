import re
import unicodedata
from pathlib import Path

from bs4 import UnicodeDammit

from directory.importing.errors import ContentError

# Also the largest directory.json that the app accepts.
MAX_FILE_BYTES = 5_000_000
# A lost character, or an accented letter of UTF-8, MS-DOS or Mac Roman read as Windows-1252.
MISDECODED_CHARACTER = re.compile("\N{REPLACEMENT CHARACTER}|Ã[\xa0-\xbf]|[¢¤‡Ž]")


def read_text_file(path: Path) -> str:
    """Reads Unicode with a byte order mark, UTF-8 or Windows-1252, with `\\n` line endings."""
    if not path.is_file():
        raise ContentError(f"{path}: No such file.")
    size_bytes = path.stat().st_size
    if size_bytes > MAX_FILE_BYTES:
        raise ContentError(f"{path.name}: The file has {size_bytes} bytes; the limit is 5 MB.")

    text = UnicodeDammit(path.read_bytes(), user_encodings=["utf-8", "cp1252"]).unicode_markup
    if text is None or "\0" in text:
        raise ContentError(f"{path.name}: Not a text file. Save a workbook as 'CSV UTF-8'.")
    if match := MISDECODED_CHARACTER.search(text):
        line_number = text.count("\n", 0, match.start()) + 1
        raise ContentError(
            f"{path.name}, line {line_number}: {match[0]!r} comes from opening or saving the file "
            "in the wrong encoding. Open the original as UTF-8."
        )
    return unicodedata.normalize("NFC", text).replace("\r\n", "\n").replace("\r", "\n")
