"""An account's contacts and memberships."""

from sqlalchemy import select

from rimsmith.access.context import AccountContext
from rimsmith.accounts.schemas import Membership, ProfileUpdate
from rimsmith.auth.codes import consume_code
from rimsmith.auth.schemas import CodeVerification, get_sign_in_method
from rimsmith.auth.service import find_account
from rimsmith.clients.linking import add_client_contact
from rimsmith.companies.models import Company
from rimsmith.core.errors import NotFoundError, RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.pagination import Page
from rimsmith.realtime.changes import publish_member_change
from rimsmith.users.employment import build_last_owner_condition
from rimsmith.users.memberships import find_membership, list_memberships
from rimsmith.users.models import User


class ContactInUseError(RuleViolationError):
    code = "contact_in_use"


class ContactAlreadySetError(RuleViolationError):
    code = "contact_already_set"


async def update_membership(context: AccountContext, user: User, request: ProfileUpdate) -> None:
    user.apply_changes(request.get_changes())
    await publish_member_change(context, user)


async def add_contact(context: AccountContext, request: CodeVerification) -> None:
    account = context.identity.account
    await acquire_lock(context.session, account.id)
    await context.session.refresh(account)
    field_name = get_sign_in_method(request.identifier).value
    if getattr(account, field_name) == request.identifier:
        return
    if getattr(account, field_name):
        raise ContactAlreadySetError(f"account_id={account.id} already has a {field_name}")

    # The code is checked first, so that only the contact's holder learns that it has an account.
    await consume_code(context.session, request, context.now)
    if await find_account(context.session, request.identifier):
        raise ContactInUseError(f"this {field_name} belongs to another account")

    for user in await list_memberships(context):
        await acquire_lock(context.session, user.company_id)
        await add_client_contact(context.session, user.id, field_name, request.identifier)
        await publish_member_change(context, user)
    setattr(account, field_name, request.identifier)


async def list_active_memberships(context: AccountContext) -> Page[Membership]:
    rows = await context.session.execute(
        select(
            User.company_id,
            Company.name.label("company_name"),
            User.role,
            build_last_owner_condition().label("is_last_owner"),
        )
        .join(Company, Company.id == User.company_id)
        .where(User.account_id == context.identity.account.id, User.active)
        .order_by(Company.name, Company.id)
    )
    return Page(items=[Membership.model_validate(row) for row in rows], next_cursor=None)


async def get_active_membership(context: AccountContext, company_id: str) -> User:
    user = await find_membership(context, company_id)
    if user is None or not user.active:
        raise NotFoundError(f"the account has no active membership in company_id={company_id}")
    return user
