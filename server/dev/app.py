"""The dev entry: the production routes and services, with stand-ins handed in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.demo.seed import seed_demo_company
from dev.fakes import FakeCodeSender, FakePushGateway
from dev.memory_database import create_memory_engine, open_memory_database
from dev.routes import create_dev_router
from dev.settings import MEMORY_DATABASE_URL, DevSettings
from rimsmith.adapters.clock import SystemClock
from rimsmith.adapters.event_bus import InProcessEventBus
from rimsmith.adapters.media_store import DirectoryMediaStore
from rimsmith.app import add_scheduler, create_app
from rimsmith.calls.turn import TurnServer
from rimsmith.core.database import create_database_engine
from rimsmith.core.runtime import Runtime

JWT_SECRET = "development-secret-that-protects-nothing"


def create_dev_runtime(
    database_url: str,
    media_directory: Path,
    code_sender: FakeCodeSender,
    turn_server: TurnServer | None = None,
) -> Runtime:
    is_in_memory = database_url == MEMORY_DATABASE_URL
    return Runtime(
        engine=create_memory_engine() if is_in_memory else create_database_engine(database_url),
        jwt_secret=JWT_SECRET,
        clock=SystemClock(),
        code_sender=code_sender,
        mail_sender=code_sender,
        media_store=DirectoryMediaStore(media_directory),
        event_bus=InProcessEventBus(),
        push_gateway=FakePushGateway(),
        turn_server=turn_server,
    )


@asynccontextmanager
async def prepare_memory_database(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    async with open_memory_database(runtime.engine):
        if DevSettings().seed_demo:
            await seed_demo_company(runtime)
        yield


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    code_sender = FakeCodeSender()
    runtime = create_dev_runtime(
        settings.database_url, settings.media_directory, code_sender, settings.create_turn_server()
    )
    app = create_app(runtime)
    app.include_router(create_dev_router(code_sender))
    if settings.database_url == MEMORY_DATABASE_URL:
        app.include_router(APIRouter(lifespan=prepare_memory_database))
    add_scheduler(app)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
