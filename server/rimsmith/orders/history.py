"""An order's history of events."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.core.database import has_rows
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind
from rimsmith.users.models import User

STAFF_ONLY_KINDS = (OrderEventKind.EDITED, OrderEventKind.DEBT_ALLOWED)


def record_event(
    context: Context, order: Order, event: OrderEvent, at: datetime | None = None
) -> None:
    """Append event to the history of order, whose client must be locked."""
    event.order_id = order.id
    event.event_index = order.event_count
    event.user_id = context.caller.user.id
    event.at = context.resolve_action_time(at)
    order.event_count += 1
    context.session.add(event)


async def has_event(context: Context, order: Order, event_id: str) -> bool:
    statement = select(OrderEvent).where(OrderEvent.id == event_id, OrderEvent.order_id == order.id)
    return await has_rows(context.session, statement)


def select_events(caller: Caller, order_ids: list[str]) -> Select[*tuple[Any, ...]]:
    statement = (
        select(*OrderEvent.__table__.columns, User.name.label("user_name"))
        .join(User, User.id == OrderEvent.user_id)
        .where(OrderEvent.order_id.in_(order_ids))
        .order_by(OrderEvent.event_index)
    )
    if caller.role == Role.CLIENT:
        return statement.where(OrderEvent.kind.not_in(STAFF_ONLY_KINDS))
    return statement
