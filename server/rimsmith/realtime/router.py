from fastapi import APIRouter, WebSocket

from rimsmith.access.callers import load_identity
from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.permissions import AnyMember
from rimsmith.access.roles import Role
from rimsmith.auth.tokens import SOCKET_TOKEN, TokenClaims, decode_token, encode_token
from rimsmith.core.errors import UnauthorizedError
from rimsmith.core.runtime import Runtime, RuntimeDependency
from rimsmith.realtime.connections import Connection, ConnectionRegistry
from rimsmith.realtime.dispatcher import FrameDispatcher
from rimsmith.realtime.schemas import CloseCode, SocketToken
from rimsmith.realtime.transport import SocketTransport

socket_router = APIRouter()
router = APIRouter(tags=["auth"])


@router.post("/auth/socket-token")
async def create_socket_token(context: AnyMember, account_context: AnyAccount) -> SocketToken:
    claims = TokenClaims(account_context.identity.auth_session_id, context.caller.user.id)
    return SocketToken(token=encode_token(context.runtime, claims, SOCKET_TOKEN))


@socket_router.websocket("/ws")
async def open_socket(websocket: WebSocket, runtime: RuntimeDependency, token: str = "") -> None:
    try:
        await serve_socket(websocket, runtime, decode_token(runtime, token, SOCKET_TOKEN))
    except UnauthorizedError:
        await websocket.close(CloseCode.UNAUTHORIZED)


async def serve_socket(websocket: WebSocket, runtime: Runtime, claims: TokenClaims) -> None:
    registry: ConnectionRegistry = websocket.app.state.connection_registry
    dispatcher: FrameDispatcher = websocket.app.state.frame_dispatcher
    assert claims.user_id, "socket tokens are issued only to members"
    connection = Connection(claims.user_id, claims.auth_session_id)
    # Registering first means that a sign-out either fails the check or closes the connection.
    with registry.register_connection(connection):
        async with runtime.begin_transaction() as session:
            caller = (await load_identity(session, claims)).caller
        if caller and caller.role == Role.CLIENT:
            connection.client_company_id = caller.company.id
        await websocket.accept()
        await SocketTransport(websocket, runtime, connection, dispatcher).exchange_frames()
