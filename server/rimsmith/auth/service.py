"""Starts and ends sessions."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.callers import find_last_used_caller
from rimsmith.access.context import AccountContext, Identity
from rimsmith.accounts.models import Account
from rimsmith.auth.models import AuthSession
from rimsmith.auth.schemas import get_sign_in_method
from rimsmith.auth.tokens import BEARER_TOKEN
from rimsmith.core.database import insert_entity
from rimsmith.core.locks import create_lock
from rimsmith.core.runtime import Runtime
from rimsmith.realtime.publishing import close_sockets
from rimsmith.users.memberships import list_memberships


async def find_account(session: AsyncSession, identifier: str) -> Account | None:
    column = getattr(Account, get_sign_in_method(identifier))
    return (await session.scalars(select(Account).where(column == identifier))).one_or_none()


async def start_session(
    runtime: Runtime, session: AsyncSession, identifier: str, now: datetime
) -> AccountContext:
    """Sign in the holder of a verified identifier, creating the account on first use."""
    account = await find_account(session, identifier)
    if account is None:
        contact = {get_sign_in_method(identifier).value: identifier}
        account = await insert_entity(session, Account(**contact, created_at=now))
        create_lock(session, account.id)

    auth_session = AuthSession(
        account_id=account.id, created_at=now, expires_at=now + BEARER_TOKEN.lifetime
    )
    await insert_entity(session, auth_session)
    caller = await find_last_used_caller(session, account.id)
    return AccountContext(runtime, session, Identity(auth_session.id, account, caller), now)


async def end_session(context: AccountContext) -> None:
    auth_session_id = context.identity.auth_session_id
    await context.session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    user_ids = [user.id for user in await list_memberships(context)]
    close_sockets(context.runtime, context.session, user_ids, auth_session_id)
