from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.adapters.push_gateway import PushPlatform
from rimsmith.core.models import ID_TYPE, Base, Entity, build_exact_string

MAX_TOKEN_LENGTH = 512


class PushToken(Base):
    """The device token of one auth session. Deleting the session deletes it."""

    __tablename__ = "push_tokens"

    auth_session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(build_exact_string(MAX_TOKEN_LENGTH), unique=True)
    platform: Mapped[PushPlatform]


class QueuedPush(Entity):
    """A message that one device has yet to receive."""

    __tablename__ = "push_outbox"

    auth_session_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey("push_tokens.auth_session_id", ondelete="CASCADE"), index=True
    )
    # A foreign key would lock the user after the token; account deletion uses the reverse order.
    user_id: Mapped[str] = mapped_column(ID_TYPE)
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    data: Mapped[dict[str, str]] = mapped_column(JSON)
    topic_id: Mapped[str | None] = mapped_column(ID_TYPE, index=True)
    topic_sequence: Mapped[int | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
