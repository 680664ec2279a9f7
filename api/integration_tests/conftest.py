"""A production deployment on loopback: two API processes, a Celery worker, Redis and SMTP."""

import json

import pytest

from devserver.database import create_database, drop_database, get_database_url
from devserver.environment import DATABASE_NAME
from integration_tests.api_client import ApiClient, create_email
from local_deployment.environment import build_production_variables, run_management_command
from local_deployment.processes import (
    create_api_process,
    create_redis_process,
    create_worker_process,
    find_free_port,
)
from local_deployment.smtp_server import SmtpServer


@pytest.fixture(scope="session")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="session")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture(scope="session")
def database_url():
    database_name = f"test_{DATABASE_NAME}_integration"
    drop_database(database_name)
    create_database(database_name)
    yield get_database_url(database_name)
    drop_database(database_name)


@pytest.fixture(scope="session")
def redis_process(log_directory):
    with create_redis_process(find_free_port(), log_directory) as process:
        yield process


@pytest.fixture(scope="session")
def smtp_server():
    with SmtpServer(find_free_port()) as server:
        yield server


@pytest.fixture(scope="session")
def variables(database_url, redis_process, smtp_server, storage_directory):
    return build_production_variables(
        DATABASE_URL=database_url,
        REDIS_URL=f"redis://127.0.0.1:{redis_process.port}",
        EMAIL_URL=smtp_server.url,
        STORAGE_OPTIONS=json.dumps({"location": str(storage_directory)}),
    )


@pytest.fixture(scope="session")
def api_clients(variables, log_directory):
    migration = run_management_command(["migrate"], variables)
    assert migration.returncode == 0, migration.stderr
    with (
        create_worker_process(variables, log_directory),
        create_api_process(find_free_port(), variables, log_directory) as first_process,
        create_api_process(find_free_port(), variables, log_directory) as second_process,
    ):
        yield [ApiClient(first_process.port), ApiClient(second_process.port)]


@pytest.fixture
def first_api(api_clients):
    return api_clients[0]


@pytest.fixture
def second_api(api_clients):
    return api_clients[1]


@pytest.fixture
def create_session(first_api, smtp_server):
    def sign_in():
        email = create_email()
        first_api.request_code(email).raise_for_status()
        return first_api.verify_code(email, smtp_server.wait_for_code(email)).json()

    return sign_in


@pytest.fixture
def session(create_session):
    return create_session()
