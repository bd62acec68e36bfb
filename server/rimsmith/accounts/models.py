from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Entity, build_exact_string


class Account(Entity):
    """A person, known by a verified phone, a verified e-mail or both."""

    __tablename__ = "accounts"

    phone: Mapped[str | None] = mapped_column(build_exact_string(16), unique=True)
    email: Mapped[str | None] = mapped_column(build_exact_string(320), unique=True)
    created_at: Mapped[datetime]
