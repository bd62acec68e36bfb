from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import ID_TYPE, TABLE_OPTIONS, Entity


class NotificationKind(StrEnum):
    ORDER_READY = "orderReady"
    ORDER_ASSIGNED = "orderAssigned"
    BOOKING_CREATED = "bookingCreated"
    BOOKING_MOVED = "bookingMoved"
    BOOKING_CANCELLED = "bookingCancelled"
    BOOKING_REMINDER = "bookingReminder"
    HANDOVER_PENDING = "handoverPending"
    HANDOVER_REJECTED = "handoverRejected"
    HANDOVER_DIFFERENCE = "handoverDifference"
    PAYMENT_CONFLICT = "paymentConflict"


class RecordType(StrEnum):
    ORDER = "order"
    APPOINTMENT = "appointment"
    HANDOVER = "handover"
    PAYMENT = "payment"


class Notification(Entity):
    """An entry in one user's inbox, about one record."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "is_read"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # Gives created_at its time zone.
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"), index=True)
    kind: Mapped[NotificationKind]
    record_type: Mapped[RecordType]
    record_id: Mapped[str] = mapped_column(ID_TYPE)
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
