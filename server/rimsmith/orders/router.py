from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import OrderEditor, OrderReader, OrderWorker
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.orders import cards, queries, service, stages
from rimsmith.orders.schemas import (
    OrderCounts,
    OrderCreate,
    OrderFilters,
    OrderPageQuery,
    OrderQuery,
    OrderResponse,
    OrderSummary,
    OrderUpdate,
    StageChange,
)

router = APIRouter(tags=["orders"])


@router.get("/orders")
async def list_orders(
    context: OrderReader, query: Annotated[OrderQuery, Query()]
) -> Page[OrderSummary]:
    return await queries.list_orders(context, query)


@router.get("/open-orders")
async def list_open_orders(
    context: OrderReader, query: Annotated[OrderPageQuery, Query()]
) -> Page[OrderResponse]:
    """Full order cards, newest first, which the app prefetches for offline use."""
    return await cards.list_open_order_cards(context, query)


@router.get("/order-counts")
async def count_orders(
    context: OrderReader, query: Annotated[OrderFilters, Query()]
) -> OrderCounts:
    return await queries.count_orders(context, query)


@router.post("/orders", status_code=201)
async def create_order(context: OrderEditor, request: OrderCreate) -> OrderResponse:
    order = await service.create_order(context, request)
    return await cards.get_order_card(context, order.id)


@router.get("/orders/{order_id}")
async def get_order(context: OrderReader, order_id: Id) -> OrderResponse:
    return await cards.get_order_card(context, order_id)


@router.patch("/orders/{order_id}")
async def update_order(context: OrderEditor, order_id: Id, request: OrderUpdate) -> OrderResponse:
    await service.update_order(context, order_id, request)
    return await cards.get_order_card(context, order_id)


@router.post("/orders/{order_id}/stage-events", status_code=201)
async def change_stage(context: OrderWorker, order_id: Id, request: StageChange) -> OrderResponse:
    await stages.change_stage(context, order_id, request)
    return await cards.get_order_card(context, order_id)
