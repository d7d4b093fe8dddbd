"""A route, with the keys of the HTTP response."""

from typing import Literal, TypedDict

Mode = Literal["walk", "drive", "transit"]
Language = Literal["es", "en"]


class TransitRide(TypedDict):
    line: str
    headsign: str | None
    boardingStop: str
    alightingStop: str
    stopCount: int


class RouteStep(TypedDict):
    kind: Mode
    instruction: str
    distanceM: int
    durationS: int
    transit: TransitRide | None


class Route(TypedDict):
    distanceM: int
    durationS: int
    geometry: list[tuple[float, float]]
    steps: list[RouteStep]
