from rimsmith.access.context import Context
from rimsmith.access.roles import STAFF_ROLES, Section
from rimsmith.cash.queries import count_waiting_handovers, get_own_cash
from rimsmith.core.database import has_rows
from rimsmith.home.schemas import HomeOrders, HomeQuery, HomeResponse, SetupProgress
from rimsmith.invites.models import Invite
from rimsmith.invites.service import select_invites
from rimsmith.orders.queries import list_open_orders, select_filtered_orders
from rimsmith.orders.schemas import OrderFilters
from rimsmith.price_list.service import select_services


async def get_home(context: Context, query: HomeQuery) -> HomeResponse:
    sections = context.caller.sections
    return HomeResponse(
        orders=await get_home_orders(context, query) if Section.ORDERS in sections else None,
        cash=await get_own_cash(context),
        waiting_handover_count=await count_waiting_handovers(context),
        setup=await get_setup_progress(context) if Section.SETTINGS in sections else None,
    )


async def get_home_orders(context: Context, query: HomeQuery) -> HomeOrders:
    filters = OrderFilters(branch_id=query.branch_id)
    open_orders = await list_open_orders(context, filters)
    all_orders = select_filtered_orders(context, filters)
    has_orders = bool(open_orders) or await has_rows(context.session, all_orders)
    return HomeOrders(has_orders=has_orders, open_orders=open_orders)


async def get_setup_progress(context: Context) -> SetupProgress:
    staff_invites = select_invites(context.caller).where(Invite.role.in_(STAFF_ROLES))
    return SetupProgress(
        has_services=await has_rows(context.session, select_services(context.caller)),
        has_team=await has_rows(context.session, staff_invites),
    )
