"""The sockets that this process holds."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import anyio

from rimsmith.core.models import generate_id
from rimsmith.realtime.schemas import (
    CloseCode,
    CloseCommand,
    Frame,
    SendCommand,
    bus_command_adapter,
)

MAX_QUEUED_FRAMES = 256


class Connection:
    def __init__(self, user_id: str, auth_session_id: str) -> None:
        self.id = generate_id()
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        # Set only on a client's socket.
        self.client_company_id: str | None = None
        self.send_queue: asyncio.Queue[Frame] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.cancel_scope = anyio.CancelScope()
        self.close_code: CloseCode | None = None

    def enqueue_frame(self, frame: Frame) -> None:
        """Queue frame without waiting. A slow reader is closed, and refetches on reconnect."""
        try:
            self.send_queue.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.SEND_QUEUE_FULL)

    def request_close(self, close_code: CloseCode | None) -> None:
        """Stop the transport. close_code is None if the peer has already disconnected."""
        self.close_code = close_code
        self.cancel_scope.cancel()


class ConnectionRegistry:
    def __init__(self) -> None:
        self.connections_by_user_id: dict[str, set[Connection]] = {}

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        user_connections = self.connections_by_user_id.setdefault(connection.user_id, set())
        user_connections.add(connection)
        try:
            yield
        finally:
            user_connections.remove(connection)
            if not user_connections:
                del self.connections_by_user_id[connection.user_id]

    def handle_message(self, message: str) -> None:
        """Apply a message from the event bus to the sockets of this process."""
        command = bus_command_adapter.validate_json(message)
        if isinstance(command, SendCommand):
            self.send_frame(command)
        elif isinstance(command, CloseCommand):
            self.close_connections(command)
        else:
            self.resync_connections()

    def send_frame(self, command: SendCommand) -> None:
        for connection in self.iterate_connections(command.user_ids):
            if command.connection_id in (None, connection.id):
                connection.enqueue_frame(command.frame)
        if command.client_company_id:
            self.broadcast_to_clients(command.client_company_id, command.frame)

    def broadcast_to_clients(self, company_id: str, frame: Frame) -> None:
        for connection in self.iterate_connections(list(self.connections_by_user_id)):
            if connection.client_company_id == company_id:
                connection.enqueue_frame(frame)

    def close_connections(self, command: CloseCommand) -> None:
        for connection in self.iterate_connections(command.user_ids):
            if command.auth_session_id in (None, connection.auth_session_id):
                connection.request_close(CloseCode.UNAUTHORIZED)

    def resync_connections(self) -> None:
        """Close every socket. Reconnecting checks the session and makes the app refetch."""
        for connection in self.iterate_connections(list(self.connections_by_user_id)):
            connection.request_close(CloseCode.RESYNC_REQUIRED)

    def iterate_connections(self, user_ids: list[str]) -> Iterator[Connection]:
        for user_id in user_ids:
            yield from self.connections_by_user_id.get(user_id, ())
