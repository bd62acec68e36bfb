"""Whose cash a caller may see, and who may confirm it."""

from sqlalchemy import Select, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import MANAGER_ROLES, Section
from rimsmith.cash.models import Handover
from rimsmith.users.models import User
from rimsmith.users.service import select_employees


def select_cash_holders(caller: Caller) -> Select[User]:
    employees = select_employees(caller)
    return (
        employees
        if caller.is_manager and Section.MONEY in caller.sections
        else employees.where(User.id == caller.user.id)
    )


def select_handovers(caller: Caller) -> Select[Handover]:
    holder_ids = select_cash_holders(caller).with_only_columns(User.id).correlate(None)
    return select(Handover).where(
        Handover.company_id == caller.company.id, Handover.employee_id.in_(holder_ids)
    )


def select_confirmers(caller: Caller) -> Select[User]:
    """Select the colleagues who can confirm a handover by the caller."""
    roles = [role for role in MANAGER_ROLES if Section.MONEY in caller.company.get_sections(role)]
    return select_employees(caller).where(
        User.active, User.role.in_(roles), User.id != caller.user.id
    )
