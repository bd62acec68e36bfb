"""Chat lists and details, as one caller sees them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, Subquery, and_, select, union_all

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role, Section
from rimsmith.branches.models import Branch
from rimsmith.chats.history import load_last_messages
from rimsmith.chats.membership import Member, list_members, list_scope_conditions, load_members
from rimsmith.chats.models import Chat, ChatKind, ReadState
from rimsmith.chats.read_states import load_read_states
from rimsmith.chats.schemas import (
    ChatMember,
    ChatQuery,
    ChatResponse,
    ChatSummary,
)
from rimsmith.clients.models import Client
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, fetch_page, limit_to_page
from rimsmith.orders.models import Order
from rimsmith.orders.queries import build_summary, select_summaries
from rimsmith.orders.schemas import OrderSummary
from rimsmith.orders.scope import select_orders

SORT_COLUMNS = (Chat.last_activity_at, Chat.id)
# Every chat list runs this statement, so it is built once.
ORDER_CLIENT_NAME = select(Client.name).where(Client.id == Order.client_id).correlate(Order)
DETAILS = (
    select(
        *Chat.__table__.columns,
        Order.number.label("order_number"),
        ORDER_CLIENT_NAME.label("order_client_name"),
        Client.name.label("client_name"),
        Branch.name.label("branch_name"),
    )
    .select_from(Chat)
    .outerjoin(Order, Order.id == Chat.order_id)
    .outerjoin(Client, Client.id == Chat.client_id)
    .outerjoin(Branch, Branch.id == Chat.branch_id)
)


async def list_chats(context: Context, query: ChatQuery) -> Page[ChatSummary]:
    candidates = select_page_candidates(context.caller, query)
    statement = select_details(context.caller).join(candidates, candidates.c.id == Chat.id)
    page = await fetch_page(context.session, statement, query, SORT_COLUMNS)
    members = await load_members(context.session, context.caller.company, page.rows)
    items = await build_summaries(context, page.rows, members)
    return Page(items=items, next_cursor=page.next_cursor)


def select_page_candidates(caller: Caller, query: ChatQuery) -> Subquery:
    """Select one page of ids per scope condition; an OR of them would sort every chat."""
    filters = query.model_dump(include={"kind", "order_id", "client_id"}, exclude_none=True)
    chat_ids = select(Chat.id).filter_by(**filters)
    includes_empty_chats = query.order_id or query.client_id or caller.role == Role.CLIENT
    if not includes_empty_chats:
        chat_ids = chat_ids.where(Chat.last_activity_at.is_not(None))
    pages = [
        limit_to_page(chat_ids.where(condition), query, SORT_COLUMNS).subquery().select()
        for condition in list_scope_conditions(caller)
    ]
    return union_all(*pages).subquery()


def select_details(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_own_state = and_(ReadState.chat_id == Chat.id, ReadState.user_id == caller.user.id)
    return DETAILS.outerjoin(ReadState, is_own_state).add_columns(ReadState.unread_count)


def build_title(caller: Caller, chat: Row[*tuple[Any, ...]], members: list[Member]) -> str:
    if caller.role == Role.CLIENT:
        return caller.company.name
    if chat.kind == ChatKind.ORDER:
        return f"Order #{chat.order_number}"
    name: str | None = chat.client_name or chat.branch_name or chat.name
    if name:
        return name
    other_names = ", ".join(user.name for user in members if user.id != caller.user.id)
    return other_names or "Only you"


async def build_summaries(
    context: Context,
    chats: Sequence[Row[*tuple[Any, ...]]],
    members_by_chat_id: dict[str, list[Member]],
) -> list[ChatSummary]:
    caller = context.caller
    last_messages = await load_last_messages(context, chats)
    can_read_orders = Section.ORDERS in caller.sections
    return [
        ChatSummary(
            id=chat.id,
            kind=chat.kind,
            title=build_title(caller, chat, members_by_chat_id[chat.id]),
            subtitle=chat.order_client_name if can_read_orders else None,
            order_id=chat.order_id,
            client_id=chat.client_id,
            branch_id=chat.branch_id,
            member_ids=[user.id for user in members_by_chat_id[chat.id]],
            last_message=last_messages.get(chat.id),
            last_sequence=chat.last_sequence,
            unread_count=chat.unread_count or 0,
        )
        for chat in chats
    ]


async def build_chat_response(context: Context, chat: Chat) -> ChatResponse:
    users = await list_members(context.session, chat)
    row = await get_row(context.session, select_details(context.caller), Chat, chat.id)
    [summary] = await build_summaries(context, [row], {chat.id: users})
    states = await load_read_states(context.session, chat, [user.id for user in users])
    members = [
        ChatMember(
            id=user.id,
            name=user.name,
            role=user.role,
            last_read_sequence=states[user.id].last_read_sequence,
        )
        for user in users
    ]
    order = await find_order(context, chat)
    return ChatResponse(**dict(summary), name=chat.name, members=members, order=order)


async def find_order(context: Context, chat: Chat) -> OrderSummary | None:
    if chat.order_id is None or Section.ORDERS not in context.caller.sections:
        return None
    orders = select_summaries(select_orders(context.caller))
    return build_summary(context, await get_row(context.session, orders, Order, chat.order_id))
