from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import ID_TYPE, TABLE_OPTIONS, Base, Entity
from rimsmith.core.schemas import MAX_NAME_LENGTH
from rimsmith.media.files import MAX_KEY_LENGTH


class ChatKind(StrEnum):
    ORDER = "order"
    TEAM = "team"
    CLIENT = "client"


class MessageKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    VIDEO = "video"
    VOICE = "voice"
    CALL = "call"


class Chat(Entity):
    """The chat of an order, a client or a branch, or a custom team chat, which has none of them."""

    __tablename__ = "chats"
    __table_args__ = (
        Index(None, "company_id", "kind", "last_activity_at"),
        Index(None, "branch_id", "kind", "last_activity_at"),
        Index(None, "technician_id", "branch_id", "last_activity_at"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    kind: Mapped[ChatKind]
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), unique=True)
    client_id: Mapped[str | None] = mapped_column(ForeignKey("clients.id"), unique=True)
    # An order chat mirrors these two from its order, so that one index can filter and sort.
    branch_id: Mapped[str | None] = mapped_column(ForeignKey("branches.id"))
    technician_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    last_sequence: Mapped[int] = mapped_column(default=0)
    # NULL keeps an order or client chat out of staff lists until its first message.
    last_activity_at: Mapped[datetime | None]


class CustomChatMember(Base):
    """An employee who was picked for a custom team chat."""

    __tablename__ = "custom_chat_members"

    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class ReadState(Base):
    """How far a user has read a chat. It grants no access."""

    __tablename__ = "chat_read_states"
    __table_args__ = (Index(None, "user_id", "unread_count"), TABLE_OPTIONS)

    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"), primary_key=True)
    # With a foreign key, every message would lock the row of every member.
    user_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    last_read_sequence: Mapped[int]
    # Counts only the messages that arrived while the user was a member.
    unread_count: Mapped[int]


class Attachment(Entity):
    __tablename__ = "chat_attachments"

    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"), index=True)
    uploaded_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MessageKind]
    file_key: Mapped[str] = mapped_column(String(MAX_KEY_LENGTH))
    thumbnail_key: Mapped[str | None] = mapped_column(String(MAX_KEY_LENGTH))
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    waveform: Mapped[list[int]] = mapped_column(JSON)
    uploaded_at: Mapped[datetime]


class Message(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("chat_id", "sequence"), TABLE_OPTIONS)

    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"))
    # Counts from 1 without gaps, so the app can tell that it has missed a message.
    sequence: Mapped[int]
    sender_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MessageKind]
    text: Mapped[str | None] = mapped_column(Text)
    attachment_id: Mapped[str | None] = mapped_column(ForeignKey("chat_attachments.id"), index=True)
    # A serialized CallSummary.
    call: Mapped[dict[str, Any] | None] = mapped_column(JSON)
    at: Mapped[datetime]
