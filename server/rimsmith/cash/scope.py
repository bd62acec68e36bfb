"""Whose cash a caller may see, and who may confirm it."""

from sqlalchemy import Select, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import MANAGER_ROLES, Section
from rimsmith.cash.models import Handover
from rimsmith.core.subqueries import build_exists_filter
from rimsmith.users.models import User
from rimsmith.users.service import build_works_at_condition, select_employees


def can_read_colleague_cash(caller: Caller) -> bool:
    return caller.is_manager and Section.MONEY in caller.sections


def select_cash_holders(caller: Caller, branch_id: str | None = None) -> Select[User]:
    """Cash is not split by branch, so branch_id selects the employees who work there."""
    employees = select_employees(caller)
    if branch_id:
        employees = employees.where(build_works_at_condition([branch_id]))
    if can_read_colleague_cash(caller):
        return employees
    return employees.where(User.id == caller.user.id)


def select_handovers(caller: Caller, branch_id: str | None = None) -> Select[Handover]:
    holder_ids = select_cash_holders(caller, branch_id).with_only_columns(User.id)
    holder_id = holder_ids.where(User.id == Handover.employee_id).correlate(Handover)
    handovers = select(Handover).where(
        Handover.company_id == caller.company.id, build_exists_filter(holder_id)
    )
    if can_read_colleague_cash(caller):
        return handovers
    # Implied by holder_id, but only this form can use the index on employee_id.
    return handovers.where(Handover.employee_id == caller.user.id)


def select_confirmers(caller: Caller) -> Select[User]:
    """Select the colleagues who can confirm a handover by the caller."""
    roles = [role for role in MANAGER_ROLES if Section.MONEY in caller.company.get_sections(role)]
    return select_employees(caller).where(
        User.active, User.role.in_(roles), User.id != caller.user.id
    )
