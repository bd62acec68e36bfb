"""Earlier months are paid, last month is paid in part, and the current month is a draft."""

from datetime import date, time, timedelta
from functools import partial

from dev.demo.company import STAFF_PAY
from dev.demo.members import ANNA, OWNER, TOM, DemoMember
from dev.demo.state import DemoState
from dev.demo.timeline import convert_to_utc
from rimsmith.salaries.models import AdjustmentKind
from rimsmith.salaries.months import build_period_id, get_next_month
from rimsmith.salaries.schemas import SalaryAdjustmentCreate
from rimsmith.salaries.service import add_adjustment, pay_period

ADJUSTMENTS = (
    (AdjustmentKind.BONUS, 10_000, "Saturday rush job"),
    (AdjustmentKind.DEDUCTION, 4_000, "Broken tire pressure sensor"),
)


def get_period_id(state: DemoState, member: DemoMember, month: date) -> str:
    return build_period_id(state.callers[member.name].user.id, month)


async def pay_members(state: DemoState, members: list[DemoMember], month: date) -> None:
    for member in members:
        await pay_period(state.build_context(OWNER.name), get_period_id(state, member, month))


async def add_adjustments(state: DemoState, month: date) -> None:
    period_id = get_period_id(state, TOM, month)
    for kind, amount, reason in ADJUSTMENTS:
        request = SalaryAdjustmentCreate(kind=kind, amount=amount, reason=reason)
        await add_adjustment(state.build_context(OWNER.name), period_id, request)


async def seed_salaries(state: DemoState) -> None:
    timeline = state.timeline
    last_month_end = timeline.today.replace(day=1) - timedelta(days=1)
    last_month = last_month_end.replace(day=1)
    adjusted_at = convert_to_utc(last_month_end, time(12))
    timeline.steps.append((adjusted_at, partial(add_adjustments, state, last_month)))

    month = timeline.current_time.date().replace(day=1)
    while month <= last_month:
        members = [ANNA] if month == last_month else list(STAFF_PAY)
        paid_at = min(convert_to_utc(get_next_month(month), time(10)), timeline.end_time)
        timeline.steps.append((paid_at, partial(pay_members, state, members, month)))
        month = get_next_month(month)
