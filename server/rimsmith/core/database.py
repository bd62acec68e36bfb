"""The engine, the per-request transaction and row look-ups."""

from collections.abc import AsyncIterator
from typing import Annotated, Any, TypeVar

from fastapi import Depends
from sqlalchemy import URL, Row, Select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from rimsmith.core.errors import NotFoundError
from rimsmith.core.models import Base, Entity
from rimsmith.core.runtime import RuntimeDependency

EntityT = TypeVar("EntityT", bound=Entity)

# A hash join with a tiny table, such as branches, or an index intersection loses the order of the
# driving index. MySQL then sorts a whole history for one page. Every join here has an index.
SET_OPTIMIZER_SWITCH = "SET optimizer_switch = 'block_nested_loop=off,index_merge_intersection=off'"


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    # Under REPEATABLE READ, a read that follows a lock would still see the older snapshot.
    return create_async_engine(
        database_url,
        isolation_level="READ COMMITTED",
        pool_size=20,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 5,
            "init_command": SET_OPTIMIZER_SWITCH,
        },
    )


async def get_session(runtime: RuntimeDependency) -> AsyncIterator[AsyncSession]:
    async with runtime.begin_transaction() as session:
        yield session


# With the default scope the commit would run after the response, and a failure would return 200.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def find_by_id(
    session: AsyncSession, statement: Select[EntityT], entity_id: str
) -> EntityT | None:
    """Return the row of statement that has entity_id, or None."""
    model = statement.column_descriptions[0]["entity"]
    return (await session.scalars(statement.where(model.id == entity_id))).one_or_none()


async def get_by_id(session: AsyncSession, statement: Select[EntityT], entity_id: str) -> EntityT:
    """Return the row of statement that has entity_id, or raise NotFoundError."""
    entity = await find_by_id(session, statement, entity_id)
    if entity is None:
        model_name = statement.column_descriptions[0]["name"]
        raise NotFoundError(f"{model_name} with id={entity_id} was not found")
    return entity


async def get_row(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], model: type[Entity], entity_id: str
) -> Row[*tuple[Any, ...]]:
    """Like get_by_id, for a statement that selects columns of model and of joined tables."""
    row = (await session.execute(statement.where(model.id == entity_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"{model.__name__} with id={entity_id} was not found")
    return row


async def has_rows(session: AsyncSession, statement: Select[Any]) -> bool:
    return bool(await session.scalar(statement.exists().select()))


async def insert_entity(session: AsyncSession, entity: EntityT) -> EntityT:
    """Insert entity now, so that its defaults are set and later rows can reference it."""
    session.add(entity)
    await session.flush()
    return entity


async def insert_or_lock(session: AsyncSession, model: type[Base], **values: object) -> None:
    """Insert a row unless its primary key exists. Either way the row is locked until commit."""
    key_columns = {column.name: column for column in model.__mapper__.primary_key}
    await session.execute(insert(model).values(**values).on_duplicate_key_update(key_columns))
