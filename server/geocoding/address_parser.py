"""Parses grid addresses and corners. Pure: it does not know which streets exist."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from geocoding.address_tokens import expand_initials, normalize_address
from geocoding.streets import Axis, Street, StreetNumber

_AXES_BY_TYPE = {
    "calle": Axis.CALLE,
    "diagonal": Axis.CALLE,
    "carrera": Axis.CARRERA,
    "transversal": Axis.CARRERA,
}
_TYPE = "|".join(_AXES_BY_TYPE)
_CONNECTOR = "con|entre|esquina|por|y|x"

# These patterns match normalized text in which every token ends with a space.
_NUMBERED_STREET = re.compile(
    rf"(?:la )?(?P<avenue>avenida )?(?:(?P<type>{_TYPE}) )?(?:# )?"
    r"(?P<value>\d{1,3}) (?!piso |de (?!la |el |bogota ))(?:(?:sur|este) (?=[a-z] #|bis ))?"
    rf"(?:(?![yx] (?:{_TYPE}|avenida|la) )(?P<letter>[a-z]) )?"
    r"(?:(?P<bis>bis) (?:(?P<bis_letter>[a-z]) )?)?(?:(?:sur|este|norte) )*"
)
_NAMED_AVENUE = re.compile(
    r"(?:la )?(?P<avenue>avenida |(?=autopista ))?"
    rf"(?P<name>(?:(?!(?:{_TYPE}|{_CONNECTOR}|avenida|en|n|sobre|barrio) )[a-z]+ ){{1,5}})"
)
_SEPARATOR = re.compile(rf"(?:(?:{_CONNECTOR}|#) )*")
_PLATE = re.compile(r"(?:# )?(?P<plate>\d{1,3}) (?!de julio )(?:(?:sur|este|norte) )*")
# A quadrant typed after the unit, as in "... apto 301 sur".
_LATE_QUADRANT = re.compile(r"(?<=\d )(?:al |del )?(sur|este) ")


@dataclass(frozen=True)
class NumberedStreet:
    """`axis` is None where the text gives no street type, as in "la 80"."""

    number: StreetNumber
    axis: Axis | None = None
    is_oblique: bool = False
    is_avenue: bool = False


@dataclass(frozen=True)
class NamedAvenue:
    """`name` may end with words that are not part of the name, as in "boyaca las ferias"."""

    name: str


type StreetMention = NumberedStreet | NamedAvenue


@dataclass(frozen=True)
class ParsedAddress:
    """`plate` is the distance in metres from `cross` along `main`, or None for a corner."""

    main: StreetMention
    cross: StreetMention
    plate: int | None = None
    is_south: bool = False
    is_east: bool = False
    is_north: bool = False
    leading_text: str = ""
    trailing_text: str = ""


def parse_address(text: str) -> list[ParsedAddress]:
    """Returns every parse of `text`, the most literal first; none if it is not an address."""
    tokens = normalize_address(text) + " "
    parses = (_find_address(variant) for variant in expand_initials(tokens))
    return list(dict.fromkeys(parse for parse in parses if parse))


def parse_street_name(name: str) -> Street | None:
    """Parses a complete street name with its type, such as "Calle 12A Bis Sur"."""
    match = _NUMBERED_STREET.fullmatch(normalize_address(name) + " ")
    if not match:
        return None
    street = _build_numbered_street(match)
    if not street.axis:
        return None
    is_negative = ("sur" if street.axis is Axis.CALLE else "este") in match[0].split()
    return Street(street.axis, street.number, is_negative, street.is_oblique, street.is_avenue)


def _find_address(tokens: str) -> ParsedAddress | None:
    """Of several street pairs in `tokens`, returns the first of the most explicit ones."""
    pairs = [pair for pair in _find_street_pairs(tokens) if _is_address(*pair)]
    if not pairs:
        return None
    main, cross = max(pairs, key=lambda pair: _rank_explicitness(*pair))
    plate = _PLATE.match(tokens, cross.end()) if cross.re is _NUMBERED_STREET else None
    end = (plate or cross).end()
    words = tokens[main.start() : end].split() + _LATE_QUADRANT.findall(tokens, end)
    return ParsedAddress(
        main=_build_mention(main),
        cross=_build_mention(cross),
        plate=int(plate["plate"]) if plate else None,
        is_south="sur" in words,
        is_east="este" in words,
        is_north="norte" in words,
        leading_text=tokens[: main.start()].strip(),
        trailing_text=tokens[end:].strip(),
    )


def _find_street_pairs(tokens: str) -> Iterator[tuple[re.Match[str], re.Match[str]]]:
    for token in re.finditer(r"\w+", tokens):
        main = _match_street(tokens, token.start())
        separator = main and _SEPARATOR.match(tokens, main.end())
        cross = separator and _match_street(tokens, separator.end())
        if main and cross:
            yield main, cross


def _match_street(tokens: str, index: int) -> re.Match[str] | None:
    return _NUMBERED_STREET.match(tokens, index) or _NAMED_AVENUE.match(tokens, index)


def _is_address(main: re.Match[str], cross: re.Match[str]) -> bool:
    """Tells an address from other adjacent words and numbers, such as "portal 80"."""
    separator = main.string[main.end() : cross.start()].strip()
    if separator not in ("", "#"):
        return True
    if cross.re is _NAMED_AVENUE:
        return _has_street_type(main) and _has_street_type(cross)
    has_plate = bool(_PLATE.match(main.string, cross.end()))
    return _has_street_type(main) or (has_plate and (main.re is _NAMED_AVENUE or separator == "#"))


def _rank_explicitness(main: re.Match[str], cross: re.Match[str]) -> tuple[bool, bool]:
    return _has_street_type(main), main.re is cross.re is _NUMBERED_STREET


def _has_street_type(match: re.Match[str]) -> bool:
    return match["avenue"] is not None or match.groupdict().get("type") is not None


def _build_mention(match: re.Match[str]) -> StreetMention:
    if match.re is _NAMED_AVENUE:
        return NamedAvenue(match["name"].strip())
    return _build_numbered_street(match)


def _build_numbered_street(match: re.Match[str]) -> NumberedStreet:
    groups = match.groupdict(default="")
    return NumberedStreet(
        number=StreetNumber(
            value=int(groups["value"]),
            letter=groups["letter"].upper(),
            is_bis=bool(groups["bis"]),
            bis_letter=groups["bis_letter"].upper(),
        ),
        axis=_AXES_BY_TYPE.get(groups["type"]),
        is_oblique=groups["type"] in ("diagonal", "transversal"),
        is_avenue=bool(groups["avenue"]),
    )
