"""Appends messages to chats and delivers them."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.context import Caller, Context
from rimsmith.chats.attachments import select_own_attachments
from rimsmith.chats.history import get_message_response
from rimsmith.chats.membership import list_members, lock_chat
from rimsmith.chats.models import Chat, Message, MessageKind
from rimsmith.chats.pushes import enqueue_message_pushes
from rimsmith.chats.read_states import advance_read_state, increment_unread_counts
from rimsmith.chats.schemas import CallSummary, MessageSend
from rimsmith.companies.models import Company
from rimsmith.core.database import get_by_id, insert_entity
from rimsmith.core.errors import DuplicateRecordError, InvalidInputError
from rimsmith.core.locks import lock_rows
from rimsmith.core.runtime import Runtime
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import build_frame
from rimsmith.users.models import User


async def send_message(context: Context, request: MessageSend) -> None:
    sender_id = context.caller.user.id
    chat = await lock_chat(context, request.chat_id)
    stored_message = await context.session.get(Message, request.id)
    if stored_message:
        if (stored_message.chat_id, stored_message.sender_id) != (chat.id, sender_id):
            raise DuplicateRecordError(f"id={request.id} belongs to another message")
        await publish_message(context, stored_message, [sender_id])
        return

    await check_content(context, chat, request)
    message = Message(**request.model_dump())
    await append_message(context, chat, message)
    await advance_read_state(context, chat, message.sequence)


async def check_content(context: Context, chat: Chat, request: MessageSend) -> None:
    if request.attachment_id:
        attachments = select_own_attachments(context.caller, chat).filter_by(kind=request.kind)
        await get_by_id(context.session, attachments, request.attachment_id)
    elif request.kind != MessageKind.TEXT:
        raise InvalidInputError(
            f"kind={request.kind} requires attachmentId", fields={"attachmentId": "missing"}
        )
    elif not request.text:
        raise InvalidInputError("text must not be blank", fields={"text": "missing"})


async def append_call_message(
    runtime: Runtime,
    session: AsyncSession,
    chat_id: str,
    caller_id: str,
    call: CallSummary,
    missed_user_ids: Collection[str] = (),
) -> None:
    """Record an ended call. Only missed_user_ids get it as unread, and as a push.

    It takes no Context, because a call also ends by timeout or after its caller has lost access.
    """
    chat = await get_by_id(session, lock_rows(select(Chat)), chat_id)
    user = await session.get_one(User, caller_id)
    company = await session.get_one(Company, chat.company_id)
    context = Context(runtime, session, Caller(user, company, None), runtime.clock.get_time())
    message = Message(chat_id=chat.id, kind=MessageKind.CALL, call=call.model_dump(mode="json"))
    await append_message(context, chat, message, missed_user_ids)


async def append_message(
    context: Context, chat: Chat, message: Message, notified_ids: Collection[str] | None = None
) -> None:
    """Store message in the locked chat. It is unread for notified_ids, by default everyone else."""
    chat.last_sequence += 1
    chat.last_activity_at = max(context.now, chat.last_activity_at or context.now)
    message.sequence = chat.last_sequence
    message.sender_id = context.caller.user.id
    message.at = chat.last_activity_at
    await insert_entity(context.session, message)

    members = await list_members(context.session, chat)
    recipients = [user for user in members if user.id != message.sender_id]
    if notified_ids is not None:
        recipients = [user for user in recipients if user.id in notified_ids]
    await increment_unread_counts(context.session, chat, [user.id for user in recipients])
    await enqueue_message_pushes(context, chat, message, recipients)
    await publish_message(context, message, [user.id for user in members])


async def publish_message(context: Context, message: Message, user_ids: list[str]) -> None:
    frame = build_frame("message.new", await get_message_response(context, message))
    publish_frame(context.runtime, context.session, user_ids, frame)
