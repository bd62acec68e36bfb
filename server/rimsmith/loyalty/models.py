from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import TABLE_OPTIONS, Entity


class LoyaltyEntryKind(StrEnum):
    EARNED = "earned"
    CORRECTED = "corrected"
    SPENT = "spent"
    RETURNED = "returned"


class LoyaltyEntry(Entity):
    """A change to a client's points. Client.loyalty_points is the sum of these."""

    __tablename__ = "loyalty_entries"
    __table_args__ = (Index(None, "client_id", "at"), TABLE_OPTIONS)

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    order_id: Mapped[str] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[LoyaltyEntryKind]
    points: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]
