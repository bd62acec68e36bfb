from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rimsmith.core.models import ID_TYPE, TABLE_OPTIONS, Base, Entity
from rimsmith.users.models import User


class CallStatus(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"


ONGOING_STATUSES = (CallStatus.RINGING, CallStatus.ACTIVE)


class CallOutcome(StrEnum):
    COMPLETED = "completed"
    MISSED = "missed"
    DECLINED = "declined"
    BUSY = "busy"
    FAILED = "failed"


class ParticipantState(StrEnum):
    RINGING = "ringing"
    JOINED = "joined"
    DECLINED = "declined"
    LEFT = "left"
    BUSY = "busy"


class Participant(Base):
    """A user in a call. A user is ringing or joined in at most one call."""

    __tablename__ = "call_participants"
    __table_args__ = (Index(None, "user_id", "expires_at"), TABLE_OPTIONS)

    call_id: Mapped[str] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    state: Mapped[ParticipantState]
    # The ring timeout while ringing, the end of the lease while joined, and otherwise NULL.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    # The device and socket that joined last; NULL if the user never joined.
    auth_session_id: Mapped[str | None] = mapped_column(ID_TYPE)
    connection_id: Mapped[str | None] = mapped_column(ID_TYPE)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def set_state(self, state: ParticipantState, expires_at: datetime | None = None) -> None:
        self.state = state
        self.expires_at = expires_at


class Call(Entity):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "company_id", "status"),
        Index(None, "chat_id", "status"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"))
    caller_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    is_video: Mapped[bool]
    # A call in a client chat connects the client with one employee.
    is_client_call: Mapped[bool]
    status: Mapped[CallStatus]
    outcome: Mapped[CallOutcome | None]
    answered_at: Mapped[datetime | None]

    participants: Mapped[list[Participant]] = relationship(lazy="selectin")

    def find_participant(self, user_id: str) -> Participant | None:
        return next((item for item in self.participants if item.user_id == user_id), None)

    def list_participants(self, *states: ParticipantState) -> list[Participant]:
        return [participant for participant in self.participants if participant.state in states]

    def excludes_user(self, user_id: str) -> bool:
        """Return True if this ongoing client call is left to employees other than user_id."""
        if not self.is_client_call or self.status == CallStatus.ENDED:
            return False
        participant = self.find_participant(user_id)
        if participant is None:
            return True
        return self.status == CallStatus.ACTIVE and participant.state != ParticipantState.JOINED
