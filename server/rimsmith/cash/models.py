from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import TABLE_OPTIONS, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NOTE_LENGTH


class HandoverStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class Handover(Entity):
    __tablename__ = "handovers"
    __table_args__ = (
        Index(None, "company_id", "at"),
        Index(None, "company_id", "status", "at"),
        Index(None, "employee_id", "at"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    # The branch of the newest entry, which gives the handover's times their zone.
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"), index=True)
    employee_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[MinorUnits]
    status: Mapped[HandoverStatus] = mapped_column(default=HandoverStatus.PENDING)
    at: Mapped[datetime]
    counted_amount: Mapped[MinorUnits | None]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    decided_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    decided_at: Mapped[datetime | None]


class CashEntryKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    VOID = "void"
    DIFFERENCE = "difference"


class CashEntry(Entity):
    """A signed change to the cash that an employee holds."""

    __tablename__ = "cash_entries"
    __table_args__ = (Index(None, "handover_id", "employee_id", "at"), TABLE_OPTIONS)

    employee_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"), index=True)
    payment_id: Mapped[str | None] = mapped_column(ForeignKey("payments.id"), index=True)
    handover_id: Mapped[str | None] = mapped_column(ForeignKey("handovers.id"))
    kind: Mapped[CashEntryKind]
    amount: Mapped[MinorUnits]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    at: Mapped[datetime]
