from fastapi import APIRouter

from rimsmith.access.permissions import ClientCreator
from rimsmith.vehicles import service
from rimsmith.vehicles.schemas import VehicleCreate, VehicleResponse

router = APIRouter(tags=["vehicles"])


@router.post("/vehicles", status_code=201)
async def create_vehicle(context: ClientCreator, request: VehicleCreate) -> VehicleResponse:
    return VehicleResponse.model_validate(await service.create_vehicle(context, request))
