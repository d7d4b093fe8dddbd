"""Typo-tolerant search by name: `pg_trgm` shortlists rows, and an edit ratio confirms them."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher

from django.db.models import Q, QuerySet

from geocoding.models import NamedFeature

# Admits one wrong letter from six letters on, and two from twelve on.
MIN_SIMILARITY = 0.83
MIN_PARTIAL_SIMILARITY = 0.9
MIN_FUZZY_KEY_LENGTH = 5
MAX_LENGTH_DIFFERENCE = 2
# Ranks part of a name below a whole name with one typo, and above one with several.
PARTIAL_MATCH_WEIGHT = 0.9
# A word shared by more names, such as "Villa" or "Santa", identifies none of them.
MAX_PARTIAL_NAME_COUNT = 8


@dataclass(frozen=True)
class NameMatch[Feature: NamedFeature]:
    """`is_partial` is true if the key matches only some consecutive words of the name."""

    feature: Feature
    score: float
    is_partial: bool


def search_by_name[Feature: NamedFeature](
    features: QuerySet[Feature], key: str
) -> list[NameMatch[Feature]]:
    """Returns the `features` that match `key`, a result of `build_search_key`."""
    if not re.search(r"[a-z]{3}", key):
        return []
    shortlist = features.filter(
        Q(search_key__trigram_similar=key) | Q(search_key__trigram_word_similar=key)
    )
    matches = [match for row in shortlist.order_by("pk") if (match := _match_feature(row, key))]
    partial_names = {match.feature.name for match in matches if match.is_partial}
    if len(partial_names) > MAX_PARTIAL_NAME_COUNT:
        return [match for match in matches if match.score > PARTIAL_MATCH_WEIGHT]
    return matches


def are_keys_similar(key: str, other_key: str) -> bool:
    return _compute_similarity(key, other_key) >= MIN_SIMILARITY


def _match_feature[Feature: NamedFeature](feature: Feature, key: str) -> NameMatch[Feature] | None:
    similarity = _compute_similarity(key, feature.search_key)
    if similarity >= MIN_SIMILARITY:
        return NameMatch(feature, similarity, is_partial=False)
    words, word_count = feature.search_key.split(), len(key.split())
    parts = (" ".join(words[index : index + word_count]) for index in range(len(words)))
    similarity = max(_compute_similarity(key, part) for part in parts)
    if similarity >= MIN_PARTIAL_SIMILARITY:
        return NameMatch(feature, similarity * PARTIAL_MATCH_WEIGHT, is_partial=True)
    return None


def _compute_similarity(key: str, other_key: str) -> float:
    """Returns a ratio from 0 to 1. Spaces are ignored; numbers and short keys admit no typo."""
    if re.findall(r"\d+", key) != re.findall(r"\d+", other_key):
        return 0
    word_count_difference = min(abs(key.count(" ") - other_key.count(" ")), 1)
    key, other_key = key.replace(" ", ""), other_key.replace(" ", "")
    if min(len(key), len(other_key)) < MIN_FUZZY_KEY_LENGTH:
        return float(key == other_key)
    if abs(len(key) - len(other_key)) > MAX_LENGTH_DIFFERENCE - word_count_difference:
        return 0
    return SequenceMatcher(a=key, b=other_key).ratio()
