import pytest
from hypothesis import given
from hypothesis import strategies as st

from directory.phones import (
    LANDLINE,
    MOBILE,
    SHORT_CODE,
    TOLL_FREE,
    format_phone,
    parse_phone,
    parse_whatsapp_number,
)


@pytest.mark.parametrize(
    "text",
    [
        "(601) 380 8400",
        "+57 601-380-8400",
        "6.013.808.400",
        "601 380–8400",
        "\u202a601 3808400\u202c",
    ],
)
def test_strips_separators_and_the_country_code(text):
    assert parse_phone(text) == "6013808400"


def test_restores_the_leading_zero_that_a_spreadsheet_drops():
    assert parse_phone("18000112137") == "018000112137"


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("6,0138E+09", "scientific notation"),
        ("380 8400", "no area code"),
        ("601380840", "not one Colombian phone number"),
        ("6013808400 / 6013808330", "not one Colombian phone number"),
        ("6013808330 ext. 4", "not one Colombian phone number"),
    ],
)
def test_rejects_an_undialable_number_with_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_phone(text)


def test_a_whatsapp_number_has_the_country_code():
    assert parse_whatsapp_number("300 755 1846") == "+573007551846"


def test_a_short_code_is_not_a_whatsapp_number():
    with pytest.raises(ValueError, match="10-digit"):
        parse_whatsapp_number("123")


def test_groups_a_toll_free_number():
    assert format_phone("018000112137") == "01 8000 112 137"


@given(st.from_regex(f"{SHORT_CODE}|{LANDLINE}|{MOBILE}|{TOLL_FREE}", fullmatch=True))
def test_a_formatted_number_parses_to_the_same_digits(digits):
    assert parse_phone(format_phone(digits)) == digits
