"""Voids payments and resolves conflicts."""

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.cash.entries import reverse_cash_entry
from rimsmith.clients.models import Client
from rimsmith.clients.service import lock_client_of
from rimsmith.core.database import get_by_id, has_rows
from rimsmith.core.errors import RuleViolationError
from rimsmith.payments import ledger
from rimsmith.payments.models import (
    Allocation,
    AllocationTarget,
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentKind,
)
from rimsmith.payments.scope import select_payments
from rimsmith.realtime.changes import publish_payment_change


class PaymentRefundedError(RuleViolationError):
    code = "payment_refunded"


class RefundNotVoidableError(RuleViolationError):
    code = "refund_not_voidable"


async def lock_payment(context: Context, payment_id: str) -> tuple[Payment, Client]:
    payment = await get_by_id(context.session, select_payments(context.caller), payment_id)
    return payment, await lock_client_of(context, payment)


async def void_payment(context: Context, payment_id: str, reason: str) -> None:
    payment, client = await lock_payment(context, payment_id)
    if payment.voided_at:
        return
    if payment.kind == PaymentKind.REFUND:
        raise RefundNotVoidableError(f"payment_id={payment.id} has kind={payment.kind}")
    refunds = select(Allocation).filter_by(payment_id=payment.id, target=AllocationTarget.REFUND)
    if await has_rows(context.session, refunds):
        raise PaymentRefundedError(f"money of payment_id={payment.id} was refunded")

    payment.voided_at = context.now
    payment.voided_by = context.caller.user.id
    payment.reason = reason
    await reverse_cash_entry(context, payment)
    await clear_conflict(context, payment)
    await ledger.withdraw_payment(context, payment)
    cause = BalanceEntry(
        kind=BalanceEntryKind.VOID, payment_id=payment.id, order_id=payment.order_id
    )
    await ledger.settle_debts(context, client, cause)
    await publish_payment_change(context, payment)


async def keep_payment(context: Context, payment_id: str) -> None:
    payment, _ = await lock_payment(context, payment_id)
    await clear_conflict(context, payment)
    await publish_payment_change(context, payment)


async def clear_conflict(context: Context, payment: Payment) -> None:
    """Unflag a flagged payment together with the other flagged payments of its order."""
    if not payment.has_conflict:
        return
    payment.has_conflict = False
    if payment.order_id:
        statement = select(Payment).filter_by(order_id=payment.order_id, has_conflict=True)
        for flagged_payment in await context.session.scalars(statement):
            flagged_payment.has_conflict = False
