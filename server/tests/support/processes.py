"""Runs a server program on loopback for the duration of a fixture."""

import shutil
import socket
import subprocess
import time
from contextlib import contextmanager

import pytest

STARTUP_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def wait_for_port(process, port):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client_socket:
            if client_socket.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    pytest.fail(f"{process.args[0]} did not listen on port={port}")


@contextmanager
def run_server_process(command, ports, **popen_options):
    """Run command until the block ends. Skips the test if the program is not on PATH."""
    if shutil.which(command[0]) is None:
        pytest.skip(f"{command[0]} is not on PATH")
    with subprocess.Popen(command, **popen_options) as process:
        try:
            for port in ports:
                wait_for_port(process, port)
            yield
        finally:
            process.terminate()
