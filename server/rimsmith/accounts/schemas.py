from rimsmith.access.roles import Role, Section
from rimsmith.branches.schemas import BranchResponse
from rimsmith.companies.schemas import CompanyResponse
from rimsmith.core.schemas import ApiModel, Id, Name, PatchModel


class AccountResponse(ApiModel):
    id: str
    phone: str | None
    email: str | None


class ProfileUser(ApiModel):
    id: str
    company_id: str
    name: str
    phone: str | None
    role: Role
    branch_ids: list[str]
    client_id: str | None


class Profile(ApiModel):
    """All that the app needs to render its navigation."""

    account: AccountResponse
    user: ProfileUser | None
    company: CompanyResponse | None
    role: Role | None
    sections: list[Section]
    branches: list[BranchResponse]


class SessionResponse(Profile):
    token: str


class ProfileUpdate(PatchModel):
    name: Name | None = None


class AccountDeletionResponse(ApiModel):
    """The ended memberships, whose queued writes the app deletes."""

    user_ids: list[str]


class Membership(ApiModel):
    company_id: str
    company_name: str
    role: Role
    is_last_owner: bool


class CompanySwitch(ApiModel):
    company_id: Id
