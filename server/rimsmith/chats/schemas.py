from datetime import datetime
from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import Field, StringConstraints, field_validator

from rimsmith.access.roles import Role
from rimsmith.chats.models import ChatKind, MessageKind
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, CreateModel, Id, ShortText
from rimsmith.media.recordings import MAX_DURATION_MS
from rimsmith.orders.schemas import OrderSummary
from rimsmith.photos.schemas import MediaUrl

MAX_TEXT_LENGTH = 4000
MAX_WAVEFORM_LENGTH = 64
MAX_PICKED_MEMBERS = 100

MemberIds = Annotated[list[Id], Field(max_length=MAX_PICKED_MEMBERS)]
MessageText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]
PixelCount = Annotated[int, Field(ge=0, le=100_000)]
WaveformLevel = Annotated[int, Field(ge=0, le=100)]


class ChatQuery(PageQuery):
    kind: ChatKind | None = None
    order_id: Id | None = None
    client_id: Id | None = None


class OrderChatRequest(ApiModel):
    kind: Literal[ChatKind.ORDER]
    order_id: Id


class ClientChatRequest(ApiModel):
    kind: Literal[ChatKind.CLIENT]
    client_id: Id | None = Field(default=None, description="A client may omit it.")


class TeamChatRequest(CreateModel):
    kind: Literal[ChatKind.TEAM]
    name: ShortText | None = None
    member_ids: MemberIds


ChatRequest = Annotated[
    OrderChatRequest | ClientChatRequest | TeamChatRequest, Field(discriminator="kind")
]


class ChatUpdate(ApiModel):
    name: ShortText | None = Field(description="Without a name, the title lists the members.")


class ChatMembersRequest(ApiModel):
    member_ids: MemberIds


class AttachmentUpload(CreateModel):
    kind: Literal[MessageKind.PHOTO, MessageKind.VIDEO, MessageKind.VOICE]
    file: UploadFile
    duration_ms: int | None = Field(default=None, ge=0, le=MAX_DURATION_MS)
    waveform: list[WaveformLevel] = Field(
        default=[], max_length=MAX_WAVEFORM_LENGTH, description="Comma-separated."
    )
    width: PixelCount | None = None
    height: PixelCount | None = None

    @field_validator("waveform", mode="before")
    @classmethod
    def split_levels(cls, form_values: list[object]) -> list[str]:
        return [level for value in form_values for level in str(value).split(",") if level]


class AttachmentResponse(ApiModel):
    id: str
    url: MediaUrl
    thumbnail_url: MediaUrl | None = Field(description="Only a photo has one.")
    content_type: str
    width: int | None
    height: int | None
    duration_ms: int | None
    waveform: list[int]


class CallSummary(ApiModel):
    id: str
    is_video: bool
    outcome: Literal["completed", "missed", "declined", "busy", "failed"]
    duration_seconds: int


class MessageResponse(ApiModel):
    id: str
    chat_id: str
    sequence: int
    sender_id: str
    sender_name: str
    kind: MessageKind
    text: str | None
    attachment: AttachmentResponse | None
    call: CallSummary | None
    at: datetime


class ChatContact(ApiModel):
    id: str
    name: str
    role: Role


class ChatMember(ChatContact):
    last_read_sequence: int


class ChatSummary(ApiModel):
    id: str
    kind: ChatKind
    title: str
    subtitle: str | None = Field(description="The client of an order that the caller may see.")
    order_id: str | None
    client_id: str | None
    branch_id: str | None
    member_ids: list[str]
    last_message: MessageResponse | None
    last_sequence: int
    unread_count: int


class ChatResponse(ChatSummary):
    name: str | None = Field(description="Only a custom team chat can have one.")
    members: list[ChatMember]
    order: OrderSummary | None = Field(description="Null without the `orders` section.")


class ChatUnreadCount(ApiModel):
    count: int = Field(description="Stops at 100.")


class ChatReference(ApiModel):
    chat_id: Id


class MessageSend(ChatReference):
    id: Id
    kind: Literal[MessageKind.TEXT, MessageKind.PHOTO, MessageKind.VIDEO, MessageKind.VOICE]
    text: MessageText | None = None
    attachment_id: Id | None = None


class ReadRequest(ChatReference):
    sequence: int = Field(ge=0)


class ReadEvent(ReadRequest):
    user_id: str


class TypingEvent(ChatReference):
    user_id: str
    user_name: str
