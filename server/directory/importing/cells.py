"""Converts the text of spreadsheet cells.

A value that is not recognized is returned unchanged, for the serializers to reject.
"""

import re

SPANISH_MONTHS = [
    "ene",
    "feb",
    "mar",
    "abr",
    "may",
    "jun",
    "jul",
    "ago",
    "sep",
    "oct",
    "nov",
    "dic",
]
YEAR_FIRST_DATE = re.compile(r"\d{4}/\d{2}/\d{2}")
LOCAL_DATE = re.compile(r"(\d{1,2})[/.-](\d{1,2})[/.-](?:20)?(\d{2})")
# Excel rewrites `2025-07` as `jul-25`.
LOCAL_MONTH = re.compile(rf"({'|'.join(SPANISH_MONTHS)})t?\.?-(\d{{2}})", re.IGNORECASE)


def split_sentences(cell: str) -> list[str]:
    """Splits a list of sentences, which may contain commas, at `|` and at line breaks."""
    return [item.strip() for item in re.split(r"[|\n]", cell) if item.strip()]


def split_identifiers(cell: str) -> list[str]:
    return list(dict.fromkeys(re.findall(r"[^|,;\s]+", cell.lower())))


def normalize_decimal(cell: str) -> str | None:
    return cell.replace(",", ".").replace("\N{MINUS SIGN}", "-") or None


def normalize_dates(column: list[str]) -> list[str | None]:
    """Converts a column of dates to ISO 8601.

    `3/02/2027` is converted only if the column shows the order of day and month, as a cell such
    as `30/06/2025` does.
    """
    local_dates = [match for cell in column if (match := LOCAL_DATE.fullmatch(cell))]
    has_day_first = any(int(match[1]) > 12 for match in local_dates)
    has_month_first = any(int(match[2]) > 12 for match in local_dates)

    def normalize_date(cell: str) -> str | None:
        if match := LOCAL_MONTH.fullmatch(cell):
            return f"20{match[2]}-{SPANISH_MONTHS.index(match[1].lower()) + 1:02}"
        if (match := LOCAL_DATE.fullmatch(cell)) and has_day_first != has_month_first:
            day, month = (match[1], match[2]) if has_day_first else (match[2], match[1])
            return f"20{match[3]}-{month:0>2}-{day:0>2}"
        if YEAR_FIRST_DATE.fullmatch(cell):
            return cell.replace("/", "-")
        return cell or None

    return [normalize_date(cell) for cell in column]
