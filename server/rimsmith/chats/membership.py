"""Who is in a chat, derived from current roles, sections, branches and assignments.

list_scope_conditions finds a user's chats, and resolve_employee_ids is its inverse.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, Select, and_, bindparam, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.audiences import list_permitted_roles
from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import MANAGER_ROLES, STAFF_ROLES, Role, Section
from rimsmith.chats.models import Chat, ChatKind, CustomChatMember
from rimsmith.clients.models import Client
from rimsmith.companies.models import Company
from rimsmith.core.database import get_by_id
from rimsmith.core.locks import lock_rows
from rimsmith.users.models import User, UserBranch
from rimsmith.users.service import select_employees

# Every chat list and message runs these statements, so they are built once.
PERMITTED_USERS = (
    select(User.id, User.name, User.role)
    .where(
        User.company_id == bindparam("company_id"), User.active, User.role.in_(bindparam("roles"))
    )
    .order_by(User.name, User.id)
)
EMPLOYEES = (
    PERMITTED_USERS.add_columns(UserBranch.branch_id)
    .outerjoin(UserBranch, UserBranch.user_id == User.id)
    .where(User.role.in_(STAFF_ROLES))
)
LISTED_CLIENTS = (
    PERMITTED_USERS.add_columns(Client.id)
    .join(Client, Client.user_id == User.id)
    .where(Client.id.in_(bindparam("client_ids")))
)
CUSTOM_MEMBERS = select(CustomChatMember.chat_id, CustomChatMember.user_id).where(
    CustomChatMember.chat_id.in_(bindparam("chat_ids"))
)


class Member(NamedTuple):
    id: str
    name: str
    role: Role
    # Empty for owners and clients, who are not tied to branches.
    branch_ids: set[str]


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


def resolve_employee_ids(
    chats: Sequence[Chat], employees: Collection[Member], custom_member_ids: dict[str, set[str]]
) -> dict[str, set[str]]:
    """Map the id of each chat to the ids of the employees who are in it."""
    manager_ids = {user.id for user in employees if user.role in MANAGER_ROLES}
    ids_by_branch_id = {
        branch_id: {
            user.id for user in employees if branch_id in user.branch_ids or user.role == Role.OWNER
        }
        for branch_id in {chat.branch_id for chat in chats if chat.branch_id}
    }

    def get_member_ids(chat: Chat) -> set[str]:
        if chat.kind == ChatKind.CLIENT:
            return manager_ids
        if chat.branch_id is None:
            return custom_member_ids.get(chat.id, set())
        if chat.kind == ChatKind.TEAM:
            return ids_by_branch_id[chat.branch_id]
        return ids_by_branch_id[chat.branch_id] & {*manager_ids, chat.technician_id}

    return {chat.id: get_member_ids(chat) for chat in chats}


def select_chats(caller: Caller) -> Select[Chat]:
    return select(Chat).where(or_(*list_scope_conditions(caller)))


async def get_chat(context: Context, chat_id: str) -> Chat:
    return await get_by_id(context.session, select_chats(context.caller), chat_id)


async def lock_chat(context: Context, chat_id: str) -> Chat:
    """Lock the chat, which guards its sequence and read states."""
    return await get_by_id(context.session, lock_rows(select_chats(context.caller)), chat_id)


def select_contacts(caller: Caller) -> Select[User]:
    """Select the colleagues whom the caller may pick for a custom team chat."""
    roles = list_permitted_roles(caller.company, [Section.CHATS])
    return select_employees(caller).where(
        User.active, User.role.in_(roles), User.id != caller.user.id
    )


async def list_members(session: AsyncSession, chat: Chat) -> list[Member]:
    company = await session.get_one(Company, chat.company_id)
    return (await load_members(session, company, [chat]))[chat.id]


async def load_members(
    session: AsyncSession, company: Company, chats: Sequence[Chat]
) -> dict[str, list[Member]]:
    """Map the id of each chat to its members, in at most three queries."""
    parameters = {"company_id": company.id, "roles": list_permitted_roles(company, [Section.CHATS])}
    employees: dict[str, Member] = {}
    for user_id, name, role, branch_id in await session.execute(EMPLOYEES, parameters):
        employee = employees.setdefault(user_id, Member(user_id, name, role, set()))
        if branch_id:
            employee.branch_ids.add(branch_id)

    custom_member_ids = await load_custom_member_ids(session, chats)
    ids_by_chat_id = resolve_employee_ids(chats, employees.values(), custom_member_ids)
    members_by_chat_id = {
        chat_id: [user for user_id, user in employees.items() if user_id in member_ids]
        for chat_id, member_ids in ids_by_chat_id.items()
    }

    chat_ids_by_client_id = {chat.client_id: chat.id for chat in chats if chat.client_id}
    if client_ids := list(chat_ids_by_client_id):
        rows = await session.execute(LISTED_CLIENTS, {**parameters, "client_ids": client_ids})
        for user_id, name, role, client_id in rows:
            member = Member(user_id, name, role, set())
            members_by_chat_id[chat_ids_by_client_id[client_id]].append(member)
    return members_by_chat_id


async def load_custom_member_ids(
    session: AsyncSession, chats: Sequence[Chat]
) -> dict[str, set[str]]:
    """Map the id of each custom team chat among chats to the ids of its stored members."""
    member_ids: dict[str, set[str]] = defaultdict(set)
    chat_ids = [chat.id for chat in chats if chat.kind == ChatKind.TEAM and not chat.branch_id]
    if chat_ids:
        for chat_id, user_id in await session.execute(CUSTOM_MEMBERS, {"chat_ids": chat_ids}):
            member_ids[chat_id].add(user_id)
    return member_ids
