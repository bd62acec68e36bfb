"""Free slots, days and workstations."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, timedelta

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.appointments.booked_services import calculate_duration, load_bookable_services
from rimsmith.appointments.errors import SlotUnavailableError
from rimsmith.appointments.models import OCCUPYING_STATUSES, Appointment
from rimsmith.appointments.rules import (
    BOOKING_WINDOW,
    MAX_DURATION,
    Interval,
    Reservation,
    find_open_interval,
    generate_slots,
    get_local_date,
    is_within_open_hours,
    list_free_workstations,
    resolve_time_of_day,
)
from rimsmith.appointments.schemas import AvailabilityQuery, AvailableDay, Slot, SlotQuery
from rimsmith.branches.models import Branch
from rimsmith.branches.service import get_branch
from rimsmith.core.errors import InvalidInputError
from rimsmith.core.time_zones import convert_to_local


async def load_reservations(
    context: Context, branch: Branch, interval: Interval, excluded_id: str | None = None
) -> list[Reservation]:
    """Return what overlaps interval. It covers all clients, so it selects no personal data."""
    statement = select(Appointment.start, Appointment.end, Appointment.workstation).where(
        Appointment.branch_id == branch.id,
        Appointment.status.in_(OCCUPYING_STATUSES),
        Appointment.start > interval.start - MAX_DURATION,
        Appointment.start < interval.end,
        Appointment.end > interval.start,
    )
    if excluded_id:
        statement = statement.where(Appointment.id != excluded_id)
    return [Reservation(*row) for row in await context.session.execute(statement)]


def generate_free_slots(
    branch: Branch, day: date, duration: timedelta, reservations: list[Reservation], now: datetime
) -> Iterator[Interval]:
    for slot in generate_slots(branch, day, duration):
        if slot.start >= now and list_free_workstations(branch, slot, reservations):
            yield slot


def is_beyond_booking_window(context: Context, branch: Branch, day: date) -> bool:
    last_day = get_local_date(branch, context.now) + BOOKING_WINDOW
    return not context.caller.is_manager and day > last_day


async def list_slots(context: Context, branch_id: str, query: SlotQuery) -> list[Slot]:
    branch = await get_branch(context, branch_id)
    duration = calculate_duration(await load_bookable_services(context, query.service_ids))
    hours = find_open_interval(branch, query.date)
    if hours is None or is_beyond_booking_window(context, branch, query.date):
        return []
    reservations = await load_reservations(context, branch, hours)
    slots = generate_free_slots(branch, query.date, duration, reservations, context.now)
    return [Slot(start=convert_to_local(slot.start, branch.time_zone)) for slot in slots]


async def list_available_days(
    context: Context, branch_id: str, query: AvailabilityQuery
) -> list[AvailableDay]:
    branch = await get_branch(context, branch_id)
    duration = calculate_duration(await load_bookable_services(context, query.service_ids))
    today = get_local_date(branch, context.now)
    window = Interval(context.now, resolve_time_of_day(branch, today + BOOKING_WINDOW, "24:00"))
    reservations_by_day = group_by_day(branch, await load_reservations(context, branch, window))

    available_days = []
    for day_offset in range(BOOKING_WINDOW.days + 1):
        day = today + timedelta(days=day_offset)
        if find_open_interval(branch, day):
            reservations = reservations_by_day[day]
            slots = generate_free_slots(branch, day, duration, reservations, context.now)
            available_days.append(AvailableDay(date=day, has_free_slot=any(slots)))
    return available_days


def group_by_day(
    branch: Branch, reservations: list[Reservation]
) -> defaultdict[date, list[Reservation]]:
    reservations_by_day = defaultdict(list)
    for reservation in reservations:
        # A reservation can span midnight after the branch's time zone has changed.
        days = {get_local_date(branch, reservation.start), get_local_date(branch, reservation.end)}
        for day in days:
            reservations_by_day[day].append(reservation)
    return reservations_by_day


async def allocate_workstation(
    context: Context,
    branch: Branch,
    interval: Interval,
    requested_workstation: int | None,
    excluded_id: str | None = None,
) -> int:
    """Return requested_workstation, or without one the first free one. Needs the branch lock."""
    if requested_workstation and requested_workstation > branch.workstations:
        raise InvalidInputError(
            f"workstation={requested_workstation}; expected at most {branch.workstations}",
            fields={"workstation": "unknown_workstation"},
        )
    description = f"start={interval.start} to end={interval.end} at branch_id={branch.id}"
    if not is_within_open_hours(branch, interval):
        raise SlotUnavailableError(f"{description} is outside open hours", "outside_open_hours")

    reservations = await load_reservations(context, branch, interval, excluded_id)
    for workstation in list_free_workstations(branch, interval, reservations):
        if requested_workstation in (None, workstation):
            return workstation
    raise SlotUnavailableError(f"{description} overlaps another appointment")
