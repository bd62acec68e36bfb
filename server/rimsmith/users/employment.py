"""Changes to an employee's role, branches, pay and status."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.branches.service import check_branches
from rimsmith.chats.read_states import reset_former_unread_counts
from rimsmith.core.database import has_rows
from rimsmith.core.errors import RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.realtime.changes import build_team_audiences, publish_employee_change
from rimsmith.realtime.publishing import close_sockets
from rimsmith.users.models import User
from rimsmith.users.pay_terms import record_pay_terms
from rimsmith.users.schemas import UserUpdate
from rimsmith.users.service import get_employee


class LastOwnerError(RuleViolationError):
    code = "last_owner"


class AccountDeletedError(RuleViolationError):
    code = "account_deleted"


def build_last_owner_condition() -> ColumnElement[bool]:
    colleague = aliased(User)
    has_other_owner = exists().where(
        colleague.company_id == User.company_id,
        colleague.role == Role.OWNER,
        colleague.active,
        colleague.id != User.id,
    )
    return and_(User.role == Role.OWNER, User.active, ~has_other_owner)


async def is_last_owner(session: AsyncSession, user: User) -> bool:
    return await has_rows(
        session, select(User).where(User.id == user.id, build_last_owner_condition())
    )


async def update_employee(context: Context, user_id: str, request: UserUpdate) -> User:
    await acquire_lock(context.session, context.caller.company.id)
    user = await get_employee(context, user_id)
    # The caller's own row was read before the lock.
    await context.session.refresh(user)

    if request.active and user.account_id is None:
        raise AccountDeletedError(f"user_id={user.id} has no account and cannot be activated")

    role = request.role or user.role
    loses_ownership = role != Role.OWNER or request.active is False
    if loses_ownership and await is_last_owner(context.session, user):
        raise LastOwnerError(f"user_id={user.id} is the company's last active owner")

    former_audiences = build_team_audiences(user)
    if role == Role.OWNER:
        user.assign_branches([])
    else:
        branch_ids = user.branch_ids if request.branch_ids is None else request.branch_ids
        await check_branches(context, branch_ids)
        user.assign_branches(branch_ids)

    was_active = user.active
    user.apply_changes(request.get_changes("branch_ids"))
    await record_pay_terms(context.session, user, context.now, was_active=was_active)
    await reset_former_unread_counts(context.session, Caller(user, context.caller.company, None))
    publish_employee_change(context, user, *former_audiences)
    if not user.active:
        close_sockets(context.runtime, context.session, [user.id])
    return user


async def set_active(session: AsyncSession, user: User, now: datetime, *, active: bool) -> None:
    was_active = user.active
    user.active = active
    if user.role != Role.CLIENT:
        await record_pay_terms(session, user, now, was_active=was_active)
