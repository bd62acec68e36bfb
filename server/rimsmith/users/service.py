from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import joinedload

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import STAFF_ROLES, Role, Section
from rimsmith.core.database import get_by_id
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.users.models import User, UserBranch
from rimsmith.users.schemas import UserQuery, UserResponse


def build_works_at_condition(branch_ids: list[str]) -> ColumnElement[bool]:
    return or_(User.role == Role.OWNER, User.branch_links.any(UserBranch.branch_id.in_(branch_ids)))


def select_employees(caller: Caller) -> Select[User]:
    """Select the employees who share a branch with the caller."""
    statement = select(User).where(User.company_id == caller.company.id, User.role.in_(STAFF_ROLES))
    if caller.role == Role.OWNER:
        return statement
    return statement.where(build_works_at_condition(caller.user.branch_ids))


async def get_employee(context: Context, user_id: str) -> User:
    return await get_by_id(context.session, select_employees(context.caller), user_id)


def can_read_pay(caller: Caller, employee: User) -> bool:
    """Tell whether the caller may see the pay of an employee from select_employees."""
    if Section.SALARIES not in caller.sections:
        return False
    if caller.role == Role.MANAGER:
        return employee.role != Role.OWNER
    return caller.role == Role.OWNER or employee.id == caller.user.id


def build_employee_response(caller: Caller, employee: User) -> UserResponse:
    response = UserResponse.model_validate(employee)
    if employee.account and caller.role == Role.OWNER:
        response.phone = employee.account.phone
        response.email = employee.account.email
    if not can_read_pay(caller, employee):
        response.base_salary = None
        response.piece_rate_pct = None
    return response


async def get_employee_response(context: Context, user_id: str) -> UserResponse:
    statement = select_employees(context.caller).options(joinedload(User.account))
    employee = await get_by_id(context.session, statement, user_id)
    return build_employee_response(context.caller, employee)


async def list_employees(context: Context, query: UserQuery) -> Page[UserResponse]:
    statement = select_employees(context.caller).options(joinedload(User.account))
    if query.branch_id:
        statement = statement.where(build_works_at_condition([query.branch_id]))
    if query.role:
        statement = statement.where(User.role == query.role)
    sort_columns = (User.name, User.id)
    page = await fetch_page(context.session, statement, query, sort_columns, descending=False)
    return page.map_rows(lambda employee: build_employee_response(context.caller, employee))
