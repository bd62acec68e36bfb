from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from rimsmith.access.roles import Role
from rimsmith.core.schemas import ApiModel, CreateModel, Id, Name
from rimsmith.invites.join_codes import normalize_join_code

JoinCode = Annotated[
    str, StringConstraints(min_length=1, max_length=32), AfterValidator(normalize_join_code)
]


class InviteCreate(CreateModel):
    role: Literal[Role.MANAGER, Role.TECHNICIAN]
    branch_ids: list[Id] = Field(min_length=1, max_length=100)


class InviteResponse(ApiModel):
    id: str
    code: str
    role: Role
    branch_ids: list[str]
    expires_at: datetime


class JoinRequest(ApiModel):
    code: JoinCode
    name: Name
