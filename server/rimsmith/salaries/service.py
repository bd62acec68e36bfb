"""Adjusting and paying a period."""

from sqlalchemy import delete

from rimsmith.access.context import Context
from rimsmith.core.database import insert_entity
from rimsmith.core.errors import InvalidInputError, RuleViolationError
from rimsmith.core.locks import acquire_lock
from rimsmith.realtime.changes import publish_salary_change
from rimsmith.salaries.models import AdjustmentKind, PaidSalary, SalaryAdjustment
from rimsmith.salaries.queries import fetch_period
from rimsmith.salaries.schemas import (
    Earnings,
    SalaryAdjustmentCreate,
    SalaryPeriodResponse,
    SalaryStatus,
)
from rimsmith.salaries.scope import resolve_period_id
from rimsmith.users.models import User

MAX_ADJUSTMENT_COUNT = 50


class SalaryPaidError(RuleViolationError):
    code = "salary_paid"


class SalaryChangedError(RuleViolationError):
    code = "salary_changed"


class FutureSalaryError(RuleViolationError):
    code = "future_salary"


class NegativeSalaryError(RuleViolationError):
    code = "negative_salary"


class AdjustmentLimitError(RuleViolationError):
    code = "adjustment_limit"


async def lock_period(context: Context, period_id: str) -> tuple[User, SalaryPeriodResponse]:
    employee, month = await resolve_period_id(context, period_id)
    await acquire_lock(context.session, employee.id)
    return employee, await fetch_period(context, employee, month)


def check_draft(period: SalaryPeriodResponse) -> None:
    if period.status == SalaryStatus.PAID:
        raise SalaryPaidError(f"period_id={period.id} has status=paid; expected status=draft")


def has_adjustment(period: SalaryPeriodResponse, adjustment_id: str) -> bool:
    return any(adjustment.id == adjustment_id for adjustment in period.adjustments)


async def add_adjustment(
    context: Context, period_id: str, request: SalaryAdjustmentCreate
) -> SalaryPeriodResponse:
    employee, period = await lock_period(context, period_id)
    if has_adjustment(period, request.id):
        return period
    check_draft(period)
    if len(period.adjustments) >= MAX_ADJUSTMENT_COUNT:
        raise AdjustmentLimitError(f"period_id={period.id} has {MAX_ADJUSTMENT_COUNT} adjustments")
    if request.kind == AdjustmentKind.DEDUCTION and request.amount > period.total:
        raise InvalidInputError(
            f"amount={request.amount} exceeds total={period.total}",
            fields={"amount": "deduction_limit"},
        )
    adjustment = SalaryAdjustment(
        **request.model_dump(),
        employee_id=period.employee_id,
        month=period.from_date,
        created_by=context.caller.user.id,
        created_at=context.now,
    )
    await insert_entity(context.session, adjustment)
    await publish_salary_change(context, employee.id)
    return await fetch_period(context, employee, period.from_date)


async def remove_adjustment(
    context: Context, period_id: str, adjustment_id: str
) -> SalaryPeriodResponse:
    employee, period = await lock_period(context, period_id)
    if not has_adjustment(period, adjustment_id):
        return period
    check_draft(period)
    await context.session.execute(delete(SalaryAdjustment).filter_by(id=adjustment_id))
    await publish_salary_change(context, employee.id)
    return await fetch_period(context, employee, period.from_date)


async def pay_period(
    context: Context, period_id: str, expected_total: int | None = None
) -> SalaryPeriodResponse:
    employee, period = await lock_period(context, period_id)
    # Checked for a paid period too: another owner may have paid a different total.
    if expected_total is not None and expected_total != period.total:
        raise SalaryChangedError(
            f"period_id={period.id} has total={period.total}; expectedTotal={expected_total}",
            details={"total": period.total},
        )
    if period.status == SalaryStatus.PAID:
        return period
    if period.is_future:
        raise FutureSalaryError(f"period_id={period.id} starts on from={period.from_date}")
    if period.total < 0:
        raise NegativeSalaryError(f"period_id={period.id} has total={period.total}; expected >= 0")
    context.session.add(
        PaidSalary(
            **period.model_dump(include=set(Earnings.model_fields)),
            employee_id=period.employee_id,
            month=period.from_date,
            paid_by=context.caller.user.id,
            paid_at=context.now,
        )
    )
    await publish_salary_change(context, employee.id)
    return await fetch_period(context, employee, period.from_date)
