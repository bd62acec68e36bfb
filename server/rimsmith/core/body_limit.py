"""Refuses request bodies over a size limit before they are buffered."""

from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024


def set_body_limit(connection: HTTPConnection, max_bytes: int) -> None:
    """Set the limit of one request. Call before its body is read."""
    connection.state.max_body_bytes = max_bytes


def check_body_size(byte_count: int, max_bytes: int) -> None:
    # FastAPI turns any other exception that is raised while it reads the body into a 400.
    if byte_count > max_bytes:
        raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        connection = HTTPConnection(scope)
        set_body_limit(connection, MAX_BODY_BYTES)
        declared_bytes = int(connection.headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, connection.state.max_body_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, connection.state.max_body_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
