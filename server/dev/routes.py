"""Test logins and recorded pushes. The production entry has none of these routes."""

from typing import cast

from fastapi import APIRouter

from dev.demo.members import DEMO_LOGINS, DemoMember
from dev.fakes import FakeCodeSender, FakePushGateway
from dev.settings import DevSettings
from rimsmith.accounts.profiles import build_session_response
from rimsmith.accounts.schemas import SessionResponse
from rimsmith.adapters.push_gateway import PushPayload
from rimsmith.auth.schemas import CodeRequest
from rimsmith.auth.service import start_session
from rimsmith.core.database import SessionDependency
from rimsmith.core.errors import NotFoundError
from rimsmith.core.runtime import RuntimeDependency


def create_dev_router(code_sender: FakeCodeSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sign-in-codes")
    async def get_sign_in_code(identifier: str) -> dict[str, str]:
        if identifier not in code_sender.codes:
            raise NotFoundError(f"no code was sent to identifier={identifier}")
        return {"code": code_sender.codes[identifier]}

    @router.get("/pushes")
    async def list_pushes(token: str, runtime: RuntimeDependency) -> list[PushPayload]:
        gateway = cast(FakePushGateway, runtime.push_gateway)
        return [payload for payload in gateway.payloads if payload.token == token]

    @router.get("/demo-users")
    async def list_demo_users() -> list[DemoMember]:
        return list(DEMO_LOGINS) if DevSettings().seed_demo else []

    @router.post("/sessions")
    async def create_session(
        request: CodeRequest, runtime: RuntimeDependency, session: SessionDependency
    ) -> SessionResponse:
        context = await start_session(
            runtime, session, request.identifier, runtime.clock.get_time()
        )
        return await build_session_response(context)

    return router
