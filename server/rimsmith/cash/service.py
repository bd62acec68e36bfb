"""Hands cash over, and confirms or rejects handovers."""

from sqlalchemy import select, update

from rimsmith.access.context import Context
from rimsmith.cash.models import CashEntry, CashEntryKind, Handover, HandoverStatus
from rimsmith.cash.schemas import HandoverConfirmation, HandoverCreate, HandoverRejection
from rimsmith.cash.scope import select_confirmers, select_handovers
from rimsmith.core.database import find_by_id, get_by_id, has_rows, insert_entity
from rimsmith.core.errors import ForbiddenError, RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.notifications.triggers import notify_handover_decided, notify_handover_pending
from rimsmith.realtime.changes import publish_cash_change


class NoCashError(RuleViolationError):
    code = "no_cash"


class CashChangedError(RuleViolationError):
    code = "cash_changed"


class NoConfirmerError(RuleViolationError):
    code = "no_confirmer"


class HandoverDecidedError(RuleViolationError):
    code = "handover_decided"


class OwnHandoverError(ForbiddenError):
    code = "own_handover"


async def create_handover(context: Context, request: HandoverCreate) -> Handover:
    session, caller = context.session, context.caller
    await acquire_lock(session, caller.user.id)
    own_handovers = select_handovers(caller).where(Handover.employee_id == caller.user.id)
    stored_handover = await find_by_id(session, own_handovers, request.id)
    if stored_handover:
        return stored_handover

    statement = select(CashEntry).filter_by(handover_id=None, employee_id=caller.user.id)
    entries = (await session.scalars(statement.order_by(CashEntry.at))).all()
    amount = sum(entry.amount for entry in entries)
    if amount <= 0:
        raise NoCashError(f"employee_id={caller.user.id} holds amount={amount}; expected > 0")
    if request.expected_amount not in (None, amount):
        raise CashChangedError(f"amount={amount} is not expected_amount={request.expected_amount}")
    if not await has_rows(session, select_confirmers(caller)):
        raise NoConfirmerError(f"nobody can confirm a handover by employee_id={caller.user.id}")

    handover = Handover(
        id=request.id,
        company_id=caller.company.id,
        branch_id=entries[-1].branch_id,
        employee_id=caller.user.id,
        amount=amount,
        at=context.now,
    )
    await insert_entity(session, handover)
    for entry in entries:
        entry.handover_id = handover.id
    await notify_handover_pending(context, handover)
    await publish_cash_change(context, handover.employee_id)
    return handover


async def confirm_handover(
    context: Context, handover_id: str, request: HandoverConfirmation
) -> None:
    handover = await lock_handover(context, handover_id)
    counted_amount = handover.amount if request.counted_amount is None else request.counted_amount
    is_retry = is_repeated_decision(context, handover, HandoverStatus.CONFIRMED)
    if is_retry and handover.counted_amount == counted_amount:
        return
    record_decision(context, handover, HandoverStatus.CONFIRMED, request.note)
    handover.counted_amount = counted_amount
    if counted_amount != handover.amount:
        context.session.add(
            CashEntry(
                employee_id=handover.employee_id,
                branch_id=handover.branch_id,
                kind=CashEntryKind.DIFFERENCE,
                amount=handover.amount - counted_amount,
                note=request.note,
                at=context.now,
            )
        )
    await notify_handover_decided(context, handover)
    await publish_cash_change(context, handover.employee_id)


async def reject_handover(context: Context, handover_id: str, request: HandoverRejection) -> None:
    handover = await lock_handover(context, handover_id)
    if is_repeated_decision(context, handover, HandoverStatus.REJECTED):
        return
    record_decision(context, handover, HandoverStatus.REJECTED, request.note)
    await context.session.execute(
        update(CashEntry).where(CashEntry.handover_id == handover.id).values(handover_id=None)
    )
    await notify_handover_decided(context, handover)
    await publish_cash_change(context, handover.employee_id)


async def lock_handover(context: Context, handover_id: str) -> Handover:
    handover = await get_by_id(context.session, select_handovers(context.caller), handover_id)
    if handover.employee_id == context.caller.user.id:
        raise OwnHandoverError(f"handover_id={handover.id} is the caller's own")
    await acquire_lock(context.session, handover.employee_id)
    await context.session.refresh(handover)
    return handover


def is_repeated_decision(context: Context, handover: Handover, status: HandoverStatus) -> bool:
    return handover.status == status and handover.decided_by == context.caller.user.id


def record_decision(
    context: Context, handover: Handover, status: HandoverStatus, note: str | None
) -> None:
    if handover.status != HandoverStatus.PENDING:
        raise HandoverDecidedError(f"handover_id={handover.id} has status={handover.status}")
    handover.status = status
    handover.note = note
    handover.decided_by = context.caller.user.id
    handover.decided_at = context.now
