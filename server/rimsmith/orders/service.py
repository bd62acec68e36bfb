"""Creates and edits orders."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.appointments.service import convert_appointment
from rimsmith.branches.service import get_branch
from rimsmith.chats.lifecycle import create_order_chat, reassign_order_chat
from rimsmith.clients.schemas import OrderDefaults
from rimsmith.clients.service import lock_client
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.locks import create_lock, lock_rows
from rimsmith.core.time_zones import resolve_local_time
from rimsmith.notifications.triggers import notify_order_assigned
from rimsmith.orders.damage import check_wheel_indexes
from rimsmith.orders.errors import (
    OrderClosedError,
    TechnicianUnavailableError,
    VersionConflictError,
)
from rimsmith.orders.history import has_event, record_event
from rimsmith.orders.models import Order, OrderCounter, OrderEvent, OrderEventKind, OrderLine
from rimsmith.orders.pricing import build_lines, update_total
from rimsmith.orders.schemas import OrderCreate, OrderUpdate
from rimsmith.orders.scope import lock_order, select_orders
from rimsmith.realtime.changes import (
    build_order_audience,
    publish_client_change,
    publish_order_change,
)
from rimsmith.users.service import get_employee
from rimsmith.vehicles.models import Vehicle
from rimsmith.vehicles.service import select_vehicles

ASSIGNMENT_FIELDS = frozenset({"branch_id", "technician_id"})
PRICING_FIELDS = frozenset({"lines", "discount", "points_used"})


async def create_order(context: Context, request: OrderCreate) -> Order:
    client = await lock_client(context, request.client_id)
    stored_order = await find_by_id(context.session, select_orders(context.caller), request.id)
    if stored_order:
        return stored_order

    branch = await get_branch(context, request.branch_id)
    await check_vehicle(context, request.vehicle_id, client.id)
    await check_technician(context, request.technician_id, request.branch_id)
    created_at = context.resolve_action_time(request.at)
    values = request.model_dump(exclude={"lines", "points_used", "due_at", "at"})
    check_wheel_indexes(values["damage_records"], request.wheel_count)
    order = Order(
        **values,
        due_at=request.due_at and resolve_local_time(request.due_at, branch.time_zone),
        company_id=client.company_id,
        lines=await build_lines(context, request.lines, request.diameter, saved_lines=[]),
        number=await allocate_order_number(context),
        created_at=created_at,
        stage_changed_at=created_at,
    )
    await insert_entity(context.session, order)
    create_order_chat(context.session, order)
    create_lock(context.session, order.id)
    if request.appointment_id:
        await convert_appointment(context, request.appointment_id, order)
    update_total(context, order, client, request.points_used)
    record_event(context, order, OrderEvent(kind=OrderEventKind.CREATED), created_at)

    client.order_count += 1
    client.order_defaults = OrderDefaults.model_validate(order).model_dump()
    client.last_activity_at = context.now
    await notify_order_assigned(context, order)
    publish_order_change(context, order)
    publish_client_change(context, client.id)
    return order


async def update_order(context: Context, order_id: str, request: OrderUpdate) -> None:
    order, client = await lock_order(context, order_id)
    if await has_event(context, order, request.edit_id):
        return
    check_order_open(order)
    if request.version != order.version:
        raise VersionConflictError(
            f"order_id={order.id} has version={order.version}; received version={request.version}"
        )

    changes = await collect_changes(context, order, request)
    await check_changed_references(context, order, changes)
    changed_fields = sorted(changes)
    points_used = changes.pop("points_used", order.points_used)
    former_audience = build_order_audience(order)
    order.apply_changes(changes)
    check_wheel_indexes(order.damage_records, order.wheel_count)
    if PRICING_FIELDS.intersection(changed_fields):
        update_total(context, order, client, points_used)
        publish_client_change(context, client.id)

    order.version += 1
    event = OrderEvent(
        id=request.edit_id,
        kind=OrderEventKind.EDITED,
        amount=order.total,
        changed_fields=[to_camel(field_name) for field_name in changed_fields],
    )
    record_event(context, order, event, request.at)
    if ASSIGNMENT_FIELDS.intersection(changes):
        await reassign_order_chat(context, order)
    if "technician_id" in changes:
        await notify_order_assigned(context, order)
    publish_order_change(context, order, former_audience)


async def collect_changes(context: Context, order: Order, request: OrderUpdate) -> dict[str, Any]:
    """Return the values in request that differ from those of order."""
    await context.session.refresh(order, ["lines"])
    values = request.get_changes("version", "edit_id", "at", "lines")
    if request.due_at:
        branch = await get_branch(context, request.branch_id or order.branch_id)
        values["due_at"] = resolve_local_time(request.due_at, branch.time_zone)
    if request.damage_records:
        # get_changes omits an unset note, which would differ from the stored null.
        values["damage_records"] = [record.model_dump() for record in request.damage_records]
    changes = {name: value for name, value in values.items() if value != getattr(order, name)}
    if request.lines:
        diameter = request.diameter or order.diameter
        lines = await build_lines(context, request.lines, diameter, order.lines)
        if get_line_values(lines) != get_line_values(order.lines):
            changes["lines"] = lines
    return changes


def get_line_values(lines: list[OrderLine]) -> list[tuple[str, int, int]]:
    return [(line.service_id, line.qty, line.price) for line in lines]


def check_order_open(order: Order) -> None:
    if not order.is_open:
        raise OrderClosedError(
            f"order_id={order.id} has final stage={order.stage}", details={"stage": order.stage}
        )


async def check_changed_references(context: Context, order: Order, changes: dict[str, Any]) -> None:
    if "branch_id" in changes:
        await get_branch(context, changes["branch_id"])
    if "vehicle_id" in changes:
        await check_vehicle(context, changes["vehicle_id"], order.client_id)
    if ASSIGNMENT_FIELDS.intersection(changes):
        technician_id = changes.get("technician_id", order.technician_id)
        await check_technician(context, technician_id, changes.get("branch_id", order.branch_id))


async def check_vehicle(context: Context, vehicle_id: str | None, client_id: str) -> None:
    if vehicle_id is None:
        return
    client_vehicles = select_vehicles(context.caller).where(Vehicle.client_id == client_id)
    await get_by_id(context.session, client_vehicles, vehicle_id)


async def check_technician(context: Context, technician_id: str | None, branch_id: str) -> None:
    if technician_id is None:
        return
    technician = await get_employee(context, technician_id)
    if not technician.active or not technician.works_at_branch(branch_id):
        raise TechnicianUnavailableError(
            f"technician_id={technician_id} is not active at branch_id={branch_id}",
            fields={"technicianId": TechnicianUnavailableError.code},
        )


async def allocate_order_number(context: Context) -> int:
    statement = select(OrderCounter).where(OrderCounter.company_id == context.caller.company.id)
    counter = (await context.session.scalars(lock_rows(statement))).one()
    counter.last_number += 1
    return counter.last_number
