"""Child processes for tests and benchmarks that need real servers."""

import os
import signal
import socket
import subprocess
from pathlib import Path

from tests.support import wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ManagedProcess:
    """A restartable process group. With `port`, `start` returns once the process listens on it."""

    def __init__(self, command, *, port=None, stop_signal=signal.SIGTERM, **popen_options):
        self.command = [str(argument) for argument in command]
        self.port = port
        self.stop_signal = stop_signal
        self.popen_options = {"cwd": SERVER_DIRECTORY, "stdout": subprocess.DEVNULL} | popen_options
        self.process = None

    def start(self):
        self.process = subprocess.Popen(self.command, start_new_session=True, **self.popen_options)
        if self.port:
            wait_until(lambda: not self.is_running() or is_port_listening(self.port), 90)
        if not self.is_running():
            raise RuntimeError(f"{self.command} exited with code {self.process.returncode}")

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def stop(self):
        if self.is_running():
            self.process.send_signal(self.stop_signal)
            try:
                self.process.wait(timeout=10)
            except subprocess.TimeoutExpired:
                self.kill()

    def kill(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()
