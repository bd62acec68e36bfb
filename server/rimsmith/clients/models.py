from datetime import datetime
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rimsmith.core.models import TABLE_OPTIONS, Entity, MinorUnits, build_exact_string
from rimsmith.core.schemas import MAX_NAME_LENGTH
from rimsmith.core.search import MAX_SEARCH_KEY_LENGTH, normalize_text
from rimsmith.vehicles.models import Vehicle


class Client(Entity):
    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("company_id", "phone"),
        UniqueConstraint("company_id", "email"),
        Index(None, "company_id", "balance"),
        Index(None, "company_id", "last_activity_at"),
        Index(None, "company_id", "search_key"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(build_exact_string(16))
    email: Mapped[str | None] = mapped_column(build_exact_string(320))
    search_key: Mapped[str] = mapped_column(build_exact_string(MAX_SEARCH_KEY_LENGTH))
    # Positive is debt and negative is prepayment. Only payments.ledger writes it.
    balance: Mapped[MinorUnits] = mapped_column(default=0)
    loyalty_points: Mapped[int] = mapped_column(BigInteger, default=0)
    order_count: Mapped[int] = mapped_column(default=0)
    # The vehicle and wheels of the latest order, which the next order form preselects.
    order_defaults: Mapped[dict[str, Any] | None] = mapped_column(JSON)
    last_activity_at: Mapped[datetime]
    created_at: Mapped[datetime]

    vehicles: Mapped[list[Vehicle]] = relationship(lazy="raise", order_by=Vehicle.created_at)

    def update_search_key(self) -> None:
        parts = [normalize_text(part) for part in (self.phone, self.name, self.email) if part]
        self.search_key = " ".join(parts)[:MAX_SEARCH_KEY_LENGTH]
