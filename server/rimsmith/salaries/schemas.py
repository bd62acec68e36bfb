from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictInt, StringConstraints

from rimsmith.access.roles import Role
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, CreateModel, Id, Percent, PositiveAmount, Reason
from rimsmith.salaries.models import AdjustmentKind


class SalaryStatus(StrEnum):
    DRAFT = "draft"
    PAID = "paid"


class SalaryPeriodQuery(PageQuery):
    month: Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
    branch_id: Id | None = None


class SalaryAdjustmentCreate(CreateModel):
    kind: AdjustmentKind
    amount: PositiveAmount
    reason: Reason


class SalaryPayRequest(ApiModel):
    expected_total: StrictInt | None = None


class SalaryAdjustmentResponse(ApiModel):
    id: str
    kind: AdjustmentKind
    amount: int
    reason: str
    created_at: datetime


class Earnings(ApiModel):
    """The figures that follow orders and pay terms until the period is paid."""

    base: int = 0
    piece: int = 0
    piece_rate_pct: Percent = Decimal(0)
    order_count: int = 0
    order_total: int = 0


class SalaryPeriodResponse(Earnings):
    id: str
    employee_id: str
    employee_name: str
    employee_role: Role
    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")
    bonus: int
    deduction: int
    total: int
    status: SalaryStatus
    paid_at: datetime | None
    is_future: bool
    adjustments: list[SalaryAdjustmentResponse]


class SalaryOrderResponse(ApiModel):
    id: str
    number: int
    client_name: str | None
    total: int
    issued_at: datetime
    # True when the order was issued in an earlier month that was already paid.
    is_carried_over: bool = False
