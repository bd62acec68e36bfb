from typing import Annotated, Literal

from pydantic import Field

from rimsmith.access.roles import Role
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import Amount, ApiModel, Id, Name, PatchModel, Percent

BranchIds = Annotated[list[Id], Field(max_length=100)]


class UserQuery(PageQuery):
    branch_id: Id | None = None
    role: Role | None = None


class UserUpdate(PatchModel):
    name: Name | None = None
    role: Literal[Role.OWNER, Role.MANAGER, Role.TECHNICIAN] | None = None
    branch_ids: BranchIds | None = None
    base_salary: Amount | None = None
    piece_rate_pct: Percent | None = None
    active: bool | None = None


class UserResponse(ApiModel):
    """Contacts are null except for an owner; pay is null outside the caller's salary scope."""

    id: str
    company_id: str
    name: str
    phone: str | None = None
    email: str | None = None
    role: Role
    branch_ids: list[str]
    active: bool
    base_salary: int | None
    piece_rate_pct: Percent | None
