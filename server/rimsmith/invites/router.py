from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.permissions import SettingsEditor
from rimsmith.accounts.profiles import enter_company
from rimsmith.accounts.schemas import SessionResponse
from rimsmith.core.rate_limit import RemoteAddress
from rimsmith.core.runtime import RuntimeDependency
from rimsmith.invites import joining, service
from rimsmith.invites.schemas import InviteCreate, InviteResponse, JoinRequest

router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invite(context: SettingsEditor, request: InviteCreate) -> InviteResponse:
    return InviteResponse.model_validate(await service.create_invite(context, request))


@router.post("/companies/join")
async def join_company(
    context: AnyAccount,
    request: JoinRequest,
    runtime: RuntimeDependency,
    remote_address: RemoteAddress,
) -> SessionResponse:
    user = await joining.join_company(context, request, remote_address)
    return await enter_company(runtime, context, user)
