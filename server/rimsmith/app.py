"""Assembles the application from the domain routers."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI
from pydantic.alias_generators import to_camel

from rimsmith.access.dependencies import get_identity
from rimsmith.accounts.router import router as accounts_router
from rimsmith.appointments.router import router as appointments_router
from rimsmith.auth.router import public_router as sign_in_router
from rimsmith.auth.router import router as auth_router
from rimsmith.branches.router import router as branches_router
from rimsmith.calls.router import CALL_FRAME_HANDLERS
from rimsmith.calls.router import router as calls_router
from rimsmith.cash.router import router as cash_router
from rimsmith.chats.frames import CHAT_FRAME_HANDLERS
from rimsmith.chats.router import router as chats_router
from rimsmith.chats.router import upload_router as attachment_upload_router
from rimsmith.clients.router import router as clients_router
from rimsmith.companies.router import router as companies_router
from rimsmith.core.body_limit import BodyLimitMiddleware
from rimsmith.core.error_handlers import ErrorResponse, register_error_handlers
from rimsmith.core.request_log import RequestLogMiddleware
from rimsmith.core.runtime import Runtime
from rimsmith.exports.responses import MAX_CONCURRENT_EXPORTS
from rimsmith.exports.router import router as exports_router
from rimsmith.health.router import router as health_router
from rimsmith.home.router import router as home_router
from rimsmith.invites.router import router as invites_router
from rimsmith.jobs.scheduler import run_scheduler
from rimsmith.loyalty.router import router as loyalty_router
from rimsmith.media.router import router as media_router
from rimsmith.money.router import router as money_router
from rimsmith.notifications.router import router as notifications_router
from rimsmith.orders.router import router as orders_router
from rimsmith.payments.router import router as payments_router
from rimsmith.photos.router import router as photos_router
from rimsmith.photos.router import upload_router as photo_upload_router
from rimsmith.price_list.router import router as price_list_router
from rimsmith.push.router import router as push_router
from rimsmith.realtime.connections import ConnectionRegistry
from rimsmith.realtime.dispatcher import FrameDispatcher
from rimsmith.realtime.log_filter import install_token_filter
from rimsmith.realtime.router import router as realtime_router
from rimsmith.realtime.router import socket_router
from rimsmith.salaries.router import router as salaries_router
from rimsmith.storage.router import router as storage_router
from rimsmith.users.router import router as users_router
from rimsmith.vehicles.router import router as vehicles_router

PUBLIC_ROUTERS = (health_router, media_router, sign_in_router, socket_router)
AUTHENTICATED_ROUTERS = (
    accounts_router,
    appointments_router,
    attachment_upload_router,
    auth_router,
    branches_router,
    calls_router,
    cash_router,
    chats_router,
    clients_router,
    companies_router,
    exports_router,
    home_router,
    invites_router,
    loyalty_router,
    money_router,
    notifications_router,
    orders_router,
    payments_router,
    photo_upload_router,
    photos_router,
    price_list_router,
    push_router,
    realtime_router,
    salaries_router,
    storage_router,
    users_router,
    vehicles_router,
)
FRAME_DISPATCHER = FrameDispatcher(CHAT_FRAME_HANDLERS | CALL_FRAME_HANDLERS)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    registry: ConnectionRegistry = app.state.connection_registry
    async with runtime.event_bus.subscribe_listener(registry.handle_message):
        yield
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to describe the API."""
    app = FastAPI(
        title="Rimsmith API",
        version="0.1.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)

    authenticated_router = APIRouter(dependencies=[Depends(get_identity)])
    for router in AUTHENTICATED_ROUTERS:
        authenticated_router.include_router(router)
    for router in (*PUBLIC_ROUTERS, authenticated_router):
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    app.state.connection_registry = ConnectionRegistry()
    app.state.frame_dispatcher = FRAME_DISPATCHER
    app.state.export_semaphore = Semaphore(MAX_CONCURRENT_EXPORTS)
    install_token_filter()
    return app


def add_scheduler(app: FastAPI) -> None:
    """Run the periodic jobs while app serves, starting after the lifespans added so far."""
    registry: ConnectionRegistry = app.state.connection_registry
    app.include_router(APIRouter(lifespan=lambda _: run_scheduler(app.state.runtime, registry)))
