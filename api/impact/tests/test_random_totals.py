"""Applies random writes through the API, then recounts the listed surveys in plain Python."""

from collections import Counter
from random import Random

import pytest

from catalog.item_types import ITEM_TYPE_IDS, ITEM_TYPES, Material
from surveys.services.totals import recompute_totals
from surveys.tests.factories import (
    DEBRIS_FREE_FIELDS,
    build_debris_count,
    build_wildlife_record,
    create_id,
)
from surveys.tests.helpers import PHOTO_ID, get_changes, get_impact, post_photo, put_survey
from users.tests.factories import UserFactory, create_client

pytestmark = pytest.mark.django_db

OPERATION_WEIGHTS = {"create": 30, "revise": 30, "upload": 25, "delete": 12, "delete_account": 2}


def build_random_fields(random):
    item_type_ids = random.sample(ITEM_TYPE_IDS[:-1], random.randint(1, 8))
    fields = {
        "revision": random.randint(1, 3),
        "transectLengthM": random.uniform(1, 500),
        "totalWeightKg": random.choice([None, random.uniform(0, 50_000), random.random()]),
        "debrisCounts": [
            build_debris_count(item_type_id, random.randint(1, 10_000))
            for item_type_id in item_type_ids
        ],
        "wildlifeRecords": [build_wildlife_record(count=2) for _ in range(random.randint(0, 3))],
        "photoIds": random.choice([[], [PHOTO_ID]]),
    }
    return fields | DEBRIS_FREE_FIELDS if random.random() < 0.2 else fields


def apply_random_operations(random):
    """Return the clients of the accounts that exist afterwards."""
    survey_ids_by_client = {create_client(UserFactory()): [create_id()] for _ in range(3)}
    for operation in random.choices(list(OPERATION_WEIGHTS), OPERATION_WEIGHTS.values(), k=120):
        client, survey_ids = random.choice(list(survey_ids_by_client.items()))
        if operation == "create":
            survey_ids.append(create_id())
            put_survey(client, survey_ids[-1], **build_random_fields(random))
        elif operation == "revise":
            put_survey(client, random.choice(survey_ids), **build_random_fields(random))
        elif operation == "upload":
            post_photo(client, survey_id=random.choice(survey_ids))
        elif operation == "delete":
            client.delete(f"/surveys/{random.choice(survey_ids)}")
        else:
            client.delete("/account")
            del survey_ids_by_client[client]
            survey_ids_by_client[create_client(UserFactory())] = [create_id()]
    return list(survey_ids_by_client)


def recount_global_totals(surveys):
    return {
        "surveys": len(surveys),
        "items": sum(row["count"] for survey in surveys for row in survey["debrisCounts"]),
        "kg": sum(round((survey["totalWeightKg"] or 0) * 1e6) for survey in surveys) / 1e6,
    }


def recount_impact(own_surveys, all_surveys):
    item_counts = Counter()
    for survey in own_surveys:
        for row in survey["debrisCounts"]:
            item_counts[ITEM_TYPES[row["itemTypeId"]].material] += row["count"]
    return {
        "userTotals": {
            **recount_global_totals(own_surveys),
            "areaM2": sum(survey["areaM2"] for survey in own_surveys),
            "debrisFree": sum(survey["debrisFree"] for survey in own_surveys),
            "wildlife": sum(len(survey["wildlifeRecords"]) for survey in own_surveys),
        },
        "byMaterial": {material: item_counts[material] for material in Material},
        "globalTotals": recount_global_totals(all_surveys),
    }


@pytest.mark.parametrize("seed", [1, 2])
def test_stored_totals_equal_a_recount(seed):
    clients = apply_random_operations(Random(seed))

    survey_lists = [get_changes(client)["surveys"] for client in clients]
    all_surveys = [survey for surveys in survey_lists for survey in surveys]
    assert len(all_surveys) >= 5
    assert [get_impact(client) for client in clients] == [
        recount_impact(surveys, all_surveys) for surveys in survey_lists
    ]


def test_recompute_totals_changes_nothing_after_random_operations():
    clients = apply_random_operations(Random(3))
    expected_impacts = [get_impact(client) for client in clients]

    recompute_totals()

    assert [get_impact(client) for client in clients] == expected_impacts
