from rimsmith.access.context import Context
from rimsmith.access.roles import STAFF_ROLES, Section
from rimsmith.appointments.queries import (
    fetch_appointments,
    list_today_appointments,
    select_upcoming_appointments,
)
from rimsmith.cash.queries import count_waiting_handovers, get_own_cash
from rimsmith.clients.service import select_clients
from rimsmith.core.database import has_rows
from rimsmith.home.schemas import (
    ClientHomeResponse,
    HomeOrders,
    HomeQuery,
    HomeResponse,
    SetupProgress,
)
from rimsmith.invites.models import Invite
from rimsmith.invites.service import select_invites
from rimsmith.orders.cards import load_cards, select_cards
from rimsmith.orders.models import Order
from rimsmith.orders.queries import list_open_orders, select_filtered_orders, select_open_orders
from rimsmith.orders.schemas import OrderFilters, OrderResponse
from rimsmith.price_list.service import select_services


async def get_home(context: Context, query: HomeQuery) -> HomeResponse:
    sections = context.caller.sections
    appointments = None
    if Section.SCHEDULE in sections:
        appointments = await list_today_appointments(context, query.branch_id)
    return HomeResponse(
        appointments=appointments,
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


async def get_client_home(context: Context) -> ClientHomeResponse:
    sections = context.caller.sections
    client = (await context.session.scalars(select_clients(context.caller))).one()
    appointments = None
    if Section.SCHEDULE in sections:
        appointments = await fetch_appointments(context, select_upcoming_appointments(context))
    return ClientHomeResponse(
        active_orders=await list_active_orders(context) if Section.ORDERS in sections else None,
        upcoming_appointments=appointments,
        loyalty_points=client.loyalty_points if Section.LOYALTY in sections else None,
        balance=client.balance,
    )


async def list_active_orders(context: Context) -> list[OrderResponse]:
    statement = select_cards(select_open_orders(context, OrderFilters()))
    rows = await context.session.execute(statement.order_by(Order.number.desc()))
    return await load_cards(context, rows.all())
