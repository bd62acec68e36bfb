"""Open hours and slot arithmetic. Intervals are in UTC, so clock changes do not distort them."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, time, timedelta
from typing import NamedTuple, get_args

from rimsmith.branches.models import Branch
from rimsmith.branches.schemas import Weekday
from rimsmith.core.time_zones import convert_to_local, resolve_local_time

SLOT_STEP = timedelta(minutes=30)
BOOKING_WINDOW = timedelta(days=90)
CANCELLATION_NOTICE = timedelta(hours=2)
REMINDER_LEAD_TIME = timedelta(hours=24)
MAX_UPCOMING_BOOKINGS = 5
# An appointment lies within one local day, and the longest day has 25 hours.
MAX_DURATION = timedelta(hours=25)
WEEKDAYS: tuple[str, ...] = get_args(Weekday)


class Interval(NamedTuple):
    """Includes start and excludes end, so back-to-back intervals do not overlap."""

    start: datetime
    end: datetime


class Reservation(NamedTuple):
    start: datetime
    end: datetime
    workstation: int


def get_local_date(branch: Branch, moment: datetime) -> date:
    return convert_to_local(moment, branch.time_zone).date()


def resolve_time_of_day(branch: Branch, day: date, time_of_day: str) -> datetime:
    """Return time_of_day, from "00:00" to "24:00", on the branch-local day in UTC."""
    hours, minutes = map(int, time_of_day.split(":"))
    local_time = datetime.combine(day, time()) + timedelta(hours=hours, minutes=minutes)
    return resolve_local_time(local_time, branch.time_zone)


def find_open_interval(branch: Branch, day: date) -> Interval | None:
    hours = branch.open_hours.get(WEEKDAYS[day.weekday()])
    if hours is None:
        return None
    return Interval(*(resolve_time_of_day(branch, day, time_of_day) for time_of_day in hours))


def is_within_open_hours(branch: Branch, interval: Interval) -> bool:
    hours = find_open_interval(branch, get_local_date(branch, interval.start))
    return hours is not None and hours.start <= interval.start and interval.end <= hours.end


def generate_slots(branch: Branch, day: date, duration: timedelta) -> Iterator[Interval]:
    """Yield every slot of day that ends by closing time, free or not."""
    hours = find_open_interval(branch, day)
    if hours is None:
        return
    start = hours.start
    while start + duration <= hours.end:
        yield Interval(start, start + duration)
        start += SLOT_STEP


def list_free_workstations(
    branch: Branch, interval: Interval, reservations: Iterable[Reservation]
) -> list[int]:
    occupied_workstations = {
        reservation.workstation
        for reservation in reservations
        if reservation.start < interval.end and interval.start < reservation.end
    }
    return sorted(set(range(1, branch.workstations + 1)) - occupied_workstations)
