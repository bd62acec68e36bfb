"""Tracks where each payment's money went. The client must be locked.

A payment's amount is split between its allocations and Payment.unallocated. The `paid` of an order
or storage fee is the sum of its allocations, and Client.balance is unpaid debt minus unallocated
money.
"""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select, true

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.loyalty.service import update_earned_points
from rimsmith.orders.history import record_event
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind, Stage
from rimsmith.payments.models import Allocation, AllocationTarget, BalanceEntry, Payment
from rimsmith.realtime.changes import (
    publish_client_change,
    publish_debt_changes,
    publish_storage_change,
)
from rimsmith.storage.models import StorageItem


async def list_prepayments(context: Context, client: Client) -> Sequence[Payment]:
    """Return the client's payments that have unallocated money, oldest first."""
    statement = select(Payment).where(Payment.client_id == client.id, Payment.unallocated > 0)
    return (await context.session.scalars(statement.order_by(Payment.created_at))).all()


async def list_debts(context: Context, client: Client) -> list[Order | StorageItem]:
    """Return the client's unpaid issued orders and storage fees, oldest first."""
    orders = await context.session.scalars(
        select(Order)
        .where(Order.client_id == client.id, Order.stage == Stage.ISSUED, Order.is_unpaid == true())
        .order_by(Order.number)
    )
    storage_items = await context.session.scalars(
        select(StorageItem).where(
            StorageItem.client_id == client.id, StorageItem.paid < StorageItem.charged_fee
        )
    )
    debts: list[Order | StorageItem] = [*orders, *storage_items]
    return sorted(debts, key=lambda debt: debt.charged_at)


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


async def release_from_order(context: Context, order: Order, amount: int) -> Counter[Payment]:
    """Make amount of the order's money unallocated, newest first, and return it by payment."""
    rows = await context.session.execute(
        select(Allocation, Payment)
        .join(Payment, Payment.id == Allocation.payment_id)
        .where(Allocation.target == AllocationTarget.ORDER, Allocation.target_id == order.id)
        .order_by(Payment.created_at.desc())
    )
    released_amounts: Counter[Payment] = Counter()
    remaining_amount = amount
    for allocation, payment in rows.all():
        if remaining_amount == 0:
            break
        released_amount = min(allocation.amount, remaining_amount)
        remaining_amount -= released_amount
        allocation.amount -= released_amount
        payment.unallocated += released_amount
        released_amounts[payment] += released_amount
        if allocation.amount == 0:
            await context.session.delete(allocation)
    order.paid -= amount
    return released_amounts


async def withdraw_payment(context: Context, payment: Payment) -> None:
    """Take all of a voided payment's money out of the ledger. settle_debts must follow."""
    session = context.session
    payment.unallocated = 0
    voided_amounts: Counter[Order] = Counter()
    allocations = await session.scalars(select(Allocation).filter_by(payment_id=payment.id))
    for allocation in allocations.all():
        if allocation.target == AllocationTarget.ORDER:
            order = await session.get_one(Order, allocation.target_id)
            order.paid -= allocation.amount
            voided_amounts[order] += allocation.amount
        else:
            storage_item = await session.get_one(StorageItem, allocation.target_id)
            storage_item.paid -= allocation.amount
            publish_storage_change(context, storage_item)
        await session.delete(allocation)

    # The payment's own order lists the full amount as received, wherever the money is allocated.
    if payment.order_id:
        voided_amounts[await session.get_one(Order, payment.order_id)] = payment.amount
    for order, amount in voided_amounts.items():
        event = OrderEvent(kind=OrderEventKind.PAYMENT_VOIDED, amount=amount, method=payment.method)
        record_event(context, order, event)
    publish_debt_changes(context, voided_amounts)


async def settle_debts(context: Context, client: Client, cause: BalanceEntry) -> None:
    """Pay the client's debts from unallocated money, and record any change of balance as cause."""
    prepayments = await list_prepayments(context, client)
    debts = await list_debts(context, client)
    paid_amounts = {debt: debt.paid for debt in debts}
    for debt in debts:
        settle_debt(context, client, prepayments, debt)
    publish_debt_changes(context, [debt for debt in debts if debt.paid != paid_amounts[debt]])

    unallocated_amount = sum(payment.unallocated for payment in prepayments)
    balance = sum(debt.balance for debt in debts) - unallocated_amount
    if balance == client.balance:
        return
    cause.client_id = client.id
    cause.amount = balance - client.balance
    cause.balance = balance
    cause.at = context.now
    context.session.add(cause)
    client.balance = balance
    publish_client_change(context, client.id)


def settle_debt(
    context: Context, client: Client, payments: Sequence[Payment], debt: Order | StorageItem
) -> None:
    if isinstance(debt, StorageItem):
        target = AllocationTarget.STORAGE_FEE
        debt.paid += allocate_payments(context, payments, target, debt.id, debt.balance)
        return
    amount = allocate_to_order(context, client, payments, debt, debt.balance)
    if amount > 0:
        event = OrderEvent(kind=OrderEventKind.PAID_FROM_BALANCE, amount=amount)
        record_event(context, debt, event)
