"""Detects payments that two devices may have recorded for the same money."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, or_, select

from rimsmith.access.context import Context
from rimsmith.orders.models import Order, OrderEvent, OrderEventKind, Stage
from rimsmith.payments.models import Payment, PaymentKind


@dataclass(frozen=True)
class Credit:
    """An increase of an order's `paid`. payment is None when it came from the client's balance."""

    amount: int
    user_id: str
    created_at: datetime
    payment: Payment | None = None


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
    """Return the order's payments that are part of unseen_amount.

    The device reports only a sum. It most likely missed other employees' newest payments; when
    those do not add up to the sum, the same employee used a second device.
    """
    newest_first = await list_earlier_credits(context, payment)
    others_first = sorted(newest_first, key=lambda credit: credit.user_id == payment.received_by)
    unseen_credits = take_credits(others_first, unseen_amount)
    if sum(credit.amount for credit in unseen_credits) != unseen_amount:
        unseen_credits = take_credits(newest_first, unseen_amount)
    return [credit.payment for credit in unseen_credits if credit.payment]


async def list_earlier_credits(context: Context, payment: Payment) -> list[Credit]:
    """Return the credits that the order of payment had before it, newest first."""
    payments = await context.session.scalars(
        select(Payment).where(
            Payment.order_id == payment.order_id,
            Payment.kind == PaymentKind.PAYMENT,
            Payment.voided_at.is_(None),
            Payment.id != payment.id,
        )
    )
    balance_events = await context.session.execute(
        select(OrderEvent.amount, OrderEvent.user_id, OrderEvent.at).filter_by(
            order_id=payment.order_id, kind=OrderEventKind.PAID_FROM_BALANCE
        )
    )
    order_credits = [
        *(Credit(other.amount, other.received_by, other.created_at, other) for other in payments),
        *(Credit(event.amount, event.user_id, event.at) for event in balance_events),
    ]
    return sorted(order_credits, key=lambda credit: credit.created_at, reverse=True)


def take_credits(order_credits: list[Credit], amount: int) -> list[Credit]:
    """Return the shortest prefix of order_credits whose sum reaches amount."""
    taken_credits = []
    for credit in order_credits:
        if amount <= 0:
            break
        taken_credits.append(credit)
        amount -= credit.amount
    return taken_credits
