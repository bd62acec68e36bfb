"""Starts, answers and leaves calls."""

from datetime import timedelta

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.calls.errors import AlreadyInCallError, CallInProgressError, NoCalleesError
from rimsmith.calls.events import publish_call, send_reply, send_ring_push
from rimsmith.calls.models import ONGOING_STATUSES, Call, CallStatus, Participant, ParticipantState
from rimsmith.calls.queries import build_own_response, select_calls
from rimsmith.calls.schemas import CallEnd, CallInvite, CallReference
from rimsmith.calls.transitions import (
    RING_TIMEOUT,
    add_participant,
    bind_connection,
    determine_outcome,
    finish_call,
    join_call,
    remove_participants,
)
from rimsmith.chats.membership import list_members, lock_chat
from rimsmith.chats.models import Chat, ChatKind
from rimsmith.core.database import get_by_id, insert_entity
from rimsmith.core.errors import DuplicateRecordError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.rate_limit import RateLimit
from rimsmith.realtime.dispatcher import FrameContext
from rimsmith.users.models import User

INVITE_LIMIT = RateLimit("call_invite", max_requests=10, window=timedelta(minutes=1))


async def start_call(context: FrameContext, request: CallInvite) -> None:
    session, user_id = context.session, context.caller.user.id
    await acquire_lock(session, context.caller.company.id)
    chat = await lock_chat(context, request.chat_id)
    if stored_call := await session.get(Call, request.call_id):
        if (stored_call.chat_id, stored_call.caller_id) != (chat.id, user_id):
            raise DuplicateRecordError(f"callId={request.call_id} belongs to another call")
        send_reply(context, "call.invite", await build_own_response(context, stored_call))
        return

    await INVITE_LIMIT.count_request(session, user_id, context.now)
    await leave_previous_call(context)
    await check_no_ongoing_call(context, chat)
    call = await create_call(context, chat, request)
    if outcome := determine_outcome(call):
        await finish_call(context, call, outcome)
    else:
        await stop_other_ringing(context, call)
        await send_ring_push(context, call)
    await publish_call(context, call, "call.invite", user_id)


async def accept_call(context: FrameContext, request: CallReference) -> None:
    """Answer or join the call, or bind it to the new socket of a device that has reconnected."""
    user_id = context.caller.user.id
    await acquire_lock(context.session, context.caller.company.id)
    call = await get_by_id(context.session, select_calls(context.caller), request.call_id)
    participant = call.find_participant(user_id)
    response = await build_own_response(context, call)
    if participant and is_joined_on_other_device(context, participant):
        response.mark_answered_elsewhere()
    if response.status == CallStatus.ENDED:
        send_reply(context, "call.end", response)
        return

    if participant and participant.state == ParticipantState.JOINED:
        bind_connection(context, participant)
    else:
        await leave_previous_call(context)
        await stop_other_ringing(context, call)
        join_call(context, call)
    await publish_call(context, call, "call.accept", user_id)


async def end_call(context: FrameContext, request: CallEnd) -> None:
    """Cancel, decline or leave. It has no effect if this device is not ringing or joined."""
    await acquire_lock(context.session, context.caller.company.id)
    participant = await context.session.get(Participant, (request.call_id, context.caller.user.id))
    if participant is None or is_joined_on_other_device(context, participant):
        return

    has_failed = request.reason == "failed"
    if participant.state == ParticipantState.RINGING:
        await leave_call(context, participant, ParticipantState.DECLINED, has_failed=has_failed)
    elif participant.state == ParticipantState.JOINED:
        await leave_call(context, participant, ParticipantState.LEFT, has_failed=has_failed)


async def check_no_ongoing_call(context: Context, chat: Chat) -> None:
    statement = select(Call.id).where(Call.chat_id == chat.id, Call.status.in_(ONGOING_STATUSES))
    if call_id := await context.session.scalar(statement):
        raise CallInProgressError(
            f"chatId={chat.id} already has callId={call_id}", details={"callId": call_id}
        )


async def list_callees(context: Context, chat: Chat) -> list[User]:
    members = await list_members(context.session, chat)
    if chat.kind == ChatKind.CLIENT and context.caller.role != Role.CLIENT:
        members = [member for member in members if member.role == Role.CLIENT]
    callee_ids = [member.id for member in members if member.id != context.caller.user.id]
    return list(await context.session.scalars(select(User).where(User.id.in_(callee_ids))))


async def create_call(context: FrameContext, chat: Chat, request: CallInvite) -> Call:
    callees = await list_callees(context, chat)
    if not callees:
        raise NoCalleesError(f"chatId={chat.id} has no member to ring")
    busy_statement = select(Participant.user_id).where(
        Participant.user_id.in_([callee.id for callee in callees]),
        Participant.expires_at.is_not(None),
    )
    busy_user_ids = set(await context.session.scalars(busy_statement))

    call = Call(
        id=request.call_id,
        company_id=chat.company_id,
        chat_id=chat.id,
        caller_id=context.caller.user.id,
        is_video=request.is_video,
        is_client_call=chat.kind == ChatKind.CLIENT,
        status=CallStatus.RINGING,
    )
    bind_connection(context, add_participant(call, context.caller.user))
    for callee in callees:
        participant = add_participant(call, callee)
        if callee.id in busy_user_ids:
            participant.set_state(ParticipantState.BUSY)
        else:
            participant.set_state(ParticipantState.RINGING, context.now + RING_TIMEOUT)
    return await insert_entity(context.session, call)


def is_joined_on_other_device(context: FrameContext, participant: Participant) -> bool:
    return (
        participant.state == ParticipantState.JOINED
        and participant.auth_session_id != context.connection.auth_session_id
    )


async def find_own_participant(context: Context, state: ParticipantState) -> Participant | None:
    statement = select(Participant).filter_by(user_id=context.caller.user.id, state=state)
    # The index on expires_at skips the user's past calls.
    rows = await context.session.scalars(statement.where(Participant.expires_at.is_not(None)))
    return rows.one_or_none()


async def leave_previous_call(context: FrameContext) -> None:
    """Leave a call whose `call.end` this device never sent, as after a crash of the app."""
    participant = await find_own_participant(context, ParticipantState.JOINED)
    if participant is None:
        return
    if is_joined_on_other_device(context, participant):
        raise AlreadyInCallError(f"another device has joined callId={participant.call_id}")
    await leave_call(context, participant, ParticipantState.LEFT)


async def stop_other_ringing(context: Context, call: Call) -> None:
    participant = await find_own_participant(context, ParticipantState.RINGING)
    if participant and participant.call_id != call.id:
        await leave_call(context, participant, ParticipantState.BUSY)


async def leave_call(
    context: Context, participant: Participant, state: ParticipantState, *, has_failed: bool = False
) -> None:
    call = await context.session.get_one(Call, participant.call_id)
    await remove_participants(context, call, [participant], state, has_failed=has_failed)
