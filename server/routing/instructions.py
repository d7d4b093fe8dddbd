"""Formats Valhalla's maneuvers as localized instructions."""

import re

from routing.engine import EngineJson
from routing.phrases import COMPASS_DIRECTIONS, PHRASES
from routing.route_types import Language, TransitRide

# The maneuver types of Valhalla's route API. A type that is not listed reads as "continue".
MANEUVER_TYPES_BY_PHRASE_KEY = {
    "start": (1, 2, 3, 36),
    "arrive": (4,),
    "arrive_right": (5,),
    "arrive_left": (6,),
    "slight_right": (9,),
    "right": (10, 11),
    "u_turn": (12, 13),
    "left": (14, 15),
    "slight_left": (16,),
    "exit_right": (18, 20),
    "exit_left": (19, 21),
    "keep_right": (23,),
    "keep_left": (24,),
    "enter_roundabout": (26,),
    "exit_roundabout": (27,),
    "elevator": (39,),
    "stairs": (40, 41),
}
PHRASE_KEYS_BY_MANEUVER_TYPE = {
    maneuver_type: phrase_key
    for phrase_key, maneuver_types in MANEUVER_TYPES_BY_PHRASE_KEY.items()
    for maneuver_type in maneuver_types
}
VEHICLE_PHRASE_KEYS_BY_TRAVEL_TYPE = {"bus": "bus", "gondola": "gondola", "cable_car": "gondola"}
FEMININE_STREET_NAME_PATTERN = re.compile(
    r"(Alameda|Autopista|Avenida|Calle|Carrera|Ciclorr?uta|Diagonal|Transversal|Troncal|Vía)\b"
)


def describe_street_maneuver(maneuver: EngineJson, language: Language) -> str:
    return PHRASES[language][_get_phrase_key(maneuver)].format(
        street=_describe_street(maneuver, language),
        direction=_get_compass_direction(maneuver.get("bearing_after", 0), language),
        exit_count=maneuver.get("roundabout_exit_count"),
    )


def describe_ride(ride: TransitRide, travel_type: str, wait_s: float, language: Language) -> str:
    phrases = PHRASES[language]
    vehicle_key = VEHICLE_PHRASE_KEYS_BY_TRAVEL_TYPE.get(travel_type, "other_vehicle")
    wait_min = round(wait_s / 60)
    return phrases["ride"].format(
        boarding_stop=ride["boardingStop"],
        alighting_stop=ride["alightingStop"].removesuffix("."),
        vehicle=phrases[vehicle_key].format(line=ride["line"]),
        headsign=phrases["headsign"].format(headsign=ride["headsign"]) if ride["headsign"] else "",
        wait=phrases["wait"].format(wait_min=wait_min) if wait_min > 0 else "",
    )


def _get_phrase_key(maneuver: EngineJson) -> str:
    phrase_key = PHRASE_KEYS_BY_MANEUVER_TYPE.get(maneuver["type"], "continue")
    if phrase_key == "start":
        return "start_drive" if maneuver["travel_mode"] == "drive" else "start_walk"
    # A route that ends inside a roundabout has no exit to count.
    if phrase_key == "enter_roundabout" and not maneuver.get("roundabout_exit_count"):
        return "continue"
    return phrase_key


def _describe_street(maneuver: EngineJson, language: Language) -> str:
    names = maneuver.get("begin_street_names") or maneuver.get("street_names")
    if not names:
        return ""
    # A highway's reference number, which no street sign shows, precedes its name.
    for name in names:
        if FEMININE_STREET_NAME_PATTERN.match(name):
            return PHRASES[language]["street_with_article"].format(name=name)
    return PHRASES[language]["street"].format(name=names[0])


def _get_compass_direction(bearing_deg: float, language: Language) -> str:
    direction_count = len(COMPASS_DIRECTIONS)
    index = round(bearing_deg / 360 * direction_count) % direction_count
    return COMPASS_DIRECTIONS[index][language]
