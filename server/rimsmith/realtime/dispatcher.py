"""Routes the frames that an app sends to their handlers."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from pydantic import ValidationError

from rimsmith.access.callers import load_identity
from rimsmith.access.context import Context
from rimsmith.access.permissions import Grant
from rimsmith.auth.tokens import TokenClaims
from rimsmith.core.error_handlers import ErrorResponse
from rimsmith.core.errors import ApiError, ForbiddenError, InvalidInputError, UnauthorizedError
from rimsmith.core.runtime import Runtime
from rimsmith.core.schemas import ApiModel
from rimsmith.realtime.connections import Connection
from rimsmith.realtime.schemas import CloseCode, Frame, build_frame

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=ApiModel)


@dataclass(frozen=True)
class FrameContext(Context):
    """The transaction of one frame, and the socket that sent it."""

    connection: Connection


@dataclass(frozen=True)
class FrameHandler(Generic[ModelT]):
    grant: Grant
    data_model: type[ModelT]
    # Called as handle_data(context, data), in a transaction of its own.
    handle_data: Callable[[FrameContext, ModelT], Awaitable[None]]


class FrameError(ErrorResponse):
    # The type and data.id or data.callId of the refused frame, which identify it to the app.
    frame_type: str | None = None
    id: str | None = None


@dataclass(frozen=True)
class FrameDispatcher:
    handlers: Mapping[str, FrameHandler[Any]] = field(default_factory=dict)

    async def dispatch_frame(
        self, runtime: Runtime, connection: Connection, payload: bytes
    ) -> None:
        frame = None
        try:
            frame = Frame.model_validate_json(payload)
            await self.run_handler(runtime, connection, frame)
        except UnauthorizedError:
            connection.request_close(CloseCode.UNAUTHORIZED)
        except Exception as error:
            connection.enqueue_frame(build_error_frame(error, frame))

    async def run_handler(self, runtime: Runtime, connection: Connection, frame: Frame) -> None:
        if frame.type == "ping":
            connection.enqueue_frame(Frame(type="pong"))
            return
        handler = self.handlers.get(frame.type)
        if handler is None:
            raise InvalidInputError(f"type={frame.type} is unknown", fields={"type": "enum"})

        data = handler.data_model.model_validate(frame.data)
        async with open_context(runtime, connection) as context:
            if not handler.grant.matches_caller(context.caller):
                raise ForbiddenError(f"role={context.caller.role} cannot send type={frame.type}")
            await handler.handle_data(context, data)


@asynccontextmanager
async def open_context(runtime: Runtime, connection: Connection) -> AsyncIterator[FrameContext]:
    """Begin a transaction with the user's current access, or raise UnauthorizedError."""
    claims = TokenClaims(connection.auth_session_id, connection.user_id)
    async with runtime.begin_transaction() as session:
        identity = await load_identity(session, claims)
        assert identity.caller, "claims with a user_id always load a caller"
        yield FrameContext(runtime, session, identity.caller, runtime.clock.get_time(), connection)


def build_error_frame(error: Exception, refused_frame: Frame | None) -> Frame:
    data = describe_error(error)
    if refused_frame:
        data_id = refused_frame.data.get("id") or refused_frame.data.get("callId")
        data.id = data_id if isinstance(data_id, str) else None
        data.frame_type = refused_frame.type
    return build_frame("error", data)


def describe_error(error: Exception) -> FrameError:
    if isinstance(error, ApiError):
        return FrameError(
            code=error.code, message=str(error), fields=error.fields, details=error.details
        )
    if isinstance(error, ValidationError):
        fields = {
            ".".join(map(str, issue["loc"])) or "frame": issue["type"] for issue in error.errors()
        }
        return FrameError(code=InvalidInputError.code, message="invalid frame", fields=fields)
    logger.error("Frame handler failed", exc_info=error)
    return FrameError(code="internal_error", message="internal error")
