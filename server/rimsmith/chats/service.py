"""Opens chats, and starts custom team chats."""

from sqlalchemy import Select, func, select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.chats.lifecycle import publish_chat_change
from rimsmith.chats.membership import select_chats, select_contacts
from rimsmith.chats.models import Chat, ChatKind, CustomChatMember
from rimsmith.chats.schemas import ChatContact, ChatRequest, OrderChatRequest, TeamChatRequest
from rimsmith.core.database import find_by_id, insert_entity
from rimsmith.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.users.models import User


async def open_chat(context: Context, request: ChatRequest) -> Chat:
    if isinstance(request, TeamChatRequest):
        return await open_custom_chat(context, request)
    if isinstance(request, OrderChatRequest):
        return await get_record_chat(context, order_id=request.order_id)

    client_id = request.client_id or context.caller.client_id
    if client_id is None:
        raise InvalidInputError("clientId is required for staff", fields={"clientId": "missing"})
    return await get_record_chat(context, client_id=client_id)


async def get_record_chat(context: Context, **filters: str) -> Chat:
    chat = await context.session.scalar(select_chats(context.caller).filter_by(**filters))
    if chat is None:
        raise NotFoundError(f"Chat with filters={filters} was not found")
    return chat


async def open_custom_chat(context: Context, request: TeamChatRequest) -> Chat:
    caller, session = context.caller, context.session
    if caller.role == Role.CLIENT:
        raise ForbiddenError(f"role={caller.role} cannot start a team chat")
    await acquire_lock(session, caller.company.id)
    stored_chat = await find_by_id(session, select_chats(caller), request.id)
    if stored_chat:
        return stored_chat

    await check_contacts(context, set(request.member_ids) - {caller.user.id})
    member_ids = {caller.user.id, *request.member_ids}
    if not request.name:
        stored_chat = await session.scalar(select_unnamed_chats(member_ids))
    return stored_chat or await create_custom_chat(context, request, member_ids)


async def check_contacts(context: Context, user_ids: set[str]) -> None:
    if not user_ids:
        raise InvalidInputError("memberIds names no colleague", fields={"memberIds": "too_short"})
    contacts = select_contacts(context.caller).with_only_columns(User.id)
    unknown_ids = user_ids.difference(await context.session.scalars(contacts))
    if unknown_ids:
        raise NotFoundError(f"contacts with ids={sorted(unknown_ids)} were not found")


def select_unnamed_chats(member_ids: set[str]) -> Select[Chat]:
    """Select the custom chats that have no name and exactly member_ids."""
    is_listed = CustomChatMember.user_id.in_(member_ids)
    shared_chat_ids = (
        select(CustomChatMember.chat_id)
        .where(is_listed)
        .group_by(CustomChatMember.chat_id)
        .having(func.count() == len(member_ids))
    )
    other_members = select(CustomChatMember).where(CustomChatMember.chat_id == Chat.id, ~is_listed)
    return select(Chat).where(
        Chat.id.in_(shared_chat_ids), Chat.name.is_(None), ~other_members.exists()
    )


async def create_custom_chat(
    context: Context, request: TeamChatRequest, member_ids: set[str]
) -> Chat:
    chat = Chat(
        id=request.id,
        company_id=context.caller.company.id,
        kind=ChatKind.TEAM,
        name=request.name or None,
        last_activity_at=context.now,
    )
    await insert_entity(context.session, chat)
    context.session.add_all(
        CustomChatMember(chat_id=chat.id, user_id=user_id) for user_id in member_ids
    )
    publish_chat_change(context, member_ids)
    return chat


async def list_contacts(context: Context, query: PageQuery) -> Page[ChatContact]:
    contacts = select_contacts(context.caller).with_only_columns(User.id, User.name, User.role)
    sort_columns = (User.name, User.id)
    page = await fetch_page(context.session, contacts, query, sort_columns, descending=False)
    return page.map_rows(ChatContact.model_validate)
