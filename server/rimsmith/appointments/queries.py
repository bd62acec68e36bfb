"""Appointment lists and responses."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, and_, false, or_

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.appointments.models import OPEN_STATUSES, Appointment, AppointmentStatus
from rimsmith.appointments.rules import (
    CANCELLATION_NOTICE,
    MAX_DURATION,
    get_local_date,
    resolve_time_of_day,
)
from rimsmith.appointments.schemas import AppointmentQuery, AppointmentResponse
from rimsmith.appointments.scope import select_appointments
from rimsmith.branches.models import Branch
from rimsmith.branches.service import select_branches
from rimsmith.clients.models import Client
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import build_local_response
from rimsmith.orders.models import Order

SORT_COLUMNS = (Appointment.start, Appointment.id)
RESPONSE_COLUMNS = (
    *(
        column
        for column in Appointment.__table__.columns
        if column.name in AppointmentResponse.model_fields
    ),
    Branch.name.label("branch_name"),
    Branch.address.label("branch_address"),
    Branch.phone.label("branch_phone"),
    Branch.time_zone,
    Client.name.label("client_name"),
    Client.phone.label("client_phone"),
    Order.number.label("order_number"),
)


def select_responses(appointments: Select[Appointment]) -> Select[*tuple[Any, ...]]:
    return (
        appointments.with_only_columns(*RESPONSE_COLUMNS)
        .select_from(Appointment)
        .outerjoin(Branch, Branch.id == Appointment.branch_id)
        .outerjoin(Client, Client.id == Appointment.client_id)
        .outerjoin(Order, Order.id == Appointment.order_id)
    )


def select_upcoming_appointments(context: Context) -> Select[Appointment]:
    return select_appointments(context.caller).where(
        Appointment.status.in_(OPEN_STATUSES),
        Appointment.end > context.now,
        # Implied by the condition on end, but only start is indexed.
        Appointment.start > context.now - MAX_DURATION,
    )


def build_response(context: Context, row: Row[*tuple[Any, ...]]) -> AppointmentResponse:
    response = build_local_response(
        AppointmentResponse,
        row,
        duration_min=(row.end - row.start) // timedelta(minutes=1),
        cancellable_until=row.start - CANCELLATION_NOTICE,
    )
    if context.caller.role == Role.CLIENT:
        response.note = None
    return response


def build_date_condition(
    branch: Branch, from_date: date | None, to_date: date | None
) -> ColumnElement[bool]:
    conditions = [Appointment.branch_id == branch.id]
    if from_date:
        conditions.append(Appointment.start >= resolve_time_of_day(branch, from_date, "00:00"))
    if to_date:
        conditions.append(Appointment.start < resolve_time_of_day(branch, to_date, "24:00"))
    return and_(*conditions)


async def load_branches(context: Context, branch_id: str | None) -> list[Branch]:
    statement = select_branches(context.caller)
    if branch_id:
        statement = statement.where(Branch.id == branch_id)
    return list(await context.session.scalars(statement))


async def fetch_appointment(context: Context, appointment_id: str) -> AppointmentResponse:
    statement = select_responses(select_appointments(context.caller))
    row = await get_row(context.session, statement, Appointment, appointment_id)
    return build_response(context, row)


async def fetch_appointments(
    context: Context, appointments: Select[Appointment]
) -> list[AppointmentResponse]:
    rows = await context.session.execute(select_responses(appointments).order_by(*SORT_COLUMNS))
    return [build_response(context, row) for row in rows]


async def list_appointments(context: Context, query: AppointmentQuery) -> Page[AppointmentResponse]:
    statement = select_appointments(context.caller)
    if query.upcoming:
        statement = select_upcoming_appointments(context)
    filters = query.model_dump(include={"branch_id", "client_id", "status"}, exclude_none=True)
    statement = statement.filter_by(**filters)
    if query.from_date or query.to_date:
        conditions = [
            build_date_condition(branch, query.from_date, query.to_date)
            for branch in await load_branches(context, query.branch_id)
        ]
        statement = statement.where(or_(false(), *conditions))
    page = await fetch_page(
        context.session, select_responses(statement), query, SORT_COLUMNS, descending=False
    )
    return page.map_rows(lambda row: build_response(context, row))


async def list_today_appointments(
    context: Context, branch_id: str | None
) -> list[AppointmentResponse]:
    conditions = []
    for branch in await load_branches(context, branch_id):
        today = get_local_date(branch, context.now)
        conditions.append(build_date_condition(branch, today, today))
    statement = select_appointments(context.caller).where(
        Appointment.status != AppointmentStatus.CANCELLED, or_(false(), *conditions)
    )
    return await fetch_appointments(context, statement)
