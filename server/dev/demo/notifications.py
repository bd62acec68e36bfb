"""Leaves only the last working day's notifications unread."""

from functools import partial

from sqlalchemy import update

from dev.demo.state import DemoState
from dev.demo.timeline import HOURS_PER_DAY
from rimsmith.notifications.models import Notification


async def mark_notifications_read(state: DemoState) -> None:
    await state.session.execute(update(Notification).values(is_read=True))


async def seed_notifications(state: DemoState) -> None:
    state.timeline.schedule_step(HOURS_PER_DAY, partial(mark_notifications_read, state))
