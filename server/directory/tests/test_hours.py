import pytest
from hypothesis import given
from hypothesis import strategies as st

from directory.hours.formatting import ENGLISH, SPANISH, format_hours
from directory.hours.parsing import parse_hours
from directory.hours.periods import ALL_DAYS, WEEKDAYS

MONDAY_TO_FRIDAY = ["mon", "tue", "wed", "thu", "fri"]


@pytest.mark.parametrize(
    "text",
    [
        "Lunes a viernes de 7:00 a. m. a 4:30 p. m.",
        "LUNES A VIERNES 7:00 AM - 4:30 PM",
        "De lunes a viernes, desde las 7 a.m. hasta las 4:30 p.m.",
        "lun-vie: 07:00–16:30",
        "lunes \N{NON-BREAKING HYPHEN} viernes 7:00 a 16:30",
        "7am a 4:30pm, lunes a viernes",
        "lunes, martes, miércoles, jueves y viernes 7 a 16:30",
        "Lunes a viernes, 7:00\xa0a.\xa0m. a 4:30\xa0p.\xa0m.",
    ],
)
def test_parses_each_spelling_of_one_schedule(text):
    assert parse_hours(text) == [{"days": MONDAY_TO_FRIDAY, "opens": "07:00", "closes": "16:30"}]


@pytest.mark.parametrize(
    "text", ["24 horas", "Todos los días, las 24 horas", "24 horas - lunes a domingo", "24/7"]
)
def test_24_hour_daily_schedule_includes_holidays(text):
    assert parse_hours(text) == [{"days": ALL_DAYS, "opens": "00:00", "closes": "24:00"}]


def test_each_schedule_keeps_its_own_days():
    assert parse_hours("lunes a viernes 7am a 4pm, sábados y festivos 8am a 12 m.") == [
        {"days": MONDAY_TO_FRIDAY, "opens": "07:00", "closes": "16:00"},
        {"days": ["sat", "holiday"], "opens": "08:00", "closes": "12:00"},
    ]


def test_holiday_hours_replace_the_daily_hours():
    assert parse_hours("todos los días 7am a 11pm; festivos 8am a 12 m.") == [
        {"days": WEEKDAYS, "opens": "07:00", "closes": "23:00"},
        {"days": ["holiday"], "opens": "08:00", "closes": "12:00"},
    ]


def test_two_time_ranges_give_two_periods():
    assert parse_hours("martes de 8 a. m. a 12 m. y de 2 p. m. a 5 p. m.") == [
        {"days": ["tue"], "opens": "08:00", "closes": "12:00"},
        {"days": ["tue"], "opens": "14:00", "closes": "17:00"},
    ]


def test_a_day_range_wraps_around_the_week():
    assert parse_hours("sábado a lunes 24 horas")[0]["days"] == ["mon", "sat", "sun"]


def test_closing_at_midnight_is_the_end_of_the_day():
    assert parse_hours("lunes de 7 p. m. a 12 a. m.")[0]["closes"] == "24:00"


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("lunes a viernes de 7 a 11", "ambiguous"),
        ("lunes de 2:00 a 5:00 p. m.", "ambiguous"),
        ("lunes de 7 p. m. a 7 a. m.", "does not close after it opens"),
        ("lunes de 7 a. m. a 16 p. m.", "not a valid time"),
        ("lunes de 7:00 a 25:00", "not a valid time"),
        ("7:00 a. m. a 4:00 p. m.", "Cannot parse"),
        ("todos los días 24 horas excepto festivos", "Cannot parse"),
        ("lunes → viernes 7am a 4pm", "Cannot parse"),
        ("todos los días 24 horas; domingos 8am a 12 m.", "overlap on sun"),
    ],
)
def test_rejects_invalid_hours_with_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_hours(text)


def test_formats_hours_in_english():
    periods = parse_hours("lunes a viernes 7am a 4pm; sábados, domingos y festivos 24 horas")

    assert format_hours(periods, ENGLISH) == (
        "Monday to Friday, 7:00 a.m. to 4:00 p.m.; Saturday, Sunday and public holidays, 24 hours"
    )


@given(
    days=st.sets(st.sampled_from(ALL_DAYS), min_size=1, max_size=6),
    minutes=st.sets(st.integers(0, 24 * 60), min_size=2, max_size=2),
)
def test_formatted_hours_parse_to_the_same_period(days, minutes):
    opens, closes = (f"{minute // 60:02}:{minute % 60:02}" for minute in sorted(minutes))
    periods = [{"days": sorted(days, key=ALL_DAYS.index), "opens": opens, "closes": closes}]

    assert parse_hours(format_hours(periods, SPANISH)) == periods
