"""Decides which month pays for an issued order."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.branches.models import Branch
from rimsmith.core.locks import acquire_lock
from rimsmith.orders.models import Order
from rimsmith.salaries.models import PaidSalary
from rimsmith.salaries.months import get_next_month
from rimsmith.users.pay_terms import get_local_month


async def assign_salary_month(session: AsyncSession, order: Order) -> None:
    """Set salary_month to the technician's first unpaid month from the month of issue."""
    if order.technician_id is None:
        return
    # pay_period takes the same lock, so either it counts this order or this sees its row.
    await acquire_lock(session, order.technician_id)
    branch = await session.get_one(Branch, order.branch_id)
    month = get_local_month(order.stage_changed_at, branch.time_zone)
    statement = select(PaidSalary.month).where(
        PaidSalary.employee_id == order.technician_id, PaidSalary.month >= month
    )
    paid_months = set(await session.scalars(statement))
    while month in paid_months:
        month = get_next_month(month)
    order.salary_month = month
