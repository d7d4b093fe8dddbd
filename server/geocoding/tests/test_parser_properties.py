from string import ascii_uppercase

from hypothesis import given
from hypothesis import strategies as st

from benchmarks.geocoding_retyping import retype_address
from geocoding.address_parser import NumberedStreet, parse_address, parse_street_name
from geocoding.grid_address import GridAddress
from geocoding.streets import Axis, Street, StreetNumber
from geocoding.text import build_search_key

LETTERS = st.sampled_from(["", *ascii_uppercase])
VALUES = st.integers(0, 250)
NUMBERS = st.builds(StreetNumber, VALUES, LETTERS) | st.builds(
    StreetNumber, VALUES, LETTERS, st.just(True), LETTERS
)
STREETS = st.builds(Street, st.sampled_from(Axis), NUMBERS, st.booleans(), st.booleans())
FRAGMENTS = st.sampled_from(["cl", "kr", "av", "#", "n", "s", "e", "bis", "sur", "con", "7", " "])


@st.composite
def generate_addresses(draw):
    main = draw(STREETS)
    cross = Street(main.axis.perpendicular, draw(NUMBERS), draw(st.booleans()))
    return GridAddress(main, cross, draw(st.none() | st.integers(0, 199)))


def assert_parses_as(text, address):
    readings = [
        (parsed.main, parsed.cross.number, parsed.plate, parsed.is_south, parsed.is_east)
        for parsed in parse_address(text)
        if isinstance(parsed.cross, NumberedStreet)
    ]
    assert (
        NumberedStreet(address.main.number, address.main.axis, address.main.is_oblique),
        address.cross.number,
        address.plate,
        address.calle.is_negative,
        address.carrera.is_negative,
    ) in readings, text


@given(STREETS)
def test_street_name_round_trips(street):
    assert parse_street_name(str(street)) == street


@given(generate_addresses())
def test_address_label_round_trips(address):
    assert_parses_as(str(address), address)


@given(generate_addresses(), st.randoms())
def test_retyping_preserves_the_address(address, random):
    assert_parses_as(retype_address(str(address), random), address)


@given(st.text(max_size=200) | st.lists(FRAGMENTS, max_size=60).map("".join))
def test_any_text_has_at_most_one_parse_for_each_reading_of_its_initials(text):
    assert len(parse_address(text)) <= 2 ** len("NSE")


@given(st.text(alphabet="abcdeghilnqrsuvyzáéíóúñ 12"))
def test_search_key_ignores_case_and_padding(name):
    assert build_search_key(f" {name.upper()} ") == build_search_key(name)
