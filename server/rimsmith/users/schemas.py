from rimsmith.access.roles import Role
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, Id


class UserQuery(PageQuery):
    branch_id: Id | None = None
    role: Role | None = None


class UserResponse(ApiModel):
    id: str
    company_id: str
    name: str
    role: Role
    branch_ids: list[str]
    active: bool
