"""Runs the steps of all demo modules in chronological order."""

from collections.abc import Awaitable, Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from rimsmith.branches.schemas import Weekday

TIME_ZONE = ZoneInfo("Europe/Dublin")
OPEN_WEEKDAYS: tuple[Weekday, ...] = ("mon", "tue", "wed", "thu", "fri", "sat")
OPENING_TIME = time(9)
CLOSING_TIME = time(18)
HOURS_PER_DAY = CLOSING_TIME.hour - OPENING_TIME.hour
HISTORY_HOURS = 13 * len(OPEN_WEEKDAYS) * HOURS_PER_DAY

Step = Callable[[], Awaitable[object]]


def convert_to_utc(day: date, local_time: time) -> datetime:
    return datetime.combine(day, local_time, TIME_ZONE).astimezone(UTC)


def is_open_day(day: date) -> bool:
    return day.weekday() < len(OPEN_WEEKDAYS)


class Timeline:
    """Every hours_ago counts opening hours only, so a step is never in the future or at night."""

    def __init__(self, end_time: datetime) -> None:
        self.end_time = end_time
        self.today = end_time.astimezone(TIME_ZONE).date()
        self.current_time = self.get_past_time(HISTORY_HOURS + HOURS_PER_DAY)
        self.steps: list[tuple[datetime, Step]] = []

    def get_past_time(self, hours_ago: float) -> datetime:
        if hours_ago <= 0:
            raise ValueError(f"hours_ago={hours_ago}; expected hours_ago > 0")
        remaining = timedelta(hours=hours_ago)
        day = self.today
        while True:
            interval_end = min(convert_to_utc(day, CLOSING_TIME), self.end_time)
            duration = interval_end - convert_to_utc(day, OPENING_TIME)
            if is_open_day(day) and duration > timedelta():
                if remaining <= duration:
                    return interval_end - remaining
                remaining -= duration
            day -= timedelta(days=1)

    def get_calendar_time(self, day_offset: int, local_time: time) -> datetime:
        return convert_to_utc(self.today + timedelta(days=day_offset), local_time)

    def schedule_step(self, hours_ago: float, step: Step) -> None:
        self.steps.append((self.get_past_time(hours_ago), step))

    async def run_steps(self) -> None:
        """Steps with equal times run in the order in which they were scheduled."""
        for step_time, step in sorted(self.steps, key=lambda entry: entry[0]):
            self.current_time = step_time
            await step()
