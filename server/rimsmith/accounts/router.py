from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.permissions import AnyMember
from rimsmith.accounts import deletion, profiles, service
from rimsmith.accounts.schemas import (
    AccountDeletionResponse,
    CompanySwitch,
    Membership,
    Profile,
    ProfileUpdate,
    SessionResponse,
)
from rimsmith.auth.schemas import CodeVerification
from rimsmith.core.pagination import Page

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(context: AnyAccount) -> Profile:
    return await profiles.build_profile(context)


@router.patch("/me")
async def update_profile(
    context: AnyMember, account_context: AnyAccount, request: ProfileUpdate
) -> Profile:
    await service.update_membership(account_context, context.caller.user, request)
    return await profiles.build_profile(account_context)


@router.delete("/me")
async def delete_account(context: AnyAccount) -> AccountDeletionResponse:
    return await deletion.delete_account(context)


@router.post("/me/contacts")
async def add_contact(context: AnyAccount, request: CodeVerification) -> Profile:
    await service.add_contact(context, request)
    return await profiles.build_profile(context)


@router.get("/me/memberships")
async def list_memberships(context: AnyAccount) -> Page[Membership]:
    return await service.list_active_memberships(context)


@router.post("/companies/switch")
async def switch_company(context: AnyAccount, request: CompanySwitch) -> SessionResponse:
    user = await service.get_active_membership(context, request.company_id)
    return await profiles.enter_company(context, user)
