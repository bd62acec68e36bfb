"""Handlers of the chat frames that an app sends."""

from typing import Any

from rimsmith.access.context import Context
from rimsmith.access.permissions import CHAT_GRANT
from rimsmith.chats.membership import get_chat, list_members, lock_chat
from rimsmith.chats.messages import send_message
from rimsmith.chats.read_states import advance_read_state
from rimsmith.chats.schemas import ChatReference, MessageSend, ReadEvent, ReadRequest, TypingEvent
from rimsmith.realtime.dispatcher import FrameHandler
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import build_frame


async def handle_message_send(context: Context, data: MessageSend) -> None:
    await send_message(context, data)


async def handle_typing(context: Context, data: ChatReference) -> None:
    user = context.caller.user
    members = await list_members(context.session, await get_chat(context, data.chat_id))
    other_ids = [member.id for member in members if member.id != user.id]
    event = TypingEvent(chat_id=data.chat_id, user_id=user.id, user_name=user.name)
    publish_frame(context.runtime, context.session, other_ids, build_frame("typing", event))


async def handle_read(context: Context, data: ReadRequest) -> None:
    chat = await lock_chat(context, data.chat_id)
    sequence = min(data.sequence, chat.last_sequence)
    if not await advance_read_state(context, chat, sequence):
        return
    # The reader is included, so that their other devices clear the badge.
    member_ids = [member.id for member in await list_members(context.session, chat)]
    event = ReadEvent(chat_id=chat.id, user_id=context.caller.user.id, sequence=sequence)
    publish_frame(context.runtime, context.session, member_ids, build_frame("read", event))


CHAT_FRAME_HANDLERS: dict[str, FrameHandler[Any]] = {
    "message.send": FrameHandler(CHAT_GRANT, MessageSend, handle_message_send),
    "typing": FrameHandler(CHAT_GRANT, ChatReference, handle_typing),
    "read": FrameHandler(CHAT_GRANT, ReadRequest, handle_read),
}
