"""Order lists and the order card."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Select, func, or_, select, true

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.branches.models import Branch
from rimsmith.clients.models import Client
from rimsmith.clients.schemas import ClientSummary
from rimsmith.clients.search import build_contact_condition, build_plate_condition
from rimsmith.core.errors import NotFoundError
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import build_local_response, localize_datetimes
from rimsmith.orders.history import list_events
from rimsmith.orders.models import FINAL_STAGES, OPEN_STAGES, Order, OrderLine
from rimsmith.orders.schemas import (
    OrderCounts,
    OrderFilters,
    OrderLineResponse,
    OrderQuery,
    OrderResponse,
    OrderSummary,
)
from rimsmith.orders.scope import select_orders
from rimsmith.payments.models import Payment
from rimsmith.payments.schemas import PaymentResponse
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


def select_filtered_orders(context: Context, query: OrderFilters) -> Select[Order]:
    filters = query.model_dump(include=set(OrderFilters.model_fields), exclude_none=True)
    return select_orders(context.caller).filter_by(**filters)


async def build_search_condition(context: Context, term: str) -> ColumnElement[bool]:
    number_match = ORDER_NUMBER_PATTERN.fullmatch(term)
    conditions = [Order.number == int(number_match["number"])] if number_match else []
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
    if query.search:
        orders = orders.where(await build_search_condition(context, query.search))
    page = await fetch_page(context.session, select_summaries(orders), query, [Order.number])
    return page.map_local_rows(OrderSummary)


async def list_open_orders(context: Context, query: OrderFilters) -> list[OrderSummary]:
    orders = select_filtered_orders(context, query).where(Order.stage.in_(OPEN_STAGES))
    rows = await context.session.execute(select_summaries(orders).order_by(Order.number.desc()))
    return [build_local_response(OrderSummary, row) for row in rows]


async def count_orders(context: Context, query: OrderFilters) -> OrderCounts:
    row_count = select_filtered_orders(context, query).with_only_columns(func.count(Order.id))
    statement = select(
        row_count.where(Order.stage.in_(OPEN_STAGES)).label("active"),
        row_count.where(Order.is_unpaid == true()).label("unpaid"),
    )
    return OrderCounts.model_validate((await context.session.execute(statement)).one())


async def get_order_card(context: Context, order_id: str) -> OrderResponse:
    session = context.session
    orders = select_orders(context.caller).where(Order.id == order_id)
    statement = select_summaries(orders).add_columns(
        Order.discount, Order.points_used, Order.points_earned, Order.note, Client
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"Order with id={order_id} was not found")

    lines = await session.scalars(
        select(OrderLine).where(OrderLine.order_id == order_id).order_by(OrderLine.line_index)
    )
    payments = await session.scalars(
        select(Payment).where(Payment.order_id == order_id).order_by(Payment.created_at)
    )
    card = OrderResponse(
        **row._asdict(),
        client=ClientSummary.model_validate(row.Client).redact_for_caller(context.caller),
        lines=[OrderLineResponse.model_validate(line) for line in lines],
        payments=[PaymentResponse.model_validate(payment) for payment in payments],
        history=await list_events(context, order_id),
    )
    if context.caller.role == Role.CLIENT:
        card.remove_staff_notes()
    localize_datetimes(card, row.time_zone)
    return card
