from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, case, func, select
from sqlalchemy.orm import aliased

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.branches.models import Branch
from rimsmith.cash.models import CashEntry, CashEntryKind, Handover, HandoverStatus
from rimsmith.cash.schemas import (
    CashBalance,
    CashBalanceQuery,
    CashEntryQuery,
    CashEntryResponse,
    EmployeeCash,
    HandoverQuery,
    HandoverResponse,
)
from rimsmith.cash.scope import select_cash_holders, select_confirmers, select_handovers
from rimsmith.clients.models import Client
from rimsmith.core.database import get_by_id, get_row, has_rows
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import build_local_response, convert_to_local
from rimsmith.orders.models import Order
from rimsmith.payments.models import Payment
from rimsmith.users.models import User

Decider = aliased(User)


async def load_balances(context: Context, employees: Sequence[User]) -> list[CashBalance]:
    balances = {
        user.id: CashBalance(
            employee_id=user.id, employee_name=user.name, branch_ids=user.branch_ids
        )
        for user in employees
    }
    open_totals = await context.session.execute(
        select(
            CashEntry.employee_id,
            Branch.time_zone,
            func.sum(CashEntry.amount),
            func.count(case((CashEntry.kind == CashEntryKind.PAYMENT, 1))),
            func.min(CashEntry.at).label("since"),
        )
        .join(Branch, Branch.id == CashEntry.branch_id)
        .where(CashEntry.handover_id.is_(None), CashEntry.employee_id.in_(list(balances)))
        .group_by(CashEntry.employee_id, Branch.time_zone)
        .order_by("since")
    )
    for employee_id, time_zone, amount, payment_count, since in open_totals:
        balance = balances[employee_id]
        balance.amount += int(amount)
        balance.payment_count += payment_count
        balance.since = balance.since or convert_to_local(since, time_zone)

    pending_handovers = await context.session.execute(
        select(Handover.employee_id, Handover.amount).where(
            Handover.company_id == context.caller.company.id,
            Handover.status == HandoverStatus.PENDING,
            Handover.employee_id.in_(list(balances)),
        )
    )
    for employee_id, amount in pending_handovers:
        balances[employee_id].pending_amount += amount
    return list(balances.values())


async def list_balances(context: Context, query: CashBalanceQuery) -> Page[CashBalance]:
    employees = select_cash_holders(context.caller, query.branch_id)
    sort_columns = (User.name, User.id)
    page = await fetch_page(context.session, employees, query, sort_columns, descending=False)
    return Page(items=await load_balances(context, page.rows), next_cursor=page.next_cursor)


async def get_own_cash(context: Context) -> EmployeeCash:
    [balance] = await load_balances(context, [context.caller.user])
    has_confirmer = await has_rows(context.session, select_confirmers(context.caller))
    return EmployeeCash(**dict(balance), has_confirmer=has_confirmer)


async def get_employee_cash(context: Context, employee_id: str) -> EmployeeCash:
    if employee_id == context.caller.user.id:
        return await get_own_cash(context)
    employee = await get_by_id(context.session, select_cash_holders(context.caller), employee_id)
    [balance] = await load_balances(context, [employee])
    return EmployeeCash(**dict(balance), has_confirmer=False)


async def count_waiting_handovers(context: Context) -> int:
    """Count the pending handovers that the caller can confirm."""
    statement = select_handovers(context.caller).where(
        Handover.status == HandoverStatus.PENDING, Handover.employee_id != context.caller.user.id
    )
    return (
        await context.session.scalars(statement.with_only_columns(func.count(Handover.id)))
    ).one()


async def list_entries(context: Context, query: CashEntryQuery) -> Page[CashEntryResponse]:
    session, caller = context.session, context.caller
    if query.handover_id:
        handover = await get_by_id(session, select_handovers(caller), query.handover_id)
        employee_id = handover.employee_id
    else:
        employee_id = query.employee_id or caller.user.id
        await get_by_id(session, select_cash_holders(caller), employee_id)

    # An entry from outside the caller's branches is part of the sum, but shows no client or order.
    is_visible_payment = Payment.id == CashEntry.payment_id
    if caller.role != Role.OWNER:
        is_visible_payment &= Payment.branch_id.in_(caller.user.branch_ids)
    statement = (
        select(
            *CashEntry.__table__.columns,
            Client.name.label("client_name"),
            Payment.order_id,
            Order.number.label("order_number"),
            Branch.time_zone,
        )
        .outerjoin(Payment, is_visible_payment)
        .outerjoin(Client, Client.id == Payment.client_id)
        .outerjoin(Order, Order.id == Payment.order_id)
        .outerjoin(Branch, Branch.id == CashEntry.branch_id)
        .where(CashEntry.handover_id == query.handover_id, CashEntry.employee_id == employee_id)
    )
    page = await fetch_page(session, statement, query, (CashEntry.at, CashEntry.id))
    return page.map_local_rows(CashEntryResponse)


def select_handover_rows(handovers: Select[Handover]) -> Select[*tuple[Any, ...]]:
    return (
        handovers.with_only_columns(
            *Handover.__table__.columns,
            User.name.label("employee_name"),
            Decider.name.label("decided_by_name"),
            Branch.time_zone,
        )
        .select_from(Handover)
        .outerjoin(User, User.id == Handover.employee_id)
        .outerjoin(Decider, Decider.id == Handover.decided_by)
        .outerjoin(Branch, Branch.id == Handover.branch_id)
    )


async def get_handover(context: Context, handover_id: str) -> HandoverResponse:
    statement = select_handover_rows(select_handovers(context.caller))
    row = await get_row(context.session, statement, Handover, handover_id)
    return build_local_response(HandoverResponse, row)


async def list_handovers(context: Context, query: HandoverQuery) -> Page[HandoverResponse]:
    filters = query.model_dump(include={"employee_id", "status"}, exclude_none=True)
    handovers = select_handovers(context.caller, query.branch_id).filter_by(**filters)
    statement = select_handover_rows(handovers)
    page = await fetch_page(context.session, statement, query, (Handover.at, Handover.id))
    return page.map_local_rows(HandoverResponse)
