"""Parses opening hours typed in Spanish, such as `Lunes a viernes de 7:00 a. m. a 4:00 p. m.`."""

import re
from itertools import combinations

from directory.hours.periods import (
    ALL_DAYS,
    END_OF_DAY,
    HOLIDAY,
    START_OF_DAY,
    WEEKDAYS,
    OpeningPeriod,
)
from geocoding.text import fold_text

EXAMPLES = "'24 horas' or 'Lunes a viernes de 7:00 a. m. a 4:00 p. m.; sábados de 8 a. m. a 12 m.'"
WEEKDAY_PREFIXES = ["lun", "mar", "mie", "jue", "vie", "sab", "dom"]

# The patterns match the output of `_normalize_text`.
WEEKDAY = r"(?:lun(?:es)?|mar(?:tes)?|mie(?:rcoles)?|jue(?:ves)?|vie(?:rnes)?|sab(?:ados?)?|dom(?:ingos?)?)"  # noqa: E501
DAY_GROUP = rf"(?:todos los dias|festivos?|{WEEKDAY}(?: a {WEEKDAY})?)"
DAYS = rf"{DAY_GROUP}(?: {DAY_GROUP})*"
TIME = r"\d{1,2}(?::[0-5]\d)?(?:am|pm|m)?"
TIME_RANGE = rf"(?:24 horas|{TIME} a {TIME})"
TIME_RANGES = rf"{TIME_RANGE}(?: {TIME_RANGE})*"
SCHEDULE = rf"({DAYS}) ({TIME_RANGES})"


def parse_hours(text: str) -> list[OpeningPeriod]:
    """Raises `ValueError` if `text` is unrecognized or ambiguous."""
    normalized = _normalize_text(text)
    if normalized in {"24 horas", "24/7"}:
        normalized = "todos los dias 24 horas"
    if times_first := re.fullmatch(rf"({TIME_RANGES})(?: a)? ({DAYS})", normalized):
        normalized = f"{times_first[2]} {times_first[1]}"
    if not re.fullmatch(rf"{SCHEDULE}(?: {SCHEDULE})*", normalized):
        raise ValueError(f"Cannot parse {text!r}. Expected a form such as {EXAMPLES}.")

    periods = [
        _parse_period(days, time_range)
        for days, time_ranges in re.findall(SCHEDULE, normalized)
        for time_range in re.findall(TIME_RANGE, time_ranges)
    ]
    _check_overlaps(periods)
    return _add_implied_holidays(periods)


def _normalize_text(text: str) -> str:
    """Turns `Sábados, de 8:00 A. M. - 12 m.` into `sabados 8:00am a 12m`."""
    text = re.sub(r"[-‐–—−]|\bhasta\b", " a ", fold_text(text))
    text = re.sub(r"(?<=\d)\s*([ap]?)\.?\s*m\b", r"\1m", text)
    text = re.sub(r"[.,;|]|(?<!\d):|\b(?:de|desde|las?|y)\b", " ", text)
    return " ".join(text.split())


def _check_overlaps(periods: list[OpeningPeriod]) -> None:
    """Rejects an exception such as `todos los dias 24 horas; domingos 8am a 12m`."""
    for first, second in combinations(periods, 2):
        shared_days = [day for day in first["days"] if day in second["days"]]
        if shared_days and first["opens"] < second["closes"] and second["opens"] < first["closes"]:
            raise ValueError(
                f"Two periods overlap on {', '.join(shared_days)}. Name each day in one schedule."
            )


def _add_implied_holidays(periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
    """A period of all seven weekdays covers public holidays, unless they have their own hours."""
    if any(HOLIDAY in period["days"] for period in periods):
        return periods
    return [
        {**period, "days": ALL_DAYS} if period["days"] == WEEKDAYS else period for period in periods
    ]


def _parse_period(days: str, time_range: str) -> OpeningPeriod:
    opens, closes = _parse_time_range(time_range)
    return {"days": _parse_days(days), "opens": opens, "closes": closes}


def _parse_days(text: str) -> list[str]:
    days = {day for group in re.findall(DAY_GROUP, text) for day in _parse_day_group(group)}
    return sorted(days, key=ALL_DAYS.index)


def _parse_day_group(group: str) -> list[str]:
    if group == "todos los dias":
        return WEEKDAYS
    if group.startswith("festivo"):
        return [HOLIDAY]
    indexes = [WEEKDAY_PREFIXES.index(name[:3]) for name in group.split(" a ")]
    first_index, last_index = indexes[0], indexes[-1]
    if first_index <= last_index:
        return WEEKDAYS[first_index : last_index + 1]
    return WEEKDAYS[first_index:] + WEEKDAYS[: last_index + 1]


def _parse_time_range(time_range: str) -> tuple[str, str]:
    if time_range == "24 horas":
        return START_OF_DAY, END_OF_DAY

    start, end = time_range.split(" a ")
    opens, closes = _parse_time(start), _parse_time(end)
    if closes == START_OF_DAY:
        closes = END_OF_DAY

    is_12_hour_clock = start.endswith("m") and end.endswith("m")
    is_24_hour_clock = "m" not in time_range and closes >= "13:00"
    if not (is_12_hour_clock or is_24_hour_clock):
        raise ValueError(f"'{time_range}' is ambiguous. Add 'a. m.' or 'p. m.' to both times.")
    if closes <= opens:
        raise ValueError(
            f"'{time_range}' does not close after it opens. Split overnight hours at 12:00 a. m."
        )
    return opens, closes


def _parse_time(text: str) -> str:
    """Returns `HH:MM`. The suffix `m` (mediodía) applies to hour 12 only."""
    clock = text.rstrip("apm")
    suffix = text.removeprefix(clock)
    hour_text, _, minutes = clock.partition(":")
    hour = int(hour_text)

    if (suffix and not 1 <= hour <= 12) or (suffix == "m" and hour != 12):
        raise ValueError(f"'{text}' is not a valid time.")
    if suffix:
        hour = hour % 12 + (0 if suffix == "am" else 12)
    time = f"{hour:02}:{minutes or '00'}"
    if time > END_OF_DAY:
        raise ValueError(f"'{text}' is not a valid time.")
    return time
