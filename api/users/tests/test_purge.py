from datetime import timedelta

import pytest

from users.models import EmailChallenge, PasskeyChallenge, Session, UserTombstone
from users.services.passkey_challenges import create_challenge
from users.services.sessions import create_user_tombstone, start_session
from users.tasks import purge_expired_credentials
from users.tests.email_requests import get_wrong_code, post_verify, request_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(9, 1), (11, 0)])
def test_purge_deletes_code_after_10_minutes(clock, age_minutes, expected_row_count):
    request_code()
    clock.shift(timedelta(minutes=age_minutes))

    purge_expired_credentials()

    assert EmailChallenge.objects.count() == expected_row_count


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(23, 1), (25, 0)])
def test_purge_keeps_failed_attempts_for_24_hours(clock, age_hours, expected_row_count):
    post_verify(get_wrong_code(request_code()))
    clock.shift(timedelta(hours=age_hours))

    purge_expired_credentials()

    assert EmailChallenge.objects.count() == expected_row_count


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(4, 1), (6, 0)])
def test_purge_deletes_passkey_challenge_after_5_minutes(clock, age_minutes, expected_row_count):
    create_challenge(user=None)
    clock.shift(timedelta(minutes=age_minutes))

    purge_expired_credentials()

    assert PasskeyChallenge.objects.count() == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(89, 1), (91, 0)])
def test_purge_deletes_session_after_90_days(user, clock, age_days, expected_row_count):
    start_session(user=user)
    clock.shift(timedelta(days=age_days))

    purge_expired_credentials()

    assert Session.objects.count() == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(89, 1), (91, 0)])
def test_purge_deletes_user_tombstone_after_90_days(user, clock, age_days, expected_row_count):
    create_user_tombstone(user=user)
    clock.shift(timedelta(days=age_days))

    purge_expired_credentials()

    assert UserTombstone.objects.count() == expected_row_count
