"""Prepares the database and runs the development server: `python -m dev`."""

import argparse
import asyncio
import os
import signal
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import uvicorn
from sqlalchemy import URL, make_url

from dev.app import create_dev_runtime
from dev.demo.seed import FULL_HISTORY_ORDER_COUNT, SHORT_HISTORY_ORDER_COUNT, seed_demo_company
from dev.fakes import FakeCodeSender
from dev.mysql_database import (
    DatabaseUnreachableError,
    create_schema,
    create_temporary_schema,
    migrate_schema,
)
from dev.settings import MEMORY_DATABASE_URL, SERVER_DIRECTORY, DevSettings
from rimsmith.realtime.transport import MAX_FRAME_BYTES


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    database = parser.add_mutually_exclusive_group()
    database.add_argument("--memory", action="store_true", help="use SQLite in memory, not MySQL")
    database.add_argument(
        "--temporary-database", action="store_true", help="use a schema that is dropped on exit"
    )
    parser.add_argument("--prepare", action="store_true", help="prepare the database and exit")
    parser.add_argument("--no-demo", action="store_true", help="do not seed the demo company")
    parser.add_argument("--reload", action="store_true", help="restart when source files change")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    return parser.parse_args()


async def seed_mysql_database(database_url: str, random_order_count: int) -> None:
    runtime = create_dev_runtime(database_url, DevSettings().media_directory, FakeCodeSender())
    try:
        await seed_demo_company(runtime, random_order_count)
    finally:
        await runtime.engine.dispose()


def prepare_mysql_database(database_url: URL, random_order_count: int) -> str:
    create_schema(database_url)
    migrate_schema(database_url)
    rendered_url = database_url.render_as_string(hide_password=False)
    if DevSettings().seed_demo:
        asyncio.run(seed_mysql_database(rendered_url, random_order_count))
    return rendered_url


def prepare_database(arguments: argparse.Namespace, exit_stack: ExitStack) -> str:
    if arguments.memory:
        return MEMORY_DATABASE_URL
    if arguments.temporary_database:
        schema_url = exit_stack.enter_context(create_temporary_schema())
        return prepare_mysql_database(schema_url, SHORT_HISTORY_ORDER_COUNT)
    return prepare_mysql_database(make_url(DevSettings().database_url), FULL_HISTORY_ORDER_COUNT)


def run_server(arguments: argparse.Namespace) -> None:
    source_directories = [str(SERVER_DIRECTORY / name) for name in ("rimsmith", "dev")]
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        reload=arguments.reload,
        reload_dirs=source_directories if arguments.reload else None,
        access_log=False,
        ws_max_size=MAX_FRAME_BYTES,
    )


def main() -> None:
    arguments = parse_arguments()
    # The default SIGTERM handler would exit without dropping the temporary schema.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    # With --reload the app runs in a child process, which receives its settings by environment.
    os.environ["SEED_DEMO"] = str(not arguments.no_demo)
    with ExitStack() as exit_stack:
        if arguments.memory or arguments.temporary_database:
            media_directory = TemporaryDirectory(prefix="rimsmith-media-")
            os.environ["MEDIA_DIRECTORY"] = exit_stack.enter_context(media_directory)
        try:
            os.environ["DATABASE_URL"] = prepare_database(arguments, exit_stack)
        except DatabaseUnreachableError as error:
            if arguments.temporary_database:
                sys.exit(f"{error}. Start it or set TEST_DATABASE_URL.")
            sys.exit(f"{error}. Start it, set DATABASE_URL, or run `npm run dev:memory`.")
        if not arguments.prepare:
            run_server(arguments)


if __name__ == "__main__":
    main()
