"""Loads any number of order cards in five queries."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Row, Select, select

from rimsmith.access.context import Context
from rimsmith.access.roles import Role
from rimsmith.clients.models import Client
from rimsmith.clients.schemas import ClientSummary
from rimsmith.core.database import get_row
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.core.time_zones import localize_datetimes
from rimsmith.orders.history import select_events
from rimsmith.orders.models import Order, OrderLine
from rimsmith.orders.queries import build_cover_photo, select_open_orders, select_summaries
from rimsmith.orders.schemas import (
    OrderEventResponse,
    OrderLineResponse,
    OrderPageQuery,
    OrderResponse,
)
from rimsmith.orders.scope import select_orders
from rimsmith.payments.models import Payment
from rimsmith.payments.schemas import PaymentResponse
from rimsmith.photos.models import Photo
from rimsmith.photos.queries import build_photo_response


async def get_order_card(context: Context, order_id: str) -> OrderResponse:
    statement = select_cards(select_orders(context.caller))
    row = await get_row(context.session, statement, Order, order_id)
    [card] = await load_cards(context, [row])
    return card


async def list_open_order_cards(context: Context, query: OrderPageQuery) -> Page[OrderResponse]:
    statement = select_cards(select_open_orders(context, query))
    page = await fetch_page(context.session, statement, query, [Order.number])
    return Page(items=await load_cards(context, page.rows), next_cursor=page.next_cursor)


def select_cards(orders: Select[Order]) -> Select[*tuple[Any, ...]]:
    return select_summaries(orders).add_columns(
        Order.discount,
        Order.points_used,
        Order.points_earned,
        Order.note,
        Order.damage_records,
        Client,
    )


async def load_cards(
    context: Context, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[OrderResponse]:
    """Complete rows of select_cards, which are already limited to the caller's scope."""
    session = context.session
    order_ids = [row.id for row in rows]
    lines = group_by_order(await session.scalars(select_lines(order_ids)))
    payments = group_by_order(await session.scalars(select_order_payments(order_ids)))
    photos = group_by_order(await session.scalars(select_order_photos(order_ids)))
    events = group_by_order(await session.execute(select_events(context.caller, order_ids)))

    cards = []
    for row in rows:
        card = OrderResponse(
            **row._asdict(),
            cover_photo=build_cover_photo(context, row),
            client=ClientSummary.model_validate(row.Client).redact_for_caller(context.caller),
            lines=[OrderLineResponse.model_validate(line) for line in lines[row.id]],
            payments=[PaymentResponse.model_validate(payment) for payment in payments[row.id]],
            photos=[build_photo_response(context, photo) for photo in photos[row.id]],
            history=[OrderEventResponse(**event._asdict()) for event in events[row.id]],
        )
        if context.caller.role == Role.CLIENT:
            card.remove_staff_notes()
        localize_datetimes(card, row.time_zone)
        cards.append(card)
    return cards


def select_lines(order_ids: list[str]) -> Select[OrderLine]:
    return select(OrderLine).where(OrderLine.order_id.in_(order_ids)).order_by(OrderLine.line_index)


def select_order_payments(order_ids: list[str]) -> Select[Payment]:
    return select(Payment).where(Payment.order_id.in_(order_ids)).order_by(Payment.created_at)


def select_order_photos(order_ids: list[str]) -> Select[Photo]:
    return (
        select(Photo)
        .where(Photo.order_id.in_(order_ids), Photo.deleted_at.is_(None))
        .order_by(Photo.taken_at, Photo.id)
    )


def group_by_order(records: Iterable[Any]) -> defaultdict[str, list[Any]]:
    records_by_order_id = defaultdict(list)
    for record in records:
        records_by_order_id[record.order_id].append(record)
    return records_by_order_id
