from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rimsmith.access.roles import Role
from rimsmith.accounts.models import Account
from rimsmith.core.models import TABLE_OPTIONS, Base, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NAME_LENGTH


class UserBranch(Base):
    __tablename__ = "user_branches"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"), primary_key=True, index=True)


class User(Entity):
    """An account's membership in one company."""

    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("account_id", "company_id"),
        Index(None, "company_id", "role"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    # The membership outlives a deleted account, because money records name it.
    account_id: Mapped[str | None] = mapped_column(ForeignKey("accounts.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    base_salary: Mapped[MinorUnits] = mapped_column(default=0)
    piece_rate_pct: Mapped[Decimal] = mapped_column(default=Decimal(0))
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]

    account: Mapped[Account | None] = relationship(lazy="raise")
    branch_links: Mapped[list[UserBranch]] = relationship(
        cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def branch_ids(self) -> list[str]:
        """Empty for owners and clients, who are not tied to branches."""
        return sorted(link.branch_id for link in self.branch_links)

    def assign_branches(self, branch_ids: Iterable[str]) -> None:
        self.branch_links = [UserBranch(branch_id=branch_id) for branch_id in set(branch_ids)]

    def works_at_branch(self, branch_id: str) -> bool:
        return self.role == Role.OWNER or branch_id in self.branch_ids


class PayTerms(Base):
    """An employee's pay and status, in effect from month until their next row."""

    __tablename__ = "pay_terms"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    month: Mapped[date] = mapped_column(primary_key=True)
    base_salary: Mapped[MinorUnits]
    piece_rate_pct: Mapped[Decimal]
    active: Mapped[bool]
    # Differs from active in the month of a deactivation, which still earns base pay.
    has_active_day: Mapped[bool]
