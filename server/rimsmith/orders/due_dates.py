"""The conditions that select late orders and orders due today."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, and_, false, or_

from rimsmith.access.context import Context
from rimsmith.core.time_zones import convert_to_local, resolve_local_time
from rimsmith.orders.models import OPEN_STAGES, Order, Stage
from rimsmith.orders.schemas import DueFilter
from rimsmith.users.pay_terms import fetch_time_zones

UNFINISHED_STAGES = tuple(stage for stage in OPEN_STAGES if stage != Stage.READY)


async def build_due_condition(context: Context, due_filter: DueFilter) -> ColumnElement[bool]:
    is_unfinished = Order.stage.in_(UNFINISHED_STAGES)
    if due_filter == DueFilter.LATE:
        return and_(is_unfinished, Order.due_at < context.now)

    time_zones = await fetch_time_zones(context.session, context.caller.company.id)
    branch_conditions = [
        and_(Order.branch_id == branch_id, Order.due_at < get_next_midnight(context.now, time_zone))
        for branch_id, time_zone in time_zones.items()
    ]
    return and_(is_unfinished, Order.due_at >= context.now, or_(false(), *branch_conditions))


def get_next_midnight(moment: datetime, time_zone: str) -> datetime:
    next_date = convert_to_local(moment, time_zone).date() + timedelta(days=1)
    return resolve_local_time(datetime.combine(next_date, time.min), time_zone)
