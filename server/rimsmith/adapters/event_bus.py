"""Carries socket events to every API process."""

from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

MessageListener = Callable[[str], None]

# A bus passes this to listeners that may have missed messages.
RESYNC_MESSAGE = '{"kind":"resync"}'


class EventBus(Protocol):
    async def publish_message(self, message: str) -> None:
        """Pass message, one line of JSON, to the listeners of this and every other process."""

    def subscribe_listener(self, listener: MessageListener) -> AbstractAsyncContextManager[None]:
        """Call listener with each message while the context is open. listener must not block."""


class InProcessEventBus:
    def __init__(self) -> None:
        self.listeners: list[MessageListener] = []

    async def publish_message(self, message: str) -> None:
        for listener in self.listeners:
            listener(message)

    @asynccontextmanager
    async def subscribe_listener(self, listener: MessageListener) -> AsyncIterator[None]:
        self.listeners.append(listener)
        try:
            yield
        finally:
            self.listeners.remove(listener)
