"""A production deployment on loopback: two API processes, a Celery worker, Redis and SMTP."""

import json
import sys
from contextlib import ExitStack

import psycopg
import pytest

from config.tests.production_environment import build_production_variables, run_management_command
from devserver.environment import DATABASE_NAME, DATABASE_URL
from integration_tests.api_client import ApiClient, create_email
from integration_tests.processes import Process, find_free_port
from integration_tests.smtp_server import SmtpServer


@pytest.fixture(scope="session")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="session")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture(scope="session")
def database_url():
    name = f"test_{DATABASE_NAME}_integration"
    server_url, _, query_string = DATABASE_URL.rpartition(f"/{DATABASE_NAME}")
    with psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
        connection.execute(f'CREATE DATABASE "{name}"')
        yield f"{server_url}/{name}{query_string}"
        connection.execute(f'DROP DATABASE "{name}" WITH (FORCE)')


@pytest.fixture(scope="session")
def redis_process(log_directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    with Process(command, log_path=log_directory / "redis.log", variables={}, port=port) as process:
        process.wait_until_listening()
        yield process


@pytest.fixture(scope="session")
def smtp_server():
    server = SmtpServer()
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture(scope="session")
def variables(database_url, redis_process, smtp_server, storage_directory):
    return build_production_variables(
        DATABASE_URL=database_url,
        REDIS_URL=f"redis://127.0.0.1:{redis_process.port}",
        EMAIL_URL=f"smtp://127.0.0.1:{smtp_server.port}",
        STORAGE_OPTIONS=json.dumps({"location": str(storage_directory)}),
    )


@pytest.fixture(scope="session")
def api_clients(variables, log_directory):
    migration = run_management_command(["migrate"], variables)
    assert migration.returncode == 0, migration.stderr
    with ExitStack() as stack:

        def start_module(log_name, arguments, port=None):
            command = [sys.executable, "-m", *arguments.split()]
            log_path = log_directory / log_name
            process = Process(command, log_path=log_path, variables=variables, port=port)
            return stack.enter_context(process)

        start_module("worker.log", "celery -A config worker --concurrency 2 --loglevel INFO")
        api_processes = [
            start_module("api.log", f"uvicorn config.asgi:application --port {port}", port)
            for port in (find_free_port(), find_free_port())
        ]
        for process in api_processes:
            process.wait_until_listening()
        yield [ApiClient(process.port) for process in api_processes]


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
