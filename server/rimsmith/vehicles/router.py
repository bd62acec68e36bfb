from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import ClientCreator, ClientEditor, ClientReader
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.vehicles import service
from rimsmith.vehicles.schemas import VehicleCreate, VehicleQuery, VehicleResponse, VehicleUpdate

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles")
async def list_vehicles(
    context: ClientReader, query: Annotated[VehicleQuery, Query()]
) -> Page[VehicleResponse]:
    return await service.list_vehicles(context, query)


@router.post("/vehicles", status_code=201)
async def create_vehicle(context: ClientCreator, request: VehicleCreate) -> VehicleResponse:
    return VehicleResponse.model_validate(await service.create_vehicle(context, request))


@router.get("/vehicles/{vehicle_id}")
async def get_vehicle(context: ClientReader, vehicle_id: Id) -> VehicleResponse:
    return VehicleResponse.model_validate(await service.get_vehicle(context, vehicle_id))


@router.patch("/vehicles/{vehicle_id}")
async def update_vehicle(
    context: ClientEditor, vehicle_id: Id, request: VehicleUpdate
) -> VehicleResponse:
    vehicle = await service.update_vehicle(context, vehicle_id, request)
    return VehicleResponse.model_validate(vehicle)
