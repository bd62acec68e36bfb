from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, validates

from rimsmith.core.models import TABLE_OPTIONS, Entity, MinorUnits, build_exact_string
from rimsmith.core.schemas import MAX_NAME_LENGTH
from rimsmith.core.search import MAX_SEARCH_KEY_LENGTH, normalize_plate

MAX_LOCATION_LENGTH = 16


class StorageStatus(StrEnum):
    STORED = "stored"
    RELEASED = "released"


class StorageItem(Entity):
    """A client's set of tires or wheels that a branch keeps."""

    __tablename__ = "storage_items"
    __table_args__ = (
        Index(None, "company_id", "status", "status_changed_at"),
        Index(None, "branch_id", "status", "status_changed_at"),
        Index(None, "company_id", "status_changed_at"),
        Index(None, "client_id", "status_changed_at"),
        Index(None, "client_id", "paid", "charged_fee"),
        Index(None, "company_id", "location_key", "status"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"))
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), index=True)
    description: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    count: Mapped[int]
    location: Mapped[str] = mapped_column(String(MAX_LOCATION_LENGTH))
    location_key: Mapped[str] = mapped_column(build_exact_string(MAX_SEARCH_KEY_LENGTH))
    status: Mapped[StorageStatus] = mapped_column(default=StorageStatus.STORED)
    status_changed_at: Mapped[datetime]
    checked_in: Mapped[date]
    released_at: Mapped[date | None]
    monthly_fee: Mapped[MinorUnits]
    # Zero until release.
    charged_fee: Mapped[MinorUnits] = mapped_column(default=0)
    # The sum of the fee's allocations. Only payments.ledger writes it.
    paid: Mapped[MinorUnits] = mapped_column(default=0)

    @property
    def balance(self) -> int:
        return self.charged_fee - self.paid

    @property
    def charged_at(self) -> datetime:
        """When the fee of a released set became the client's debt."""
        return self.status_changed_at

    @validates("location")
    def update_location_key(self, attribute_name: str, location: str) -> str:
        self.location_key = normalize_plate(location)
        return location
