"""Which users are told about a change to each kind of record."""

from collections.abc import Collection
from dataclasses import replace

from sqlalchemy import select

from rimsmith.access.audiences import Audience
from rimsmith.access.callers import load_caller
from rimsmith.access.context import AccountContext, Context
from rimsmith.access.permissions import FORM_SECTIONS
from rimsmith.access.roles import MANAGER_ROLES, STAFF_ROLES, Role, Section
from rimsmith.orders.models import OPEN_STAGES, Order
from rimsmith.payments.models import Payment, PaymentMethod
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource
from rimsmith.storage.models import StorageItem
from rimsmith.users.models import User


def build_order_audience(order: Order) -> Audience:
    return Audience(
        sections=[Section.ORDERS],
        branch_id=order.branch_id,
        employee_ids=[order.technician_id],
        client_id=order.client_id,
    )


def limit_to_colleagues(audience: Audience, employee: User) -> list[Audience]:
    """Narrow audience to those who share a branch with employee."""
    if employee.role == Role.OWNER:
        return [audience]
    return [replace(audience, branch_id=branch_id) for branch_id in employee.branch_ids]


def build_team_audiences(employee: User) -> list[Audience]:
    return limit_to_colleagues(Audience(staff_roles=STAFF_ROLES), employee)


def publish_order_change(context: Context, order: Order, *former_audiences: Audience) -> None:
    publish_change(context, Resource.ORDERS, build_order_audience(order), *former_audiences)


def publish_storage_change(context: Context, item: StorageItem) -> None:
    audience = Audience(
        sections=[Section.STORAGE],
        staff_roles=STAFF_ROLES,
        branch_id=item.branch_id,
        client_id=item.client_id,
    )
    publish_change(context, Resource.STORAGE, audience)


def publish_debt_changes(context: Context, debts: Collection[Order | StorageItem]) -> None:
    for debt in debts:
        if isinstance(debt, Order):
            publish_order_change(context, debt)
        else:
            publish_storage_change(context, debt)


async def publish_payment_change(context: Context, payment: Payment) -> None:
    staff = Audience(
        sections=[Section.MONEY], branch_id=payment.branch_id, employee_ids=[payment.received_by]
    )
    payer = Audience(staff_roles=[], client_id=payment.client_id)
    publish_change(context, Resource.PAYMENTS, staff, payer)
    if payment.order_id:
        publish_order_change(context, await context.session.get_one(Order, payment.order_id))
    if payment.method == PaymentMethod.CASH:
        await publish_cash_change(context, payment.received_by)


async def publish_cash_change(context: Context, employee_id: str) -> None:
    employee = await context.session.get_one(User, employee_id)
    holder = Audience(staff_roles=[], employee_ids=[employee_id])
    managers = limit_to_colleagues(Audience(sections=[Section.MONEY]), employee)
    publish_change(context, Resource.CASH, holder, *managers)


async def publish_salary_change(context: Context, employee_id: str) -> None:
    employee = await context.session.get_one(User, employee_id)
    audience = Audience(
        sections=[Section.SALARIES],
        staff_roles=[Role.OWNER] if employee.role == Role.OWNER else MANAGER_ROLES,
        employee_ids=[employee_id],
    )
    publish_change(context, Resource.SALARIES, *limit_to_colleagues(audience, employee))


def publish_client_change(context: Context, client_id: str, *audiences: Audience) -> None:
    publish_change(
        context,
        Resource.CLIENTS,
        Audience(sections=[*FORM_SECTIONS, Section.MONEY]),
        Audience(sections=[Section.CLIENTS, Section.LOYALTY], staff_roles=STAFF_ROLES),
        Audience(staff_roles=[], client_id=client_id),
        *audiences,
    )


async def publish_client_edit(context: Context, client_id: str) -> None:
    """Also tell the technicians whose open orders show the client's name or vehicle."""
    statement = select(Order.technician_id).where(
        Order.company_id == context.caller.company.id,
        Order.client_id == client_id,
        Order.stage.in_(OPEN_STAGES),
    )
    technician_ids = set(await context.session.scalars(statement))
    technicians = Audience(sections=[Section.ORDERS], staff_roles=[], employee_ids=technician_ids)
    publish_client_change(context, client_id, technicians)


def publish_price_list_change(context: Context) -> None:
    audience = Audience(sections=FORM_SECTIONS, staff_roles=STAFF_ROLES, includes_all_clients=True)
    publish_change(context, Resource.PRICE_LIST, audience)


def publish_invite_change(context: Context) -> None:
    publish_change(context, Resource.INVITES, Audience(staff_roles=[Role.OWNER]))


def publish_employee_change(context: Context, employee: User, *former_audiences: Audience) -> None:
    publish_change(context, Resource.TEAM, *build_team_audiences(employee), *former_audiences)
    publish_change(context, Resource.PROFILE, Audience(staff_roles=[], employee_ids=[employee.id]))


async def publish_member_change(account_context: AccountContext, user: User) -> None:
    """Publish a change that an account made to user, one of its own memberships."""
    if not user.active:
        return
    caller = await load_caller(account_context.session, user.id)
    context = account_context.build_member_context(caller)
    if user.role != Role.CLIENT:
        publish_employee_change(context, user)
    elif caller.client_id:
        publish_client_change(context, caller.client_id)
        client = Audience(staff_roles=[], client_id=caller.client_id)
        publish_change(context, Resource.PROFILE, client)
