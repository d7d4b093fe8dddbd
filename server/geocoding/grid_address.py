from dataclasses import dataclass

from geocoding.streets import Axis, Street


@dataclass(frozen=True)
class GridAddress:
    """An unambiguous address. `plate` is None for a corner; the names are those of avenues."""

    main: Street
    cross: Street
    plate: int | None = None
    main_name: str = ""
    cross_name: str = ""

    def __str__(self) -> str:
        main_name = self.main_name or str(self.main)
        if self.plate is None:
            return f"{main_name} con {self.cross_name or self.cross}"
        return f"{main_name} # {self.cross.number}-{self.plate:02}{self.cross.quadrant_suffix}"

    @property
    def calle(self) -> Street:
        return self.main if self.main.axis is Axis.CALLE else self.cross

    @property
    def carrera(self) -> Street:
        return self.cross if self.main.axis is Axis.CALLE else self.main
