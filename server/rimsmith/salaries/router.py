from typing import Annotated

from fastapi import APIRouter, Body, Query

from rimsmith.access.permissions import SalaryEditor, SalaryReader
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.schemas import Id
from rimsmith.salaries import queries, service
from rimsmith.salaries.schemas import (
    SalaryAdjustmentCreate,
    SalaryOrderResponse,
    SalaryPayRequest,
    SalaryPeriodQuery,
    SalaryPeriodResponse,
)

router = APIRouter(prefix="/salary-periods", tags=["salaries"])


@router.get("")
async def list_salary_periods(
    context: SalaryReader, query: Annotated[SalaryPeriodQuery, Query()]
) -> Page[SalaryPeriodResponse]:
    return await queries.list_periods(context, query)


@router.get("/{period_id}")
async def get_salary_period(context: SalaryReader, period_id: Id) -> SalaryPeriodResponse:
    return await queries.get_period(context, period_id)


@router.get("/{period_id}/orders")
async def list_salary_orders(
    context: SalaryReader, period_id: Id, query: Annotated[PageQuery, Query()]
) -> Page[SalaryOrderResponse]:
    return await queries.list_period_orders(context, period_id, query)


@router.post("/{period_id}/adjustments", status_code=201)
async def create_salary_adjustment(
    context: SalaryEditor, period_id: Id, request: SalaryAdjustmentCreate
) -> SalaryPeriodResponse:
    return await service.add_adjustment(context, period_id, request)


@router.delete("/{period_id}/adjustments/{adjustment_id}")
async def delete_salary_adjustment(
    context: SalaryEditor, period_id: Id, adjustment_id: Id
) -> SalaryPeriodResponse:
    return await service.remove_adjustment(context, period_id, adjustment_id)


@router.post("/{period_id}/pay")
async def pay_salary_period(
    context: SalaryEditor,
    period_id: Id,
    request: Annotated[SalaryPayRequest, Body(default_factory=SalaryPayRequest)],
) -> SalaryPeriodResponse:
    return await service.pay_period(context, period_id, request.expected_total)
