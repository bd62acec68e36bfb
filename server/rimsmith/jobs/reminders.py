from datetime import timedelta

from sqlalchemy import select

from rimsmith.access.callers import select_callers
from rimsmith.access.context import Caller, Context
from rimsmith.appointments.models import Appointment, AppointmentStatus
from rimsmith.appointments.rules import REMINDER_LEAD_TIME
from rimsmith.clients.models import Client
from rimsmith.core.runtime import Runtime
from rimsmith.notifications.triggers import notify_booking_upcoming

# Keeps a reminder from directly following a booking made at short notice.
MIN_BOOKING_AGE = timedelta(hours=1)


async def send_reminders(runtime: Runtime) -> None:
    while await send_next_reminder(runtime):
        pass


async def send_next_reminder(runtime: Runtime) -> bool:
    """Handle one due appointment in its own transaction. Return False when none is left."""
    now = runtime.clock.get_time()
    statement = (
        select(Appointment)
        .where(
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.reminded_at.is_(None),
            Appointment.start.between(now, now + REMINDER_LEAD_TIME),
            Appointment.created_at <= now - MIN_BOOKING_AGE,
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with runtime.begin_transaction() as session:
        appointment = await session.scalar(statement)
        if appointment is None:
            return False
        appointment.reminded_at = now
        callers = await session.execute(select_callers().where(Client.id == appointment.client_id))
        if row := callers.one_or_none():
            await notify_booking_upcoming(Context(runtime, session, Caller(*row), now), appointment)
    return True
