"""Reads stored messages."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, bindparam, select, tuple_

from rimsmith.access.context import Context
from rimsmith.chats.attachments import build_attachment_response
from rimsmith.chats.membership import get_chat
from rimsmith.chats.models import Attachment, Message
from rimsmith.chats.schemas import MessageResponse
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.users.models import User

# Every chat list and message runs these statements, so they are built once.
MESSAGES = (
    select(*Message.__table__.columns, User.name.label("sender_name"), Attachment)
    .select_from(Message)
    .outerjoin(User, User.id == Message.sender_id)
    .outerjoin(Attachment, Attachment.id == Message.attachment_id)
)
LISTED_MESSAGES = MESSAGES.where(tuple_(Message.chat_id, Message.sequence).in_(bindparam("keys")))


def build_message_response(context: Context, row: Row[*tuple[Any, ...]]) -> MessageResponse:
    attachment = row.Attachment and build_attachment_response(context, row.Attachment)
    return MessageResponse.model_validate({**row._asdict(), "attachment": attachment})


async def get_message_response(context: Context, message: Message) -> MessageResponse:
    row = await get_row(context.session, MESSAGES, Message, message.id)
    return build_message_response(context, row)


async def list_messages(context: Context, chat_id: str, query: PageQuery) -> Page[MessageResponse]:
    chat = await get_chat(context, chat_id)
    statement = MESSAGES.where(Message.chat_id == chat.id)
    page = await fetch_page(context.session, statement, query, [Message.sequence])
    return page.map_rows(lambda row: build_message_response(context, row))


async def load_last_messages(
    context: Context, chats: Sequence[Row[*tuple[Any, ...]]]
) -> dict[str, MessageResponse]:
    """Map the id of each chat that has messages to its newest one."""
    keys = [(chat.id, chat.last_sequence) for chat in chats if chat.last_sequence]
    if not keys:
        return {}
    rows = await context.session.execute(LISTED_MESSAGES, {"keys": keys})
    return {row.chat_id: build_message_response(context, row) for row in rows}
