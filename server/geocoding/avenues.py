"""Finds avenues by name."""

from geocoding.models import AvenueSection
from geocoding.name_search import are_keys_similar, search_by_name
from geocoding.text import build_search_key

_AVENUE_KEY = build_search_key("Avenida")
# Excludes the first words that many names share: "San", "Santa", "Ciudad".
MIN_PREFIX_LENGTH = 7


def find_avenue_sections(text: str) -> list[AvenueSection]:
    """Returns the sections of the avenue named at the start of `text`, the longest first."""
    words = build_avenue_key(text).split()
    for word_count in range(len(words), 0, -1):
        key = " ".join(words[:word_count])
        sections = [
            match.feature
            for match in search_by_name(AvenueSection.objects.all(), key)
            if not match.is_partial or _is_short_name(key, match.feature.search_key)
        ]
        if sections:
            return sorted(sections, key=lambda section: -section.length_m)
    return []


def build_avenue_key(name: str) -> str:
    return build_search_key(name).removeprefix(f"{_AVENUE_KEY} ")


def _is_short_name(key: str, avenue_key: str) -> bool:
    """True if `key` is one end of the name: "Cali" (Ciudad de Cali), "Autopista" (Norte)."""
    words, word_count = avenue_key.split(), len(key.split())
    if are_keys_similar(key, " ".join(words[-word_count:])):
        return True
    return len(key) >= MIN_PREFIX_LENGTH and are_keys_similar(key, " ".join(words[:word_count]))
