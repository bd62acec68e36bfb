from datetime import datetime

from pydantic import Field

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import (
    ApiModel,
    BranchDate,
    CreateModel,
    Id,
    PositiveAmount,
    Reason,
    Timestamp,
)
from rimsmith.payments.models import PaymentKind, PaymentMethod


class PaymentFields(CreateModel):
    """The fields that payments and refunds share."""

    branch_id: Id
    client_id: Id
    order_id: Id | None = None
    amount: PositiveAmount
    method: PaymentMethod
    at: Timestamp | None = None


class PaymentCreate(PaymentFields):
    expected_paid: int | None = Field(
        default=None, strict=True, ge=0, description="The order's `paid` as the device saw it."
    )
    order_discarded: bool = Field(
        default=False,
        description="Without `orderId`: the money was taken for an order that the device "
        "discarded. The payment is stored for the client, with `hasConflict`.",
    )


class RefundCreate(PaymentFields):
    """Refunds the deposit of an open order, and otherwise the client's prepayment."""

    reason: Reason


class PaymentVoid(ApiModel):
    reason: Reason


class PrepaymentUse(CreateModel):
    amount: PositiveAmount | None = Field(default=None, description="As much as fits by default.")


class PaymentQuery(PageQuery):
    branch_id: Id | None = None
    client_id: Id | None = None
    order_id: Id | None = None
    method: PaymentMethod | None = None
    has_conflict: bool | None = None
    from_date: BranchDate | None = Field(default=None, alias="from")
    to_date: BranchDate | None = Field(default=None, alias="to")


class PaymentResponse(ApiModel):
    id: str
    kind: PaymentKind
    branch_id: str
    client_id: str
    order_id: str | None
    amount: int
    method: PaymentMethod
    reason: str | None
    has_conflict: bool
    received_by: str
    at: datetime
    voided_at: datetime | None
    handover_id: str | None


class PaymentDetails(PaymentResponse):
    client_name: str
    order_number: int | None
    received_by_name: str
