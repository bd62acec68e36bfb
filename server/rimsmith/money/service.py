"""Reports on money received and on clients' balances."""

from sqlalchemy import func, select

from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.clients.models import Client
from rimsmith.clients.service import select_clients
from rimsmith.core.database import get_by_id
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.money.schemas import (
    BalanceTotals,
    ClientBalance,
    ClientBalanceQuery,
    DailyAmount,
    MoneySummary,
    MoneySummaryQuery,
    StatementEntry,
)
from rimsmith.orders.models import Order
from rimsmith.payments.models import BalanceEntry, Payment, PaymentKind, PaymentMethod
from rimsmith.payments.scope import select_payments
from rimsmith.storage.models import StorageItem


async def get_summary(context: Context, query: MoneySummaryQuery) -> MoneySummary:
    payments = select_payments(context.caller).where(
        Payment.local_date.between(query.from_date, query.to_date), Payment.voided_at.is_(None)
    )
    if query.branch_id:
        payments = payments.where(Payment.branch_id == query.branch_id)
    group_columns = (Payment.local_date, Payment.method, Payment.kind)
    rows = await context.session.execute(
        payments.with_only_columns(*group_columns, func.sum(Payment.amount)).group_by(
            *group_columns
        )
    )

    amounts_by_date = dict.fromkeys(query.list_dates(), 0)
    amounts_by_method = dict.fromkeys(PaymentMethod, 0)
    refunded = 0
    for local_date, method, kind, total in rows:
        signed_amount = kind.sign * int(total)
        amounts_by_date[local_date] += signed_amount
        amounts_by_method[method] += signed_amount
        if kind == PaymentKind.REFUND:
            refunded += int(total)
    return MoneySummary(
        received=sum(amounts_by_method.values()),
        refunded=refunded,
        by_method=amounts_by_method,
        days=[DailyAmount(date=day, amount=amount) for day, amount in amounts_by_date.items()],
    )


async def list_client_balances(context: Context, query: ClientBalanceQuery) -> Page[ClientBalance]:
    """List debts or prepayments, largest first."""
    is_debt = query.kind == "debt"
    statement = (
        select_clients(context.caller)
        .with_only_columns(Client.id, Client.name, Client.phone, Client.balance)
        .where(Client.balance > 0 if is_debt else Client.balance < 0)
    )
    sort_columns = (Client.balance, Client.id)
    page = await fetch_page(context.session, statement, query, sort_columns, descending=is_debt)
    return page.map_rows(ClientBalance.model_validate)


async def get_balance_totals(context: Context) -> BalanceTotals:
    total = select_clients(context.caller).with_only_columns(
        func.coalesce(func.sum(func.abs(Client.balance)), 0)
    )
    statement = select(
        total.where(Client.balance > 0).label("debt"),
        total.where(Client.balance < 0).label("prepayment"),
    )
    return BalanceTotals.model_validate((await context.session.execute(statement)).one())


async def list_statement(
    context: Context, client_id: str, query: PageQuery
) -> Page[StatementEntry]:
    client = await get_by_id(context.session, select_clients(context.caller), client_id)
    branch_id = func.coalesce(Payment.branch_id, Order.branch_id, StorageItem.branch_id)
    statement = (
        select(
            *BalanceEntry.__table__.columns,
            Order.number.label("order_number"),
            Payment.method,
            Branch.time_zone,
        )
        .outerjoin(Order, Order.id == BalanceEntry.order_id)
        .outerjoin(Payment, Payment.id == BalanceEntry.payment_id)
        .outerjoin(StorageItem, StorageItem.id == BalanceEntry.storage_item_id)
        .outerjoin(Branch, Branch.id == branch_id)
        .where(BalanceEntry.client_id == client.id)
    )
    page = await fetch_page(context.session, statement, query, [BalanceEntry.sequence])
    return page.map_local_rows(StatementEntry)
