"""Spelling correction against the words of the taxon names."""

from bisect import bisect_left
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from catalog.taxon_data import read_taxa

MAX_CORRECTION_COUNT = 5
CHARACTERS_PER_EDIT = 4
MAX_EDIT_DISTANCE = 2


def is_known_prefix(word: str) -> bool:
    vocabulary = _get_sorted_vocabulary()
    index = bisect_left(vocabulary, word)
    return index < len(vocabulary) and vocabulary[index].startswith(word)


def find_spellings(word: str) -> list[str]:
    """Return the vocabulary's words near to word, nearest first, followed by word itself."""
    matches = process.extract(
        word,
        _get_candidates(len(word)),
        scorer=OSA.distance,
        score_cutoff=_get_max_distance(len(word)),
        limit=MAX_CORRECTION_COUNT,
    )
    return [*(match for match, _distance, _index in matches), word]


def _get_max_distance(word_length: int) -> int:
    return min(word_length // CHARACTERS_PER_EDIT, MAX_EDIT_DISTANCE)


@cache
def _get_candidates(word_length: int) -> list[str]:
    max_distance = _get_max_distance(word_length)
    vocabulary = _get_sorted_vocabulary()
    return [word for word in vocabulary if abs(len(word) - word_length) <= max_distance]


@cache
def _get_sorted_vocabulary() -> list[str]:
    names = (name for taxon in read_taxa() for name in taxon.search_names)
    return sorted({word for name in names for word in name.split()})
