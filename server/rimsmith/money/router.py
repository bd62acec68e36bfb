from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import MoneyManager, MoneyReader, StatementReader
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.schemas import Id
from rimsmith.money import service
from rimsmith.money.schemas import (
    BalanceTotals,
    ClientBalance,
    ClientBalanceQuery,
    MoneySummary,
    MoneySummaryQuery,
    StatementEntry,
)

router = APIRouter(tags=["money"])


@router.get("/money-summary")
async def get_money_summary(
    context: MoneyReader, query: Annotated[MoneySummaryQuery, Query()]
) -> MoneySummary:
    return await service.get_summary(context, query)


@router.get("/client-balances")
async def list_client_balances(
    context: MoneyManager, query: Annotated[ClientBalanceQuery, Query()]
) -> Page[ClientBalance]:
    return await service.list_client_balances(context, query)


@router.get("/client-balance-totals")
async def get_balance_totals(context: MoneyManager) -> BalanceTotals:
    return await service.get_balance_totals(context)


@router.get("/clients/{client_id}/statement")
async def list_statement(
    context: StatementReader, client_id: Id, query: Annotated[PageQuery, Query()]
) -> Page[StatementEntry]:
    return await service.list_statement(context, client_id, query)
