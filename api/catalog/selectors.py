from typing import Any

from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db.models import BooleanField, ExpressionWrapper, F, Q

from catalog.models import SEARCH_CONFIG, Taxon
from catalog.spelling import find_spellings, is_known_prefix
from catalog.text import split_search_words

MAX_RESULT_COUNT = 25
RESULT_FIELDS = ["id", "common_name", "scientific_name", "taxon_group"]


def search_taxa(query: str) -> list[dict[str, Any]]:
    """Return ranked matches for query, or the short list when query is empty."""
    if not query:
        shortlist = Taxon.objects.values(*RESULT_FIELDS).filter(is_shortlisted=True)
        return list(shortlist.order_by("-is_broad_taxon", "common_name"))
    words = split_search_words(query)
    if not words:
        return []
    taxa = _find_taxa([[word] if is_known_prefix(word) else find_spellings(word) for word in words])
    # A misspelt word can start another name's word, as "gren" in "gren turtle" starts "grenadier".
    if not taxa and any(map(is_known_prefix, words)):
        return _find_taxa([find_spellings(word) for word in words])
    return taxa


def find_unknown_taxon_ids(taxon_ids: set[int]) -> set[int]:
    return taxon_ids - set(Taxon.objects.filter(id__in=taxon_ids).values_list("id", flat=True))


def _find_taxa(spellings_by_word: list[list[str]]) -> list[dict[str, Any]]:
    """Return the taxa whose names contain, as a prefix, one spelling of every word."""
    prefix_query = _build_search_query(spellings_by_word, suffix=":*")
    whole_word_query = _build_search_query(spellings_by_word, suffix="")
    name = " ".join(spellings[0] for spellings in spellings_by_word)
    has_exact_name = ExpressionWrapper(Q(search_names__contains=[name]), BooleanField())
    matches = Taxon.objects.values(*RESULT_FIELDS).filter(search_vector=prefix_query)
    ranked_matches = matches.order_by(
        "-is_broad_taxon",
        has_exact_name.desc(),
        SearchRank(F("search_vector"), whole_word_query).desc(),
        "-is_shortlisted",
        "common_name",
        "id",
    )
    return list(ranked_matches[:MAX_RESULT_COUNT])


def _build_search_query(spellings_by_word: list[list[str]], *, suffix: str) -> SearchQuery:
    # Every spelling is alphanumeric, so none can contain a tsquery operator.
    terms = (
        " | ".join(spelling + suffix for spelling in spellings) for spellings in spellings_by_word
    )
    expression = " & ".join(f"({term})" for term in terms)
    return SearchQuery(expression, config=SEARCH_CONFIG, search_type="raw")
