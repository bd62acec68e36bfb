from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints, computed_field, field_validator
from pydantic_core import PydanticCustomError

from rimsmith.clients.schemas import ClientSummary
from rimsmith.core.models import generate_id
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import (
    Amount,
    ApiModel,
    BranchTime,
    CreateModel,
    Id,
    Note,
    PatchModel,
    ShortText,
    Timestamp,
)
from rimsmith.orders.models import DamageKind, OrderEventKind, Stage
from rimsmith.payments.models import PaymentMethod
from rimsmith.payments.schemas import PaymentResponse
from rimsmith.photos.schemas import CoverPhoto, PhotoResponse

MAX_WHEEL_COUNT = 8

WheelCount = Annotated[int, Field(strict=True, ge=1, le=MAX_WHEEL_COUNT)]
Diameter = Annotated[int, Field(strict=True, ge=8, le=32)]
DamageNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]


class DamageRecord(ApiModel):
    """One wheel's damage. Four wheels are indexed left to right, front pair first."""

    wheel_index: int = Field(strict=True, ge=0, lt=MAX_WHEEL_COUNT)
    kinds: list[DamageKind] = Field(min_length=1, max_length=len(DamageKind))
    note: DamageNote | None = None

    @field_validator("kinds")
    @classmethod
    def normalize_kinds(cls, kinds: list[DamageKind]) -> list[DamageKind]:
        return [kind for kind in DamageKind if kind in kinds]

    @field_validator("note")
    @classmethod
    def normalize_note(cls, note: str | None) -> str | None:
        return note or None


def normalize_damage_records(records: list[DamageRecord]) -> list[DamageRecord]:
    if len({record.wheel_index for record in records}) < len(records):
        raise PydanticCustomError("duplicate_wheel_index", "Each wheelIndex must be unique")
    return sorted(records, key=lambda record: record.wheel_index)


DamageRecords = Annotated[
    list[DamageRecord], Field(max_length=MAX_WHEEL_COUNT), AfterValidator(normalize_damage_records)
]


class OrderLineInput(ApiModel):
    service_id: Id
    qty: int = Field(strict=True, ge=1, le=99)
    price: Amount | None = None


OrderLineInputs = Annotated[list[OrderLineInput], Field(min_length=1, max_length=50)]


class OrderCreate(CreateModel):
    branch_id: Id
    client_id: Id
    # Excluded from model_dump, because the link is stored on the appointment.
    appointment_id: Id | None = Field(default=None, exclude=True)
    vehicle_id: Id | None = None
    technician_id: Id | None = None
    wheel_count: WheelCount
    diameter: Diameter
    damage_records: DamageRecords = Field(default_factory=list)
    lines: OrderLineInputs
    discount: Amount = 0
    points_used: Amount = 0
    finish: ShortText | None = None
    note: Note | None = None
    due_at: BranchTime | None = None
    at: Timestamp | None = None


class OrderUpdate(PatchModel):
    nullable_fields = ("vehicle_id", "technician_id", "finish", "note", "due_at", "at")

    version: int = Field(strict=True, ge=1)
    edit_id: Id = Field(default_factory=generate_id)
    branch_id: Id | None = None
    vehicle_id: Id | None = None
    technician_id: Id | None = None
    wheel_count: WheelCount | None = None
    diameter: Diameter | None = None
    damage_records: DamageRecords | None = None
    lines: OrderLineInputs | None = None
    discount: Amount | None = None
    points_used: Amount | None = None
    finish: ShortText | None = None
    note: Note | None = None
    due_at: BranchTime | None = None
    at: Timestamp | None = None


class StageChange(CreateModel):
    from_stage: Stage = Field(alias="from")
    to_stage: Stage = Field(alias="to")
    allow_debt: bool = False
    max_debt: int | None = Field(
        default=None, strict=True, ge=0, description="The debt that the manager saw and allowed."
    )
    at: Timestamp | None = None


class OrderFilters(ApiModel):
    branch_id: Id | None = None
    client_id: Id | None = None
    technician_id: Id | None = None


class OrderPageQuery(PageQuery, OrderFilters):
    pass


class DueFilter(StrEnum):
    LATE = "late"
    TODAY = "today"


class OrderQuery(OrderPageQuery):
    stage: Stage | None = None
    active: bool | None = Field(default=None, description="True: open orders. False: final ones.")
    unpaid: bool = False
    due: DueFilter | None = Field(default=None, description="Excludes ready and final orders.")
    search: ShortText | None = None


class OrderCounts(ApiModel):
    active: int
    unpaid: int


class OrderSummary(ApiModel):
    """A row of an order list. Datetimes carry the branch's offset."""

    id: str
    number: int
    version: int
    stage: Stage
    branch_id: str
    client_id: str
    client_name: str
    client_phone: str | None
    vehicle_id: str | None
    vehicle_make: str | None
    vehicle_plate: str | None
    technician_id: str | None
    technician_name: str | None
    wheel_count: int
    diameter: int
    finish: str | None
    total: int
    paid: int
    due_at: datetime | None
    created_at: datetime
    stage_changed_at: datetime
    issued_at: datetime | None
    cover_photo: CoverPhoto | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def balance(self) -> int:
        """Nothing is due on a cancelled order."""
        return 0 if self.stage == Stage.CANCELLED else self.total - self.paid


class OrderLineResponse(ApiModel):
    service_id: str
    name: str
    qty: int
    price: int


class OrderEventResponse(ApiModel):
    id: str
    kind: OrderEventKind
    user_id: str
    user_name: str
    at: datetime
    from_stage: Stage | None = Field(alias="from")
    to_stage: Stage | None = Field(alias="to")
    amount: int | None
    method: PaymentMethod | None
    changed_fields: list[str] | None


class OrderResponse(OrderSummary):
    """The order card."""

    discount: int
    points_used: int
    points_earned: int
    note: str | None
    damage_records: list[DamageRecord]
    client: ClientSummary
    lines: list[OrderLineResponse]
    payments: list[PaymentResponse]
    photos: list[PhotoResponse]
    history: list[OrderEventResponse]

    def remove_staff_notes(self) -> None:
        self.note = None
        for payment in self.payments:
            payment.reason = None
