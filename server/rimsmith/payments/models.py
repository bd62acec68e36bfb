from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import ID_TYPE, TABLE_OPTIONS, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NOTE_LENGTH


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"


class Payment(Entity):
    """Money received from a client or refunded to one. amount is positive and never changes."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "company_id", "at"),
        Index(None, "branch_id", "at"),
        Index(None, "client_id", "unallocated"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"))
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[PaymentKind]
    amount: Mapped[MinorUnits]
    # The part of amount that has no allocation, which is the client's prepayment.
    unallocated: Mapped[MinorUnits] = mapped_column(default=0)
    method: Mapped[PaymentMethod]
    reason: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    has_conflict: Mapped[bool] = mapped_column(default=False)
    received_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    # The transaction time. created_at is the insert time, which is later for an offline payment.
    at: Mapped[datetime]
    created_at: Mapped[datetime]


class AllocationTarget(StrEnum):
    ORDER = "order"
    REFUND = "refund"


class Allocation(Entity):
    """The part of a payment that went to one order or refund."""

    __tablename__ = "allocations"

    payment_id: Mapped[str] = mapped_column(ForeignKey("payments.id"), index=True)
    target: Mapped[AllocationTarget]
    target_id: Mapped[str] = mapped_column(ID_TYPE, index=True)
    amount: Mapped[MinorUnits]
