"""Transaction-scoped locks.

Take them in this order: account, company, order (for its photos), client, branch, employee,
order counter, chat.

A client or chat is locked on its own row, which is the row that changes. Other entities are locked
through the `locks` table: nearly every insert takes a shared lock on their rows through its foreign
keys, so locking them directly would deadlock with unrelated requests.
"""

from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.database import insert_or_lock
from rimsmith.core.models import ID_TYPE, Base

ModelT = TypeVar("ModelT", bound=Base)


class Lock(Base):
    __tablename__ = "locks"

    entity_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)


def create_lock(session: AsyncSession, entity_id: str) -> None:
    """Store the lock row of a new entity.

    Otherwise the first acquire_lock inserts it, and if that transaction rolls back, InnoDB
    deadlocks the transactions that were waiting for the row.
    """
    session.add(Lock(entity_id=entity_id))


async def acquire_lock(session: AsyncSession, entity_id: str) -> None:
    await insert_or_lock(session, Lock, entity_id=entity_id)


def lock_rows(statement: Select[ModelT]) -> Select[ModelT]:
    """Return statement as a locking read that also refreshes rows already in the session."""
    return statement.with_for_update().execution_options(populate_existing=True)
