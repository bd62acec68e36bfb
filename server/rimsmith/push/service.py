"""Registers devices, and addresses messages to them."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.context import AccountContext, Context
from rimsmith.adapters.push_gateway import PushMessage
from rimsmith.auth.models import AuthSession
from rimsmith.core.database import insert_or_lock
from rimsmith.core.transactions import run_after_commit
from rimsmith.jobs.background import start_background_task
from rimsmith.push.delivery import build_payload, send_payload
from rimsmith.push.models import PushToken, QueuedPush
from rimsmith.push.schemas import PushTokenCreate
from rimsmith.users.models import User

PUSH_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class PushTopic:
    """A position in a series of pushes, such as a chat's, by which they can be withdrawn."""

    id: str
    sequence: int


async def register_token(context: AccountContext, request: PushTokenCreate) -> None:
    """Bind request.token to the caller's auth session, and to no other."""
    session, auth_session_id = context.session, context.identity.auth_session_id
    has_token = PushToken.token == request.token
    has_session = PushToken.auth_session_id == auth_session_id
    statement = select(PushToken.auth_session_id).where(
        or_(has_token & ~has_session, has_session & ~has_token)
    )
    for replaced_id in (await session.scalars(statement)).all():
        await session.execute(delete(PushToken).filter_by(auth_session_id=replaced_id))
    await insert_or_lock(session, PushToken, auth_session_id=auth_session_id, **dict(request))
    if gateway := context.runtime.push_gateway:
        run_after_commit(session, partial(gateway.register, request.token))


async def enqueue_push(
    context: Context,
    user_ids: Collection[str],
    message: PushMessage,
    expires_at: datetime | None = None,
    *,
    delay: timedelta = timedelta(),
    topic: PushTopic | None = None,
) -> None:
    """Store message in the outbox for each device of user_ids, who must be allowed to see it."""
    if context.runtime.push_gateway is None:
        return
    latest_expiry = context.now + PUSH_LIFETIME
    context.session.add_all(
        QueuedPush(
            auth_session_id=device.auth_session_id,
            user_id=user_id,
            title=message.title,
            body=message.body,
            data=build_data(context, user_id, message),
            topic_id=topic.id if topic else None,
            topic_sequence=topic.sequence if topic else None,
            next_attempt_at=context.now + delay,
            expires_at=min(expires_at or latest_expiry, latest_expiry),
        )
        for user_id, device in await list_devices(context.session, user_ids)
    )


async def withdraw_pushes(session: AsyncSession, user_id: str, topic: PushTopic) -> None:
    """Delete the user's unsent pushes of topic, up to and including its sequence."""
    statement = select(QueuedPush.id).where(
        QueuedPush.user_id == user_id,
        QueuedPush.topic_id == topic.id,
        QueuedPush.topic_sequence <= topic.sequence,
    )
    # Delivery deletes by primary key; deleting through another index could deadlock with it.
    if push_ids := (await session.scalars(statement)).all():
        await session.execute(delete(QueuedPush).where(QueuedPush.id.in_(push_ids)))


async def send_urgent_push(
    context: Context, user_ids: Collection[str], message: PushMessage
) -> None:
    """Send message in the background as soon as the transaction commits, without retries."""
    gateway = context.runtime.push_gateway
    if gateway is None:
        return
    for user_id, device in await list_devices(context.session, user_ids):
        user_message = replace(message, data=build_data(context, user_id, message))
        send = partial(send_payload, gateway, user_id, build_payload(user_message, device))
        run_after_commit(context.session, partial(start_background_task, send))


def build_data(context: Context, user_id: str, message: PushMessage) -> dict[str, str]:
    """Name the membership too, because a device receives the pushes of all its account's."""
    return {**message.data, "companyId": context.caller.company.id, "userId": user_id}


async def list_devices(
    session: AsyncSession, user_ids: Collection[str]
) -> list[tuple[str, PushToken]]:
    statement = (
        select(User.id, PushToken)
        .join(AuthSession, AuthSession.account_id == User.account_id)
        .join(PushToken, PushToken.auth_session_id == AuthSession.id)
        .where(User.id.in_(user_ids), User.active)
        # Without the lock, a concurrent sign-out would fail the outbox's foreign key.
        .with_for_update(read=True, of=PushToken)
    )
    return [(user_id, device) for user_id, device in await session.execute(statement)]
