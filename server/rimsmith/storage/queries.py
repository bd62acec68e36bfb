from typing import Any

from sqlalchemy import ColumnElement, Row, Select, func, or_

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Section
from rimsmith.branches.models import Branch
from rimsmith.branches.service import get_branch
from rimsmith.clients.models import Client
from rimsmith.clients.search import build_client_condition
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.search import normalize_plate
from rimsmith.core.time_zones import convert_to_local
from rimsmith.storage.fees import count_billed_months
from rimsmith.storage.locations import suggest_location
from rimsmith.storage.models import StorageItem, StorageStatus
from rimsmith.storage.schemas import StorageItemQuery, StorageItemResponse, StorageSummary
from rimsmith.storage.scope import select_storage_items

EQUALITY_FILTERS = {"branch_id", "client_id", "order_id", "status"}
SORT_COLUMNS = (StorageItem.status_changed_at, StorageItem.id)


def select_item_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select_storage_items(caller)
        .with_only_columns(
            *StorageItem.__table__.columns,
            Client.name.label("client_name"),
            Client.balance.label("total_balance"),
            Branch.name.label("branch_name"),
            Branch.time_zone,
        )
        .outerjoin_from(StorageItem, Client, Client.id == StorageItem.client_id)
        .outerjoin(Branch, Branch.id == StorageItem.branch_id)
    )


def build_item_response(context: Context, row: Row[*tuple[Any, ...]]) -> StorageItemResponse:
    can_take_payment = context.caller.is_manager and Section.MONEY in context.caller.sections
    end_date = row.released_at or convert_to_local(context.now, row.time_zone).date()
    month_count = count_billed_months(row.checked_in, end_date)
    return StorageItemResponse(
        **row._asdict(),
        client_balance=row.total_balance if can_take_payment else None,
        month_count=month_count,
        fee=row.monthly_fee * month_count,
        balance=row.charged_fee - row.paid,
    )


async def fetch_storage_item(context: Context, storage_item_id: str) -> StorageItemResponse:
    statement = select_item_rows(context.caller)
    row = await get_row(context.session, statement, StorageItem, storage_item_id)
    return build_item_response(context, row)


async def build_search_condition(context: Context, term: str) -> ColumnElement[bool]:
    client_condition = await build_client_condition(context, StorageItem.client_id, term)
    location_key = normalize_plate(term)
    if not location_key:
        return client_condition
    return or_(client_condition, StorageItem.location_key.contains(location_key))


async def list_storage_items(
    context: Context, query: StorageItemQuery
) -> Page[StorageItemResponse]:
    """List sets, most recently checked in or released first."""
    statement = select_item_rows(context.caller)
    for name, value in query.model_dump(include=EQUALITY_FILTERS, exclude_none=True).items():
        statement = statement.where(getattr(StorageItem, name) == value)
    if query.location:
        statement = statement.where(StorageItem.location_key == normalize_plate(query.location))
    if query.search:
        statement = statement.where(await build_search_condition(context, query.search))
    page = await fetch_page(context.session, statement, query, SORT_COLUMNS)
    return page.map_rows(lambda row: build_item_response(context, row))


async def fetch_summary(context: Context, branch_id: str | None) -> StorageSummary:
    statement = (
        select_storage_items(context.caller)
        .with_only_columns(func.count(StorageItem.id))
        .where(StorageItem.status == StorageStatus.STORED)
    )
    suggested_location = None
    if branch_id:
        branch = await get_branch(context, branch_id)
        statement = statement.where(StorageItem.branch_id == branch.id)
        suggested_location = await suggest_location(context, branch.id)
    stored_count = (await context.session.scalars(statement)).one()
    return StorageSummary(stored_count=stored_count, suggested_location=suggested_location)
