"""Deletes an account. The workshop's orders, payments and client records stay."""

from sqlalchemy import delete, select, update

from rimsmith.access.context import AccountContext
from rimsmith.accounts.schemas import AccountDeletionResponse
from rimsmith.auth.models import AuthSession, SignInCode
from rimsmith.clients.linking import unlink_client
from rimsmith.companies.models import Company
from rimsmith.core.locks import acquire_lock
from rimsmith.realtime.changes import publish_member_change
from rimsmith.realtime.publishing import close_sockets
from rimsmith.users.employment import is_last_owner, set_active
from rimsmith.users.memberships import list_memberships
from rimsmith.users.models import User


async def delete_account(context: AccountContext) -> AccountDeletionResponse:
    session, account = context.session, context.identity.account
    users = await list_memberships(context)
    for user in users:
        await end_membership(context, user)

    contacts = [contact for contact in (account.phone, account.email) if contact]
    await session.execute(delete(SignInCode).where(SignInCode.identifier.in_(contacts)))
    await session.execute(delete(AuthSession).where(AuthSession.account_id == account.id))
    await session.delete(account)
    return AccountDeletionResponse(user_ids=[user.id for user in users])


async def end_membership(context: AccountContext, user: User) -> None:
    await acquire_lock(context.session, user.company_id)
    await context.session.refresh(user)
    close_sockets(context.runtime, context.session, [user.id])
    await publish_member_change(context, user)
    if await is_last_owner(context.session, user):
        await close_company(context, user.company_id)
    await unlink_client(context.session, user.id)
    await set_active(context.session, user, context.now, active=False)
    user.account_id = None


async def close_company(context: AccountContext, company_id: str) -> None:
    user_ids = await context.session.scalars(select(User.id).where(User.company_id == company_id))
    close_sockets(context.runtime, context.session, user_ids)
    await context.session.execute(
        update(Company).where(Company.id == company_id).values(closed_at=context.now)
    )
    await context.session.execute(
        update(User).where(User.company_id == company_id).values(active=False)
    )
