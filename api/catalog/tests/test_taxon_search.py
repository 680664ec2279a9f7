import pytest
from django.core.management import call_command

from catalog.models import Taxon, TaxonGroup
from catalog.services import load_taxa
from core.tests.helpers import get_errors

SEA_TURTLE_SPECIES = {
    "Flatback sea turtle",
    "Green turtle",
    "Hawksbill turtle",
    "Kemp's ridley turtle",
    "Leatherback turtle",
    "Loggerhead turtle",
    "Olive ridley turtle",
}


@pytest.fixture(scope="module", autouse=True)
def load_taxon_table(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        load_taxa()
    yield
    with django_db_blocker.unblock():
        Taxon.objects.all().delete()


def search_names(client, query):
    return [taxon["commonName"] for taxon in client.get("/taxa", {"q": query}).json()]


def test_result_has_both_names_and_the_group(user_client):
    assert user_client.get("/taxa", {"q": "chelonia mydas"}).json() == [
        {
            "id": 8469,
            "commonName": "Green turtle",
            "scientificName": "Chelonia mydas",
            "taxonGroup": "sea_turtle",
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("turtle", "Sea turtle"),
        ("tur", "Sea turtle"),
        ("crab", "Crab"),
        ("dolphin", "Dolphin"),
        ("seagull", "Gull or tern"),
        ("whale shark", "Whale shark"),
        ("turtle green", "Green turtle"),
        ("hawksbil", "Hawksbill turtle"),
        ("chelonia", "Green turtle"),
    ],
)
def test_best_match_is_first(user_client, query, expected_name):
    assert search_names(user_client, query)[0] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("trutle", "Sea turtle"),
        ("hawsbill", "Hawksbill turtle"),
        ("gren turtle", "Green turtle"),
        ("gren trutle", "Green turtle"),
        ("octapus", "Octopus"),
    ],
)
def test_typo_is_corrected(user_client, query, expected_name):
    assert search_names(user_client, query)[0] == expected_name


@pytest.mark.parametrize(
    "query",
    [
        " KEMP'S  Ridley ",
        "kemp\u2019s ridley",
        "kemps-ridley",
        "kémps rídley",
        "(kemps) & !ridley:*",
    ],
)
def test_case_accents_and_punctuation_are_ignored(user_client, query):
    assert search_names(user_client, query) == ["Kemp's ridley turtle"]


def test_turtle_lists_all_seven_species_within_the_first_twelve(user_client):
    assert set(search_names(user_client, "turtle")[:12]) >= SEA_TURTLE_SPECIES


def test_whole_word_ranks_before_a_prefix(user_client):
    names = search_names(user_client, "gar")

    assert all("gar" in name.lower().split() for name in names[:5])


def test_results_are_limited_to_25(user_client):
    assert len(search_names(user_client, "shark")) == 25


@pytest.mark.parametrize("query", ["zzzzqqqq", "%", "'\\", "海亀", "🐢", "²"])
def test_query_without_a_match_returns_an_empty_list(user_client, query):
    assert search_names(user_client, query) == []


def test_empty_query_returns_the_short_list(user_client):
    names = search_names(user_client, "")

    assert len(names) == 60
    assert set(names) >= {"Crab", "Sea turtle", *SEA_TURTLE_SPECIES}


@pytest.mark.parametrize(
    ("query", "code"), [("crab\x00", "null_characters_not_allowed"), ("a" * 121, "max_length")]
)
def test_invalid_query_is_rejected(user_client, query, code):
    assert get_errors(user_client.get("/taxa", {"q": query})) == [("q", code)]


@pytest.mark.parametrize("query", ["shark", "whale shrak", "zzzzqqqq"])
def test_search_is_one_query_after_authentication(user_client, query, django_assert_num_queries):
    with django_assert_num_queries(2):
        search_names(user_client, query)


def test_every_taxon_has_a_declared_group(db):
    assert set(Taxon.objects.values_list("taxon_group", flat=True)) == set(TaxonGroup.values)


def test_reloading_updates_rows_and_adds_none(db):
    Taxon.objects.filter(id=8469).update(common_name="Outdated name")

    call_command("load_reference_data")

    assert (Taxon.objects.count(), Taxon.objects.get(id=8469).common_name) == (9639, "Green turtle")
