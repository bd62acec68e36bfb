"""Books, changes and converts appointments."""

from datetime import timedelta

from rimsmith.access.audiences import Audience
from rimsmith.access.context import Context
from rimsmith.access.roles import STAFF_ROLES, Role, Section
from rimsmith.appointments.availability import allocate_workstation
from rimsmith.appointments.booked_services import calculate_duration, load_bookable_services
from rimsmith.appointments.checks import (
    check_client_booking,
    check_client_update,
    check_not_converted,
    check_staff_start,
)
from rimsmith.appointments.models import OPEN_STATUSES, Appointment, AppointmentStatus
from rimsmith.appointments.rules import REMINDER_LEAD_TIME, Interval
from rimsmith.appointments.schemas import AppointmentCreate, AppointmentUpdate
from rimsmith.appointments.scope import select_appointments
from rimsmith.branches.models import Branch
from rimsmith.branches.service import lock_branch
from rimsmith.clients.models import Client
from rimsmith.clients.service import lock_client
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import InvalidInputError
from rimsmith.core.time_zones import resolve_local_time
from rimsmith.notifications.triggers import (
    notify_booking_cancelled,
    notify_booking_created,
    notify_booking_moved,
    notify_booking_restored,
)
from rimsmith.orders.models import Order
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource

STAFF_FIELDS = ("workstation", "duration_min", "note")


async def create_appointment(context: Context, request: AppointmentCreate) -> Appointment:
    if context.caller.role == Role.CLIENT:
        request = request.model_copy(update=dict.fromkeys(STAFF_FIELDS))
    client_id = request.client_id or context.caller.client_id
    if client_id is None:
        raise InvalidInputError("clientId is required for staff", fields={"clientId": "missing"})

    client = await lock_client(context, client_id)
    appointments = select_appointments(context.caller)
    stored_appointment = await find_by_id(context.session, appointments, request.id)
    if stored_appointment:
        return stored_appointment

    appointment = await insert_appointment(context, client, request)
    publish_appointment(context, appointment)
    await notify_booking_created(context, appointment)
    return appointment


async def insert_appointment(
    context: Context, client: Client, request: AppointmentCreate
) -> Appointment:
    """Check the booking rules and reserve a workstation. Needs the client lock."""
    services = await load_bookable_services(context, request.service_ids)
    duration = calculate_duration(services)
    if request.duration_min:
        duration = timedelta(minutes=request.duration_min)
    branch = await lock_branch(context, request.branch_id)
    start = resolve_local_time(request.start, branch.time_zone)
    interval = Interval(start, start + duration)
    if context.caller.role == Role.CLIENT:
        await check_client_booking(context, branch, interval)
    else:
        check_staff_start(context, branch, interval)

    appointment = Appointment(
        id=request.id,
        company_id=branch.company_id,
        branch_id=branch.id,
        client_id=client.id,
        service_ids=[service.id for service in services],
        service_names=[service.name for service in services],
        start=interval.start,
        end=interval.end,
        workstation=await allocate_workstation(context, branch, interval, request.workstation),
        note=request.note,
        created_at=context.now,
    )
    client.last_activity_at = context.now
    return await insert_entity(context.session, appointment)


async def lock_appointment(context: Context, appointment_id: str) -> Appointment:
    appointments = select_appointments(context.caller)
    appointment = await get_by_id(context.session, appointments, appointment_id)
    await lock_client(context, appointment.client_id)
    # The reminder job writes the row without the client lock.
    await context.session.refresh(appointment, with_for_update=True)
    return appointment


async def update_appointment(
    context: Context, appointment_id: str, request: AppointmentUpdate
) -> None:
    appointment = await lock_appointment(context, appointment_id)
    if context.caller.role == Role.CLIENT:
        check_client_update(context, appointment, request)
    check_not_converted(appointment)

    previous_start, previous_status = appointment.start, appointment.status
    branch = await lock_branch(context, appointment.branch_id)
    duration = await update_services(context, appointment, request.service_ids)
    if request.duration_min:
        duration = timedelta(minutes=request.duration_min)
    await update_reservation(context, branch, appointment, request, duration)
    if "note" in request.model_fields_set:
        appointment.note = request.note

    publish_appointment(context, appointment)
    if appointment.status == AppointmentStatus.CANCELLED and appointment.status != previous_status:
        await notify_booking_cancelled(context, appointment)
    if appointment.status != AppointmentStatus.BOOKED:
        return
    if previous_status == AppointmentStatus.CANCELLED:
        await notify_booking_restored(context, appointment)
        skip_due_reminder(context, appointment)
    elif appointment.start != previous_start:
        await notify_booking_moved(context, appointment)
        skip_due_reminder(context, appointment)


def skip_due_reminder(context: Context, appointment: Appointment) -> None:
    """Prevent a reminder from directly following a notification that has the same start."""
    if appointment.start <= context.now + REMINDER_LEAD_TIME:
        appointment.reminded_at = context.now


async def update_services(
    context: Context, appointment: Appointment, service_ids: list[str] | None
) -> timedelta:
    """Return the new services' duration, or the saved duration if the services are unchanged."""
    if service_ids is None or set(service_ids) == set(appointment.service_ids):
        return appointment.end - appointment.start
    services = await load_bookable_services(context, service_ids, appointment.service_ids)
    appointment.service_ids = [service.id for service in services]
    appointment.service_names = [service.name for service in services]
    return calculate_duration(services)


async def update_reservation(
    context: Context,
    branch: Branch,
    appointment: Appointment,
    request: AppointmentUpdate,
    duration: timedelta,
) -> None:
    """Apply the time, workstation and status of request.

    An unchanged reservation is not checked again: the branch's hours may have been reduced since.
    """
    start = resolve_local_time(request.start or appointment.start, branch.time_zone)
    interval = Interval(start, start + duration)
    workstation = request.workstation or appointment.workstation
    status = AppointmentStatus(request.status or appointment.status)
    if start != appointment.start:
        check_staff_start(context, branch, interval)
        appointment.reminded_at = None

    is_already_reserved = (
        appointment.status in OPEN_STATUSES
        and interval == (appointment.start, appointment.end)
        and workstation == appointment.workstation
    )
    if status in OPEN_STATUSES and not is_already_reserved:
        await allocate_workstation(context, branch, interval, workstation, appointment.id)
    appointment.start, appointment.end = interval
    appointment.workstation = workstation
    appointment.status = status


async def convert_appointment(context: Context, appointment_id: str, order: Order) -> None:
    """Link the appointment to its inserted order. Needs the lock of the order's client."""
    appointments = select_appointments(context.caller).filter_by(client_id=order.client_id)
    appointment = await get_by_id(context.session, appointments, appointment_id)
    check_not_converted(appointment)
    if appointment.status not in OPEN_STATUSES:
        # An order queued offline can arrive after a cancellation or no-show. It stays unlinked,
        # because status=converted would occupy a slot that may have been booked again.
        return
    appointment.status = AppointmentStatus.CONVERTED
    appointment.order_id = order.id
    publish_appointment(context, appointment)


def publish_appointment(context: Context, appointment: Appointment) -> None:
    audience = Audience(
        sections=[Section.SCHEDULE],
        staff_roles=STAFF_ROLES,
        branch_id=appointment.branch_id,
        client_id=appointment.client_id,
    )
    publish_change(context, Resource.APPOINTMENTS, audience)
