"""Moves orders between stages."""

from rimsmith.access.context import Caller, Context
from rimsmith.core.errors import ForbiddenError
from rimsmith.notifications.triggers import notify_order_ready
from rimsmith.orders.closing import cancel_order, issue_order
from rimsmith.orders.errors import InvalidTransitionError, StageConflictError
from rimsmith.orders.history import has_event, record_event
from rimsmith.orders.models import OPEN_STAGES, OrderEvent, OrderEventKind, Stage
from rimsmith.orders.rules import get_next_stage
from rimsmith.orders.schemas import StageChange
from rimsmith.orders.scope import lock_order
from rimsmith.orders.service import check_order_open
from rimsmith.realtime.changes import publish_client_change, publish_order_change


async def change_stage(context: Context, order_id: str, request: StageChange) -> None:
    order, client = await lock_order(context, order_id)
    if await has_event(context, order, request.id):
        return
    check_transition(context.caller, request.from_stage, request.to_stage)
    if order.stage == request.to_stage:
        # An earlier request made the same transition, which is not a conflict.
        return
    check_order_open(order)
    if order.stage != request.from_stage:
        raise StageConflictError(
            f"order_id={order.id} has stage={order.stage}; received from={request.from_stage}",
            details={"stage": order.stage},
        )

    order.stage = request.to_stage
    order.stage_changed_at = max(context.resolve_action_time(request.at), order.stage_changed_at)
    event = OrderEvent(
        id=request.id,
        kind=OrderEventKind.STAGE_CHANGED,
        from_stage=request.from_stage,
        to_stage=request.to_stage,
    )
    record_event(context, order, event, order.stage_changed_at)

    if order.stage == Stage.ISSUED:
        await issue_order(context, order, client, request)
    elif order.stage == Stage.CANCELLED:
        await cancel_order(context, order, client)
    elif order.stage == Stage.READY:
        await notify_order_ready(context, order)
    publish_order_change(context, order)
    if not order.is_open:
        publish_client_change(context, client.id)


def check_transition(caller: Caller, from_stage: Stage, to_stage: Stage) -> None:
    if to_stage == get_next_stage(from_stage):
        return
    is_step_back = get_next_stage(to_stage) == from_stage
    if from_stage not in OPEN_STAGES or not (is_step_back or to_stage == Stage.CANCELLED):
        raise InvalidTransitionError(f"no transition from={from_stage} to={to_stage}")
    if not caller.is_manager:
        raise ForbiddenError(f"role={caller.role} can only move an order forward")
