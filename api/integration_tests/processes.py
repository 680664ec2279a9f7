import socket
import subprocess
import time

from config.tests.production_environment import API_DIRECTORY, build_process_environment

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
        time.sleep(0.1)


class Process:
    """A child process whose output is appended to `log_path`."""

    def __init__(self, command, *, log_path, variables, port=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.variables = variables
        self.port = port

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=API_DIRECTORY,
                env=build_process_environment(self.variables),
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def stop(self):
        self.popen.terminate()
        try:
            self.popen.wait(timeout=15)
        except subprocess.TimeoutExpired:
            self.popen.kill()
            self.popen.wait()

    def wait_until_listening(self):
        wait_until(lambda: is_port_open(self.port), f"port {self.port}; see {self.log_path}")
