"""What each role may book and change."""

from sqlalchemy import func

from rimsmith.access.context import Context
from rimsmith.appointments.availability import is_beyond_booking_window
from rimsmith.appointments.errors import (
    AppointmentConvertedError,
    BookingLimitError,
    CancellationTooLateError,
    SlotUnavailableError,
)
from rimsmith.appointments.models import Appointment, AppointmentStatus
from rimsmith.appointments.queries import select_upcoming_appointments
from rimsmith.appointments.rules import (
    CANCELLATION_NOTICE,
    MAX_UPCOMING_BOOKINGS,
    Interval,
    generate_slots,
    get_local_date,
)
from rimsmith.appointments.schemas import AppointmentUpdate
from rimsmith.branches.models import Branch
from rimsmith.core.errors import ForbiddenError


def check_staff_start(context: Context, branch: Branch, interval: Interval) -> None:
    """Earlier times of today are allowed, so that a walk-in can be entered after arriving."""
    if get_local_date(branch, interval.start) < get_local_date(branch, context.now):
        raise SlotUnavailableError(f"start={interval.start} is before today", "start_in_past")


async def check_client_booking(context: Context, branch: Branch, interval: Interval) -> None:
    """Raise unless the caller may book interval. Needs the client lock."""
    start = interval.start
    day = get_local_date(branch, start)
    if start < context.now:
        raise SlotUnavailableError(f"start={start} is in the past", "start_in_past")
    if is_beyond_booking_window(context, branch, day):
        raise SlotUnavailableError(f"start={start} is after the booking window", "start_too_far")
    if interval not in generate_slots(branch, day, interval.end - start):
        raise SlotUnavailableError(f"start={start} is not a slot of branch_id={branch.id}")

    upcoming = select_upcoming_appointments(context).with_only_columns(func.count(Appointment.id))
    booking_count = (await context.session.scalars(upcoming)).one()
    if booking_count >= MAX_UPCOMING_BOOKINGS:
        raise BookingLimitError(
            f"booking_count={booking_count}; expected fewer than {MAX_UPCOMING_BOOKINGS}"
        )


def check_client_update(
    context: Context, appointment: Appointment, request: AppointmentUpdate
) -> None:
    if request.get_changes() != {"status": AppointmentStatus.CANCELLED}:
        raise ForbiddenError("role=client may only set status=cancelled")
    if appointment.status == AppointmentStatus.CANCELLED:
        # The request is a retry after a lost reply.
        return
    deadline = appointment.start - CANCELLATION_NOTICE
    if appointment.status != AppointmentStatus.BOOKED or context.now > deadline:
        raise CancellationTooLateError(
            f"appointment_id={appointment.id} has status={appointment.status}, deadline={deadline}"
        )


def check_not_converted(appointment: Appointment) -> None:
    if appointment.status == AppointmentStatus.CONVERTED:
        raise AppointmentConvertedError(
            f"appointment_id={appointment.id} was converted to order_id={appointment.order_id}",
            details={"orderId": appointment.order_id},
        )
