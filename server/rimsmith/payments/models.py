from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from rimsmith.cash.models import CashEntry, CashEntryKind
from rimsmith.core.models import ID_TYPE, TABLE_OPTIONS, Base, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NOTE_LENGTH


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"

    @property
    def sign(self) -> int:
        return -1 if self == PaymentKind.REFUND else 1


class Payment(Entity):
    """Money received from a client or refunded to one. amount is positive and never changes."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "company_id", "local_date", "at"),
        Index(None, "company_id", "has_conflict"),
        Index(None, "branch_id", "local_date", "at"),
        Index(None, "client_id", "local_date", "at"),
        Index(None, "client_id", "unallocated"),
        # Covers the money summary, in the order of its groups.
        Index(
            "ix_payments_summary",
            "company_id",
            "voided_at",
            "local_date",
            "method",
            "kind",
            "branch_id",
            "amount",
        ),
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
    # Why the refund was made, or why the payment was voided.
    reason: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    has_conflict: Mapped[bool] = mapped_column(default=False)
    received_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    # The transaction time. created_at is the insert time, which is later for an offline payment.
    at: Mapped[datetime]
    created_at: Mapped[datetime]
    # The branch-local date of at, which reports group by.
    local_date: Mapped[date]
    voided_at: Mapped[datetime | None]
    voided_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)


Payment.handover_id = column_property(
    select(CashEntry.handover_id)
    .where(CashEntry.payment_id == Payment.id, CashEntry.kind != CashEntryKind.VOID)
    .correlate_except(CashEntry)
    .scalar_subquery()
)


class AllocationTarget(StrEnum):
    ORDER = "order"
    STORAGE_FEE = "storageFee"
    REFUND = "refund"


class Allocation(Entity):
    """The part of a payment that went to one order, storage fee or refund."""

    __tablename__ = "allocations"

    payment_id: Mapped[str] = mapped_column(ForeignKey("payments.id"), index=True)
    target: Mapped[AllocationTarget]
    target_id: Mapped[str] = mapped_column(ID_TYPE, index=True)
    amount: Mapped[MinorUnits]


class BalanceEntryKind(StrEnum):
    ORDER_ISSUED = "orderIssued"
    ORDER_CANCELLED = "orderCancelled"
    STORAGE_FEE = "storageFee"
    PAYMENT = "payment"
    REFUND = "refund"
    VOID = "void"
    PREPAYMENT_USED = "prepaymentUsed"


class BalanceEntry(Base):
    """A line of a client's statement: a change of Client.balance, and the balance after it."""

    __tablename__ = "balance_entries"

    sequence: Mapped[int] = mapped_column(primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), index=True)
    kind: Mapped[BalanceEntryKind]
    amount: Mapped[MinorUnits]
    balance: Mapped[MinorUnits]
    at: Mapped[datetime]
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), index=True)
    payment_id: Mapped[str | None] = mapped_column(ForeignKey("payments.id"), index=True)
    storage_item_id: Mapped[str | None] = mapped_column(ForeignKey("storage_items.id"), index=True)
