"""Normalization of Spanish text, shared by the address parser and the name search."""

import re
import unicodedata

_CARDINALS_BELOW_30 = (
    "cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince "
    "dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres "
    "veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve"
)
_TENS_FROM_30 = "treinta cuarenta cincuenta sesenta setenta ochenta noventa cien"
_ORDINAL_STEMS = "primer segund tercer cuart quint sext septim octav noven decim"

_UNITS = {word: value for value, word in enumerate(_CARDINALS_BELOW_30.split())}
_TENS = {word: value * 10 for value, word in enumerate(_TENS_FROM_30.split(), start=3)}
_ORDINALS = {
    stem + ending: value
    for value, stem in enumerate(_ORDINAL_STEMS.split(), start=1)
    for ending in "ao"
}
_NUMBER_WORDS = _UNITS | _TENS | _ORDINALS | {"ciento": 100}
_SPELLED_NUMBER = re.compile(
    rf"\b(?:ciento )?(?:(?:{'|'.join(_TENS)}) y )?(?:{'|'.join(_NUMBER_WORDS)})\b"
)

_LEADING_FILLER = re.compile(r"^(yo )?(vivo |estoy |queda )?(en|por|sobre|(cerca|frente)( al?)?) ")
_ARTICLES = frozenset({"de", "del", "el", "la", "las", "los"})
_WORD_EQUIVALENTS = {
    "i": "1",
    "ii": "2",
    "iii": "3",
    "iv": "4",
    "vi": "6",
    "av": "avenida",
    "cl": "calle",
    "cll": "calle",
    "cra": "carrera",
    "kr": "carrera",
    "tv": "transversal",
    "cd": "ciudad",
    "sn": "san",
    "sta": "santa",
    "sto": "santo",
}
# Spellings that sound alike in Colombian Spanish, applied in order.
_PHONETIC_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"z|c(?=[ei])", "s"),
        (r"qu|c(?!h)", "k"),
        (r"g(?=[ei])", "j"),
        (r"(?<!c)h", ""),
        (r"ll|y", "i"),
        (r"v", "b"),
        (r"([a-z])\1+", r"\1"),
    ]
]


def fold_text(text: str) -> str:
    """Returns `text` in lower case and without diacritics."""
    decomposed = unicodedata.normalize("NFKD", text).lower()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def replace_number_words(text: str) -> str:
    """Replaces spelled numbers in folded `text`: "setenta y dos" -> "72", "septima" -> "7"."""
    return _SPELLED_NUMBER.sub(
        lambda match: str(sum(_NUMBER_WORDS[word] for word in match[0].split() if word != "y")),
        text,
    )


def remove_leading_filler(text: str) -> str:
    """Removes an opening such as "vivo en" or "cerca al" from folded `text`."""
    return _LEADING_FILLER.sub("", text)


def split_words(text: str) -> list[str]:
    return re.findall(r"[a-z]+|[0-9]+", fold_text(text))


def build_search_key(name: str) -> str:
    """Returns a key that ignores case, accents, articles and spellings that sound alike."""
    words = replace_number_words(" ".join(split_words(name))).split()
    key = " ".join(_WORD_EQUIVALENTS.get(word, word) for word in words if word not in _ARTICLES)
    for pattern, replacement in _PHONETIC_RULES:
        key = pattern.sub(replacement, key)
    return " ".join(key.split())
