from sqlalchemy import and_, case, func, or_

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.clients.service import select_clients
from rimsmith.exports import tables
from rimsmith.exports.schemas import ExportQuery
from rimsmith.exports.tables import Column, Record, Table, TableRow
from rimsmith.payments.models import BalanceEntry
from rimsmith.users.pay_terms import fetch_time_zones, get_employee_time_zone

COLUMNS = (
    Column("Client", width=28),
    Column("Phone"),
    *tables.build_amount_columns("Opening", "Change", "Closing", "Owes", "Prepaid"),
)


def build_row(client: Record) -> TableRow:
    change, closing = int(client.balance_change), int(client.closing_balance)
    debt, prepayment = max(closing, 0), max(-closing, 0)
    return (client.name, client.phone, closing - change, change, closing, debt, prepayment)


async def build_table(context: Context, query: ExportQuery) -> Table:
    """Balances are company-wide, so query.branch_id selects only the period's time zone."""
    time_zones = await fetch_time_zones(context.session, context.caller.company.id)
    time_zone = get_employee_time_zone(context.caller.user, time_zones)
    if query.branch_id in time_zones:
        time_zone = time_zones[query.branch_id]
    start, end = tables.resolve_period(query, time_zone)

    change = func.sum(case((BalanceEntry.at < end, BalanceEntry.amount), else_=0))
    later_change = func.sum(case((BalanceEntry.at >= end, BalanceEntry.amount), else_=0))
    closing = func.max(Client.balance) - later_change
    statement = (
        select_clients(context.caller)
        .with_only_columns(
            Client.name,
            Client.phone,
            change.label("balance_change"),
            closing.label("closing_balance"),
        )
        .select_from(Client)
        .outerjoin(
            BalanceEntry, and_(BalanceEntry.client_id == Client.id, BalanceEntry.at >= start)
        )
        .group_by(Client.id)
        .having(or_(closing != 0, func.min(BalanceEntry.at) < end))
        .order_by(Client.name, Client.id)
    )
    return Table("Client balances", COLUMNS, tables.stream_batches(context, statement, build_row))
