"""Writes opening periods as the text that the app shows."""

from dataclasses import dataclass
from itertools import groupby

from directory.hours.periods import ALL_DAYS, END_OF_DAY, START_OF_DAY, WEEKDAYS, OpeningPeriod

MIN_DAY_RANGE_LENGTH = 3


@dataclass(frozen=True)
class Vocabulary:
    day_names: list[str]  # In the order of ALL_DAYS.
    every_day: str
    all_day: str
    range_word: str
    conjunction: str


SPANISH = Vocabulary(
    day_names=[
        "lunes",
        "martes",
        "miércoles",
        "jueves",
        "viernes",
        "sábado",
        "domingo",
        "festivos",
    ],
    every_day="todos los días",
    all_day="24 horas",
    range_word="a",
    conjunction="y",
)
ENGLISH = Vocabulary(
    day_names=[
        "Monday",
        "Tuesday",
        "Wednesday",
        "Thursday",
        "Friday",
        "Saturday",
        "Sunday",
        "public holidays",
    ],
    every_day="every day",
    all_day="24 hours",
    range_word="to",
    conjunction="and",
)


def format_hours(periods: list[OpeningPeriod], vocabulary: Vocabulary) -> str:
    schedules = []
    for days, day_periods in groupby(periods, key=lambda period: period["days"]):
        time_ranges = [_format_time_range(period, vocabulary) for period in day_periods]
        schedules.append(
            f"{_format_days(days, vocabulary)}, {_join_items(time_ranges, vocabulary)}"
        )
    text = "; ".join(schedules)
    return text[0].upper() + text[1:]


def _format_days(days: list[str], vocabulary: Vocabulary) -> str:
    if days == ALL_DAYS:
        return vocabulary.every_day

    names = [vocabulary.day_names[ALL_DAYS.index(day)] for day in days]
    indexes = [WEEKDAYS.index(day) for day in days if day in WEEKDAYS]
    weekday_count = len(indexes)
    if weekday_count >= MIN_DAY_RANGE_LENGTH and indexes[-1] - indexes[0] + 1 == weekday_count:
        day_range = f"{names[0]} {vocabulary.range_word} {names[weekday_count - 1]}"
        names = [day_range, *names[weekday_count:]]
    return _join_items(names, vocabulary)


def _format_time_range(period: OpeningPeriod, vocabulary: Vocabulary) -> str:
    if (period["opens"], period["closes"]) == (START_OF_DAY, END_OF_DAY):
        return vocabulary.all_day
    opens = _format_time(period["opens"])
    closes = _format_time(period["closes"])
    return f"{opens} {vocabulary.range_word} {closes}"


def _format_time(time: str) -> str:
    hour_text, minutes = time.split(":")
    hour = int(hour_text) % 24
    suffix = "a.m." if hour < 12 else "p.m."
    return f"{hour % 12 or 12}:{minutes} {suffix}"


def _join_items(items: list[str], vocabulary: Vocabulary) -> str:
    if len(items) == 1:
        return items[0]
    return f"{', '.join(items[:-1])} {vocabulary.conjunction} {items[-1]}"
