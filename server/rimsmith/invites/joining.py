"""Joining a company with an invite code or the company code."""

from datetime import timedelta

from sqlalchemy import Select, or_, select

from rimsmith.access.context import AccountContext
from rimsmith.access.roles import Role
from rimsmith.clients.linking import find_or_create_client, unlink_client
from rimsmith.clients.models import Client
from rimsmith.companies.models import Company
from rimsmith.core.errors import NotFoundError, RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.rate_limit import RateLimit
from rimsmith.invites.models import Invite
from rimsmith.invites.schemas import JoinRequest
from rimsmith.realtime.changes import publish_member_change
from rimsmith.users.employment import set_active
from rimsmith.users.memberships import create_membership, find_membership
from rimsmith.users.models import User

ACCOUNT_LIMIT = RateLimit("join_attempts_per_account", 10, timedelta(minutes=15))
ADDRESS_LIMIT = RateLimit("join_attempts_per_address", 600, timedelta(hours=1))


class InvalidJoinCodeError(NotFoundError):
    code = "invalid_join_code"
    commits_transaction = True

    def __init__(self) -> None:
        super().__init__("code is unknown, used or expired", fields={"code": self.code})


class AlreadyMemberError(RuleViolationError):
    code = "already_member"


class MemberDeactivatedError(RuleViolationError):
    code = "member_deactivated"


async def join_company(context: AccountContext, request: JoinRequest, remote_address: str) -> User:
    await ACCOUNT_LIMIT.count_request(context.session, context.identity.account.id, context.now)
    await ADDRESS_LIMIT.count_request(context.session, remote_address, context.now)

    invites = select(Invite).where(Invite.code == request.code, Invite.expires_at > context.now)
    company = await lock_company(context, request.code, invites)
    user = await find_membership(context, company.id)
    if company.code == request.code:
        return await join_as_client(context, company, user, request.name)

    invite = await context.session.scalar(invites)
    if invite is None:
        raise InvalidJoinCodeError
    if user and user.active and invite.accepted_by == user.id:
        # The request is a retry after a lost reply.
        return user
    if invite.accepted_by:
        raise InvalidJoinCodeError

    if invite.client_id:
        user = await accept_client_invite(context, invite.client_id, user, request.name)
    else:
        user = await accept_staff_invite(context, invite, user, request.name)
    invite.accepted_by = user.id
    await publish_member_change(context, user)
    return user


async def lock_company(context: AccountContext, code: str, invites: Select[Invite]) -> Company:
    """Lock the open company that code belongs to, and return it as it is once the lock is held."""
    inviting_company_id = invites.with_only_columns(Invite.company_id).scalar_subquery()
    company = await context.session.scalar(
        select(Company).where(or_(Company.code == code, Company.id == inviting_company_id))
    )
    if company is None:
        raise InvalidJoinCodeError
    await acquire_lock(context.session, company.id)
    await context.session.refresh(company)
    if company.closed_at:
        raise InvalidJoinCodeError
    return company


def check_not_member(user: User | None) -> None:
    if user is None:
        return
    if not user.active:
        raise MemberDeactivatedError(f"user_id={user.id} needs a staff invite to return")
    raise AlreadyMemberError(f"user_id={user.id} is already in company_id={user.company_id}")


async def join_as_client(
    context: AccountContext, company: Company, user: User | None, name: str
) -> User:
    if user and user.active and user.role == Role.CLIENT:
        return user
    check_not_member(user)
    client = await find_or_create_client(context, company.id, name)
    user = await create_client_membership(context, client, name)
    await publish_member_change(context, user)
    return user


async def accept_client_invite(
    context: AccountContext, client_id: str, user: User | None, name: str
) -> User:
    client = await context.session.get_one(Client, client_id)
    if user is None or user.role != Role.CLIENT:
        check_not_member(user)
    if client.user_id:
        raise InvalidJoinCodeError
    if user is None:
        return await create_client_membership(context, client, name)

    # The client joined earlier with a contact that the workshop did not have on record.
    await unlink_client(context.session, user.id)
    client.user_id = user.id
    return user


async def create_client_membership(context: AccountContext, client: Client, name: str) -> User:
    user = await create_membership(context, client.company_id, name, Role.CLIENT, [])
    client.user_id = user.id
    return user


async def accept_staff_invite(
    context: AccountContext, invite: Invite, user: User | None, name: str
) -> User:
    """Create the employee, or convert the account's client or deactivated membership."""
    if user is None:
        return await create_membership(
            context, invite.company_id, name, invite.role, invite.branch_ids
        )
    if user.active and user.role != Role.CLIENT:
        check_not_member(user)

    await unlink_client(context.session, user.id)
    user.name = name
    user.role = invite.role
    user.assign_branches(invite.branch_ids)
    await set_active(context.session, user, context.now, active=True)
    return user
