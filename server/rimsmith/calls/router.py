from typing import Annotated, Any

from fastapi import APIRouter, Query

from rimsmith.access.permissions import CHAT_GRANT, ChatUser, Grant
from rimsmith.access.roles import ALL_ROLES
from rimsmith.calls.events import relay_signal
from rimsmith.calls.queries import build_own_response, list_ongoing_calls, select_calls
from rimsmith.calls.schemas import (
    CallEnd,
    CallInvite,
    CallQuery,
    CallReference,
    CallResponse,
    SignalRequest,
    TurnCredentials,
)
from rimsmith.calls.service import accept_call, end_call, start_call
from rimsmith.core.database import get_by_id
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.realtime.dispatcher import FrameHandler

router = APIRouter(tags=["calls"])

CALL_FRAME_HANDLERS: dict[str, FrameHandler[Any]] = {
    "call.invite": FrameHandler(CHAT_GRANT, CallInvite, start_call),
    "call.accept": FrameHandler(CHAT_GRANT, CallReference, accept_call),
    "call.signal": FrameHandler(CHAT_GRANT, SignalRequest, relay_signal),
    # A user who loses the Chats section during a call must still be able to leave it.
    "call.end": FrameHandler(Grant(ALL_ROLES), CallEnd, end_call),
}


@router.get("/calls")
async def list_calls(context: ChatUser, query: Annotated[CallQuery, Query()]) -> Page[CallResponse]:
    return await list_ongoing_calls(context, query)


@router.get("/calls/{call_id}")
async def get_call(context: ChatUser, call_id: Id) -> CallResponse:
    call = await get_by_id(context.session, select_calls(context.caller), call_id)
    return await build_own_response(context, call)


@router.get("/turn-credentials")
async def get_turn_credentials(context: ChatUser) -> TurnCredentials:
    turn_server = context.runtime.turn_server
    if turn_server is None:
        return TurnCredentials(ice_servers=[])
    ice_server = turn_server.issue_credentials(context.caller.user.id, context.now)
    return TurnCredentials(ice_servers=[ice_server])
