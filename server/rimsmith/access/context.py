"""Who is calling, and the context that services receive."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.roles import MANAGER_ROLES, Role, Section
from rimsmith.accounts.models import Account
from rimsmith.companies.models import Company
from rimsmith.core.runtime import Runtime
from rimsmith.users.models import User


@dataclass(frozen=True)
class Caller:
    """An active member of a company."""

    user: User
    company: Company
    client_id: str | None

    @property
    def role(self) -> Role:
        return self.user.role

    @property
    def is_manager(self) -> bool:
        """True for owners too: they can do all that a manager can."""
        return self.role in MANAGER_ROLES

    @property
    def sections(self) -> list[Section]:
        return self.company.get_sections(self.role)

    def build_branch_condition(self, branch_id: SQLColumnExpression[str]) -> ColumnElement[bool]:
        """Limit a company's rows to the caller's branches. Owners and clients use all branches."""
        if self.role in (Role.OWNER, Role.CLIENT):
            return true()
        return branch_id.in_(self.user.branch_ids)


@dataclass(frozen=True)
class Identity:
    """A signed-in account. caller is None until the account joins a company."""

    auth_session_id: str
    account: Account
    caller: Caller | None


@dataclass(frozen=True)
class AccountContext:
    """One transaction on behalf of an account, which may have no company."""

    runtime: Runtime
    session: AsyncSession
    identity: Identity
    now: datetime

    def build_member_context(self, caller: Caller) -> "Context":
        return Context(self.runtime, self.session, caller, self.now)


@dataclass(frozen=True)
class Context:
    """One transaction on behalf of a company's member."""

    runtime: Runtime
    session: AsyncSession
    caller: Caller
    now: datetime

    def resolve_action_time(self, at: datetime | None) -> datetime:
        """Return when an action happened; a phone's clock may run ahead of the server's."""
        return min(at, self.now) if at else self.now
