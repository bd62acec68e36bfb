"""Relays socket events between API processes over Redis pub/sub.

Local listeners are called directly and a background task owns the Redis connections, so no request
waits for Redis. Pub/sub stores nothing, so RESYNC_MESSAGE replaces whatever may have been lost.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import uuid4

import anyio
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from rimsmith.adapters.event_bus import RESYNC_MESSAGE, InProcessEventBus, MessageListener

logger = logging.getLogger(__name__)

CHANNEL_NAME = "rimsmith:events"
MAX_QUEUED_MESSAGES = 10_000
TIMEOUT_SECONDS = 5
FLUSH_TIMEOUT_SECONDS = 1
RECONNECT_DELAY_SECONDS = 0.5
# During an outage, this bounds how long data stays stale and a signed-out socket stays open.
OUTAGE_RESYNC_SECONDS = 30


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self.redis_url = redis_url
        self.sender_id = uuid4().hex
        self.local_bus = InProcessEventBus()
        self.send_queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.last_resync_time = 0.0
        self.is_outage_logged = False

    async def publish_message(self, message: str) -> None:
        if self.send_queue.full():
            self.replace_queue_with_resync()
        self.send_queue.put_nowait(message)
        await self.local_bus.publish_message(message)

    @asynccontextmanager
    async def subscribe_listener(self, listener: MessageListener) -> AsyncIterator[None]:
        async with self.local_bus.subscribe_listener(listener), anyio.create_task_group() as tasks:
            tasks.start_soon(self.maintain_connection)
            yield
            with anyio.move_on_after(FLUSH_TIMEOUT_SECONDS):
                await self.send_queue.join()
            tasks.cancel_scope.cancel()

    async def maintain_connection(self) -> None:
        while True:
            try:
                await self.relay_messages()
            except* Exception as errors:
                await self.handle_failure(errors.exceptions[0])
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def handle_failure(self, error: Exception) -> None:
        if not self.is_outage_logged:
            # The error's text can quote a message, which holds personal data.
            logger.error("Redis relay failed with error=%s; reconnecting", type(error).__name__)
            self.is_outage_logged = True
        # A late call.invite would ring for a call that has ended.
        if not self.send_queue.empty():
            self.replace_queue_with_resync()
        if anyio.current_time() - self.last_resync_time >= OUTAGE_RESYNC_SECONDS:
            await self.resync_local_listeners()

    async def relay_messages(self) -> None:
        client = Redis.from_url(
            self.redis_url,
            decode_responses=True,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            # Subscribing closes every socket, so an empty batch first checks that PUBLISH works.
            await client.publish(CHANNEL_NAME, self.sender_id)
            await subscription.subscribe(CHANNEL_NAME)
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(self.receive_batches, subscription)
                tasks.start_soon(self.send_batches, client)

    async def send_batches(self, client: Redis) -> None:
        while True:
            messages = [await self.send_queue.get(), *self.drain_queue()]
            try:
                await client.publish(CHANNEL_NAME, "\n".join([self.sender_id, *messages]))
            except BaseException:
                self.replace_queue_with_resync()
                raise
            finally:
                self.send_queue.task_done()

    async def receive_batches(self, subscription: PubSub) -> None:
        while True:
            reply = await read_reply(subscription)
            if reply["type"] == "subscribe":
                logger.info("Subscribed to Redis channel=%s", CHANNEL_NAME)
                self.is_outage_logged = False
                await self.resync_local_listeners()
            elif reply["type"] == "message":
                await self.deliver_batch(reply["data"])

    async def deliver_batch(self, batch: str) -> None:
        sender_id, *messages = batch.split("\n")
        if sender_id == self.sender_id:
            return
        for message in messages:
            await self.local_bus.publish_message(message)

    async def resync_local_listeners(self) -> None:
        self.last_resync_time = anyio.current_time()
        await self.local_bus.publish_message(RESYNC_MESSAGE)

    def drain_queue(self) -> list[str]:
        messages = []
        while not self.send_queue.empty():
            messages.append(self.send_queue.get_nowait())
            self.send_queue.task_done()
        return messages

    def replace_queue_with_resync(self) -> None:
        self.drain_queue()
        self.send_queue.put_nowait(RESYNC_MESSAGE)


async def read_reply(subscription: PubSub) -> dict[str, Any]:
    """Return the next reply. A PING distinguishes an idle connection from a half-open one."""
    reply: dict[str, Any] | None = await subscription.get_message(timeout=TIMEOUT_SECONDS)
    if reply is None:
        await subscription.ping()
        reply = await subscription.get_message(timeout=TIMEOUT_SECONDS)
    if reply is None:
        raise TimeoutError(f"Redis did not answer PING within timeout_seconds={TIMEOUT_SECONDS}")
    return reply
