"""Rewrites an address as canonical tokens: "Kr24No.18-90sur" -> "carrera 24 # 18 90 sur"."""

import re
from difflib import get_close_matches

from geocoding.text import fold_text, remove_leading_filler, replace_number_words

_SPELLINGS_BY_STREET_TYPE = {
    "calle": "calle calles call cl cll clle cle",
    "carrera": "carrera carreras carr car cra crra crr cr kra krr kr",
    "diagonal": "diagonal diag dig dg",
    "transversal": "transversal transv trans tranv trasv tras trv tv tr",
    "avenida": "avenida avda aven avd ave av",
    "avenida calle": "ac avcl avcll",
    "avenida carrera": "ak avcra avkr",
    "autopista": "autopista autop auto aut",
    "autopista norte": "autonorte",
    "autopista sur": "autosur",
}
_STREET_TYPES = {
    spelling: street_type
    for street_type, spellings in _SPELLINGS_BY_STREET_TYPE.items()
    for spelling in spellings.split()
}
_NUMBER_SIGNS = ("numero", "num", "nro", "no")
_SYNONYMS = {"&": "con", "vis": "bis", "zur": "sur"}
_CANONICAL_TOKENS = _STREET_TYPES | dict.fromkeys(_NUMBER_SIGNS, "#") | _SYNONYMS
_FULL_STREET_TYPES = ("calle", "carrera", "diagonal", "transversal", "avenida", "autopista")
_MIN_TYPO_SIMILARITY = 0.8

# Applied in order to folded text.
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        # "N°", "N." and "N0" are number signs.
        (r"(?<![a-z])n(?:\s*[°*]|[.:]|0\b)|n°", " # "),
        # A remark between the street and its number: "AK 70 (Av. Rojas) # 66-14".
        (r"(?<=.)\([^()]*\)(?=\s*[#n])", " "),
        # An ordinal ending: "7ma", "1ra".
        (r"(?<=\d)(?:era|ero|ra|ro|da|ta|ma|va|na)\b", " "),
        # The only avenue name that contains a number.
        (r"(?<!\d)1\s*[ao]?\.?\s*(?:de\s*)?mayo", " primero de mayo "),
        # Between the only two numbers, X and Y are not suffixes: "calle 26 x 68".
        (r"^(\D*\d+) [xy] (\d+\D*)$", r"\1 con \2"),
        # "Entre carreras 30 y 31" is taken as the first corner.
        (r"(entre \D*\d+\w?) y \D*\d+\w?\b", r"\1"),
        # An initial is a street type only at the start; elsewhere it is a suffix.
        (r"^\W*(av\W*)?k(?=\W*\d)", r"\1 carrera "),
        (r"^\W*(av\W*)?c(?=\W*\d)", r"\1 calle "),
    ]
]
# Tokens typed without spaces after a number, such as "abissur" in "12abissur".
_JOINED_SUFFIXES = re.compile(
    r"([a-z]??)(?:(bis)([a-z]??))?(sur|este)?(sur|este)?"
    rf"({'|'.join(_NUMBER_SIGNS)}|con)?({'|'.join(_STREET_TYPES)})?"
)
# A cross street and a plate typed without a separator: "calle 26 # 5783".
_JOINED_PLATE = re.compile(
    rf"((?:{'|'.join(_FULL_STREET_TYPES)}) \d+ (?:(?:[a-z#]|bis|sur|este) )*\d{{2,3}})(\d\d)\b"
)
# The numbers and suffixes of an address, without its unit: "apto 3 e" holds no initial.
_SUFFIXES = rf"(?:(?:[a-z#]|bis|sur|este|con|{'|'.join(_FULL_STREET_TYPES)}) )*"
_HOUSE_NUMBER = re.compile(rf"(?:\d+ {_SUFFIXES}){{2,3}}")
# An initial cannot be a suffix after another suffix, or after the plate.
_BEFORE_ABBREVIATION = (
    r"\d [a-z] |bis [a-z] |sur |este |\d (?:[a-z] )?(?:bis (?:[a-z] )?)?\d+ (?=\D*$)"
)


def normalize_address(text: str) -> str:
    """Returns lower-case tokens (words, numbers and "#") joined by single spaces."""
    without_ordinal_indicators = re.sub(r"(?<=\d)\s?[ªº°]", " ", text).replace("ª", "°")
    text = " ".join(fold_text(without_ordinal_indicators).split())
    text = replace_number_words(remove_leading_filler(text))
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    text = re.sub(r"(?<=\d)\s*([a-z]{2,})", _split_joined_suffixes, text)
    tokens = [_get_canonical_token(token) for token in re.findall(r"[a-z]+|[0-9]+|[#&]", text)]
    return _JOINED_PLATE.sub(r"\1 \2", re.sub(r"#( #)+", "#", " ".join(tokens)))


def expand_initials(tokens: str) -> list[str]:
    """Returns each reading of N, S and E: a suffix (Carrera 78N), or "#", "sur" and "este".

    Every token in `tokens` ends with a space.
    """
    house_number = _HOUSE_NUMBER.search(tokens)
    if not house_number:
        return [tokens]
    variants = [house_number[0]]
    for initial, word in [(r"n(?= \d)", "#"), ("s", "sur"), ("e", "este")]:
        abbreviation = re.compile(f"({_BEFORE_ABBREVIATION}){initial} ")
        variants = [abbreviation.sub(rf"\1{word} ", variant) for variant in variants]
        if word not in variants[0].split():
            variants += [re.sub(f" {initial} ", f" {word} ", text, count=1) for text in variants]
    return [tokens.replace(house_number[0], variant, 1) for variant in dict.fromkeys(variants)]


def _split_joined_suffixes(match: re.Match[str]) -> str:
    suffixes = _JOINED_SUFFIXES.fullmatch(match[1])
    return " " + " ".join(suffixes.groups(default="")) if suffixes else match[0]


def _get_canonical_token(token: str) -> str:
    if token in _CANONICAL_TOKENS:
        return _CANONICAL_TOKENS[token]
    # A typo keeps the initial, which tells "cale" from "valle" and "karera" from "barrera".
    spelling = token.replace("k", "c").replace("y", "ll")
    street_types = [name for name in _FULL_STREET_TYPES if name[0] == spelling[0]]
    matches = get_close_matches(spelling, street_types, n=1, cutoff=_MIN_TYPO_SIMILARITY)
    return matches[0] if matches else token
