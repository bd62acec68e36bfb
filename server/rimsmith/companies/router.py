from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.permissions import AnyMember, SettingsEditor
from rimsmith.accounts.profiles import enter_company
from rimsmith.accounts.schemas import SessionResponse
from rimsmith.companies import service
from rimsmith.companies.currency import is_currency_locked
from rimsmith.companies.schemas import CompanyCreate, CompanyResponse, CompanyUpdate, CurrencyLock

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=201)
async def create_company(context: AnyAccount, request: CompanyCreate) -> SessionResponse:
    owner = await service.create_company(context, request)
    return await enter_company(context, owner)


@router.get("/company")
async def get_company(context: AnyMember) -> CompanyResponse:
    return CompanyResponse.model_validate(context.caller.company)


@router.patch("/company")
async def update_company(context: SettingsEditor, request: CompanyUpdate) -> CompanyResponse:
    return CompanyResponse.model_validate(await service.update_company(context, request))


@router.post("/company/code")
async def replace_company_code(context: SettingsEditor) -> CompanyResponse:
    return CompanyResponse.model_validate(service.replace_company_code(context))


@router.get("/company/currency-lock")
async def get_currency_lock(context: SettingsEditor) -> CurrencyLock:
    return CurrencyLock(is_locked=await is_currency_locked(context))
