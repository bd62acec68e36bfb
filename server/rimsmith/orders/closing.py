"""What issuing and cancelling an order do to money and points."""

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.loyalty.service import record_spent_points, update_earned_points
from rimsmith.orders.errors import UnpaidBalanceError
from rimsmith.orders.history import record_event
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind
from rimsmith.orders.rules import has_unpaid_balance
from rimsmith.orders.schemas import StageChange
from rimsmith.payments import ledger
from rimsmith.payments.models import BalanceEntry, BalanceEntryKind
from rimsmith.realtime.changes import publish_salary_change
from rimsmith.salaries.assignment import assign_salary_month


def is_debt_allowed(context: Context, order: Order, request: StageChange) -> bool:
    if not request.allow_debt or not context.caller.is_manager:
        return False
    return request.max_debt is None or order.balance <= request.max_debt


async def issue_order(context: Context, order: Order, client: Client, request: StageChange) -> None:
    if has_unpaid_balance(order.total, order.paid):
        if not is_debt_allowed(context, order, request):
            raise UnpaidBalanceError(
                f"order_id={order.id} has balance={order.balance}; expected balance <= 0"
            )
        event = OrderEvent(kind=OrderEventKind.DEBT_ALLOWED, amount=order.balance)
        record_event(context, order, event, order.stage_changed_at)
    else:
        await move_to_client_balance(context, order, -order.balance)

    order.issued_at = order.stage_changed_at
    order.loyalty_earn_pct = context.caller.company.loyalty_earn_pct
    cause = BalanceEntry(kind=BalanceEntryKind.ORDER_ISSUED, order_id=order.id)
    await ledger.settle_debts(context, client, cause)
    update_earned_points(context, client, order)
    await assign_salary_month(context.session, order)
    if order.technician_id:
        await publish_salary_change(context, order.technician_id)


async def cancel_order(context: Context, order: Order, client: Client) -> None:
    record_spent_points(context, client, order, -order.points_used)
    await move_to_client_balance(context, order, order.paid)
    cause = BalanceEntry(kind=BalanceEntryKind.ORDER_CANCELLED, order_id=order.id)
    await ledger.settle_debts(context, client, cause)


async def move_to_client_balance(context: Context, order: Order, amount: int) -> None:
    if amount == 0:
        return
    await ledger.release_from_order(context, order, amount)
    event = OrderEvent(kind=OrderEventKind.MOVED_TO_BALANCE, amount=amount)
    record_event(context, order, event, order.stage_changed_at)
