"""The frames and pushes of a call."""

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.adapters.push_gateway import PushMessage
from rimsmith.calls.models import Call, CallStatus, Participant, ParticipantState
from rimsmith.calls.queries import build_responses
from rimsmith.calls.schemas import CallEvent, CallResponse, SignalEvent, SignalRequest
from rimsmith.core.errors import NotFoundError
from rimsmith.push.service import send_urgent_push
from rimsmith.realtime.dispatcher import FrameContext
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import Frame, build_frame


def build_call_frame(frame_type: str, response: CallResponse, actor_id: str) -> Frame:
    """Return a frame of frame_type, or `call.end` if the call has ended for its recipient."""
    event = CallEvent(call_id=response.id, call=response, user_id=actor_id)
    return build_frame("call.end" if response.status == CallStatus.ENDED else frame_type, event)


async def publish_call(context: Context, call: Call, frame_type: str, actor_id: str) -> None:
    """Send the call's state to every socket of its participants."""
    participants = call.participants
    if frame_type == "call.invite":
        participants = [item for item in participants if item.state != ParticipantState.BUSY]
    # The actor comes last, so that their first signal cannot overtake the others' frames.
    users = sorted((item.user for item in participants), key=lambda user: user.id == actor_id)
    for user_id, response in (await build_responses(context, call, users)).items():
        frame = build_call_frame(frame_type, response, actor_id)
        publish_frame(context.runtime, context.session, [user_id], frame)


def send_reply(context: FrameContext, frame_type: str, response: CallResponse) -> None:
    """Send response only to the socket that sent the current frame."""
    user_id = context.caller.user.id
    frame = build_call_frame(frame_type, response, user_id)
    publish_frame(context.runtime, context.session, [user_id], frame, context.connection.id)


async def send_ring_push(context: Context, call: Call) -> None:
    caller = context.caller
    is_to_client = call.is_client_call and caller.role != Role.CLIENT
    message = PushMessage(
        title=caller.company.name if is_to_client else caller.user.name,
        body="Incoming video call" if call.is_video else "Incoming call",
        data={"recordType": "call", "recordId": call.id, "chatId": call.chat_id},
    )
    callees = call.list_participants(ParticipantState.RINGING)
    await send_urgent_push(context, [callee.user_id for callee in callees], message)


async def relay_signal(context: FrameContext, request: SignalRequest) -> None:
    """Forward request.signal from one joined socket to another."""
    sender_id, recipient_id = context.caller.user.id, request.to_user_id
    statement = select(Participant.user_id, Participant.connection_id).filter_by(
        call_id=request.call_id, state=ParticipantState.JOINED
    )
    rows = await context.session.execute(statement)
    connection_ids = {row.user_id: row.connection_id for row in rows}
    if connection_ids.get(sender_id) != context.connection.id or recipient_id not in connection_ids:
        raise NotFoundError(
            f"this socket and toUserId={recipient_id} must both be in callId={request.call_id}"
        )
    event = SignalEvent(call_id=request.call_id, from_user_id=sender_id, signal=request.signal)
    frame = build_frame("call.signal", event)
    publish_frame(
        context.runtime, context.session, [recipient_id], frame, connection_ids[recipient_id]
    )
