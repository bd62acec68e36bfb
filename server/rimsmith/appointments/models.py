from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import TABLE_OPTIONS, Entity
from rimsmith.core.schemas import MAX_NOTE_LENGTH


class AppointmentStatus(StrEnum):
    BOOKED = "booked"
    ARRIVED = "arrived"
    CONVERTED = "converted"
    CANCELLED = "cancelled"
    NO_SHOW = "noShow"


OPEN_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.ARRIVED)
OCCUPYING_STATUSES = (*OPEN_STATUSES, AppointmentStatus.CONVERTED)


class Appointment(Entity):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "company_id", "start"),
        Index(None, "branch_id", "start"),
        Index(None, "client_id", "start"),
        Index(None, "status", "reminded_at", "start"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    branch_id: Mapped[str] = mapped_column(ForeignKey("branches.id"))
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), index=True)
    service_ids: Mapped[list[str]] = mapped_column(JSON)
    # Like order lines, a booking keeps the names that it was saved with.
    service_names: Mapped[list[str]] = mapped_column(JSON)
    start: Mapped[datetime]
    end: Mapped[datetime]
    workstation: Mapped[int]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
