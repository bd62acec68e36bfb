"""Records payments and refunds."""

from rimsmith.access.context import Context
from rimsmith.access.roles import Section
from rimsmith.branches.service import get_branch
from rimsmith.cash.entries import record_cash_entry
from rimsmith.clients.models import Client
from rimsmith.clients.service import lock_client
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import ForbiddenError, RuleViolationError
from rimsmith.core.time_zones import convert_to_local
from rimsmith.notifications.triggers import notify_payment_conflict
from rimsmith.orders.history import record_event
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind, Stage
from rimsmith.orders.scope import select_orders
from rimsmith.payments import ledger
from rimsmith.payments.conflicts import flag_conflicts
from rimsmith.payments.models import (
    AllocationTarget,
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentKind,
)
from rimsmith.payments.schemas import PaymentCreate, PaymentFields, RefundCreate
from rimsmith.payments.scope import select_payments
from rimsmith.realtime.changes import publish_payment_change

EVENT_KINDS = {
    PaymentKind.PAYMENT: OrderEventKind.PAYMENT_RECEIVED,
    PaymentKind.REFUND: OrderEventKind.REFUNDED,
}


class RefundLimitError(RuleViolationError):
    code = "refund_limit"


async def create_payment(context: Context, request: PaymentCreate) -> Payment:
    client = await lock_client(context, request.client_id)
    stored_payment = await find_by_id(context.session, select_payments(context.caller), request.id)
    if stored_payment:
        return stored_payment

    # Money that was taken must be recorded, even by a caller who otherwise needs an order.
    is_order_discarded = request.order_discarded and request.order_id is None
    order = None if is_order_discarded else await resolve_order(context, request)
    payment = await insert_payment(context, request, PaymentKind.PAYMENT, order)
    payment.has_conflict = is_order_discarded
    payment.unallocated = payment.amount
    if order:
        await flag_conflicts(context, order, payment, request.expected_paid)
        accepted_amount = calculate_accepted_amount(order, payment.amount)
        ledger.allocate_to_order(context, client, [payment], order, accepted_amount)
        if payment.unallocated > 0:
            event = OrderEvent(kind=OrderEventKind.MOVED_TO_BALANCE, amount=payment.unallocated)
            record_event(context, order, event, payment.at)
    await ledger.settle_debts(context, client, build_balance_entry(payment))
    if payment.has_conflict:
        await notify_payment_conflict(context, payment)
    await publish_payment_change(context, payment)
    return payment


def calculate_accepted_amount(order: Order, amount: int) -> int:
    """Return how much of amount stays on order. An open order reserves even a surplus."""
    if order.stage == Stage.CANCELLED:
        return 0
    if order.stage == Stage.ISSUED:
        return min(amount, order.balance)
    return amount


async def create_refund(context: Context, request: RefundCreate) -> Payment:
    client = await lock_client(context, request.client_id)
    stored_refund = await find_by_id(context.session, select_payments(context.caller), request.id)
    if stored_refund:
        return stored_refund

    order = await resolve_order(context, request)
    if order and order.is_open:
        await refund_deposit(context, order, request)
    else:
        await refund_prepayment(context, client, request)

    refund = await insert_payment(context, request, PaymentKind.REFUND, order)
    refund.reason = request.reason
    await ledger.settle_debts(context, client, build_balance_entry(refund))
    await publish_payment_change(context, refund)
    return refund


async def refund_deposit(context: Context, order: Order, request: RefundCreate) -> None:
    check_refund_limit(request.amount, order.paid)
    released_amounts = await ledger.release_from_order(context, order, request.amount)
    for payment, amount in released_amounts.items():
        ledger.allocate_payments(context, [payment], AllocationTarget.REFUND, request.id, amount)


async def refund_prepayment(context: Context, client: Client, request: RefundCreate) -> None:
    check_refund_limit(request.amount, max(0, -client.balance))
    payments = list(reversed(await ledger.list_prepayments(context, client)))
    ledger.allocate_payments(context, payments, AllocationTarget.REFUND, request.id, request.amount)


def check_refund_limit(amount: int, refundable_amount: int) -> None:
    if amount > refundable_amount:
        raise RefundLimitError(
            f"amount={amount} exceeds refundable_amount={refundable_amount}",
            fields={"amount": RefundLimitError.code},
            details={"refundableAmount": refundable_amount},
        )


async def resolve_order(context: Context, request: PaymentFields) -> Order | None:
    """Return the request's order. Only a manager with the money section may name none."""
    caller = context.caller
    if request.order_id:
        client_orders = select_orders(caller).where(Order.client_id == request.client_id)
        return await get_by_id(context.session, client_orders, request.order_id)
    if not caller.is_manager or Section.MONEY not in caller.sections:
        raise ForbiddenError(f"role={caller.role} must supply orderId")
    return None


async def insert_payment(
    context: Context, request: PaymentFields, kind: PaymentKind, order: Order | None
) -> Payment:
    branch = await get_branch(context, request.branch_id)
    at = context.resolve_action_time(request.at)
    payment = Payment(
        id=request.id,
        kind=kind,
        company_id=branch.company_id,
        branch_id=branch.id,
        client_id=request.client_id,
        order_id=request.order_id,
        amount=request.amount,
        method=request.method,
        received_by=context.caller.user.id,
        at=at,
        local_date=convert_to_local(at, branch.time_zone).date(),
        created_at=context.now,
    )
    if order:
        event = OrderEvent(
            id=payment.id, kind=EVENT_KINDS[kind], amount=payment.amount, method=payment.method
        )
        record_event(context, order, event, payment.at)
    await insert_entity(context.session, payment)
    await record_cash_entry(context, payment)
    return payment


def build_balance_entry(payment: Payment) -> BalanceEntry:
    kind = BalanceEntryKind(payment.kind)
    return BalanceEntry(kind=kind, payment_id=payment.id, order_id=payment.order_id)
