from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.clients.service import lock_client
from rimsmith.core.database import find_by_id, insert_entity
from rimsmith.vehicles.models import Vehicle
from rimsmith.vehicles.schemas import VehicleCreate


def select_vehicles(caller: Caller) -> Select[Vehicle]:
    statement = select(Vehicle).where(Vehicle.company_id == caller.company.id)
    if caller.role == Role.CLIENT:
        return statement.where(Vehicle.client_id == caller.client_id)
    return statement


async def create_vehicle(context: Context, request: VehicleCreate) -> Vehicle:
    client = await lock_client(context, request.client_id)
    stored_vehicle = await find_by_id(context.session, select_vehicles(context.caller), request.id)
    if stored_vehicle:
        return stored_vehicle
    vehicle = Vehicle(**request.model_dump(), company_id=client.company_id, created_at=context.now)
    return await insert_entity(context.session, vehicle)
