"""Sends frames to users' sockets once the transaction has committed."""

from collections.abc import Iterable
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.audiences import Audience, list_audience_user_ids
from rimsmith.access.context import Context
from rimsmith.core.runtime import Runtime
from rimsmith.core.transactions import run_after_commit
from rimsmith.realtime.schemas import (
    BusCommand,
    CloseCommand,
    Frame,
    Resource,
    ResourceChange,
    SendCommand,
    build_frame,
)


async def publish_change(context: Context, resource: Resource, *audiences: Audience) -> None:
    """Make the apps of the users in audiences refetch resource."""
    user_ids = await list_audience_user_ids(context.session, context.caller.company, *audiences)
    frame = build_frame("resource.changed", ResourceChange(resource=resource))
    publish_frame(context.runtime, context.session, user_ids, frame)


def publish_frame(
    runtime: Runtime,
    session: AsyncSession,
    user_ids: Iterable[str],
    frame: Frame,
    connection_id: str | None = None,
) -> None:
    """Send frame to every socket of user_ids, or only to the one that has connection_id."""
    command = SendCommand(user_ids=list(set(user_ids)), frame=frame, connection_id=connection_id)
    publish_command(runtime, session, command)


def close_sockets(
    runtime: Runtime,
    session: AsyncSession,
    user_ids: Iterable[str],
    auth_session_id: str | None = None,
) -> None:
    """Close every socket of user_ids, or only those that auth_session_id opened."""
    command = CloseCommand(user_ids=list(user_ids), auth_session_id=auth_session_id)
    publish_command(runtime, session, command)


def publish_command(runtime: Runtime, session: AsyncSession, command: BusCommand) -> None:
    if not command.user_ids:
        return
    message = command.model_dump_json(by_alias=True)
    run_after_commit(session, partial(runtime.event_bus.publish_message, message))
