"""Keeps an employee's cash entries consistent with cash payments, refunds and voids."""

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.cash.models import CashEntry, CashEntryKind
from rimsmith.core.locks import acquire_lock
from rimsmith.payments.models import Payment, PaymentMethod


async def record_cash_entry(context: Context, payment: Payment) -> None:
    if payment.method != PaymentMethod.CASH:
        return
    await acquire_lock(context.session, payment.received_by)
    context.session.add(
        CashEntry(
            employee_id=payment.received_by,
            branch_id=payment.branch_id,
            payment_id=payment.id,
            kind=CashEntryKind(payment.kind),
            amount=payment.kind.sign * payment.amount,
            at=payment.at,
        )
    )


async def reverse_cash_entry(context: Context, payment: Payment) -> None:
    """Remove a voided payment's entry, or offset it if it is already part of a handover."""
    if payment.method != PaymentMethod.CASH:
        return
    await acquire_lock(context.session, payment.received_by)
    statement = select(CashEntry).where(CashEntry.payment_id == payment.id)
    entry = (await context.session.scalars(statement)).one()
    if entry.handover_id is None:
        await context.session.delete(entry)
        return
    context.session.add(
        CashEntry(
            employee_id=entry.employee_id,
            branch_id=entry.branch_id,
            payment_id=payment.id,
            kind=CashEntryKind.VOID,
            amount=-entry.amount,
            note=payment.reason,
            at=context.now,
        )
    )
