from datetime import date

from rimsmith.access.context import Context
from rimsmith.access.roles import Section
from rimsmith.branches.models import Branch
from rimsmith.clients.models import Client
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.orders.models import Order
from rimsmith.orders.scope import select_orders
from rimsmith.salaries.payroll import fetch_payroll
from rimsmith.salaries.schemas import SalaryOrderResponse, SalaryPeriodQuery, SalaryPeriodResponse
from rimsmith.salaries.scope import resolve_period_id, select_payees
from rimsmith.users.models import User
from rimsmith.users.service import build_works_at_condition


async def list_periods(context: Context, query: SalaryPeriodQuery) -> Page[SalaryPeriodResponse]:
    payees = select_payees(context.caller)
    if query.branch_id:
        payees = payees.where(build_works_at_condition([query.branch_id]))
    page = await fetch_page(context.session, payees, query, (User.name, User.id), descending=False)
    payroll = await fetch_payroll(context, page.rows, date.fromisoformat(f"{query.month}-01"))
    periods = [payroll.build_period(row) for row in page.rows if payroll.includes_employee(row)]
    return Page(items=periods, next_cursor=page.next_cursor)


async def fetch_period(context: Context, employee: User, month: date) -> SalaryPeriodResponse:
    payroll = await fetch_payroll(context, [employee], month)
    return payroll.build_period(employee)


async def get_period(context: Context, period_id: str) -> SalaryPeriodResponse:
    employee, month = await resolve_period_id(context, period_id)
    return await fetch_period(context, employee, month)


async def list_period_orders(
    context: Context, period_id: str, query: PageQuery
) -> Page[SalaryOrderResponse]:
    """List the period's orders in the caller's branches, highest number first."""
    employee, month = await resolve_period_id(context, period_id)
    statement = (
        select_orders(context.caller)
        .with_only_columns(
            Order.id,
            Order.number,
            Order.total,
            Order.issued_at,
            Client.name.label("client_name"),
            Branch.time_zone,
        )
        .join(Client, Client.id == Order.client_id)
        .join(Branch, Branch.id == Order.branch_id)
        .where(Order.technician_id == employee.id, Order.salary_month == month)
    )
    row_page = await fetch_page(context.session, statement, query, (Order.number,))
    page = row_page.map_local_rows(SalaryOrderResponse)
    for order in page.items:
        order.is_carried_over = order.issued_at.date() < month
        if Section.ORDERS not in context.caller.sections:
            order.client_name = None
    return page
