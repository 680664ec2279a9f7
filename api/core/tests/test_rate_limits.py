from datetime import UTC, datetime, timedelta

import pytest
from rest_framework.exceptions import Throttled

from core.rate_limits import enforce_rate_limit, get_client_ip
from core.tests.helpers import run_concurrently


@pytest.fixture(autouse=True)
def limit_to_3_requests_a_minute(settings, time_machine):
    settings.RATE_LIMITS = {"scope": [(3, timedelta(minutes=1))]}
    time_machine.move_to(datetime(2027, 1, 9, tzinfo=UTC), tick=False)


def is_request_allowed():
    try:
        enforce_rate_limit(scope="scope", identity="client")
    except Throttled:
        return False
    return True


def test_limit_holds_under_concurrent_requests():
    assert run_concurrently([is_request_allowed] * 20).count(True) == 3


def test_limit_resets_in_next_window(time_machine):
    for _ in range(4):
        is_request_allowed()
    time_machine.shift(timedelta(minutes=1))

    assert is_request_allowed()


def test_client_ip_ignores_forwarded_entries_that_client_sent(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", HTTP_X_FORWARDED_FOR="198.51.100.1, 192.0.2.7")

    assert get_client_ip(request) == "192.0.2.7"
