from datetime import timedelta

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.branches.service import get_branch
from rimsmith.core.database import find_by_id, insert_entity
from rimsmith.core.locks import acquire_lock
from rimsmith.invites.join_codes import generate_join_code
from rimsmith.invites.models import Invite
from rimsmith.invites.schemas import InviteCreate

INVITE_LIFETIME = timedelta(days=7)


def select_invites(caller: Caller) -> Select[Invite]:
    return select(Invite).where(Invite.company_id == caller.company.id)


async def create_invite(context: Context, request: InviteCreate) -> Invite:
    await acquire_lock(context.session, context.caller.company.id)
    stored_invite = await find_by_id(context.session, select_invites(context.caller), request.id)
    if stored_invite:
        return stored_invite

    for branch_id in request.branch_ids:
        await get_branch(context, branch_id)
    invite = Invite(
        **request.model_dump(),
        company_id=context.caller.company.id,
        code=generate_join_code(),
        expires_at=context.now + INVITE_LIFETIME,
    )
    return await insert_entity(context.session, invite)
