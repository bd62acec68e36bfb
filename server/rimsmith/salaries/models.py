from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import TABLE_OPTIONS, Base, Entity, MinorUnits
from rimsmith.core.schemas import MAX_NOTE_LENGTH


class PaidSalary(Base):
    """The frozen figures of a paid period. A period without a row is a draft."""

    __tablename__ = "paid_salaries"

    employee_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    month: Mapped[date] = mapped_column(primary_key=True)
    base: Mapped[MinorUnits]
    piece: Mapped[MinorUnits]
    piece_rate_pct: Mapped[Decimal]
    order_count: Mapped[int]
    order_total: Mapped[MinorUnits]
    paid_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    paid_at: Mapped[datetime]


class AdjustmentKind(StrEnum):
    BONUS = "bonus"
    DEDUCTION = "deduction"


class SalaryAdjustment(Entity):
    """A bonus or deduction. It cannot be added or removed once its period is paid."""

    __tablename__ = "salary_adjustments"
    __table_args__ = (Index(None, "employee_id", "month"), TABLE_OPTIONS)

    employee_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    month: Mapped[date]
    kind: Mapped[AdjustmentKind]
    amount: Mapped[MinorUnits]
    reason: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
