from django.core.management import call_command

from surveys.models import GlobalTotals, UserTotals
from surveys.tests.factories import (
    DEBRIS_FREE_FIELDS,
    build_debris_count,
    build_wildlife_record,
    create_survey,
)
from surveys.tests.helpers import PHOTO_ID, SURVEY_PATH, get_impact, put_survey

MATERIALS = [
    "plastic",
    "metal",
    "glass",
    "rubber",
    "cloth",
    "paper",
    "wood",
    "fishing_gear",
    "other",
]
ZERO_BY_MATERIAL = dict.fromkeys(MATERIALS, 0)


def test_empty_database_has_zero_totals(user_client):
    assert get_impact(user_client) == {
        "userTotals": {
            "surveys": 0,
            "items": 0,
            "kg": 0,
            "areaM2": 0,
            "debrisFree": 0,
            "wildlife": 0,
        },
        "byMaterial": ZERO_BY_MATERIAL,
        "globalTotals": {"surveys": 0, "items": 0, "kg": 0},
    }


def test_user_totals_sum_only_the_callers_surveys(user, user_client, other_user):
    create_survey(user, wildlifeRecords=[build_wildlife_record(count=4)])
    create_survey(user, **DEBRIS_FREE_FIELDS)
    create_survey(other_user)

    assert get_impact(user_client)["userTotals"] == {
        "surveys": 2,
        "items": 3,
        "kg": 1.5,
        "areaM2": 400,
        "debrisFree": 1,
        "wildlife": 1,
    }


def test_global_totals_sum_every_users_surveys(user, user_client, other_user):
    create_survey(user)
    create_survey(other_user, totalWeightKg=None)

    assert get_impact(user_client)["globalTotals"] == {"surveys": 2, "items": 6, "kg": 1.5}


def test_by_material_groups_item_counts(user, user_client):
    create_survey(
        user, debrisCounts=[build_debris_count("straw", 5), build_debris_count("tyre", 1)]
    )
    create_survey(user, debrisCounts=[build_debris_count("plastic_bag", 2)])

    assert get_impact(user_client)["byMaterial"] == ZERO_BY_MATERIAL | {"plastic": 7, "rubber": 1}


def test_revision_counts_while_its_new_photo_is_missing(user_client):
    put_survey(user_client)

    put_survey(user_client, revision=2, totalWeightKg=4, photoIds=[PHOTO_ID])

    assert get_impact(user_client)["globalTotals"] == {"surveys": 1, "items": 3, "kg": 4}


def test_weight_total_has_no_floating_point_drift(user, user_client):
    create_survey(user, totalWeightKg=0.1)
    put_survey(user_client, totalWeightKg=49_999.123456789)
    create_survey(user, totalWeightKg=0.2)

    user_client.delete(SURVEY_PATH)

    assert get_impact(user_client)["globalTotals"]["kg"] == 0.3


def test_impact_does_not_read_the_survey_table(user, user_client, django_assert_num_queries):
    create_survey(user)

    with django_assert_num_queries(3) as queries:
        get_impact(user_client)

    assert not any("surveys_survey" in query["sql"] for query in queries)


def test_recompute_totals_repairs_stored_totals(user, user_client, other_user):
    create_survey(user, wildlifeRecords=[build_wildlife_record()])
    create_survey(user, photoIds=[PHOTO_ID])
    create_survey(other_user)
    expected_impact = get_impact(user_client)
    UserTotals.objects.update(item_count=99, area_m2=1, item_counts_by_material={"wood": 99})
    GlobalTotals.objects.all().delete()

    call_command("recompute_totals")

    assert get_impact(user_client) == expected_impact


def test_recompute_totals_covers_every_batch(user, user_client, other_user, monkeypatch):
    monkeypatch.setattr("surveys.services.totals.OWNER_BATCH_SIZE", 1)
    create_survey(user)
    create_survey(other_user)
    UserTotals.objects.all().delete()

    call_command("recompute_totals")

    assert get_impact(user_client)["globalTotals"] == {"surveys": 2, "items": 6, "kg": 3}
