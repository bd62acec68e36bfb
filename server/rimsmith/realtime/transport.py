"""Reads and writes the frames of one accepted socket, within its limits."""

from collections import deque
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from starlette.types import Message

from rimsmith.core.runtime import Runtime
from rimsmith.realtime.connections import Connection
from rimsmith.realtime.dispatcher import FrameDispatcher
from rimsmith.realtime.schemas import CloseCode, Frame

MAX_FRAME_BYTES = 64 * 1024
MAX_FRAMES_PER_WINDOW = 200
RATE_WINDOW = timedelta(seconds=10)
# The app sends a ping every 20 seconds.
PING_REQUEST_DELAY_SECONDS = 30
IDLE_TIMEOUT_SECONDS = 60
CLOSE_TIMEOUT_SECONDS = 5


@dataclass
class SocketTransport:
    websocket: WebSocket
    runtime: Runtime
    connection: Connection
    dispatcher: FrameDispatcher
    receive_times: deque[datetime] = field(default_factory=deque)

    async def exchange_frames(self) -> None:
        """Return once either side has closed the socket."""
        with self.connection.cancel_scope:
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(self.write_frames)
                task_group.start_soon(self.read_frames)
        if self.connection.close_code:
            # A peer that has stopped reading never takes the close frame either.
            with anyio.move_on_after(CLOSE_TIMEOUT_SECONDS), suppress(WebSocketDisconnect):
                await self.websocket.close(self.connection.close_code)

    async def write_frames(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                frame = await self.connection.send_queue.get()
                await self.websocket.send_text(frame.model_dump_json())
        self.connection.request_close(None)

    async def read_frames(self) -> None:
        self.connection.request_close(await self.dispatch_until_close())

    async def dispatch_until_close(self) -> CloseCode | None:
        while True:
            try:
                with anyio.fail_after(IDLE_TIMEOUT_SECONDS):
                    message = await self.receive_message()
            except TimeoutError:
                return CloseCode.TIMEOUT
            if message["type"] == "websocket.disconnect":
                return None

            payload = message.get("bytes") or (message.get("text") or "").encode()
            if len(payload) > MAX_FRAME_BYTES:
                return CloseCode.FRAME_TOO_LARGE
            if self.count_received_frame() > MAX_FRAMES_PER_WINDOW:
                return CloseCode.RATE_LIMITED
            # A close must not interrupt the handler's transaction.
            with anyio.CancelScope(shield=True):
                await self.dispatcher.dispatch_frame(self.runtime, self.connection, payload)

    async def receive_message(self) -> Message:
        with anyio.move_on_after(PING_REQUEST_DELAY_SECONDS):
            return await self.websocket.receive()
        # Android pauses the app's ping timer in the background, but still delivers frames.
        self.connection.enqueue_frame(Frame(type="ping.request"))
        return await self.websocket.receive()

    def count_received_frame(self) -> int:
        """Record one frame, and return how many arrived within RATE_WINDOW."""
        now = self.runtime.clock.get_time()
        self.receive_times.append(now)
        while self.receive_times[0] <= now - RATE_WINDOW:
            self.receive_times.popleft()
        return len(self.receive_times)
