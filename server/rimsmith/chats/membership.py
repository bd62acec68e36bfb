"""Who is in a chat, derived from current roles, sections, branches and assignments.

list_scope_conditions finds a user's chats, and is_employee_member is its inverse.
"""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, Select, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rimsmith.access.audiences import list_permitted_roles
from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import MANAGER_ROLES, STAFF_ROLES, Role, Section
from rimsmith.chats.models import Chat, ChatKind, CustomChatMember
from rimsmith.clients.models import Client
from rimsmith.companies.models import Company
from rimsmith.core.database import get_by_id
from rimsmith.core.locks import lock_rows
from rimsmith.users.models import User
from rimsmith.users.service import select_employees


def list_scope_conditions(caller: Caller) -> list[ColumnElement[bool]]:
    """Return disjoint conditions that cover the caller's chats. Each is one index range."""
    if Section.CHATS not in caller.sections:
        return [false()]
    if caller.role == Role.CLIENT:
        return [and_(Chat.kind == ChatKind.CLIENT, Chat.client_id == caller.client_id)]

    user = caller.user
    is_in_company = Chat.company_id == caller.company.id
    is_order_chat, is_team_chat = Chat.kind == ChatKind.ORDER, Chat.kind == ChatKind.TEAM
    custom_chat_ids = select(CustomChatMember.chat_id).filter_by(user_id=user.id)
    conditions: list[ColumnElement[bool]] = [Chat.id.in_(custom_chat_ids)]
    if caller.is_manager:
        conditions.append(and_(is_in_company, Chat.kind == ChatKind.CLIENT))
    if caller.role == Role.OWNER:
        conditions.append(and_(is_in_company, is_order_chat))
        conditions.append(and_(is_in_company, is_team_chat, Chat.branch_id.is_not(None)))
        return conditions

    is_own_order = is_order_chat if caller.is_manager else Chat.technician_id == user.id
    for branch_id in user.branch_ids:
        conditions.append(and_(Chat.branch_id == branch_id, is_own_order))
        conditions.append(and_(Chat.branch_id == branch_id, is_team_chat))
    return conditions


def is_employee_member(
    chat: Chat, employee: User, custom_memberships: Collection[tuple[str, str]]
) -> bool:
    is_manager = employee.role in MANAGER_ROLES
    if chat.kind == ChatKind.CLIENT:
        return is_manager
    if chat.branch_id is None:
        return (chat.id, employee.id) in custom_memberships
    if not employee.works_at_branch(chat.branch_id):
        return False
    return chat.kind == ChatKind.TEAM or is_manager or employee.id == chat.technician_id


def select_chats(caller: Caller) -> Select[Chat]:
    return select(Chat).where(or_(*list_scope_conditions(caller)))


async def get_chat(context: Context, chat_id: str) -> Chat:
    return await get_by_id(context.session, select_chats(context.caller), chat_id)


async def lock_chat(context: Context, chat_id: str) -> Chat:
    """Lock the chat, which guards its sequence and read states."""
    return await get_by_id(context.session, lock_rows(select_chats(context.caller)), chat_id)


def build_chat_access_condition(company: Company) -> ColumnElement[bool]:
    roles = list_permitted_roles(company, [Section.CHATS])
    return and_(User.company_id == company.id, User.active, User.role.in_(roles))


def select_contacts(caller: Caller) -> Select[User]:
    """Select the colleagues whom the caller may pick for a custom team chat."""
    return select_employees(caller).where(
        build_chat_access_condition(caller.company), User.id != caller.user.id
    )


async def list_members(session: AsyncSession, chat: Chat) -> list[User]:
    company = await session.get_one(Company, chat.company_id)
    return (await load_members(session, company, [chat]))[chat.id]


async def load_members(
    session: AsyncSession, company: Company, chats: Sequence[Chat]
) -> dict[str, list[User]]:
    """Map the id of each chat to its members, in at most three queries."""
    users = (
        select(User)
        .where(build_chat_access_condition(company))
        .options(joinedload(User.branch_links))
        .order_by(User.name, User.id)
    )
    employees = (await session.scalars(users.where(User.role.in_(STAFF_ROLES)))).unique().all()
    custom_memberships = await load_custom_memberships(session, chats)
    members_by_chat_id = {
        chat.id: [user for user in employees if is_employee_member(chat, user, custom_memberships)]
        for chat in chats
    }

    chat_ids_by_client_id = {chat.client_id: chat.id for chat in chats if chat.client_id}
    if chat_ids_by_client_id:
        clients = users.add_columns(Client.id).join(Client, Client.user_id == User.id)
        rows = await session.execute(clients.where(Client.id.in_(chat_ids_by_client_id)))
        for user, client_id in rows.unique():
            members_by_chat_id[chat_ids_by_client_id[client_id]].append(user)
    return members_by_chat_id


async def load_custom_memberships(
    session: AsyncSession, chats: Sequence[Chat]
) -> set[tuple[str, str]]:
    """Return the (chat_id, user_id) pairs of the custom team chats among chats."""
    chat_ids = [chat.id for chat in chats if chat.kind == ChatKind.TEAM and not chat.branch_id]
    if not chat_ids:
        return set()
    statement = select(CustomChatMember).where(CustomChatMember.chat_id.in_(chat_ids))
    return {(member.chat_id, member.user_id) for member in await session.scalars(statement)}
