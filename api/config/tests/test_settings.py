import pytest
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from config.environment import load_environment
from local_deployment.environment import build_production_variables, run_management_command


def test_deploy_check_reports_no_issue():
    result = run_management_command(["check", "--deploy"], build_production_variables())

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


def test_missing_variable_stops_start_up():
    variables = build_production_variables()
    del variables["REDIS_URL"]

    result = run_management_command(["load_reference_data"], variables)

    assert result.returncode == 1
    assert "Missing environment variables: REDIS_URL" in result.stderr


@pytest.mark.parametrize("name", list(build_production_variables()))
def test_blank_variable_is_named_in_error(monkeypatch, name):
    monkeypatch.setenv(name, " ")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_environment()


def test_storage_backend_comes_from_environment():
    variables = build_production_variables(
        STORAGE_BACKEND="django.core.files.storage.InMemoryStorage"
    )
    script = "from django.core.files.storage import storages; print(storages['default'])"

    result = run_management_command(["shell", "--command", script], variables)

    assert "InMemoryStorage" in result.stdout


def test_beat_schedule_names_only_registered_tasks():
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names - set(celery_app.tasks) == set()
