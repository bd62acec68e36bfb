from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.push import service
from rimsmith.push.schemas import PushTokenCreate

router = APIRouter(tags=["push"])


@router.post("/push-tokens", status_code=204)
async def register_push_token(context: AnyAccount, request: PushTokenCreate) -> None:
    await service.register_token(context, request)
