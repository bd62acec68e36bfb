from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.clients.service import lock_client
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.search import normalize_plate
from rimsmith.realtime.changes import publish_client_change, publish_client_edit
from rimsmith.vehicles.models import Vehicle
from rimsmith.vehicles.schemas import VehicleCreate, VehicleQuery, VehicleResponse, VehicleUpdate


def select_vehicles(caller: Caller) -> Select[Vehicle]:
    statement = select(Vehicle).where(Vehicle.company_id == caller.company.id)
    if caller.role == Role.CLIENT:
        return statement.where(Vehicle.client_id == caller.client_id)
    return statement


async def get_vehicle(context: Context, vehicle_id: str) -> Vehicle:
    return await get_by_id(context.session, select_vehicles(context.caller), vehicle_id)


async def list_vehicles(context: Context, query: VehicleQuery) -> Page[VehicleResponse]:
    statement = select_vehicles(context.caller)
    if query.client_id:
        statement = statement.where(Vehicle.client_id == query.client_id)
    if query.plate is not None:
        search_key = normalize_plate(query.plate)
        statement = statement.where(Vehicle.search_key == search_key, Vehicle.search_key != "")
    page = await fetch_page(context.session, statement, query, [Vehicle.id])
    return page.map_rows(VehicleResponse.model_validate)


async def create_vehicle(context: Context, request: VehicleCreate) -> Vehicle:
    client = await lock_client(context, request.client_id)
    stored_vehicle = await find_by_id(context.session, select_vehicles(context.caller), request.id)
    if stored_vehicle:
        return stored_vehicle
    vehicle = Vehicle(**request.model_dump(), company_id=client.company_id, created_at=context.now)
    publish_client_change(context, client.id)
    return await insert_entity(context.session, vehicle)


async def update_vehicle(context: Context, vehicle_id: str, request: VehicleUpdate) -> Vehicle:
    vehicle = await get_vehicle(context, vehicle_id)
    vehicle.apply_changes(request.get_changes())
    await publish_client_edit(context, vehicle.client_id)
    return vehicle
