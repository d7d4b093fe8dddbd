from typing import TypedDict

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
HOLIDAY = "holiday"
ALL_DAYS = [*WEEKDAYS, HOLIDAY]

START_OF_DAY = "00:00"
END_OF_DAY = "24:00"


class OpeningPeriod(TypedDict):
    """`opens` and `closes` are `HH:MM` in Bogotá time, and `closes` is after `opens`."""

    days: list[str]
    opens: str
    closes: str
