"""Detects payments that two devices may have recorded for the same money."""

from sqlalchemy import select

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
    if expected_paid is None or expected_paid >= order.paid:
        return

    unseen_payments = await list_unseen_payments(context, payment, order.paid - expected_paid)
    is_overpaid = payment.amount > order.balance
    conflicting_payments = [
        unseen for unseen in unseen_payments if is_overpaid or unseen.amount == payment.amount
    ]
    if is_overpaid or conflicting_payments:
        for flagged_payment in (payment, *conflicting_payments):
            flagged_payment.has_conflict = True


async def list_unseen_payments(
    context: Context, payment: Payment, unseen_amount: int
) -> list[Payment]:
    """Return the order's payments that add up to unseen_amount.

    The device reports only a sum. It most likely missed other employees' payments, and of those
    the newest.
    """
    candidates = await context.session.scalars(
        select(Payment)
        .where(
            Payment.order_id == payment.order_id,
            Payment.kind == PaymentKind.PAYMENT,
            Payment.id != payment.id,
        )
        .order_by(Payment.received_by == payment.received_by, Payment.created_at.desc())
    )
    unseen_payments = []
    for candidate in candidates:
        if unseen_amount <= 0:
            break
        unseen_payments.append(candidate)
        unseen_amount -= candidate.amount
    return unseen_payments
