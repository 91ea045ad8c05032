"""Child processes on free loopback ports."""

import socket
import subprocess
import time


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(get_value, *, timeout_sec=300):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_sec
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after timeout_sec={timeout_sec}")
        time.sleep(0.05)
    return value


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ChildProcess:
    """Runs for the duration of a `with` block. With `port`, `start` waits until that port is open."""

    def __init__(self, arguments, *, log_path, port=None, environment=None):
        self._arguments = [str(argument) for argument in arguments]
        self._log_path = log_path
        self._port = port
        self._environment = environment
        self._process = None

    def start(self):
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._arguments, env=self._environment, stdout=log_file, stderr=subprocess.STDOUT
            )
        if self._port is not None:
            wait_until(lambda: is_port_open(self._port) or self._process.poll() is not None)
            if self._process.poll() is not None:
                raise RuntimeError(f"{self._arguments[0]} exited:\n{self._log_path.read_text()}")

    def kill(self):
        self._process.kill()
        self._process.wait()

    def __enter__(self):
        try:
            self.start()
        except TimeoutError:
            self.kill()
            raise
        return self

    def __exit__(self, *_):
        self.kill()
