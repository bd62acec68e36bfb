"""Delivers the outbox."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import delete, select

from rimsmith.adapters.errors import DeliveryError
from rimsmith.adapters.push_gateway import PushGateway, PushMessage, PushPayload
from rimsmith.core.runtime import Runtime
from rimsmith.push.models import PushToken, QueuedPush
from rimsmith.users.models import User

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
# Exceeds the webhook's timeout, so no process claims a push that is still being sent.
FIRST_RETRY_SECONDS = 15
MAX_RETRY_SECONDS = 15 * 60


async def deliver_outbox(runtime: Runtime) -> None:
    """Send every due push. No connection or lock is held while the gateway is called."""
    gateway = runtime.push_gateway
    if gateway is None:
        return
    while claims := await claim_due_pushes(runtime):
        results = await asyncio.gather(
            *(
                send_payload(gateway, push.user_id, build_payload(push, device))
                for push, device in claims
            )
        )
        sent_ids = [push.id for (push, _), is_sent in zip(claims, results, strict=True) if is_sent]
        if not sent_ids:
            return
        async with runtime.begin_transaction() as session:
            await session.execute(delete(QueuedPush).where(QueuedPush.id.in_(sent_ids)))


async def claim_due_pushes(runtime: Runtime) -> list[tuple[QueuedPush, PushToken]]:
    """Claim a batch by scheduling its retry, which also covers a crash during the attempt."""
    now = runtime.clock.get_time()
    statement = (
        select(QueuedPush, PushToken)
        .join(PushToken, PushToken.auth_session_id == QueuedPush.auth_session_id)
        .join(User, User.id == QueuedPush.user_id)
        .where(QueuedPush.next_attempt_at <= now, QueuedPush.expires_at > now, User.active)
        .order_by(QueuedPush.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, of=QueuedPush)
    )
    async with runtime.begin_transaction() as session:
        claims = [(push, device) for push, device in await session.execute(statement)]
        for push, _ in claims:
            delay_seconds = min(FIRST_RETRY_SECONDS * 2**push.attempt_count, MAX_RETRY_SECONDS)
            push.next_attempt_at = now + timedelta(seconds=delay_seconds)
            push.attempt_count += 1
    return claims


def build_payload(message: PushMessage | QueuedPush, device: PushToken) -> PushPayload:
    return PushPayload(message.title, message.body, message.data, device.token, device.platform)


async def send_payload(gateway: PushGateway, user_id: str, payload: PushPayload) -> bool:
    """Return whether gateway accepted payload."""
    try:
        await gateway.send(user_id, payload)
    except DeliveryError as error:
        logger.warning("Push to user_id=%s failed: %s", user_id, error)
        return False
    return True
