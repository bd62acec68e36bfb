"""Transactions, and callbacks that depend on their outcome."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rimsmith.core.errors import ApiError

logger = logging.getLogger(__name__)

Callback = Callable[[], Awaitable[object]]

PRE_COMMIT_CALLBACKS = "pre_commit_callbacks"
COMMIT_CALLBACKS = "commit_callbacks"
ROLLBACK_CALLBACKS = "rollback_callbacks"


def run_before_commit(session: AsyncSession, callback: Callback) -> None:
    """Await callback() as the last step of the transaction. A failure rolls it back."""
    session.info[PRE_COMMIT_CALLBACKS].append(callback)


def run_after_commit(session: AsyncSession, callback: Callback) -> None:
    """Await callback() once session has committed and released its connection."""
    session.info[COMMIT_CALLBACKS].append(callback)


def run_after_rollback(session: AsyncSession, callback: Callback) -> None:
    """Await callback() once it is certain that session has stored nothing."""
    session.info[ROLLBACK_CALLBACKS].append(callback)


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and rolls back on failure."""
    session = AsyncSession(
        engine,
        expire_on_commit=False,
        info={PRE_COMMIT_CALLBACKS: [], COMMIT_CALLBACKS: [], ROLLBACK_CALLBACKS: []},
    )
    pending_callbacks: list[Callback] = session.info[ROLLBACK_CALLBACKS]

    async def commit_session() -> None:
        nonlocal pending_callbacks
        for callback in session.info[PRE_COMMIT_CALLBACKS]:
            await callback()
        await session.flush()
        # A COMMIT that raises may still have been applied, so it triggers neither list.
        pending_callbacks = []
        await session.commit()
        pending_callbacks = session.info[COMMIT_CALLBACKS]

    try:
        async with session:
            try:
                yield session
            except ApiError as error:
                if error.commits_transaction:
                    await commit_session()
                raise
            await commit_session()
    finally:
        await run_callbacks(pending_callbacks)


async def run_callbacks(callbacks: list[Callback]) -> None:
    """Run callbacks in order. A failure is only logged, because the transaction has ended."""
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            logger.exception("Transaction callback failed")
