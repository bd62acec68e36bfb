"""Tracks where each payment's money went. The client must be locked.

A payment's amount is split between its allocations and Payment.unallocated. Order.paid is the sum
of the order's allocations, and Client.balance is unpaid debt minus unallocated money.
"""

from collections.abc import Sequence

from sqlalchemy import select, true

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.loyalty.service import update_earned_points
from rimsmith.orders.history import record_event
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind, Stage
from rimsmith.payments.models import Allocation, AllocationTarget, Payment


async def list_prepayments(context: Context, client: Client) -> Sequence[Payment]:
    """Return the client's payments that have unallocated money, oldest first."""
    statement = select(Payment).where(Payment.client_id == client.id, Payment.unallocated > 0)
    return (await context.session.scalars(statement.order_by(Payment.created_at))).all()


def allocate_payments(
    context: Context,
    payments: Sequence[Payment],
    target: AllocationTarget,
    target_id: str,
    max_amount: int,
) -> int:
    """Allocate up to max_amount from payments, in their order, and return the allocated sum."""
    allocated_amount = 0
    for payment in payments:
        amount = min(payment.unallocated, max_amount - allocated_amount)
        if amount <= 0:
            continue
        payment.unallocated -= amount
        allocated_amount += amount
        context.session.add(
            Allocation(payment_id=payment.id, target=target, target_id=target_id, amount=amount)
        )
    return allocated_amount


def allocate_to_order(
    context: Context, client: Client, payments: Sequence[Payment], order: Order, max_amount: int
) -> int:
    amount = allocate_payments(context, payments, AllocationTarget.ORDER, order.id, max_amount)
    order.paid += amount
    update_earned_points(context, client, order)
    return amount


async def release_from_order(context: Context, order: Order, amount: int) -> list[Payment]:
    """Make amount of the order's money unallocated, newest first, and return its payments."""
    rows = await context.session.execute(
        select(Allocation, Payment)
        .join(Payment, Payment.id == Allocation.payment_id)
        .where(Allocation.target == AllocationTarget.ORDER, Allocation.target_id == order.id)
        .order_by(Payment.created_at.desc())
    )
    payments = []
    remaining_amount = amount
    for allocation, payment in rows.all():
        if remaining_amount == 0:
            break
        released_amount = min(allocation.amount, remaining_amount)
        remaining_amount -= released_amount
        allocation.amount -= released_amount
        payment.unallocated += released_amount
        payments.append(payment)
        if allocation.amount == 0:
            await context.session.delete(allocation)
    order.paid -= amount
    return payments


async def settle_debts(context: Context, client: Client) -> None:
    """Pay the client's debts from unallocated money, oldest first, and update their balance."""
    prepayments = await list_prepayments(context, client)
    unpaid_orders = await context.session.scalars(
        select(Order)
        .where(Order.client_id == client.id, Order.stage == Stage.ISSUED, Order.is_unpaid == true())
        .order_by(Order.issued_at, Order.number)
    )

    remaining_debt = 0
    for order in unpaid_orders.all():
        amount = allocate_to_order(context, client, prepayments, order, order.balance)
        if amount > 0:
            event = OrderEvent(kind=OrderEventKind.PAID_FROM_BALANCE, amount=amount)
            record_event(context, order, event)
        remaining_debt += order.balance
    client.balance = remaining_debt - sum(payment.unallocated for payment in prepayments)
