"""Everything that an entry point hands to the application."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rimsmith.adapters.clock import Clock
from rimsmith.adapters.code_sender import CodeSender
from rimsmith.adapters.event_bus import EventBus
from rimsmith.adapters.mail_sender import MailSender
from rimsmith.adapters.media_store import MediaStore
from rimsmith.adapters.push_gateway import PushGateway
from rimsmith.calls.turn import TurnServer
from rimsmith.core.transactions import open_transaction


@dataclass(frozen=True, kw_only=True)
class Runtime:
    engine: AsyncEngine
    jwt_secret: str = field(repr=False)
    clock: Clock
    code_sender: CodeSender | None
    mail_sender: MailSender | None
    media_store: MediaStore
    event_bus: EventBus
    push_gateway: PushGateway | None
    turn_server: TurnServer | None

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return open_transaction(self.engine)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
