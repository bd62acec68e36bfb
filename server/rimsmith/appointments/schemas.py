from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from rimsmith.appointments.models import AppointmentStatus
from rimsmith.branches.schemas import WorkstationCount
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import (
    ApiModel,
    BranchDate,
    BranchTime,
    CreateModel,
    Id,
    Note,
    PatchModel,
)
from rimsmith.price_list.schemas import DurationMinutes

ServiceIds = Annotated[list[Id], Field(min_length=1, max_length=20)]
# Only the creation of an order sets the status to converted.
SettableStatus = Literal["booked", "arrived", "cancelled", "noShow"]


class AppointmentCreate(CreateModel):
    """For a client, workstation, durationMin and note are ignored."""

    branch_id: Id
    client_id: Id | None = None
    service_ids: ServiceIds
    start: BranchTime
    workstation: WorkstationCount | None = None
    duration_min: DurationMinutes | None = None
    note: Note | None = None


class AppointmentUpdate(PatchModel):
    nullable_fields = ("note",)

    service_ids: ServiceIds | None = None
    start: BranchTime | None = None
    workstation: WorkstationCount | None = None
    duration_min: DurationMinutes | None = None
    note: Note | None = None
    status: SettableStatus | None = None


class AppointmentQuery(PageQuery):
    branch_id: Id | None = None
    client_id: Id | None = None
    status: AppointmentStatus | None = None
    from_date: BranchDate | None = Field(default=None, alias="from")
    to_date: BranchDate | None = Field(default=None, alias="to", description="Inclusive.")
    upcoming: bool = Field(default=False, description="Booked or arrived, and not yet ended.")


class AppointmentResponse(ApiModel):
    """Datetimes carry the branch's offset."""

    id: str
    branch_id: str
    branch_name: str
    branch_address: str | None
    branch_phone: str | None
    client_id: str
    client_name: str
    client_phone: str | None
    service_ids: list[str]
    service_names: list[str]
    start: datetime
    end: datetime
    duration_min: int
    workstation: int
    status: AppointmentStatus
    order_id: str | None
    order_number: int | None
    note: str | None
    cancellable_until: datetime


class AvailabilityQuery(ApiModel):
    service_ids: ServiceIds


class SlotQuery(AvailabilityQuery):
    date: BranchDate


class Slot(ApiModel):
    start: datetime


class AvailableDay(ApiModel):
    date: date
    has_free_slot: bool
