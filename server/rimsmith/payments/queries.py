from typing import Any

from sqlalchemy import Select

from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.clients.models import Client
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import build_local_response
from rimsmith.orders.models import Order
from rimsmith.payments.models import Payment
from rimsmith.payments.schemas import PaymentDetails, PaymentQuery, PaymentResponse
from rimsmith.payments.scope import select_payments
from rimsmith.users.models import User

EQUALITY_FILTERS = {"branch_id", "client_id", "order_id", "method", "has_conflict"}
SORT_COLUMNS = (Payment.local_date, Payment.at, Payment.id)


def select_details(payments: Select[Payment]) -> Select[*tuple[Any, ...]]:
    return (
        payments.with_only_columns(
            *(getattr(Payment, field_name) for field_name in PaymentResponse.model_fields),
            Payment.local_date,
            Client.name.label("client_name"),
            Order.number.label("order_number"),
            User.name.label("received_by_name"),
            Branch.time_zone,
        )
        .select_from(Payment)
        .outerjoin(Client, Client.id == Payment.client_id)
        .outerjoin(Order, Order.id == Payment.order_id)
        .outerjoin(User, User.id == Payment.received_by)
        .outerjoin(Branch, Branch.id == Payment.branch_id)
    )


async def get_payment(context: Context, payment_id: str) -> PaymentDetails:
    statement = select_details(select_payments(context.caller))
    row = await get_row(context.session, statement, Payment, payment_id)
    return build_local_response(PaymentDetails, row)


def select_filtered_payments(context: Context, query: PaymentQuery) -> Select[Payment]:
    filters = query.model_dump(include=EQUALITY_FILTERS, exclude_none=True)
    payments = select_payments(context.caller).filter_by(**filters)
    if query.from_date:
        payments = payments.where(Payment.local_date >= query.from_date)
    if query.to_date:
        payments = payments.where(Payment.local_date <= query.to_date)
    return payments


async def list_payments(context: Context, query: PaymentQuery) -> Page[PaymentDetails]:
    payments = select_filtered_payments(context, query)
    page = await fetch_page(context.session, select_details(payments), query, SORT_COLUMNS)
    return page.map_local_rows(PaymentDetails)
