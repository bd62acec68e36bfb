from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Base, Entity, build_exact_string


class SignInCode(Base):
    """The latest one-time code that was sent to a phone or e-mail."""

    __tablename__ = "sign_in_codes"

    identifier: Mapped[str] = mapped_column(build_exact_string(320), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(200))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"), index=True)
    created_at: Mapped[datetime]
    # When its newest token expires.
    expires_at: Mapped[datetime] = mapped_column(index=True)
