from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.branches.models import Branch
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.loyalty.models import LoyaltyEntry
from rimsmith.loyalty.schemas import LoyaltyEntryQuery, LoyaltyEntryResponse
from rimsmith.orders.models import Order


async def list_entries(context: Context, query: LoyaltyEntryQuery) -> Page[LoyaltyEntryResponse]:
    """List entries, newest first. Points are company-wide, so managers see all branches'."""
    caller = context.caller
    statement = (
        select(
            *LoyaltyEntry.__table__.columns, Order.number.label("order_number"), Branch.time_zone
        )
        .join(Order, Order.id == LoyaltyEntry.order_id)
        .outerjoin(Branch, Branch.id == Order.branch_id)
        .where(Order.company_id == caller.company.id)
    )
    if caller.role == Role.CLIENT:
        statement = statement.where(LoyaltyEntry.client_id == caller.client_id)
    if caller.role == Role.TECHNICIAN:
        statement = statement.where(Order.technician_id == caller.user.id)
    if query.client_id:
        statement = statement.where(LoyaltyEntry.client_id == query.client_id)
    page = await fetch_page(context.session, statement, query, (LoyaltyEntry.at, LoyaltyEntry.id))
    return page.map_local_rows(LoyaltyEntryResponse)
