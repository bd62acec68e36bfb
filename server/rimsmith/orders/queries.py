"""Order lists and counts."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, func, or_, select, true

from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.clients.models import Client
from rimsmith.clients.search import build_contact_condition, build_plate_condition
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import build_local_response
from rimsmith.media.urls import build_media_url
from rimsmith.orders.due_dates import build_due_condition
from rimsmith.orders.models import FINAL_STAGES, OPEN_STAGES, Order
from rimsmith.orders.schemas import (
    OrderCounts,
    OrderFilters,
    OrderQuery,
    OrderSummary,
)
from rimsmith.orders.scope import select_orders
from rimsmith.photos.queries import select_cover_photo
from rimsmith.photos.schemas import CoverPhoto
from rimsmith.users.models import User
from rimsmith.vehicles.models import Vehicle

ORDER_NUMBER_PATTERN = re.compile(r"(?P<prefix>[#№])?\s*(?P<number>[0-9]{1,9})")

SUMMARY_COLUMNS = (
    *(column for column in Order.__table__.columns if column.name in OrderSummary.model_fields),
    Client.name.label("client_name"),
    Client.phone.label("client_phone"),
    Vehicle.make.label("vehicle_make"),
    Vehicle.plate.label("vehicle_plate"),
    User.name.label("technician_name"),
    select_cover_photo().label("cover_photo_fields"),
    Branch.time_zone,
)


def select_summaries(orders: Select[Order]) -> Select[*tuple[Any, ...]]:
    # Outer joins keep orders as the driving table, so its index supplies the sort order.
    return (
        orders.with_only_columns(*SUMMARY_COLUMNS)
        .select_from(Order)
        .outerjoin(Client, Client.id == Order.client_id)
        .outerjoin(Branch, Branch.id == Order.branch_id)
        .outerjoin(Vehicle, Vehicle.id == Order.vehicle_id)
        .outerjoin(User, User.id == Order.technician_id)
    )


def build_cover_photo(context: Context, row: Row[*tuple[Any, ...]]) -> CoverPhoto | None:
    if row.cover_photo_fields is None:
        return None
    photo_id, thumbnail_key = row.cover_photo_fields
    return CoverPhoto(id=photo_id, thumbnail_url=build_media_url(context, thumbnail_key))


def build_summary(context: Context, row: Row[*tuple[Any, ...]]) -> OrderSummary:
    return build_local_response(OrderSummary, row, cover_photo=build_cover_photo(context, row))


def select_filtered_orders(context: Context, query: OrderFilters) -> Select[Order]:
    filters = query.model_dump(include=set(OrderFilters.model_fields), exclude_none=True)
    return select_orders(context.caller).filter_by(**filters)


def select_open_orders(context: Context, query: OrderFilters) -> Select[Order]:
    return select_filtered_orders(context, query).where(Order.stage.in_(OPEN_STAGES))


async def build_search_condition(context: Context, term: str) -> ColumnElement[bool]:
    number_match = ORDER_NUMBER_PATTERN.fullmatch(term)
    conditions: list[ColumnElement[bool]] = []
    if number_match:
        # MySQL merges indexes for an OR only if each of its terms names the start of an index.
        orders = select_orders(context.caller).filter_by(number=int(number_match["number"]))
        order_ids = await context.session.scalars(orders.with_only_columns(Order.id))
        conditions.append(Order.id.in_(order_ids.all()))
    is_only_number = number_match and number_match["prefix"]
    if not is_only_number:
        conditions.append(await build_contact_condition(context, Order.client_id, term))
        conditions.append(await build_plate_condition(context, Order.vehicle_id, Vehicle.id, term))
    return or_(*conditions)


async def list_orders(context: Context, query: OrderQuery) -> Page[OrderSummary]:
    orders = select_filtered_orders(context, query)
    if query.stage:
        orders = orders.where(Order.stage == query.stage)
    if query.active is not None:
        orders = orders.where(Order.stage.in_(OPEN_STAGES if query.active else FINAL_STAGES))
    if query.unpaid:
        orders = orders.where(Order.is_unpaid == true())
    if query.due:
        orders = orders.where(await build_due_condition(context, query.due))
    if query.search:
        orders = orders.where(await build_search_condition(context, query.search))
    page = await fetch_page(context.session, select_summaries(orders), query, [Order.number])
    return page.map_rows(lambda row: build_summary(context, row))


async def list_open_orders(context: Context, query: OrderFilters) -> list[OrderSummary]:
    orders = select_open_orders(context, query)
    rows = await context.session.execute(select_summaries(orders).order_by(Order.number.desc()))
    return [build_summary(context, row) for row in rows]


async def count_orders(context: Context, query: OrderFilters) -> OrderCounts:
    row_count = select_filtered_orders(context, query).with_only_columns(func.count(Order.id))
    statement = select(
        row_count.where(Order.stage.in_(OPEN_STAGES)).label("active"),
        row_count.where(Order.is_unpaid == true()).label("unpaid"),
    )
    return OrderCounts.model_validate((await context.session.execute(statement)).one())
