"""Order statements scoped to the caller."""

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.clients.models import Client
from rimsmith.clients.service import lock_client_of
from rimsmith.core.database import get_by_id
from rimsmith.orders.models import Order


def select_orders(caller: Caller) -> Select[Order]:
    statement = select(Order).where(
        Order.company_id == caller.company.id, caller.build_branch_condition(Order.branch_id)
    )
    if caller.role == Role.TECHNICIAN:
        return statement.where(Order.technician_id == caller.user.id)
    if caller.role == Role.CLIENT:
        return statement.where(Order.client_id == caller.client_id)
    return statement


async def get_order(context: Context, order_id: str) -> Order:
    return await get_by_id(context.session, select_orders(context.caller), order_id)


async def lock_order(context: Context, order_id: str) -> tuple[Order, Client]:
    order = await get_order(context, order_id)
    return order, await lock_client_of(context, order)
