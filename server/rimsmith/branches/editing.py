"""Edits a branch without silently invalidating its bookings."""

from rimsmith.access.audiences import ALL_MEMBERS
from rimsmith.access.context import Context
from rimsmith.appointments.errors import BookingsAffectedError
from rimsmith.appointments.queries import fetch_appointments, select_upcoming_appointments
from rimsmith.appointments.rules import Interval, is_within_open_hours
from rimsmith.appointments.schemas import AppointmentResponse
from rimsmith.branches.models import Branch
from rimsmith.branches.schemas import BranchUpdate
from rimsmith.branches.service import lock_branch
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource

SCHEDULE_FIELDS = frozenset({"open_hours", "time_zone", "workstations"})


def is_booking_valid(branch: Branch, booking: AppointmentResponse) -> bool:
    interval = Interval(booking.start, booking.end)
    return booking.workstation <= branch.workstations and is_within_open_hours(branch, interval)


async def update_branch(context: Context, branch_id: str, request: BranchUpdate) -> Branch:
    branch = await lock_branch(context, branch_id)
    changes = request.get_changes("allow_affected_bookings")
    publish_change(context, Resource.BRANCHES, ALL_MEMBERS)
    if request.allow_affected_bookings or SCHEDULE_FIELDS.isdisjoint(changes):
        branch.apply_changes(changes)
        return branch

    upcoming = select_upcoming_appointments(context).filter_by(branch_id=branch.id)
    bookings = await fetch_appointments(context, upcoming)
    # A booking that an earlier edit invalidated has been confirmed already.
    valid_bookings = [booking for booking in bookings if is_booking_valid(branch, booking)]

    branch.apply_changes(changes)
    affected_bookings = [
        booking.model_dump(mode="json", by_alias=True)
        for booking in valid_bookings
        if not is_booking_valid(branch, booking)
    ]
    if affected_bookings:
        raise BookingsAffectedError(
            f"the change invalidates {len(affected_bookings)} bookings of branch_id={branch.id}",
            details={"appointments": affected_bookings},
        )
    return branch
