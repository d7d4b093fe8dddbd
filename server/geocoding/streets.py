"""Bogotá's street numbering."""

import math
from dataclasses import dataclass
from enum import StrEnum

# An ordinal packs a number and its suffixes: 12 < 12 Bis < 12A < 12A Bis < 12A Bis A < 12B < 13.
ORDINALS_PER_NUMBER = 10_000
ORDINALS_PER_LETTER = 300
ORDINALS_PER_BIS = 100
ORDINALS_PER_BIS_LETTER = 5


class Axis(StrEnum):
    """Diagonales are numbered as calles, and transversales as carreras."""

    CALLE = "calle"
    CARRERA = "carrera"

    @property
    def perpendicular(self) -> "Axis":
        return Axis.CARRERA if self is Axis.CALLE else Axis.CALLE


@dataclass(frozen=True)
class StreetNumber:
    value: int
    letter: str = ""
    is_bis: bool = False
    bis_letter: str = ""

    def __str__(self) -> str:
        parts = [f"{self.value}{self.letter}", "Bis" if self.is_bis else "", self.bis_letter]
        return " ".join(part for part in parts if part)

    @property
    def ordinal(self) -> int:
        """Always positive, so that its negation tells Calle 0 Sur from Calle 0."""
        return (
            1
            + self.value * ORDINALS_PER_NUMBER
            + _get_letter_index(self.letter) * ORDINALS_PER_LETTER
            + self.is_bis * ORDINALS_PER_BIS
            + _get_letter_index(self.bis_letter) * ORDINALS_PER_BIS_LETTER
        )


@dataclass(frozen=True)
class Street:
    """`is_negative` means Sur on a calle and Este on a carrera."""

    axis: Axis
    number: StreetNumber
    is_negative: bool = False
    is_oblique: bool = False
    is_avenue: bool = False

    def __str__(self) -> str:
        return f"{self.type_name} {self.number}{self.quadrant_suffix}"

    @property
    def ordinal(self) -> int:
        """Grows northwards for calles and westwards for carreras."""
        return -self.number.ordinal if self.is_negative else self.number.ordinal

    @property
    def type_name(self) -> str:
        if self.is_oblique:
            return "Diagonal" if self.axis is Axis.CALLE else "Transversal"
        name = "Calle" if self.axis is Axis.CALLE else "Carrera"
        return f"Avenida {name}" if self.is_avenue else name

    @property
    def quadrant_suffix(self) -> str:
        if not self.is_negative:
            return ""
        return " Sur" if self.axis is Axis.CALLE else " Este"


def get_grid_coordinate(ordinal: int) -> float:
    """Converts a signed ordinal to a value for interpolation: 12A -> 12.33, 12B -> 12.5.

    Most numbers have few letters, so the first letters take most of the interval.
    """
    value, suffix = divmod(abs(ordinal), ORDINALS_PER_NUMBER)
    letter_count = suffix / ORDINALS_PER_LETTER
    return math.copysign(value + letter_count / (letter_count + 2), ordinal)


def _get_letter_index(letter: str) -> int:
    return ord(letter) - ord("A") + 1 if letter else 0
