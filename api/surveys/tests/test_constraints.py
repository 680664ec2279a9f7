import pytest
from django.db import IntegrityError
from django.db.models import ProtectedError

from surveys.models import DebrisCount, Photo, Survey, WildlifeRecord
from surveys.tests.factories import build_wildlife_record, create_survey, create_survey_with_photo


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (Survey, {"area_m2": 0}, "survey_area_m2_range"),
        (Survey, {"duration_min": 601}, "survey_duration_min_range"),
        (Survey, {"participants": 501}, "survey_participants_range"),
        (Survey, {"min_depth_m": -1}, "survey_min_depth_m_range"),
        (Survey, {"max_depth_m": 60.1}, "survey_max_depth_m_range"),
        (Survey, {"min_depth_m": 20, "max_depth_m": 10}, "survey_depth_order"),
        (Survey, {"latitude": 91}, "survey_latitude_range"),
        (Survey, {"longitude": 538.4}, "survey_longitude_range"),
        (Survey, {"total_weight_kg": -1}, "survey_total_weight_kg_range"),
        (Survey, {"debris_free": True}, "survey_debris_free_has_no_weight"),
        (Survey, {"environment": "lake"}, "survey_environment_choice"),
        (Survey, {"change_number": None}, "survey_submitted_has_change_number"),
        (DebrisCount, {"count": 10_001}, "debriscount_count_range"),
        (DebrisCount, {"other_label": "Kettle"}, "debriscount_only_other_item_has_label"),
        (WildlifeRecord, {"count": 0}, "wildliferecord_count_range"),
        (WildlifeRecord, {"status": "dead"}, "wildliferecord_only_entangled_has_outcome"),
        (Photo, {"index": 10}, "photo_index_range"),
    ],
)
def test_database_rejects_invalid_values(user, model, values, constraint_name):
    create_survey_with_photo(user, wildlifeRecords=[build_wildlife_record()])

    with pytest.raises(IntegrityError, match=constraint_name):
        model.objects.update(**values)


def test_user_with_surveys_cannot_be_deleted_by_cascade(user):
    create_survey(user)

    with pytest.raises(ProtectedError):
        user.delete()
