"""The pushes that announce a message."""

from collections.abc import Collection
from datetime import timedelta

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.adapters.push_gateway import PushMessage
from rimsmith.branches.models import Branch
from rimsmith.chats.membership import Member
from rimsmith.chats.models import Chat, Message, MessageKind
from rimsmith.clients.models import Client
from rimsmith.orders.models import Order
from rimsmith.push.service import PushTopic, enqueue_push

# A member who has the thread open reads the message within this time, which withdraws the push.
PUSH_DELAY = timedelta(seconds=3)
# APNs and FCM refuse payloads above 4 KB.
MAX_PREVIEW_LENGTH = 200
KIND_LABELS = {
    MessageKind.PHOTO: "Photo",
    MessageKind.VIDEO: "Video",
    MessageKind.VOICE: "Voice message",
    MessageKind.CALL: "Missed call",
}


async def enqueue_message_pushes(
    context: Context, chat: Chat, message: Message, recipients: Collection[Member]
) -> None:
    client_user_ids = [user.id for user in recipients if user.role == Role.CLIENT]
    employee_ids = [user.id for user in recipients if user.role != Role.CLIENT]
    if client_user_ids:
        await enqueue_preview(context, client_user_ids, context.caller.company.name, message)
    if employee_ids:
        title = await load_staff_title(context, chat)
        await enqueue_preview(context, employee_ids, title, message)


async def load_staff_title(context: Context, chat: Chat) -> str:
    session = context.session
    if chat.order_id:
        return f"Order #{(await session.get_one(Order, chat.order_id)).number}"
    if chat.client_id:
        return (await session.get_one(Client, chat.client_id)).name
    if chat.branch_id:
        return (await session.get_one(Branch, chat.branch_id)).name
    return chat.name or context.caller.user.name


async def enqueue_preview(
    context: Context, user_ids: list[str], title: str, message: Message
) -> None:
    preview = message.text or KIND_LABELS[message.kind]
    if len(preview) > MAX_PREVIEW_LENGTH:
        preview = f"{preview[:MAX_PREVIEW_LENGTH]}…"
    sender_name = context.caller.user.name
    body = preview if title == sender_name else f"{sender_name}: {preview}"
    push = PushMessage(title, body, {"recordType": "chat", "recordId": message.chat_id})
    topic = PushTopic(message.chat_id, message.sequence)
    await enqueue_push(context, user_ids, push, delay=PUSH_DELAY, topic=topic)
