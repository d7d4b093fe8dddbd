from hypothesis import given
from hypothesis import strategies as st

from routing.bus_signs import get_bus_sign

LOOP_NAME = "A538 El Retiro || G538 Bosa Centro"


def test_one_way_route_uses_its_names():
    assert get_bus_sign("B10", "Portal Norte", "") == ("B10", "Portal Norte")


def test_headsign_selects_the_direction_of_a_loop():
    assert get_bus_sign("GA538", LOOP_NAME, "G538") == ("G538", "Bosa Centro")


def test_loop_without_headsign_lists_both_codes():
    assert get_bus_sign("GA538", LOOP_NAME, "") == ("A538 / G538", "")


def test_internal_code_in_the_headsign_is_not_shown():
    assert get_bus_sign("GA538", LOOP_NAME, "GA538") == ("A538 / G538", "")


def test_loop_with_one_code_has_no_destination():
    assert get_bus_sign("FF425", "F425 Timiza || F425 Est. Banderas", "F425") == ("F425", "")


def test_headsign_replaces_the_short_name_of_a_feeder():
    assert get_bus_sign("6-5C", "Arabia || Portal Tunal", "6-5") == ("6-5", "")


def test_number_in_a_destination_is_not_a_line_code():
    assert get_bus_sign("624", "20 de Julio", "") == ("624", "20 de Julio")


def test_headsign_without_a_code_is_the_destination():
    assert get_bus_sign("624", "20 de Julio || Verbenal", "Verbenal") == ("624", "Verbenal")


def test_detour_suffix_is_not_part_of_the_destination():
    assert get_bus_sign("GA538", f"{LOOP_NAME} Ciclovía", "G538") == ("G538", "Bosa Centro")


@given(long_name=st.text(), headsign=st.text())
def test_line_is_never_empty(long_name, headsign):
    assert get_bus_sign("B10", long_name, headsign).line
