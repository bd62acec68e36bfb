"""Joining a company with a code."""

from datetime import timedelta

from sqlalchemy import select

from rimsmith.access.context import AccountContext
from rimsmith.core.errors import NotFoundError, RuleViolationError
from rimsmith.core.locks import lock_rows
from rimsmith.core.rate_limit import RateLimit
from rimsmith.invites.models import Invite
from rimsmith.invites.schemas import JoinRequest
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


async def join_company(context: AccountContext, request: JoinRequest, remote_address: str) -> User:
    await ACCOUNT_LIMIT.count_request(context.session, context.identity.account.id, context.now)
    await ADDRESS_LIMIT.count_request(context.session, remote_address, context.now)

    statement = select(Invite).where(Invite.code == request.code, Invite.expires_at > context.now)
    invite = await context.session.scalar(lock_rows(statement))
    if invite is None:
        raise InvalidJoinCodeError

    user = await find_membership(context, invite.company_id)
    if user and invite.accepted_by == user.id and user.active:
        return user
    if invite.accepted_by:
        raise InvalidJoinCodeError
    if user:
        raise AlreadyMemberError(f"user_id={user.id} is already in company_id={user.company_id}")

    user = await create_membership(
        context, invite.company_id, request.name, invite.role, invite.branch_ids
    )
    invite.accepted_by = user.id
    return user
