"""Builds the profile and session responses."""

from dataclasses import replace

from sqlalchemy import update

from rimsmith.access.callers import load_caller
from rimsmith.access.context import AccountContext
from rimsmith.accounts.schemas import AccountResponse, Profile, ProfileUser, SessionResponse
from rimsmith.auth.models import AuthSession
from rimsmith.auth.tokens import BEARER_TOKEN, TokenClaims, encode_token
from rimsmith.branches.service import list_all_branches
from rimsmith.companies.schemas import CompanyResponse
from rimsmith.users.models import User


async def build_profile(context: AccountContext) -> Profile:
    account = AccountResponse.model_validate(context.identity.account)
    caller = context.identity.caller
    if caller is None:
        return Profile(
            account=account, user=None, company=None, role=None, sections=[], branches=[]
        )
    return Profile(
        account=account,
        user=ProfileUser(
            id=caller.user.id,
            company_id=caller.company.id,
            name=caller.user.name,
            phone=account.phone,
            role=caller.role,
            branch_ids=caller.user.branch_ids,
            client_id=caller.client_id,
        ),
        company=CompanyResponse.model_validate(caller.company),
        role=caller.role,
        sections=caller.sections,
        branches=await list_all_branches(context.build_member_context(caller)),
    )


async def build_session_response(context: AccountContext) -> SessionResponse:
    caller = context.identity.caller
    claims = TokenClaims(context.identity.auth_session_id, caller.user.id if caller else None)
    profile = await build_profile(context)
    return SessionResponse(**dict(profile), token=encode_token(context.runtime, claims))


async def enter_company(context: AccountContext, user: User) -> SessionResponse:
    """Return a session for the membership user, which the next sign-in also opens."""
    user.last_used_at = context.now
    auth_session = update(AuthSession).filter_by(id=context.identity.auth_session_id)
    await context.session.execute(
        auth_session.values(expires_at=context.now + BEARER_TOKEN.lifetime)
    )
    identity = replace(context.identity, caller=await load_caller(context.session, user.id))
    return await build_session_response(replace(context, identity=identity))
