from datetime import timedelta

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.branches.service import check_branches
from rimsmith.clients.service import get_client
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import ForbiddenError, InvalidInputError, RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.invites.join_codes import generate_join_code
from rimsmith.invites.models import Invite
from rimsmith.invites.schemas import InviteCreate, InviteResponse
from rimsmith.realtime.changes import publish_invite_change

INVITE_LIFETIME = timedelta(days=7)


class ClientHasAppError(RuleViolationError):
    code = "client_has_app"


class InviteAcceptedError(RuleViolationError):
    code = "invite_accepted"


def select_invites(caller: Caller) -> Select[Invite]:
    statement = select(Invite).where(Invite.company_id == caller.company.id)
    if caller.role == Role.OWNER:
        return statement
    return statement.where(Invite.role == Role.CLIENT)


async def list_pending_invites(context: Context, query: PageQuery) -> Page[InviteResponse]:
    """List the staff invites that can still be accepted."""
    statement = select_invites(context.caller).where(
        Invite.role != Role.CLIENT, Invite.accepted_by.is_(None), Invite.expires_at > context.now
    )
    page = await fetch_page(context.session, statement, query, (Invite.expires_at, Invite.id))
    return page.map_rows(InviteResponse.model_validate)


async def create_invite(context: Context, request: InviteCreate) -> Invite:
    if request.role != Role.CLIENT and context.caller.role != Role.OWNER:
        raise ForbiddenError(f"role={context.caller.role} can invite only clients")
    await acquire_lock(context.session, context.caller.company.id)
    stored_invite = await find_by_id(context.session, select_invites(context.caller), request.id)
    if stored_invite:
        return stored_invite

    invite = Invite(
        id=request.id,
        company_id=context.caller.company.id,
        code=generate_join_code(),
        role=request.role,
        branch_ids=[],
        expires_at=context.now + INVITE_LIFETIME,
    )
    if request.role == Role.CLIENT:
        await check_invited_client(context, request.client_id)
        invite.client_id = request.client_id
    else:
        await check_branches(context, request.branch_ids)
        invite.branch_ids = list(dict.fromkeys(request.branch_ids))
    publish_invite_change(context)
    return await insert_entity(context.session, invite)


async def check_invited_client(context: Context, client_id: str | None) -> None:
    if client_id is None:
        raise InvalidInputError("role=client requires clientId", fields={"clientId": "missing"})
    client = await get_client(context, client_id)
    if client.user_id:
        raise ClientHasAppError(f"client_id={client.id} is linked to user_id={client.user_id}")


async def revoke_invite(context: Context, invite_id: str) -> None:
    await acquire_lock(context.session, context.caller.company.id)
    invite = await get_by_id(context.session, select_invites(context.caller), invite_id)
    if invite.accepted_by:
        raise InviteAcceptedError(f"invite_id={invite.id} was used by user_id={invite.accepted_by}")
    invite.expires_at = min(invite.expires_at, context.now)
    publish_invite_change(context)
