from datetime import datetime
from typing import Any, Literal

from rimsmith.calls.models import CallOutcome, CallStatus, ParticipantState
from rimsmith.calls.turn import IceServer
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, Id


class CallReference(ApiModel):
    call_id: Id


class CallInvite(CallReference):
    chat_id: Id
    is_video: bool


class CallEnd(CallReference):
    reason: Literal["failed"] | None = None


class SignalRequest(CallReference):
    to_user_id: Id
    signal: dict[str, Any]


class SignalEvent(CallReference):
    from_user_id: str
    signal: dict[str, Any]


class CallQuery(PageQuery):
    chat_id: Id | None = None


class CallParticipant(ApiModel):
    user_id: str
    name: str
    state: ParticipantState


class CallResponse(ApiModel):
    id: str
    chat_id: str
    title: str
    subtitle: str | None
    is_video: bool
    caller_id: str
    caller_name: str
    status: CallStatus
    end_reason: CallOutcome | Literal["answeredElsewhere"] | None
    answered_at: datetime | None
    participants: list[CallParticipant]

    def mark_answered_elsewhere(self) -> None:
        self.status = CallStatus.ENDED
        self.end_reason = "answeredElsewhere"


class CallEvent(CallReference):
    call: CallResponse
    # The user whose action or timeout caused the event.
    user_id: str


class TurnCredentials(ApiModel):
    ice_servers: list[IceServer]
