from fastapi import APIRouter

from rimsmith.access.permissions import PaymentCorrector, PaymentReceiver
from rimsmith.payments import service
from rimsmith.payments.schemas import PaymentCreate, PaymentResponse, RefundCreate

router = APIRouter(tags=["payments"])


@router.post("/payments", status_code=201)
async def create_payment(context: PaymentReceiver, request: PaymentCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(await service.create_payment(context, request))


@router.post("/refunds", status_code=201)
async def create_refund(context: PaymentCorrector, request: RefundCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(await service.create_refund(context, request))
