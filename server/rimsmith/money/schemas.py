from datetime import date, datetime
from typing import Literal

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, Id, PeriodQuery
from rimsmith.payments.models import BalanceEntryKind, PaymentMethod


class MoneySummaryQuery(PeriodQuery):
    branch_id: Id | None = None


class DailyAmount(ApiModel):
    date: date
    amount: int


class MoneySummary(ApiModel):
    """received, by_method and days are net of refunds, and leave out voided payments."""

    received: int
    refunded: int
    by_method: dict[PaymentMethod, int]
    days: list[DailyAmount]


class ClientBalanceQuery(PageQuery):
    kind: Literal["debt", "prepayment"] = "debt"


class ClientBalance(ApiModel):
    id: str
    name: str
    phone: str | None
    balance: int


class BalanceTotals(ApiModel):
    debt: int
    prepayment: int


class StatementEntry(ApiModel):
    """One change to a client's balance. A positive amount raises their debt."""

    sequence: int
    kind: BalanceEntryKind
    amount: int
    balance: int
    at: datetime
    order_id: str | None
    order_number: int | None
    payment_id: str | None
    method: PaymentMethod | None
    storage_item_id: str | None
