from collections import Counter
from datetime import timedelta

import pytest

from core.tests.helpers import get_errors, run_concurrently
from users.tests.email_requests import get_wrong_code, post_verify, request_code

pytestmark = pytest.mark.django_db


def fail_attempts(code, attempt_count):
    for _ in range(attempt_count):
        assert post_verify(get_wrong_code(code)).status_code == 400


def fail_codes(code_count):
    for _ in range(code_count):
        fail_attempts(request_code(), 5)


def count_concurrent_statuses(code, request_count):
    return Counter(run_concurrently([lambda: post_verify(code).status_code] * request_count))


def test_code_is_accepted_after_4_failures():
    code = request_code()
    fail_attempts(code, 4)

    assert post_verify(code).status_code == 200


def test_code_is_refused_after_5_failures():
    code = request_code()
    fail_attempts(code, 5)

    response = post_verify(code)

    assert (response.status_code, get_errors(response)) == (429, [(None, "too_many_code_attempts")])


def test_new_code_resets_code_failure_count():
    fail_codes(1)

    assert post_verify(request_code()).status_code == 200


def test_address_is_refused_after_20_failures_in_24_hours(clock):
    fail_codes(1)
    clock.shift(timedelta(hours=23))
    fail_codes(3)

    response = post_verify(request_code())

    assert get_errors(response) == [(None, "too_many_address_attempts")]
    assert response["Retry-After"] == "3600"


def test_failures_older_than_24_hours_do_not_count(clock):
    fail_codes(4)
    clock.shift(timedelta(hours=24))

    assert post_verify(request_code()).status_code == 200


def test_sign_in_does_not_reset_address_failure_count(clock):
    fail_codes(3)
    post_verify(request_code())
    clock.shift(timedelta(hours=1))
    fail_codes(1)

    assert get_errors(post_verify(request_code())) == [(None, "too_many_address_attempts")]


@pytest.mark.django_db(transaction=True)
def test_only_5_of_12_concurrent_guesses_are_evaluated():
    wrong_code = get_wrong_code(request_code())

    assert count_concurrent_statuses(wrong_code, 12) == {400: 5, 429: 7}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_stop_at_address_limit():
    fail_codes(3)
    fail_attempts(request_code(), 3)
    wrong_code = get_wrong_code(request_code())

    assert count_concurrent_statuses(wrong_code, 5) == {400: 2, 429: 3}


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_consume_code_once():
    assert count_concurrent_statuses(request_code(), 5) == {200: 1, 400: 4}
