"""Sends frames to users' sockets once the transaction has committed."""

from collections.abc import Iterable
from functools import partial
from itertools import chain

from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.audiences import (
    Audience,
    includes_every_client,
    load_candidates,
    match_candidates,
)
from rimsmith.access.context import Context
from rimsmith.core.runtime import Runtime
from rimsmith.core.transactions import run_after_commit, run_before_commit
from rimsmith.realtime.schemas import (
    BusCommand,
    CloseCommand,
    Frame,
    Resource,
    ResourceChange,
    SendCommand,
    build_frame,
)

PENDING_CHANGES = "pending_changes"

AudiencesByResource = dict[Resource, list[Audience]]


def publish_change(context: Context, resource: Resource, *audiences: Audience) -> None:
    """Make the apps of the users in audiences refetch resource.

    All changes of a transaction share one query, and a user gets one frame for each resource.
    """
    session = context.session
    key = (PENDING_CHANGES, context.caller.company.id)
    if key not in session.info:
        session.info[key] = {}
        run_before_commit(session, partial(publish_pending_changes, context, session.info[key]))
    changes: AudiencesByResource = session.info[key]
    changes.setdefault(resource, []).extend(audiences)


async def publish_pending_changes(context: Context, changes: AudiencesByResource) -> None:
    company = context.caller.company
    candidates = await load_candidates(context.session, company, list(chain(*changes.values())))
    for resource, audiences in changes.items():
        user_ids = match_candidates(company, candidates, audiences)
        frame = build_frame("resource.changed", ResourceChange(resource=resource))
        command = SendCommand(user_ids=list(user_ids), frame=frame)
        if any(includes_every_client(company, audience) for audience in audiences):
            command.client_company_id = company.id
        publish_command(context.runtime, context.session, command)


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
