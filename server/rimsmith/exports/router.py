from typing import Annotated

from fastapi import APIRouter, Query, Response

from rimsmith.access.permissions import MoneyManager, MoneyReader, OrderWorker, SalaryReader
from rimsmith.exports import client_balances, orders, payments, salaries
from rimsmith.exports.responses import ExportSemaphore, WorkbookResponse, build_response
from rimsmith.exports.schemas import ExportQuery

ExportParameters = Annotated[ExportQuery, Query()]

# With WorkbookResponse as the response class, OpenAPI would give errors its media type too.
router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=Response,
    responses={200: {"content": {WorkbookResponse.media_type: {}}}},
)


@router.get("/payments")
async def export_payments(
    context: MoneyReader, query: ExportParameters, semaphore: ExportSemaphore
) -> WorkbookResponse:
    table = payments.build_table(context, query)
    return await build_response(context, table, semaphore)


@router.get("/client-balances")
async def export_client_balances(
    context: MoneyManager, query: ExportParameters, semaphore: ExportSemaphore
) -> WorkbookResponse:
    table = await client_balances.build_table(context, query)
    return await build_response(context, table, semaphore)


@router.get("/orders")
async def export_orders(
    context: OrderWorker, query: ExportParameters, semaphore: ExportSemaphore
) -> WorkbookResponse:
    table = await orders.build_table(context, query)
    return await build_response(context, table, semaphore)


@router.get("/salaries")
async def export_salaries(
    context: SalaryReader, query: ExportParameters, semaphore: ExportSemaphore
) -> WorkbookResponse:
    table = salaries.build_table(context, query)
    return await build_response(context, table, semaphore)
