"""Who may see a record: the inverse of a domain's `select_*` statement."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Select, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.roles import MANAGER_ROLES, STAFF_ROLES, Role, Section
from rimsmith.clients.models import Client
from rimsmith.companies.models import Company
from rimsmith.users.models import User, UserBranch


@dataclass(frozen=True, kw_only=True)
class Audience:
    """A set of a company's active members."""

    # If not empty, a member's role needs one of these.
    sections: Collection[Section] = ()
    # An employee is included by role or by id. None among the ids is ignored.
    staff_roles: Collection[Role] = MANAGER_ROLES
    employee_ids: Collection[str | None] = ()
    # If set, an employee must work at this branch. Owners work at all branches.
    branch_id: str | None = None
    client_id: str | None = None
    includes_all_clients: bool = False


ALL_EMPLOYEES = Audience(staff_roles=STAFF_ROLES)
ALL_MEMBERS = Audience(staff_roles=STAFF_ROLES, includes_all_clients=True)


async def list_audience_user_ids(
    session: AsyncSession, company: Company, *audiences: Audience
) -> list[str]:
    """Return the id of each user who is in any of audiences, in one query."""
    statements = [
        statement for audience in audiences for statement in select_user_ids(company, audience)
    ]
    return list(await session.scalars(union(*statements)))


def select_user_ids(company: Company, audience: Audience) -> list[Select[str]]:
    """Employees and clients are selected separately, because an OR would scan every client."""
    permitted_roles = list_permitted_roles(company, audience.sections)
    members = select(User.id).where(User.company_id == company.id, User.active)
    employees = members.where(
        User.role.in_([role for role in STAFF_ROLES if role in permitted_roles]),
        build_employee_condition(audience),
    )
    if Role.CLIENT not in permitted_roles:
        return [employees]

    clients = members.where(User.role == Role.CLIENT)
    if audience.includes_all_clients:
        return [employees, clients]
    if audience.client_id:
        linked_clients = clients.join(Client, Client.user_id == User.id)
        return [employees, linked_clients.where(Client.id == audience.client_id)]
    return [employees]


def list_permitted_roles(company: Company, sections: Collection[Section]) -> list[Role]:
    if not sections:
        return list(Role)
    return [role for role in Role if set(sections).intersection(company.get_sections(role))]


def build_employee_condition(audience: Audience) -> ColumnElement[bool]:
    employee_ids = [employee_id for employee_id in audience.employee_ids if employee_id]
    is_included = or_(User.role.in_(audience.staff_roles), User.id.in_(employee_ids))
    if audience.branch_id is None:
        return is_included
    has_branch = User.branch_links.any(UserBranch.branch_id == audience.branch_id)
    return is_included & or_(User.role == Role.OWNER, has_branch)
