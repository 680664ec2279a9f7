from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db.models import BooleanField, ExpressionWrapper, F, Q, QuerySet
from rapidfuzz import process
from rapidfuzz.distance import OSA

from catalog.models import SEARCH_CONFIG, Taxon
from catalog.taxon_data import get_taxon_vocabulary
from catalog.text import split_search_words

MAX_RESULT_COUNT = 25
MAX_CORRECTION_COUNT = 5
CHARACTERS_PER_EDIT = 4
MAX_EDIT_DISTANCE = 2


def search_taxa(query: str) -> list[Taxon]:
    """Return ranked matches for query, or the short list when query is empty."""
    if not query:
        shortlist = _select_taxa().filter(is_shortlisted=True)
        return list(shortlist.order_by("-is_broad_taxon", "common_name"))
    words = split_search_words(query)
    if not words:
        return []
    return _find_taxa([[word] for word in words]) or _find_taxa(
        [_find_corrections(word) for word in words]
    )


def find_unknown_taxon_ids(taxon_ids: set[int]) -> set[int]:
    return taxon_ids - set(Taxon.objects.filter(id__in=taxon_ids).values_list("id", flat=True))


def _select_taxa() -> QuerySet[Taxon]:
    return Taxon.objects.only("common_name", "scientific_name", "taxon_group")


def _find_corrections(word: str) -> list[str]:
    """Return the vocabulary's words near to word, nearest first, followed by word itself."""
    matches = process.extract(
        word,
        get_taxon_vocabulary(),
        scorer=OSA.distance,
        score_cutoff=min(len(word) // CHARACTERS_PER_EDIT, MAX_EDIT_DISTANCE),
        limit=MAX_CORRECTION_COUNT,
    )
    return [*(match for match, _distance, _index in matches), word]


def _find_taxa(spellings_by_word: list[list[str]]) -> list[Taxon]:
    """Return the taxa whose names contain, as a prefix, one spelling of every word."""
    prefix_query = _build_search_query(spellings_by_word, suffix=":*")
    whole_word_query = _build_search_query(spellings_by_word, suffix="")
    name = " ".join(spellings[0] for spellings in spellings_by_word)
    has_exact_name = ExpressionWrapper(Q(search_names__contains=[name]), BooleanField())
    matches = _select_taxa().filter(search_vector=prefix_query)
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
