"""Loads callers from the database."""

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rimsmith.access.context import Caller, Identity
from rimsmith.accounts.models import Account
from rimsmith.auth.models import AuthSession
from rimsmith.auth.tokens import TokenClaims
from rimsmith.clients.models import Client
from rimsmith.companies.models import Company
from rimsmith.core.errors import UnauthorizedError
from rimsmith.users.models import User

# Every request and frame runs this statement, so it is built once.
IDENTITY_STATEMENT = (
    select(Account, User, Company, Client.id)
    .join(AuthSession, AuthSession.account_id == Account.id)
    .outerjoin(User, and_(User.id == bindparam("user_id"), User.account_id == Account.id))
    .outerjoin(Company, Company.id == User.company_id)
    .outerjoin(Client, Client.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .options(joinedload(User.branch_links))
)


class MembershipEndedError(UnauthorizedError):
    code = "membership_ended"


async def load_identity(session: AsyncSession, claims: TokenClaims) -> Identity:
    """Read the account and membership in one query, so that access changes apply at once."""
    parameters = {"user_id": claims.user_id, "auth_session_id": claims.auth_session_id}
    row = (await session.execute(IDENTITY_STATEMENT, parameters)).unique().one_or_none()
    if row is None:
        raise UnauthorizedError(f"auth_session_id={claims.auth_session_id} was revoked")

    account, user, company, client_id = row
    if claims.user_id is None:
        return Identity(claims.auth_session_id, account, None)
    if user is None or not user.active:
        raise MembershipEndedError(f"user_id={claims.user_id} is not active")
    return Identity(claims.auth_session_id, account, Caller(user, company, client_id))


def select_callers() -> Select[User, Company, str]:
    """Select the constructor arguments of Caller for every active user."""
    return (
        select(User, Company, Client.id)
        .join(Company, Company.id == User.company_id)
        .outerjoin(Client, Client.user_id == User.id)
        .where(User.active)
    )


async def load_caller(session: AsyncSession, user_id: str) -> Caller:
    result = await session.execute(select_callers().where(User.id == user_id))
    return Caller(*result.one())


async def find_last_used_caller(session: AsyncSession, account_id: str) -> Caller | None:
    statement = select_callers().where(User.account_id == account_id)
    row = (await session.execute(statement.order_by(User.last_used_at.desc()).limit(1))).first()
    return Caller(*row) if row else None
