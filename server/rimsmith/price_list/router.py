from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import PriceListReader, SettingsEditor
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.price_list import service
from rimsmith.price_list.schemas import ServiceCreate, ServiceQuery, ServiceResponse, ServiceUpdate

router = APIRouter(tags=["price list"])


@router.get("/services")
async def list_services(
    context: PriceListReader, query: Annotated[ServiceQuery, Query()]
) -> Page[ServiceResponse]:
    return await service.list_services(context, query)


@router.post("/services", status_code=201)
async def create_service(context: SettingsEditor, request: ServiceCreate) -> ServiceResponse:
    return ServiceResponse.model_validate(await service.create_service(context, request))


@router.get("/services/{service_id}")
async def get_service(context: PriceListReader, service_id: Id) -> ServiceResponse:
    return ServiceResponse.model_validate(await service.get_service(context, service_id))


@router.patch("/services/{service_id}")
async def update_service(
    context: SettingsEditor, service_id: Id, request: ServiceUpdate
) -> ServiceResponse:
    updated_service = await service.update_service(context, service_id, request)
    return ServiceResponse.model_validate(updated_service)
