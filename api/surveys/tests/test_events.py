from unittest.mock import Mock

import pytest

from surveys import tasks
from surveys.tests.factories import create_survey
from surveys.tests.helpers import PHOTO_ID, put_survey

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def schedule_totals_broadcast(monkeypatch):
    monkeypatch.setattr(tasks.broadcast_totals_change, "apply_async", Mock())
    return tasks.broadcast_totals_change.apply_async


@pytest.fixture
def schedule_surveys_broadcast(monkeypatch):
    monkeypatch.setattr(tasks.broadcast_surveys_change, "apply_async", Mock())
    return tasks.broadcast_surveys_change.apply_async


def test_burst_schedules_one_totals_broadcast(user, other_user, schedule_totals_broadcast):
    for owner in [user, other_user] * 3:
        create_survey(owner)

    schedule_totals_broadcast.assert_called_once_with(countdown=1)


def test_burst_schedules_one_broadcast_per_owner(user, other_user, schedule_surveys_broadcast):
    for owner in [user, other_user] * 3:
        create_survey(owner)

    assert schedule_surveys_broadcast.call_count == 2


def test_change_after_a_broadcast_schedules_another(user, schedule_totals_broadcast):
    create_survey(user)
    tasks.broadcast_totals_change()

    create_survey(user)

    assert schedule_totals_broadcast.call_count == 2


def test_survey_with_a_missing_photo_schedules_no_broadcast(user, schedule_totals_broadcast):
    create_survey(user, photoIds=[PHOTO_ID])

    schedule_totals_broadcast.assert_not_called()


def test_put_succeeds_when_the_broker_is_unreachable(user_client, schedule_totals_broadcast):
    schedule_totals_broadcast.side_effect = ConnectionError

    assert put_survey(user_client).status_code == 200
