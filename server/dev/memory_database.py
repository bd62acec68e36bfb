"""An in-memory SQLite stand-in for MySQL."""

import sqlite3
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from sqlalchemy import AsyncAdaptedQueuePool
from sqlalchemy.dialects.mysql.dml import OnDuplicateClause
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.ext.compiler import compiles

from dev.settings import MEMORY_DATABASE_URL
from rimsmith.core.models import Base


@compiles(OnDuplicateClause, "sqlite")
def compile_insert_or_lock(clause: OnDuplicateClause, compiler: object, **options: object) -> str:
    return "ON CONFLICT DO NOTHING"


def create_memory_engine() -> AsyncEngine:
    # One connection runs transactions one at a time, which replaces MySQL's row locks.
    return create_async_engine(
        MEMORY_DATABASE_URL, poolclass=AsyncAdaptedQueuePool, pool_size=1, max_overflow=0
    )


@asynccontextmanager
async def open_memory_database(engine: AsyncEngine) -> AsyncIterator[None]:
    # SQLite frees the data when its last connection closes, and the pool may replace its own.
    with closing(sqlite3.connect("file:dev?mode=memory&cache=shared", uri=True)):
        async with engine.begin() as connection:
            await connection.run_sync(Base.metadata.create_all)
        yield
