from collections.abc import Collection

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import NotFoundError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.price_list.models import Service
from rimsmith.price_list.schemas import ServiceCreate, ServiceQuery, ServiceResponse, ServiceUpdate
from rimsmith.realtime.changes import publish_price_list_change


def select_services(caller: Caller) -> Select[Service]:
    return select(Service).where(Service.company_id == caller.company.id)


async def get_service(context: Context, service_id: str) -> Service:
    return await get_by_id(context.session, select_services(context.caller), service_id)


async def get_services_by_id(context: Context, service_ids: Collection[str]) -> dict[str, Service]:
    statement = select_services(context.caller).where(Service.id.in_(service_ids))
    services = {service.id: service for service in await context.session.scalars(statement)}
    missing_ids = set(service_ids) - services.keys()
    if missing_ids:
        raise NotFoundError(f"services with ids={sorted(missing_ids)} were not found")
    return services


async def list_services(context: Context, query: ServiceQuery) -> Page[ServiceResponse]:
    statement = select_services(context.caller)
    if query.active is not None:
        statement = statement.where(Service.active == query.active)
    sort_columns = (Service.name, Service.id)
    page = await fetch_page(context.session, statement, query, sort_columns, descending=False)
    return page.map_rows(ServiceResponse.model_validate)


async def create_service(context: Context, request: ServiceCreate) -> Service:
    company_id = context.caller.company.id
    await acquire_lock(context.session, company_id)
    stored_service = await find_by_id(context.session, select_services(context.caller), request.id)
    if stored_service:
        return stored_service
    service = Service(**request.model_dump(), company_id=company_id)
    publish_price_list_change(context)
    return await insert_entity(context.session, service)


async def update_service(context: Context, service_id: str, request: ServiceUpdate) -> Service:
    service = await get_service(context, service_id)
    service.apply_changes(request.get_changes())
    publish_price_list_change(context)
    return service
