"""Whose salary a caller may read."""

from datetime import date

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.core.errors import NotFoundError
from rimsmith.salaries.models import PaidSalary, SalaryAdjustment
from rimsmith.salaries.months import parse_period_id
from rimsmith.users.models import User
from rimsmith.users.service import select_employees


def select_payees(caller: Caller) -> Select[User]:
    """Select the employees for whom can_read_pay holds, given the salaries section."""
    employees = select_employees(caller)
    if caller.role == Role.OWNER:
        return employees
    if caller.role == Role.MANAGER:
        return employees.where(User.role != Role.OWNER)
    return employees.where(User.id == caller.user.id)


def select_paid_salaries(caller: Caller) -> Select[PaidSalary]:
    payee_ids = select_payees(caller).with_only_columns(User.id)
    return select(PaidSalary).where(PaidSalary.employee_id.in_(payee_ids))


def select_adjustments(caller: Caller) -> Select[SalaryAdjustment]:
    payee_ids = select_payees(caller).with_only_columns(User.id)
    return select(SalaryAdjustment).where(SalaryAdjustment.employee_id.in_(payee_ids))


async def resolve_period_id(context: Context, period_id: str) -> tuple[User, date]:
    id_prefix, month = parse_period_id(period_id)
    statement = select_payees(context.caller).where(User.id.startswith(id_prefix))
    employee = (await context.session.scalars(statement)).one_or_none()
    if employee is None:
        raise NotFoundError(f"salary period with id={period_id} was not found")
    return employee, month
