"""Gives each request an id, and writes its access log line."""

import logging
import secrets
from contextvars import ContextVar
from http import HTTPStatus
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "x-request-id"
HANDSHAKE_STATUSES = {
    "websocket.accept": HTTPStatus.SWITCHING_PROTOCOLS,
    "websocket.close": HTTPStatus.FORBIDDEN,
}

logger = logging.getLogger("rimsmith.requests")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The requested path and its query string are user input, so only the template is logged.
    route_template = scope["route"].path if "route" in scope else "unmatched"
    logger.info(
        "%s %s status=%d duration_ms=%.1f",
        scope.get("method", "WEBSOCKET"),
        route_template,
        status_code,
        duration_seconds * 1000,
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Never reset: a request has its own task, in which uvicorn logs an unhandled exception.
        current_request_id.set(request_id)
        start_time = perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if status_code is None:
                status_code = message.get("status") or HANDSHAKE_STATUSES[message["type"]]
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_seconds = perf_counter() - start_time
            log_request(scope, status_code or HTTPStatus.INTERNAL_SERVER_ERROR, duration_seconds)
