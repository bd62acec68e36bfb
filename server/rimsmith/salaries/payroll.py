"""Calculates one month's periods, with the same number of queries for any number of employees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.core.money import calculate_percentage
from rimsmith.core.time_zones import localize_datetimes
from rimsmith.orders.models import Order
from rimsmith.salaries.models import AdjustmentKind, PaidSalary, SalaryAdjustment
from rimsmith.salaries.months import build_period_id, get_next_month
from rimsmith.salaries.schemas import (
    Earnings,
    SalaryAdjustmentResponse,
    SalaryPeriodResponse,
    SalaryStatus,
)
from rimsmith.users.models import PayTerms, User
from rimsmith.users.pay_terms import fetch_time_zones, get_employee_time_zone, get_local_month


@dataclass(frozen=True)
class Payroll:
    """The records behind one month. time_zones is by branch id, the other dicts by employee id."""

    month: date
    now: datetime
    time_zones: dict[str, str]
    terms: dict[str, PayTerms]
    order_sums: dict[str, tuple[int, int]]
    paid_salaries: dict[str, PaidSalary]
    adjustments: dict[str, list[SalaryAdjustmentResponse]]

    def get_local_month(self, employee: User, moment: datetime) -> date:
        return get_local_month(moment, get_employee_time_zone(employee, self.time_zones))

    def has_active_day(self, employee: User) -> bool:
        terms = self.terms.get(employee.id)
        if terms is None:
            return self.get_local_month(employee, employee.created_at) <= self.month
        return terms.has_active_day if terms.month == self.month else terms.active

    def calculate_earnings(self, employee: User) -> Earnings:
        if employee.id in self.paid_salaries:
            return Earnings.model_validate(self.paid_salaries[employee.id])
        order_count, order_total = self.order_sums.get(employee.id, (0, 0))
        earnings = Earnings(order_count=order_count, order_total=order_total)
        if terms := self.terms.get(employee.id):
            earnings.base = terms.base_salary if self.has_active_day(employee) else 0
            earnings.piece_rate_pct = terms.piece_rate_pct
            earnings.piece = calculate_percentage(order_total, terms.piece_rate_pct)
        return earnings

    def includes_employee(self, employee: User) -> bool:
        """False for an owner without pay, and for a month outside employment with nothing due."""
        earnings = self.calculate_earnings(employee)
        has_records = employee.id in self.paid_salaries or employee.id in self.adjustments
        if has_records or earnings.base or earnings.piece:
            return True
        is_salaried = employee.role != Role.OWNER or earnings.piece_rate_pct > 0
        return is_salaried and self.has_active_day(employee)

    def build_period(self, employee: User) -> SalaryPeriodResponse:
        earnings = self.calculate_earnings(employee)
        paid_salary = self.paid_salaries.get(employee.id)
        adjustments = self.adjustments.get(employee.id, [])
        bonus = sum_adjustments(adjustments, AdjustmentKind.BONUS)
        deduction = sum_adjustments(adjustments, AdjustmentKind.DEDUCTION)
        period = SalaryPeriodResponse(
            **earnings.model_dump(),
            id=build_period_id(employee.id, self.month),
            employee_id=employee.id,
            employee_name=employee.name,
            employee_role=employee.role,
            from_date=self.month,
            to_date=get_next_month(self.month) - timedelta(days=1),
            bonus=bonus,
            deduction=deduction,
            total=earnings.base + earnings.piece + bonus - deduction,
            status=SalaryStatus.PAID if paid_salary else SalaryStatus.DRAFT,
            paid_at=paid_salary.paid_at if paid_salary else None,
            is_future=self.month > self.get_local_month(employee, self.now),
            adjustments=adjustments,
        )
        localize_datetimes(period, get_employee_time_zone(employee, self.time_zones))
        return period


def sum_adjustments(adjustments: list[SalaryAdjustmentResponse], kind: AdjustmentKind) -> int:
    return sum(adjustment.amount for adjustment in adjustments if adjustment.kind == kind)


async def fetch_payroll(context: Context, employees: Sequence[User], month: date) -> Payroll:
    """Load the records of employees, who must come from select_payees."""
    session = context.session
    employee_ids = [employee.id for employee in employees]
    paid_salaries = select(PaidSalary).where(
        PaidSalary.employee_id.in_(employee_ids), PaidSalary.month == month
    )
    return Payroll(
        month=month,
        now=context.now,
        time_zones=await fetch_time_zones(session, context.caller.company.id),
        terms=await fetch_terms(session, employee_ids, month),
        order_sums=await fetch_order_sums(session, employee_ids, month),
        paid_salaries={row.employee_id: row for row in await session.scalars(paid_salaries)},
        adjustments=await fetch_adjustments(session, employee_ids, month),
    )


async def fetch_terms(
    session: AsyncSession, employee_ids: list[str], month: date
) -> dict[str, PayTerms]:
    history = aliased(PayTerms)
    effective_month = select(func.max(history.month)).where(
        history.user_id == PayTerms.user_id, history.month <= month
    )
    statement = select(PayTerms).where(
        PayTerms.user_id.in_(employee_ids), PayTerms.month == effective_month.scalar_subquery()
    )
    return {terms.user_id: terms for terms in await session.scalars(statement)}


async def fetch_order_sums(
    session: AsyncSession, employee_ids: list[str], month: date
) -> dict[str, tuple[int, int]]:
    """Return (order_count, order_total) by employee id."""
    rows = await session.execute(
        select(
            Order.technician_id,
            func.count().label("order_count"),
            func.sum(Order.total).label("order_total"),
        )
        .where(Order.technician_id.in_(employee_ids), Order.salary_month == month)
        .group_by(Order.technician_id)
    )
    return {row.technician_id: (row.order_count, int(row.order_total)) for row in rows}


async def fetch_adjustments(
    session: AsyncSession, employee_ids: list[str], month: date
) -> dict[str, list[SalaryAdjustmentResponse]]:
    rows = await session.scalars(
        select(SalaryAdjustment)
        .where(SalaryAdjustment.employee_id.in_(employee_ids), SalaryAdjustment.month == month)
        .order_by(SalaryAdjustment.created_at, SalaryAdjustment.id)
    )
    adjustments: dict[str, list[SalaryAdjustmentResponse]] = {}
    for row in rows:
        response = SalaryAdjustmentResponse.model_validate(row)
        adjustments.setdefault(row.employee_id, []).append(response)
    return adjustments
