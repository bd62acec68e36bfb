from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.permissions import ClientEditor, SettingsEditor
from rimsmith.accounts.profiles import enter_company
from rimsmith.accounts.schemas import SessionResponse
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.rate_limit import RemoteAddress
from rimsmith.core.schemas import Acknowledgement, Id
from rimsmith.invites import joining, service
from rimsmith.invites.schemas import InviteCreate, InviteResponse, JoinRequest

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(
    context: SettingsEditor, query: Annotated[PageQuery, Query()]
) -> Page[InviteResponse]:
    return await service.list_pending_invites(context, query)


@router.delete("/invites/{invite_id}")
async def revoke_invite(context: SettingsEditor, invite_id: Id) -> Acknowledgement:
    await service.revoke_invite(context, invite_id)
    return Acknowledgement()


@router.post("/invites", status_code=201)
async def create_invite(context: ClientEditor, request: InviteCreate) -> InviteResponse:
    return InviteResponse.model_validate(await service.create_invite(context, request))


@router.post("/companies/join")
async def join_company(
    context: AnyAccount, request: JoinRequest, remote_address: RemoteAddress
) -> SessionResponse:
    user = await joining.join_company(context, request, remote_address)
    return await enter_company(context, user)
