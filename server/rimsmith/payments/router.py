from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import (
    MoneyManager,
    MoneyReader,
    OrderEditor,
    PaymentCorrector,
    PaymentReceiver,
)
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.orders.cards import get_order_card
from rimsmith.orders.schemas import OrderResponse
from rimsmith.payments import corrections, prepayments, queries, service
from rimsmith.payments.schemas import (
    PaymentCreate,
    PaymentDetails,
    PaymentQuery,
    PaymentVoid,
    PrepaymentUse,
    RefundCreate,
)

router = APIRouter(tags=["payments"])


@router.get("/payments")
async def list_payments(
    context: MoneyReader, query: Annotated[PaymentQuery, Query()]
) -> Page[PaymentDetails]:
    return await queries.list_payments(context, query)


@router.post("/payments", status_code=201)
async def create_payment(context: PaymentReceiver, request: PaymentCreate) -> PaymentDetails:
    payment = await service.create_payment(context, request)
    return await queries.get_payment(context, payment.id)


@router.get("/payments/{payment_id}")
async def get_payment(context: MoneyReader, payment_id: Id) -> PaymentDetails:
    return await queries.get_payment(context, payment_id)


@router.post("/payments/{payment_id}/void")
async def void_payment(
    context: MoneyManager, payment_id: Id, request: PaymentVoid
) -> PaymentDetails:
    await corrections.void_payment(context, payment_id, request.reason)
    return await queries.get_payment(context, payment_id)


@router.post("/payments/{payment_id}/keep")
async def keep_payment(context: MoneyManager, payment_id: Id) -> PaymentDetails:
    """Resolve a conflict by keeping this payment and those flagged with it."""
    await corrections.keep_payment(context, payment_id)
    return await queries.get_payment(context, payment_id)


@router.post("/refunds", status_code=201)
async def create_refund(context: PaymentCorrector, request: RefundCreate) -> PaymentDetails:
    refund = await service.create_refund(context, request)
    return await queries.get_payment(context, refund.id)


@router.post("/orders/{order_id}/prepayments", status_code=201)
async def apply_prepayment(
    context: OrderEditor, order_id: Id, request: PrepaymentUse
) -> OrderResponse:
    await prepayments.apply_prepayment(context, order_id, request)
    return await get_order_card(context, order_id)
