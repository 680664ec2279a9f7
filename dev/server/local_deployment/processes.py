import socket
import subprocess
import sys
import time
from collections.abc import Callable
from pathlib import Path
from typing import Self

from local_deployment.environment import API_DIRECTORY, build_process_environment

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


class Process:
    """A child process whose output is appended to `log_path`."""

    def __init__(
        self,
        command: list[str],
        *,
        log_path: Path,
        variables: dict[str, str],
        port: int | None = None,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.variables = variables
        self.port = port

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        """Start the process and, if it has a `port`, wait until it listens."""
        if self.port is not None and is_port_open(self.port):
            raise RuntimeError(f"Port {self.port} is in use by another process")
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=API_DIRECTORY,
                env=build_process_environment(self.variables),
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            wait_until(self.is_ready, f"port {self.port}; see {self.log_path}")
        except TimeoutError:
            self.stop()
            raise

    def is_ready(self) -> bool:
        return self.port is None or is_port_open(self.port)

    def stop(self) -> None:
        self.popen.terminate()
        try:
            self.popen.wait(timeout=15)
        except subprocess.TimeoutExpired:
            self.popen.kill()
            self.popen.wait()


def create_redis_process(port: int, log_directory: Path) -> Process:
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Process(command, log_path=log_directory / "redis.log", variables={}, port=port)


def create_api_process(port: int, variables: dict[str, str], log_directory: Path) -> Process:
    arguments = f"-m uvicorn config.asgi:application --port {port} --lifespan off"
    command = [sys.executable, *arguments.split()]
    return Process(command, log_path=log_directory / "api.log", variables=variables, port=port)


def create_worker_process(variables: dict[str, str], log_directory: Path) -> Process:
    arguments = "-m celery -A config worker --concurrency 2 --loglevel INFO"
    command = [sys.executable, *arguments.split()]
    return Process(command, log_path=log_directory / "worker.log", variables=variables)
