"""Everything that an entry point hands to the application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rimsmith.adapters.clock import Clock
from rimsmith.adapters.code_sender import CodeSender
from rimsmith.adapters.mail_sender import MailSender
from rimsmith.core.errors import ApiError


@dataclass(frozen=True, kw_only=True)
class Runtime:
    engine: AsyncEngine
    jwt_secret: str = field(repr=False)
    clock: Clock
    code_sender: CodeSender | None
    mail_sender: MailSender | None

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on success and rolls back on failure."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            try:
                yield session
            except ApiError as error:
                if error.commits_transaction:
                    await session.commit()
                raise
            await session.commit()


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
