"""Team chats whose members are picked by staff. Every member may change a named one."""

from sqlalchemy import Select, delete, func, select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.chats.lifecycle import publish_chat_change
from rimsmith.chats.membership import (
    load_custom_member_ids,
    lock_chat,
    select_chats,
    select_contacts,
)
from rimsmith.chats.models import Chat, ChatKind, CustomChatMember
from rimsmith.chats.read_states import advance_read_state
from rimsmith.chats.schemas import ChatContact, TeamChatRequest
from rimsmith.core.database import find_by_id, insert_entity
from rimsmith.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.users.models import User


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
    insert_members(context, chat, member_ids)
    publish_chat_change(context, member_ids)
    return chat


def insert_members(context: Context, chat: Chat, user_ids: set[str]) -> None:
    context.session.add_all(
        CustomChatMember(chat_id=chat.id, user_id=user_id) for user_id in user_ids
    )


async def lock_custom_chat(context: Context, chat_id: str) -> tuple[Chat, set[str]]:
    """Return the locked chat and the ids of its stored members."""
    chat = await lock_chat(context, chat_id)
    # An unnamed chat is private to its members, and an added member would read its history.
    if chat.kind != ChatKind.TEAM or chat.branch_id or chat.name is None:
        raise ForbiddenError(f"chat_id={chat.id} is not a named custom team chat")
    return chat, (await load_custom_member_ids(context.session, [chat]))[chat.id]


async def rename_chat(context: Context, chat_id: str, name: str | None) -> Chat:
    chat, member_ids = await lock_custom_chat(context, chat_id)
    chat.name = name or None
    publish_chat_change(context, member_ids)
    return chat


async def add_members(context: Context, chat_id: str, user_ids: set[str]) -> Chat:
    chat, member_ids = await lock_custom_chat(context, chat_id)
    await check_contacts(context, user_ids - {context.caller.user.id})
    insert_members(context, chat, user_ids - member_ids)
    publish_chat_change(context, member_ids | user_ids)
    return chat


async def leave_chat(context: Context, chat_id: str) -> None:
    chat, member_ids = await lock_custom_chat(context, chat_id)
    # Clears the unread count and withdraws the queued pushes.
    await advance_read_state(context, chat, chat.last_sequence)
    await context.session.execute(
        delete(CustomChatMember).filter_by(chat_id=chat.id, user_id=context.caller.user.id)
    )
    publish_chat_change(context, member_ids)


async def list_contacts(context: Context, query: PageQuery) -> Page[ChatContact]:
    contacts = select_contacts(context.caller).with_only_columns(User.id, User.name, User.role)
    sort_columns = (User.name, User.id)
    page = await fetch_page(context.session, contacts, query, sort_columns, descending=False)
    return page.map_rows(ChatContact.model_validate)
