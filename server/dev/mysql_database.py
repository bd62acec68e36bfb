"""Creates, migrates and drops schemas on a running MySQL server."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import CreateSchema, DropSchema, ExecutableDDLElement

from dev.settings import SERVER_DIRECTORY, DevSettings


class DatabaseUnreachableError(Exception):
    pass


def execute_on_server(database_url: URL, statement: ExecutableDDLElement) -> None:
    server_url = database_url.set(drivername="mysql+pymysql", database="")
    try:
        with create_engine(server_url, poolclass=NullPool).begin() as connection:
            connection.execute(statement)
    except OperationalError as error:
        address = f"{server_url.username}@{server_url.host}:{server_url.port or 3306}"
        raise DatabaseUnreachableError(f"Cannot use MySQL at {address} {error.orig}") from error


def create_schema(database_url: URL) -> None:
    execute_on_server(database_url, CreateSchema(str(database_url.database), if_not_exists=True))


def migrate_schema(database_url: URL, revision: str = "head") -> None:
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, revision)


@contextmanager
def create_temporary_schema() -> Iterator[URL]:
    """Yield an empty schema on the server of TEST_DATABASE_URL, and drop it afterwards."""
    schema_name = f"rimsmith_test_{secrets.token_hex(6)}"
    database_url = make_url(DevSettings().test_database_url).set(database=schema_name)
    create_schema(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, DropSchema(schema_name))
