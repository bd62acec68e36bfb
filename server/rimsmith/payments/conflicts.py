"""Detects payments that two devices may have recorded for the same money."""

from sqlalchemy import func, or_, select

from rimsmith.access.context import Context
from rimsmith.orders.models import Order, Stage
from rimsmith.payments.models import Payment, PaymentKind


async def flag_conflicts(
    context: Context, order: Order, payment: Payment, expected_paid: int | None
) -> None:
    """Flag payment and those that it conflicts with. Call before allocating payment to order."""
    if order.stage == Stage.CANCELLED:
        payment.has_conflict = True
        return
    if expected_paid is None or expected_paid == order.paid:
        return
    unseen_amount = await calculate_unseen_amount(context, order, expected_paid)
    if unseen_amount <= 0:
        return

    unseen_payments = await list_unseen_payments(context, payment, unseen_amount)
    is_overpaid = payment.amount > order.balance
    conflicting_payments = [
        unseen for unseen in unseen_payments if is_overpaid or unseen.amount == payment.amount
    ]
    if is_overpaid or conflicting_payments:
        for flagged_payment in (payment, *conflicting_payments):
            flagged_payment.has_conflict = True


async def calculate_unseen_amount(context: Context, order: Order, expected_paid: int) -> int:
    """Return how much was paid on order since the device saw expected_paid."""
    if expected_paid < order.paid:
        return order.paid - expected_paid
    # A refund or void lowers order.paid, which can hide a smaller payment.
    statement = select(func.sum(Payment.amount)).where(
        Payment.order_id == order.id,
        or_(Payment.kind == PaymentKind.REFUND, Payment.voided_at.is_not(None)),
    )
    removed_amount = int(await context.session.scalar(statement) or 0)
    return order.paid + removed_amount - expected_paid


async def list_unseen_payments(
    context: Context, payment: Payment, unseen_amount: int
) -> list[Payment]:
    """Return the order's payments that add up to unseen_amount.

    The device reports only a sum. It most likely missed other employees' newest payments; when
    those do not add up to the sum, the same employee used a second device.
    """
    statement = select(Payment).where(
        Payment.order_id == payment.order_id,
        Payment.kind == PaymentKind.PAYMENT,
        Payment.voided_at.is_(None),
        Payment.id != payment.id,
    )
    newest_first = list(
        await context.session.scalars(statement.order_by(Payment.created_at.desc()))
    )
    others_first = sorted(newest_first, key=lambda other: other.received_by == payment.received_by)
    unseen_payments = take_payments(others_first, unseen_amount)
    if sum(unseen.amount for unseen in unseen_payments) == unseen_amount:
        return unseen_payments
    return take_payments(newest_first, unseen_amount)


def take_payments(payments: list[Payment], amount: int) -> list[Payment]:
    """Return the shortest prefix of payments whose sum reaches amount."""
    taken_payments = []
    for payment in payments:
        if amount <= 0:
            break
        taken_payments.append(payment)
        amount -= payment.amount
    return taken_payments
