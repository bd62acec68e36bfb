from sqlalchemy import ColumnElement, and_, or_

from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.core.time_zones import convert_to_local
from rimsmith.exports import tables
from rimsmith.exports.schemas import ExportQuery
from rimsmith.exports.tables import Column, ColumnType, Record, Table, TableRow
from rimsmith.orders.models import Order, Stage
from rimsmith.orders.queries import select_filtered_orders, select_summaries
from rimsmith.orders.schemas import OrderFilters
from rimsmith.users.pay_terms import fetch_time_zones

COLUMNS = (
    Column("Order", ColumnType.NUMBER, width=11),
    Column("Received", ColumnType.DATETIME),
    Column("Issued", ColumnType.DATETIME),
    Column("Branch"),
    Column("Client", width=28),
    Column("Vehicle"),
    Column("Plate", width=14),
    Column("Technician", width=24),
    Column("Stage", width=14),
    Column("Points used", ColumnType.NUMBER),
    *tables.build_amount_columns("Discount", "Total", "Paid", "Balance"),
)


def build_row(order: Record) -> TableRow:
    balance = order.total - order.paid
    figures = (order.points_used, order.discount, order.total, order.paid, balance)
    return (
        order.number,
        convert_to_local(order.created_at, order.time_zone),
        order.issued_at and convert_to_local(order.issued_at, order.time_zone),
        order.branch_name,
        order.client_name,
        order.vehicle_make,
        order.vehicle_plate,
        order.technician_name,
        tables.format_label(order.stage),
        *(None if order.stage == Stage.CANCELLED else figure for figure in figures),
    )


async def build_period_condition(context: Context, query: ExportQuery) -> ColumnElement[bool]:
    """Match the orders received in the period, each by the time zone of its own branch."""
    time_zones = await fetch_time_zones(context.session, context.caller.company.id)
    conditions = []
    for branch_id, time_zone in time_zones.items():
        start, end = tables.resolve_period(query, time_zone)
        conditions.append(
            and_(Order.branch_id == branch_id, Order.created_at >= start, Order.created_at < end)
        )
    return or_(*conditions)


async def build_table(context: Context, query: ExportQuery) -> Table:
    orders = select_filtered_orders(context, OrderFilters(branch_id=query.branch_id))
    statement = (
        select_summaries(orders)
        .add_columns(
            Branch.name.label("branch_name"),
            Order.points_used,
            Order.discount,
        )
        .where(await build_period_condition(context, query))
        .order_by(Order.number)
    )
    return Table("Orders", COLUMNS, tables.stream_batches(context, statement, build_row))
