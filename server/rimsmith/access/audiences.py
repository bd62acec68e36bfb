"""Who may see a record: the inverse of a domain's `select_*` statement."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import bindparam, null, select, union_all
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
    # Only publish_change supports this; it broadcasts instead of listing thousands of users.
    includes_all_clients: bool = False


ALL_EMPLOYEES = Audience(staff_roles=STAFF_ROLES)
ALL_MEMBERS = Audience(staff_roles=STAFF_ROLES, includes_all_clients=True)


class Candidate(NamedTuple):
    """An active member. An employee of several branches is one candidate for each."""

    user_id: str
    role: Role
    branch_id: str | None
    client_id: str | None


# Every write runs this statement, so it is built once.
MEMBERS = select(User.id, User.role).where(User.company_id == bindparam("company_id"), User.active)
EMPLOYEES = (
    MEMBERS.add_columns(UserBranch.branch_id, null())
    .outerjoin(UserBranch, UserBranch.user_id == User.id)
    .where(User.role.in_(STAFF_ROLES))
)
LISTED_CLIENTS = (
    MEMBERS.add_columns(null(), Client.id)
    .join(Client, Client.user_id == User.id)
    .where(User.role == Role.CLIENT, Client.id.in_(bindparam("client_ids")))
)
# An OR in place of the UNION would scan every client.
CANDIDATES = union_all(EMPLOYEES, LISTED_CLIENTS)


async def list_audience_user_ids(
    session: AsyncSession, company: Company, *audiences: Audience
) -> set[str]:
    """Return the id of each user who is in any of audiences, in one query."""
    return match_candidates(company, await load_candidates(session, company, audiences), audiences)


async def load_candidates(
    session: AsyncSession, company: Company, audiences: Collection[Audience]
) -> list[Candidate]:
    """Return all employees, and the clients that audiences name."""
    client_ids = {audience.client_id for audience in audiences if audience.client_id}
    parameters = {"company_id": company.id, "client_ids": list(client_ids)}
    return [Candidate(*row) for row in await session.execute(CANDIDATES, parameters)]


def match_candidates(
    company: Company, candidates: Collection[Candidate], audiences: Collection[Audience]
) -> set[str]:
    """Return the user_id of each of candidates who is in any of audiences."""
    user_ids: set[str] = set()
    for audience in audiences:
        permitted_roles = list_permitted_roles(company, audience.sections)
        user_ids.update(
            candidate.user_id
            for candidate in candidates
            if candidate.role in permitted_roles and is_included(audience, candidate)
        )
    return user_ids


def list_permitted_roles(company: Company, sections: Collection[Section]) -> list[Role]:
    if not sections:
        return list(Role)
    return [role for role in Role if set(sections).intersection(company.get_sections(role))]


def includes_every_client(company: Company, audience: Audience) -> bool:
    permitted_roles = list_permitted_roles(company, audience.sections)
    return audience.includes_all_clients and Role.CLIENT in permitted_roles


def is_included(audience: Audience, candidate: Candidate) -> bool:
    if candidate.role == Role.CLIENT:
        return candidate.client_id == audience.client_id
    if (
        candidate.role not in audience.staff_roles
        and candidate.user_id not in audience.employee_ids
    ):
        return False
    return candidate.role == Role.OWNER or audience.branch_id in (None, candidate.branch_id)
