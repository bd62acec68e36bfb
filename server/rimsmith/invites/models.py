from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.access.roles import Role
from rimsmith.core.models import TABLE_OPTIONS, Entity, build_exact_string


class Invite(Entity):
    __tablename__ = "invites"
    __table_args__ = (Index(None, "company_id", "expires_at"), TABLE_OPTIONS)

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    code: Mapped[str] = mapped_column(build_exact_string(16), unique=True)
    role: Mapped[Role]
    branch_ids: Mapped[list[str]] = mapped_column(JSON)
    client_id: Mapped[str | None] = mapped_column(ForeignKey("clients.id"), index=True)
    expires_at: Mapped[datetime]
    accepted_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
