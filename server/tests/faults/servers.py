"""Loopback server processes that a test can kill and start again."""

import getpass
import shutil
import subprocess
import sys
import time
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.support.processes import POLL_INTERVAL_SECONDS, find_free_port, wait_for_port
from tests.support.workshop_api import WorkshopApi

SERVER_DIRECTORY = Path(__file__).parents[2]
DATABASE_NAME = "rimsmith"
TIMEOUT_SECONDS = 60


def find_program(name):
    return shutil.which(name) or pytest.skip(f"{name} is not on PATH")


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            pytest.fail(f"predicate stayed false for timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_mysqld_command(data_directory):
    return [
        find_program("mysqld"),
        "--no-defaults",
        f"--user={getpass.getuser()}",
        f"--datadir={data_directory}",
        "--innodb-redo-log-capacity=8M",
        # Only processes are killed, so the kernel keeps written data without fsync.
        "--innodb-flush-method=nosync",
        "--skip-log-bin",
        "--performance-schema=OFF",
        "--log-error-verbosity=1",
    ]


class ServerProcess:
    """Keeps its port across restarts, and inherits no environment variable."""

    def __init__(self, command, environment):
        self.port = find_free_port()
        self.command = [*command, "--port", str(self.port)]
        self.environment = environment

    def __enter__(self):
        self.spawn_process()
        return self

    def __exit__(self, *exception_info):
        self.kill_process()

    def spawn_process(self):
        self.process = subprocess.Popen(self.command, cwd=SERVER_DIRECTORY, env=self.environment)

    def wait_until_ready(self):
        wait_for_port(self.process, self.port)

    def start_process(self):
        self.spawn_process()
        self.wait_until_ready()

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    def terminate_process(self):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)


class RedisServer(ServerProcess):
    def __init__(self):
        super().__init__([find_program("redis-server"), "--bind", "127.0.0.1", "--save", ""], {})


class MysqlServer(ServerProcess):
    def __init__(self, data_directory):
        # A relative socket path resolves in data_directory, and stays under the length limit.
        options = ["--bind-address=127.0.0.1", "--mysqlx=OFF", "--socket=mysql.sock"]
        super().__init__([*build_mysqld_command(data_directory), *options], {})
        self.database_url = f"mysql+aiomysql://root@127.0.0.1:{self.port}/{DATABASE_NAME}"

    def execute_sql(self, statement, database_name=DATABASE_NAME):
        url = f"mysql+pymysql://root@127.0.0.1:{self.port}/{database_name}"
        with create_engine(url, poolclass=NullPool).begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else []

    def list_values(self, statement):
        return [row[0] for row in self.execute_sql(statement)]


class ApiServer(ServerProcess):
    def __init__(self, environment):
        command = [sys.executable, "-m", "uvicorn", "rimsmith.main:app", "--host", "127.0.0.1"]
        super().__init__(command, environment)
        self.http_client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_keepalive_connections=0),
            trust_env=False,
        )

    def create_api(self, api):
        """Return a client of this process that has the session of api."""
        return WorkshopApi(self.http_client, api.session)
