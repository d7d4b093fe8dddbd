import pytest

from routing.instructions import describe_ride, describe_street_maneuver
from routing.phrases import ENGLISH_PHRASES, SPANISH_PHRASES

START, TURN_RIGHT, ENTER_ROUNDABOUT = 1, 10, 26
ALL_MANEUVER_TYPES = range(46)


def describe_maneuver(maneuver_type, language="es", **fields):
    maneuver = {"type": maneuver_type, "travel_mode": "pedestrian", **fields}
    return describe_street_maneuver(maneuver, language)


def test_languages_have_the_same_phrases():
    assert SPANISH_PHRASES.keys() == ENGLISH_PHRASES.keys()


@pytest.mark.parametrize("language", ["es", "en"])
def test_every_maneuver_type_has_a_sentence(language):
    for maneuver_type in ALL_MANEUVER_TYPES:
        assert describe_maneuver(maneuver_type, language).endswith(".")


@pytest.mark.parametrize(
    ("street_names", "expected_instruction"),
    [
        (["Avenida Boyacá"], "Gira a la derecha por la Avenida Boyacá."),
        (["55", "Autopista Norte"], "Gira a la derecha por la Autopista Norte."),
        (["Park Way"], "Gira a la derecha por Park Way."),
        ([], "Gira a la derecha."),
    ],
)
def test_turn_names_the_street(street_names, expected_instruction):
    assert describe_maneuver(TURN_RIGHT, street_names=street_names) == expected_instruction


@pytest.mark.parametrize(("bearing_deg", "direction"), [(90, "oriente"), (350, "norte")])
def test_start_names_the_nearest_compass_direction(bearing_deg, direction):
    assert describe_maneuver(START, bearing_after=bearing_deg) == f"Camina hacia el {direction}."


def test_roundabout_names_the_exit():
    instruction = describe_maneuver(ENTER_ROUNDABOUT, roundabout_exit_count=2)

    assert instruction == "En la glorieta, toma la 2.ª salida."


def test_gondola_has_its_own_vehicle_name():
    ride = {"line": "CABLE", "headsign": None, "boardingStop": "Tunal", "alightingStop": "Manitas"}

    instruction = describe_ride(ride, "gondola", wait_s=10, language="es")

    assert instruction == "En Tunal, toma el TransMiCable. Bájate en Manitas."
