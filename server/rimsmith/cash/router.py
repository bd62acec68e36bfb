from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AnyEmployee, MoneyManager, MoneyReader
from rimsmith.cash import queries, service
from rimsmith.cash.schemas import (
    CashBalance,
    CashBalanceQuery,
    CashEntryQuery,
    CashEntryResponse,
    EmployeeCash,
    HandoverConfirmation,
    HandoverCreate,
    HandoverQuery,
    HandoverRejection,
    HandoverResponse,
)
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id

router = APIRouter(tags=["cash"])


@router.get("/cash-balances")
async def list_cash_balances(
    context: MoneyReader, query: Annotated[CashBalanceQuery, Query()]
) -> Page[CashBalance]:
    return await queries.list_balances(context, query)


@router.get("/cash-balances/{employee_id}")
async def get_cash_balance(context: AnyEmployee, employee_id: Id) -> EmployeeCash:
    return await queries.get_employee_cash(context, employee_id)


@router.get("/cash-entries")
async def list_cash_entries(
    context: AnyEmployee, query: Annotated[CashEntryQuery, Query()]
) -> Page[CashEntryResponse]:
    return await queries.list_entries(context, query)


@router.get("/handovers")
async def list_handovers(
    context: AnyEmployee, query: Annotated[HandoverQuery, Query()]
) -> Page[HandoverResponse]:
    return await queries.list_handovers(context, query)


@router.post("/handovers", status_code=201)
async def create_handover(
    context: AnyEmployee, request: HandoverCreate | None = None
) -> HandoverResponse:
    handover = await service.create_handover(context, request or HandoverCreate())
    return await queries.get_handover(context, handover.id)


@router.get("/handovers/{handover_id}")
async def get_handover(context: AnyEmployee, handover_id: Id) -> HandoverResponse:
    return await queries.get_handover(context, handover_id)


@router.post("/handovers/{handover_id}/confirm")
async def confirm_handover(
    context: MoneyManager, handover_id: Id, request: HandoverConfirmation | None = None
) -> HandoverResponse:
    await service.confirm_handover(context, handover_id, request or HandoverConfirmation())
    return await queries.get_handover(context, handover_id)


@router.post("/handovers/{handover_id}/reject")
async def reject_handover(
    context: MoneyManager, handover_id: Id, request: HandoverRejection | None = None
) -> HandoverResponse:
    await service.reject_handover(context, handover_id, request or HandoverRejection())
    return await queries.get_handover(context, handover_id)
