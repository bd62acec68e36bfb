"""State changes of a call. They require the company's lock, because "busy" spans calls."""

from collections.abc import Sequence
from datetime import timedelta

from rimsmith.access.context import Context
from rimsmith.calls.errors import CallFullError
from rimsmith.calls.events import publish_call
from rimsmith.calls.models import Call, CallOutcome, CallStatus, Participant, ParticipantState
from rimsmith.chats.messages import append_call_message
from rimsmith.chats.schemas import CallSummary
from rimsmith.realtime.dispatcher import FrameContext
from rimsmith.users.models import User

MAX_JOINED_COUNT = 4
RING_TIMEOUT = timedelta(seconds=45)
LEASE_RENEWAL_SECONDS = 5
# Leaves at least 30 seconds to reconnect.
LEASE_DURATION = timedelta(seconds=30 + LEASE_RENEWAL_SECONDS)


def add_participant(call: Call, user: User) -> Participant:
    participant = Participant(user_id=user.id, user=user)
    call.participants.append(participant)
    return participant


def bind_connection(context: FrameContext, participant: Participant) -> None:
    participant.set_state(ParticipantState.JOINED, context.now + LEASE_DURATION)
    participant.auth_session_id = context.connection.auth_session_id
    participant.connection_id = context.connection.id


def join_call(context: FrameContext, call: Call) -> None:
    joined_count = len(call.list_participants(ParticipantState.JOINED)) + 1
    if joined_count > MAX_JOINED_COUNT:
        raise CallFullError(f"callId={call.id} already has {MAX_JOINED_COUNT} joined participants")

    user = context.caller.user
    bind_connection(context, call.find_participant(user.id) or add_participant(call, user))
    call.status = CallStatus.ACTIVE
    call.answered_at = call.answered_at or context.now
    if call.is_client_call or joined_count == MAX_JOINED_COUNT:
        for callee in call.list_participants(ParticipantState.RINGING):
            callee.set_state(ParticipantState.LEFT)


async def remove_participants(
    context: Context,
    call: Call,
    participants: Sequence[Participant],
    state: ParticipantState,
    *,
    has_failed: bool = False,
) -> None:
    """Give participants state, end the call if too few remain, and publish the result."""
    for participant in participants:
        participant.set_state(state)
    if outcome := determine_outcome(call):
        await finish_call(context, call, CallOutcome.FAILED if has_failed else outcome)
    await publish_call(context, call, "call.end", participants[0].user_id)


def determine_outcome(call: Call) -> CallOutcome | None:
    """Return how the call ends, or None if it continues."""
    joined_count = len(call.list_participants(ParticipantState.JOINED))
    if call.status == CallStatus.ACTIVE:
        return CallOutcome.COMPLETED if joined_count < 2 else None
    if call.list_participants(ParticipantState.LEFT):
        # The caller has cancelled, or the ring timeout has passed.
        return CallOutcome.MISSED
    if call.list_participants(ParticipantState.RINGING):
        return None
    if call.list_participants(ParticipantState.DECLINED):
        return CallOutcome.DECLINED
    return CallOutcome.BUSY


async def finish_call(context: Context, call: Call, outcome: CallOutcome) -> None:
    for participant in call.list_participants(ParticipantState.RINGING, ParticipantState.JOINED):
        participant.set_state(ParticipantState.LEFT)

    missed_user_ids = []
    duration_seconds = 0
    if call.answered_at:
        # context.now precedes the wait for the lock, so it can be earlier than answered_at.
        duration_seconds = max(0, int((context.now - call.answered_at).total_seconds()))
    else:
        callees = call.list_participants(ParticipantState.LEFT, ParticipantState.BUSY)
        missed_user_ids = [callee.user_id for callee in callees if callee.user_id != call.caller_id]
    summary = CallSummary(
        id=call.id, is_video=call.is_video, outcome=outcome.value, duration_seconds=duration_seconds
    )
    await append_call_message(
        context.runtime, context.session, call.chat_id, call.caller_id, summary, missed_user_ids
    )
    # Updating status takes a shared lock on the chat through its foreign key. Taken before
    # append_call_message's exclusive lock, it would deadlock with a concurrent message.
    call.status = CallStatus.ENDED
    call.outcome = outcome
