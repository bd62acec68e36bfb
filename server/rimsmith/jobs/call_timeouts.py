"""Ring timeouts and the leases of joined participants.

The process that holds a participant's socket renews their lease, so a closed socket and a killed
process both let it expire.
"""

from datetime import datetime

from sqlalchemy import select

from rimsmith.access.context import Caller, Context
from rimsmith.calls.models import Call, Participant, ParticipantState
from rimsmith.calls.transitions import LEASE_DURATION, remove_participants
from rimsmith.companies.models import Company
from rimsmith.core.locks import acquire_lock
from rimsmith.core.runtime import Runtime
from rimsmith.realtime.connections import ConnectionRegistry
from rimsmith.users.models import User


async def renew_call_leases(runtime: Runtime, registry: ConnectionRegistry) -> None:
    if not registry.connections_by_user_id:
        return
    is_leased = Participant.expires_at.is_not(None) & (Participant.state == ParticipantState.JOINED)
    async with runtime.begin_transaction() as session:
        user_ids = list(await session.scalars(select(Participant.user_id).where(is_leased)))
        connection_ids = [connection.id for connection in registry.iterate_connections(user_ids)]
        if not connection_ids:
            return
        # Waiting for a row could deadlock with a transition; the next run renews a skipped one.
        statement = (
            select(Participant)
            .where(is_leased, Participant.connection_id.in_(connection_ids))
            .with_for_update(skip_locked=True, of=Participant)
        )
        for participant in await session.scalars(statement):
            participant.expires_at = runtime.clock.get_time() + LEASE_DURATION


async def expire_call_participants(runtime: Runtime) -> None:
    now = runtime.clock.get_time()
    statement = (
        select(Call.company_id, Call.id)
        .join(Call.participants)
        .where(Participant.expires_at <= now)
    )
    async with runtime.begin_transaction() as session:
        rows = (await session.execute(statement.distinct())).all()
    for company_id, call_id in rows:
        await remove_expired_participants(runtime, company_id, call_id, now)


async def remove_expired_participants(
    runtime: Runtime, company_id: str, call_id: str, now: datetime
) -> None:
    async with runtime.begin_transaction() as session:
        await acquire_lock(session, company_id)
        call = await session.get_one(Call, call_id)
        expired = [item for item in call.participants if item.expires_at and item.expires_at <= now]
        if not expired:
            return
        # load_caller would refuse a caller who has been deactivated during the call.
        user = await session.get_one(User, call.caller_id)
        caller = Caller(user, await session.get_one(Company, company_id), client_id=None)
        context = Context(runtime, session, caller, now)
        await remove_participants(context, call, expired, ParticipantState.LEFT)
