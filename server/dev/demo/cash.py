"""Weekly handovers, one of them counted short, and one that still awaits confirmation."""

from contextlib import suppress
from functools import partial

from dev.demo.members import ANNA, LENA, MAX, OWNER, DemoMember
from dev.demo.state import DemoState
from dev.demo.timeline import HISTORY_HOURS, HOURS_PER_DAY, OPEN_WEEKDAYS
from rimsmith.cash.models import Handover
from rimsmith.cash.schemas import HandoverConfirmation, HandoverCreate
from rimsmith.cash.service import NoCashError, confirm_handover, create_handover

HOURS_PER_WEEK = len(OPEN_WEEKDAYS) * HOURS_PER_DAY
CONFIRMATION_DELAY_HOURS = 0.25
PENDING_HOURS_AGO = 2
SHORTFALL = 1000
SHORTFALL_NOTE = "One €10 note missing from the envelope"
# Cash taken after these times is still held, or is in Max's pending handover.
LAST_CONFIRMED_HOURS_AGO = {
    ANNA: 5 * HOURS_PER_DAY,
    LENA: 6 * HOURS_PER_DAY,
    MAX: 2 * HOURS_PER_WEEK,
}


async def seed_cash(state: DemoState) -> None:
    schedule_step = state.timeline.schedule_step
    steps = HandoverSteps(state)
    for member, last_hours_ago in LAST_CONFIRMED_HOURS_AGO.items():
        for week_index, hours_ago in enumerate(
            range(last_hours_ago, HISTORY_HOURS, HOURS_PER_WEEK)
        ):
            is_short = member == ANNA and week_index == 1
            schedule_step(hours_ago, partial(steps.create_handover, member))
            schedule_step(
                hours_ago - CONFIRMATION_DELAY_HOURS,
                partial(steps.confirm_handover, member, is_short=is_short),
            )
    schedule_step(PENDING_HOURS_AGO, partial(steps.create_handover, MAX))


class HandoverSteps:
    def __init__(self, state: DemoState) -> None:
        self.state = state
        self.pending_handovers: dict[DemoMember, Handover] = {}

    async def create_handover(self, member: DemoMember) -> None:
        context = self.state.build_context(member.name)
        # Some weeks have no cash payment.
        with suppress(NoCashError):
            self.pending_handovers[member] = await create_handover(context, HandoverCreate())

    async def confirm_handover(self, member: DemoMember, *, is_short: bool) -> None:
        handover = self.pending_handovers.pop(member, None)
        if handover is None:
            return
        request = HandoverConfirmation()
        if is_short:
            request.counted_amount = handover.amount - SHORTFALL
            request.note = SHORTFALL_NOTE
        await confirm_handover(self.state.build_context(OWNER.name), handover.id, request)
