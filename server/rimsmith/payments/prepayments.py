"""Pays an open order from the client's prepayment."""

from rimsmith.access.context import Context
from rimsmith.core.errors import RuleViolationError
from rimsmith.orders.history import has_event, record_event
from rimsmith.orders.models import OrderEvent, OrderEventKind
from rimsmith.orders.scope import lock_order
from rimsmith.orders.service import check_order_open
from rimsmith.payments import ledger
from rimsmith.payments.models import BalanceEntry, BalanceEntryKind
from rimsmith.payments.schemas import PrepaymentUse
from rimsmith.realtime.changes import publish_order_change


class PrepaymentLimitError(RuleViolationError):
    code = "prepayment_limit"


async def apply_prepayment(context: Context, order_id: str, request: PrepaymentUse) -> None:
    order, client = await lock_order(context, order_id)
    if await has_event(context, order, request.id):
        return
    check_order_open(order)
    max_amount = min(order.balance, -client.balance)
    amount = request.amount or max_amount
    if not 0 < amount <= max_amount:
        raise PrepaymentLimitError(
            f"amount={amount} is not from 1 to max_amount={max_amount}",
            fields={"amount": PrepaymentLimitError.code},
        )

    prepayments = await ledger.list_prepayments(context, client)
    ledger.allocate_to_order(context, client, prepayments, order, amount)
    event = OrderEvent(id=request.id, kind=OrderEventKind.PAID_FROM_BALANCE, amount=amount)
    record_event(context, order, event)
    cause = BalanceEntry(kind=BalanceEntryKind.PREPAYMENT_USED, order_id=order.id)
    await ledger.settle_debts(context, client, cause)
    publish_order_change(context, order)
