"""Losses that only one of the processes can detect."""

import asyncio
import signal
from contextlib import asynccontextmanager

import pytest
from redis import Redis

from rimsmith.adapters import redis_event_bus
from rimsmith.adapters.event_bus import RESYNC_MESSAGE
from rimsmith.adapters.redis_event_bus import MAX_QUEUED_MESSAGES, RedisEventBus
from tests.faults.servers import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def redis_url(redis_server):
    return f"redis://127.0.0.1:{redis_server.port}"


@pytest.fixture
def count_rejected_publishes(redis_url):
    """Makes Redis reject PUBLISH, but not SUBSCRIBE, until the test ends."""
    with Redis.from_url(redis_url) as client:
        client.execute_command("ACL", "SETUSER", "default", "-publish")
        yield lambda: sum(entry["count"] for entry in client.acl_log())
        client.execute_command("ACL", "SETUSER", "default", "+publish")


@asynccontextmanager
async def run_bus(bus):
    """Yield a function that reads the next message, once the first connection attempt has ended."""
    messages = asyncio.Queue()
    async with asyncio.timeout(TIMEOUT_SECONDS), bus.subscribe_listener(messages.put_nowait):
        assert await messages.get() == RESYNC_MESSAGE
        yield messages.get


async def test_local_delivery_continues_during_outage(closed_port):
    bus = RedisEventBus(f"redis://127.0.0.1:{closed_port}")
    async with run_bus(bus) as read_message:
        await bus.publish_message("{}")

        assert await read_message() == "{}"


async def test_resync_repeats_during_outage(closed_port, monkeypatch):
    monkeypatch.setattr(redis_event_bus, "OUTAGE_RESYNC_SECONDS", 0)

    async with run_bus(RedisEventBus(f"redis://127.0.0.1:{closed_port}")) as read_message:
        assert await read_message() == RESYNC_MESSAGE


async def test_unresponsive_redis_is_an_outage(redis_url, redis_server, monkeypatch):
    monkeypatch.setattr(redis_event_bus, "TIMEOUT_SECONDS", 0.3)
    monkeypatch.setattr(redis_event_bus, "OUTAGE_RESYNC_SECONDS", 0)

    async with run_bus(RedisEventBus(redis_url)) as read_message:
        redis_server.process.send_signal(signal.SIGSTOP)
        try:
            assert await read_message() == RESYNC_MESSAGE
        finally:
            redis_server.process.send_signal(signal.SIGCONT)


async def test_rejected_publish_does_not_resync_on_each_reconnect(
    redis_url, count_rejected_publishes, monkeypatch
):
    monkeypatch.setattr(redis_event_bus, "RECONNECT_DELAY_SECONDS", 0)
    bus = RedisEventBus(redis_url)
    await bus.publish_message("{}")

    async with run_bus(bus) as read_message:
        await asyncio.to_thread(wait_until, lambda: count_rejected_publishes() >= 3)
        await bus.publish_message("{}")

        assert await read_message() == "{}"


async def test_reconnected_sender_resyncs_other_processes(redis_url, closed_port):
    sender = RedisEventBus(f"redis://127.0.0.1:{closed_port}")
    await sender.publish_message("{}")

    async with run_bus(RedisEventBus(redis_url)) as read_message, run_bus(sender):
        sender.redis_url = redis_url

        assert await read_message() == RESYNC_MESSAGE


async def test_queue_overflow_resyncs_other_processes(redis_url):
    sender = RedisEventBus(redis_url)
    for _ in range(MAX_QUEUED_MESSAGES + 1):
        await sender.publish_message("{}")

    async with run_bus(RedisEventBus(redis_url)) as read_message, run_bus(sender):
        assert await read_message() == RESYNC_MESSAGE


async def test_shutdown_sends_queued_messages(redis_url):
    sender = RedisEventBus(redis_url)
    async with run_bus(RedisEventBus(redis_url)) as read_message:
        async with run_bus(sender):
            await sender.publish_message("{}")

        assert await read_message() == "{}"
