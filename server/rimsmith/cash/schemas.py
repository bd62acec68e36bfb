from datetime import datetime

from pydantic import Field, computed_field

from rimsmith.cash.models import CashEntryKind, HandoverStatus
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import Amount, ApiModel, CreateModel, Id, Note


class CashBalanceQuery(PageQuery):
    branch_id: Id | None = None


class CashBalance(ApiModel):
    """amount is still to be handed over; pending_amount awaits confirmation."""

    employee_id: str
    employee_name: str
    branch_ids: list[str]
    amount: int = 0
    payment_count: int = 0
    since: datetime | None = None
    pending_amount: int = 0


class EmployeeCash(CashBalance):
    has_confirmer: bool = Field(
        description="True if the cash is the caller's, and a colleague could confirm its handover."
    )


class CashEntryQuery(PageQuery):
    employee_id: Id | None = Field(default=None, description="The caller by default.")
    handover_id: Id | None = Field(
        default=None, description="Overrides employeeId. Omit for cash still to hand over."
    )


class CashEntryResponse(ApiModel):
    id: str
    kind: CashEntryKind
    amount: int
    note: str | None
    at: datetime
    payment_id: str | None
    client_name: str | None
    order_id: str | None
    order_number: int | None


class HandoverQuery(PageQuery):
    branch_id: Id | None = None
    employee_id: Id | None = None
    status: HandoverStatus | None = None


class HandoverCreate(CreateModel):
    expected_amount: int | None = Field(
        default=None, strict=True, description="The sum that the employee saw and counted."
    )


class HandoverRejection(ApiModel):
    note: Note | None = None


class HandoverConfirmation(HandoverRejection):
    counted_amount: Amount | None = None


class HandoverResponse(ApiModel):
    id: str
    employee_id: str
    employee_name: str
    amount: int
    status: HandoverStatus
    at: datetime
    counted_amount: int | None
    note: str | None
    decided_by: str | None
    decided_by_name: str | None
    decided_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def confirmed_by(self) -> str | None:
        return self.decided_by if self.status == HandoverStatus.CONFIRMED else None
