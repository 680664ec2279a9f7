import signal

import pytest

from integration_tests.api_client import create_email


@pytest.fixture(params=["stopped", "unresponsive"])
def redis_outage(request, redis_process, session):
    """Depends on `session`, because signing in needs Redis."""
    if request.param == "stopped":
        redis_process.stop()
        yield
        redis_process.start()
    else:
        redis_process.popen.send_signal(signal.SIGSTOP)
        yield
        redis_process.popen.send_signal(signal.SIGCONT)


def test_refresh_succeeds_during_outage(first_api, session, redis_outage):
    assert first_api.refresh_session(session).status_code == 200


def test_survey_upload_succeeds_during_outage(first_api, session, redis_outage):
    first_api.upload_survey(session)

    impact = first_api.send_request("GET", "/impact", session=session).json()
    assert impact["userTotals"]["surveys"] == 1


def test_account_deletion_succeeds_during_outage(first_api, session, redis_outage):
    assert first_api.send_request("DELETE", "/account", session=session).status_code == 204


def test_email_sign_in_returns_503_during_outage(first_api, redis_outage):
    assert first_api.request_code(create_email()).status_code == 503


def test_health_reports_outage(first_api, redis_outage):
    assert first_api.send_request("GET", "/health").json() == {"database": True, "redis": False}


def test_sign_in_works_after_redis_restart(redis_process, create_session):
    redis_process.stop()
    redis_process.start()

    assert "accessToken" in create_session()
