"""Calls, as each user sees them."""

from collections.abc import Sequence

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.calls.models import ONGOING_STATUSES, Call
from rimsmith.calls.schemas import CallParticipant, CallQuery, CallResponse
from rimsmith.chats.membership import select_chats
from rimsmith.chats.models import Chat
from rimsmith.chats.pushes import load_staff_title
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.users.models import User


def select_calls(caller: Caller) -> Select[Call]:
    is_chat_member = select_chats(caller).where(Chat.id == Call.chat_id).exists()
    return select(Call).where(Call.company_id == caller.company.id, is_chat_member)


async def list_ongoing_calls(context: Context, query: CallQuery) -> Page[CallResponse]:
    statement = select_calls(context.caller).where(Call.status.in_(ONGOING_STATUSES))
    if query.chat_id:
        statement = statement.where(Call.chat_id == query.chat_id)
    page = await fetch_page(context.session, statement, query, (Call.id,))
    calls = [call for call in page.rows if not call.excludes_user(context.caller.user.id)]
    items = [await build_own_response(context, call) for call in calls]
    return Page(items=items, next_cursor=page.next_cursor)


async def build_own_response(context: Context, call: Call) -> CallResponse:
    user = context.caller.user
    return (await build_responses(context, call, [user]))[user.id]


async def build_responses(
    context: Context, call: Call, viewers: Sequence[User]
) -> dict[str, CallResponse]:
    """Map the id of each viewer to the call as they see it."""
    chat = await context.session.get_one(Chat, call.chat_id)
    has_title = chat.client_id or chat.branch_id or chat.name
    chat_title = await load_staff_title(context, chat) if has_title else None
    return {viewer.id: build_response(context, call, viewer, chat_title) for viewer in viewers}


def build_response(
    context: Context, call: Call, viewer: User, chat_title: str | None
) -> CallResponse:
    participants = {
        item.user_id: CallParticipant(user_id=item.user_id, name=item.user.name, state=item.state)
        for item in sorted(call.participants, key=lambda item: (item.user.name, item.user_id))
    }
    title, subtitle = build_titles(context, call, viewer, chat_title)
    response = CallResponse(
        id=call.id,
        chat_id=call.chat_id,
        title=title,
        subtitle=subtitle,
        is_video=call.is_video,
        caller_id=call.caller_id,
        caller_name=participants[call.caller_id].name,
        status=call.status,
        end_reason=call.outcome,
        answered_at=call.answered_at,
        participants=list(participants.values()),
    )
    if call.excludes_user(viewer.id):
        response.mark_answered_elsewhere()
    return response


def build_titles(
    context: Context, call: Call, viewer: User, chat_title: str | None
) -> tuple[str, str | None]:
    """Return the title and subtitle. chat_title is None for an unnamed team chat."""
    others = [participant for participant in call.participants if participant.user_id != viewer.id]
    if viewer.role == Role.CLIENT:
        employee_name = next((other.user.name for other in others if other.connection_id), None)
        return context.caller.company.name, employee_name
    if chat_title and (call.is_client_call or len(others) > 1):
        return chat_title, None
    return ", ".join(sorted(other.user.name for other in others)), chat_title
