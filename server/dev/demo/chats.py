"""Conversations in order, branch, team and client chats. The latest messages stay unread."""

from functools import partial
from io import BytesIO
from typing import NamedTuple

from fastapi import UploadFile
from sqlalchemy import select

from dev.demo.company import AIRPORT_ROAD, RIVERSIDE
from dev.demo.members import ANNA, IVAN, LENA, MARTA, MAX, OWNER, TOM, DemoMember
from dev.demo.photos import render_after_photo
from dev.demo.state import DemoState
from rimsmith.chats.attachments import upload_attachment
from rimsmith.chats.custom_chats import open_custom_chat
from rimsmith.chats.membership import list_members
from rimsmith.chats.messages import send_message
from rimsmith.chats.models import Chat, ChatKind, MessageKind
from rimsmith.chats.read_states import advance_read_state
from rimsmith.chats.schemas import AttachmentUpload, MessageSend, TeamChatRequest
from rimsmith.core.models import generate_id

UNREAD_HOURS = 0.75
CUSTOM_CHAT_NAME = "Paint booth"


class MessagePlan(NamedTuple):
    hours_ago: float
    sender: DemoMember
    # None sends a photo of the order's refinished wheel.
    text: str | None


# The key is a branch, the custom chat, Marta for her client chat, or the client of an open order.
CONVERSATIONS = {
    "Daniel Kim": (
        MessagePlan(0.95, ANNA, "Did the front left come out straight?"),
        MessagePlan(0.82, TOM, "Yes, runout is under 0.3 mm now."),
        MessagePlan(0.64, TOM, None),
        MessagePlan(0.63, TOM, "First coat is on."),
        MessagePlan(0.6, ANNA, "Looks great. I'll tell Daniel."),
    ),
    "Priya Shah": (
        MessagePlan(5, ANNA, "Priya is asking for a date. How is the second wheel?"),
        MessagePlan(4.7, IVAN, "Still losing pressure. I'm grinding it back to weld it again."),
    ),
    RIVERSIDE: (
        MessagePlan(11, OWNER, "The compressor is serviced on Thursday. No blasting before 11."),
        MessagePlan(10.8, TOM, "Got it. I'll do the straightening jobs first."),
        MessagePlan(0.4, MAX, "The courier is here. Can someone help unload?"),
        MessagePlan(0.38, IVAN, "On my way."),
    ),
    AIRPORT_ROAD: (
        MessagePlan(7, LENA, "Ivan, could you bring a box of valve stems from Riverside?"),
        MessagePlan(6.9, IVAN, "Already in the van."),
    ),
    CUSTOM_CHAT_NAME: (
        MessagePlan(13, TOM, "We're down to the last box of gloss black."),
        MessagePlan(12.5, ANNA, "Ordered 20 kg, and more primer too."),
    ),
    MARTA.name: (
        MessagePlan(3, ANNA, "Hi Marta, your wheels are ready. The bronze came out beautifully."),
        MessagePlan(0.2, MARTA, "Thank you! Can I pick them up just before you close?"),
    ),
}


async def seed_chats(state: DemoState) -> None:
    member_ids = [state.callers[member.name].user.id for member in (OWNER, TOM, IVAN)]
    request = TeamChatRequest(kind=ChatKind.TEAM, name=CUSTOM_CHAT_NAME, member_ids=member_ids)
    await open_custom_chat(state.build_context(ANNA.name), request)
    for chat_key, plans in CONVERSATIONS.items():
        for plan in plans:
            state.timeline.schedule_step(
                plan.hours_ago, partial(add_message, state, chat_key, plan)
            )


async def get_demo_chat(state: DemoState, chat_key: str) -> Chat:
    if chat_key in state.branch_ids:
        chats = select(Chat).filter_by(kind=ChatKind.TEAM, branch_id=state.branch_ids[chat_key])
    elif chat_key == CUSTOM_CHAT_NAME:
        chats = select(Chat).filter_by(name=chat_key)
    elif chat_key == MARTA.name:
        chats = select(Chat).filter_by(client_id=state.client_ids[chat_key])
    else:
        chats = select(Chat).filter_by(order_id=state.orders[chat_key].id)
    return (await state.session.scalars(chats)).one()


async def add_message(state: DemoState, chat_key: str, plan: MessagePlan) -> None:
    chat = await get_demo_chat(state, chat_key)
    context = state.build_context(plan.sender.name)
    request = MessageSend(id=generate_id(), chat_id=chat.id, kind=MessageKind.TEXT, text=plan.text)
    if plan.text is None:
        file = UploadFile(BytesIO(render_after_photo(chat_key).content))
        upload = AttachmentUpload(kind=MessageKind.PHOTO, file=file)
        await upload_attachment(context, chat.id, upload)
        request.kind, request.attachment_id = upload.kind, upload.id
    await send_message(context, request)

    if plan.hours_ago > UNREAD_HOURS:
        for member in await list_members(state.session, chat):
            await advance_read_state(state.build_context(member.name), chat, chat.last_sequence)
