from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from rimsmith.access.roles import Role
from rimsmith.core.schemas import ApiModel, CreateModel, Id, Name
from rimsmith.invites.join_codes import normalize_join_code
from rimsmith.users.schemas import BranchIds

JoinCode = Annotated[
    str, StringConstraints(min_length=1, max_length=32), AfterValidator(normalize_join_code)
]


class InviteCreate(CreateModel):
    role: Literal[Role.MANAGER, Role.TECHNICIAN, Role.CLIENT]
    branch_ids: BranchIds = Field(default_factory=list)
    client_id: Id | None = None


class InviteResponse(ApiModel):
    id: str
    code: str
    role: Role
    branch_ids: list[str]
    client_id: str | None
    expires_at: datetime


class JoinRequest(ApiModel):
    code: JoinCode
    name: Name
