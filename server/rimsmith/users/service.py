from sqlalchemy import ColumnElement, Select, or_, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import STAFF_ROLES, Role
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


async def list_employees(context: Context, query: UserQuery) -> Page[UserResponse]:
    statement = select_employees(context.caller)
    if query.branch_id:
        statement = statement.where(build_works_at_condition([query.branch_id]))
    if query.role:
        statement = statement.where(User.role == query.role)
    sort_columns = (User.name, User.id)
    page = await fetch_page(context.session, statement, query, sort_columns, descending=False)
    return page.map_rows(UserResponse.model_validate)
