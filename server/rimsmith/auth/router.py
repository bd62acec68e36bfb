from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.accounts.profiles import build_session_response
from rimsmith.accounts.schemas import SessionResponse
from rimsmith.auth import codes, service
from rimsmith.auth.schemas import CodeRequest, CodeSent, CodeVerification, SignInMethods
from rimsmith.core.database import SessionDependency
from rimsmith.core.rate_limit import RemoteAddress
from rimsmith.core.runtime import RuntimeDependency
from rimsmith.core.schemas import Acknowledgement

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.get("/auth/methods")
async def list_sign_in_methods(runtime: RuntimeDependency) -> SignInMethods:
    return SignInMethods(methods=codes.list_sign_in_methods(runtime))


@public_router.post("/auth/request")
async def request_code(
    request: CodeRequest, runtime: RuntimeDependency, remote_address: RemoteAddress
) -> CodeSent:
    await codes.send_code(runtime, request.identifier, remote_address)
    return CodeSent(resend_after_seconds=codes.RESEND_AFTER_SECONDS)


@public_router.post("/auth/verify")
async def verify_code(
    request: CodeVerification, runtime: RuntimeDependency, session: SessionDependency
) -> SessionResponse:
    now = runtime.clock.get_time()
    await codes.consume_code(session, request, now)
    context = await service.start_session(runtime, session, request.identifier, now)
    return await build_session_response(context)


@router.post("/auth/logout")
async def end_session(context: AnyAccount) -> Acknowledgement:
    await service.end_session(context)
    return Acknowledgement()
