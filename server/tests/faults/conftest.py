"""Points the shared record fixtures at a process of the production entry, on its own mysqld."""

import asyncio
import secrets
import shutil
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import replace

import pytest
from websockets.sync.client import connect

from dev.app import create_dev_runtime
from dev.fakes import FakeCodeSender
from tests.faults.network_socket import NetworkSocket
from tests.faults.servers import (
    DATABASE_NAME,
    SERVER_DIRECTORY,
    ApiServer,
    MysqlServer,
    RedisServer,
    build_mysqld_command,
)


@pytest.fixture(scope="session")
def run_empty_mysql(tmp_path_factory):
    template_directory = tmp_path_factory.mktemp("mysql_template")
    subprocess.run([*build_mysqld_command(template_directory), "--initialize-insecure"], check=True)

    @contextmanager
    def run_server():
        data_directory = tmp_path_factory.mktemp("mysql")
        shutil.copytree(template_directory, data_directory, dirs_exist_ok=True)
        with MysqlServer(data_directory) as server:
            server.wait_until_ready()
            server.execute_sql(f"CREATE DATABASE {DATABASE_NAME}", database_name="")
            yield server
        shutil.rmtree(data_directory)

    yield run_server
    shutil.rmtree(template_directory)


@pytest.fixture(scope="session")
def mysql_server(run_empty_mysql):
    with run_empty_mysql() as server:
        subprocess.run(
            [sys.executable, "-m", "alembic", "upgrade", "head"],
            cwd=SERVER_DIRECTORY,
            env={"DATABASE_URL": server.database_url},
            check=True,
        )
        yield server


@pytest.fixture(scope="module")
def redis_server():
    with RedisServer() as server:
        server.wait_until_ready()
        yield server


@pytest.fixture(scope="module")
def api_environment(mysql_server, tmp_path_factory):
    return {
        "DATABASE_URL": mysql_server.database_url,
        "JWT_SECRET": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
    }


@pytest.fixture(scope="module")
def api_server(api_environment):
    with ApiServer(api_environment) as server:
        yield server


@pytest.fixture
def http_client(api_server):
    api_server.wait_until_ready()
    return api_server.http_client


@pytest.fixture
def run_async(api_environment, tmp_path):
    """Run function(runtime) in this process, with the server's database and JWT_SECRET."""

    async def run_function(function):
        runtime = create_dev_runtime(api_environment["DATABASE_URL"], tmp_path, FakeCodeSender())
        try:
            return await function(replace(runtime, jwt_secret=api_environment["JWT_SECRET"]))
        finally:
            await runtime.engine.dispose()

    return lambda function: asyncio.run(run_function(function))


@pytest.fixture
def sign_in(sign_in):
    """The database outlives each test, so every account gets a random address."""
    return lambda: sign_in(f"{secrets.token_hex(8)}@example.com")


@pytest.fixture
def open_socket():
    with ExitStack() as exit_stack:

        def connect_socket(api):
            token = api.create_record("/auth/socket-token")["token"]
            url = f"ws://127.0.0.1:{api.http_client.base_url.port}/ws?token={token}"
            return NetworkSocket(exit_stack.enter_context(connect(url, proxy=None, max_queue=None)))

        yield connect_socket
