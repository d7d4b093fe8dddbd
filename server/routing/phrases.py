"""The text of route instructions.

Valhalla's own Spanish is not used: it addresses the reader as "usted", leaves some English words
untranslated, and calls a footpath "calzada", which in Bogotá is the part of the road for cars.
"""

from routing.route_types import Language

SPANISH_PHRASES = {
    "start_walk": "Camina hacia el {direction}{street}.",
    "start_drive": "Avanza hacia el {direction}{street}.",
    "continue": "Sigue derecho{street}.",
    "slight_right": "Gira un poco a la derecha{street}.",
    "slight_left": "Gira un poco a la izquierda{street}.",
    "right": "Gira a la derecha{street}.",
    "left": "Gira a la izquierda{street}.",
    "u_turn": "Da la vuelta y sigue{street}.",
    "exit_right": "Toma la salida de la derecha y sigue{street}.",
    "exit_left": "Toma la salida de la izquierda y sigue{street}.",
    "keep_right": "Mantente a la derecha{street}.",
    "keep_left": "Mantente a la izquierda{street}.",
    "enter_roundabout": "En la glorieta, toma la {exit_count}.ª salida.",
    "exit_roundabout": "Sal de la glorieta{street}.",
    "elevator": "Toma el ascensor.",
    "stairs": "Toma las escaleras.",
    "arrive": "Llegas a tu destino.",
    "arrive_right": "Tu destino queda a la derecha.",
    "arrive_left": "Tu destino queda a la izquierda.",
    "street": " por {name}",
    "street_with_article": " por la {name}",
    "ride": "En {boarding_stop}, toma {vehicle}{headsign}. Bájate en {alighting_stop}.{wait}",
    "bus": "el bus {line}",
    "gondola": "el TransMiCable",
    "other_vehicle": "la línea {line}",
    "headsign": " hacia {headsign}",
    "wait": " Espera estimada: {wait_min} min.",
}

ENGLISH_PHRASES = {
    "start_walk": "Walk {direction}{street}.",
    "start_drive": "Drive {direction}{street}.",
    "continue": "Continue straight{street}.",
    "slight_right": "Bear right{street}.",
    "slight_left": "Bear left{street}.",
    "right": "Turn right{street}.",
    "left": "Turn left{street}.",
    "u_turn": "Turn around and continue{street}.",
    "exit_right": "Take the exit on the right and continue{street}.",
    "exit_left": "Take the exit on the left and continue{street}.",
    "keep_right": "Keep right{street}.",
    "keep_left": "Keep left{street}.",
    "enter_roundabout": "At the roundabout, take exit {exit_count}.",
    "exit_roundabout": "Leave the roundabout{street}.",
    "elevator": "Take the elevator.",
    "stairs": "Take the stairs.",
    "arrive": "You arrive at your destination.",
    "arrive_right": "Your destination is on the right.",
    "arrive_left": "Your destination is on the left.",
    "street": " on {name}",
    "street_with_article": " on {name}",
    "ride": "At {boarding_stop}, take {vehicle}{headsign}. Get off at {alighting_stop}.{wait}",
    "bus": "bus {line}",
    "gondola": "the TransMiCable",
    "other_vehicle": "line {line}",
    "headsign": " toward {headsign}",
    "wait": " Estimated wait: {wait_min} min.",
}

PHRASES: dict[Language, dict[str, str]] = {"es": SPANISH_PHRASES, "en": ENGLISH_PHRASES}

# Clockwise from north. Bogotá says "oriente" and "occidente", not "este" and "oeste".
COMPASS_DIRECTIONS: list[dict[Language, str]] = [
    {"es": "norte", "en": "north"},
    {"es": "nororiente", "en": "northeast"},
    {"es": "oriente", "en": "east"},
    {"es": "suroriente", "en": "southeast"},
    {"es": "sur", "en": "south"},
    {"es": "suroccidente", "en": "southwest"},
    {"es": "occidente", "en": "west"},
    {"es": "noroccidente", "en": "northwest"},
]
