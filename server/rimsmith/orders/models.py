from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, Computed, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rimsmith.core.models import TABLE_OPTIONS, Base, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from rimsmith.payments.models import PaymentMethod


class Stage(StrEnum):
    RECEIVED = "received"
    IN_REPAIR = "inRepair"
    PAINTING = "painting"
    QUALITY_CHECK = "qualityCheck"
    READY = "ready"
    ISSUED = "issued"
    CANCELLED = "cancelled"


FINAL_STAGES = (Stage.ISSUED, Stage.CANCELLED)
OPEN_STAGES = tuple(stage for stage in Stage if stage not in FINAL_STAGES)


class DamageKind(StrEnum):
    CURB_RASH = "curbRash"
    BEND = "bend"
    CRACK = "crack"
    CORROSION = "corrosion"
    UNSAFE = "unsafe"


class OrderEventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    STAGE_CHANGED = "stageChanged"
    DEBT_ALLOWED = "debtAllowed"
    PAYMENT_RECEIVED = "paymentReceived"
    PAYMENT_VOIDED = "paymentVoided"
    REFUNDED = "refunded"
    PAID_FROM_BALANCE = "paidFromBalance"
    MOVED_TO_BALANCE = "movedToBalance"


class OrderCounter(Base):
    __tablename__ = "order_counters"

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    last_number: Mapped[int] = mapped_column(default=0)


class OrderLine(Base):
    """A service on an order, with the name and price that it was saved with."""

    __tablename__ = "order_lines"

    order_id: Mapped[str] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    service_id: Mapped[str] = mapped_column(ForeignKey("services.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    qty: Mapped[int]
    price: Mapped[MinorUnits]


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "stage", "number"),
        Index(None, "company_id", "is_unpaid", "number", "branch_id", "technician_id"),
        Index(None, "branch_id", "number"),
        Index(None, "client_id", "number"),
        Index(None, "client_id", "is_unpaid", "number"),
        Index(None, "client_id", "stage", "number"),
        Index(None, "technician_id", "number"),
        Index(None, "salary_month", "technician_id", "number"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    number: Mapped[int]
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"))
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    vehicle_id: Mapped[str | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    technician_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    wheel_count: Mapped[int]
    diameter: Mapped[int]
    finish: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    # Serialized schemas.DamageRecord values, sorted by wheel_index.
    damage_records: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    stage: Mapped[Stage] = mapped_column(default=Stage.RECEIVED)

    discount: Mapped[MinorUnits]
    points_used: Mapped[int] = mapped_column(BigInteger, default=0)
    total: Mapped[MinorUnits] = mapped_column(default=0)
    # The sum of the order's allocations. Only payments.ledger writes it.
    paid: Mapped[MinorUnits] = mapped_column(default=0)
    is_unpaid: Mapped[bool] = mapped_column(
        Computed("paid < total AND stage <> 'CANCELLED'", persisted=True), deferred=True
    )
    # The company's rate at issue, kept so that later corrections use the same rate.
    loyalty_earn_pct: Mapped[Decimal | None]
    points_earned: Mapped[int] = mapped_column(BigInteger, default=0)

    version: Mapped[int] = mapped_column(default=1)
    event_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    stage_changed_at: Mapped[datetime]
    issued_at: Mapped[datetime | None]
    # The first day of the month whose salary pays the technician for this order; set at issue.
    salary_month: Mapped[date | None]

    lines: Mapped[list[OrderLine]] = relationship(
        cascade="all, delete-orphan", lazy="raise", order_by=OrderLine.line_index
    )

    @property
    def balance(self) -> int:
        return self.total - self.paid

    @property
    def charged_at(self) -> datetime:
        """When the balance of an issued order became the client's debt."""
        return self.stage_changed_at

    @property
    def is_open(self) -> bool:
        return self.stage in OPEN_STAGES


class OrderEvent(Entity):
    """One line of an order's history. Its id makes an edit or a stage change idempotent."""

    __tablename__ = "order_events"
    __table_args__ = (UniqueConstraint("order_id", "event_index"), TABLE_OPTIONS)

    order_id: Mapped[str] = mapped_column(ForeignKey("orders.id"))
    event_index: Mapped[int]
    kind: Mapped[OrderEventKind]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    at: Mapped[datetime]
    from_stage: Mapped[Stage | None]
    to_stage: Mapped[Stage | None]
    amount: Mapped[MinorUnits | None]
    method: Mapped[PaymentMethod | None]
    changed_fields: Mapped[list[str] | None] = mapped_column(JSON)
