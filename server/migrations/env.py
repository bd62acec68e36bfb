"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller supplies."""

import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

import rimsmith.app  # noqa: F401  (importing the application registers every model)
from rimsmith.core.database import create_database_engine
from rimsmith.core.models import ID_TYPE, Base, UtcDateTime
from rimsmith.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom types as MySQL types, so that no migration imports application code."""
    if isinstance(item, UtcDateTime):
        rendered_type = "mysql.DATETIME(fsp=6)"
    elif item is ID_TYPE:
        rendered_type = 'mysql.CHAR(36, collation="ascii_bin")'
    else:
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import mysql")
    return rendered_type


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
