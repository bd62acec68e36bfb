"""Runs the periodic jobs. Each is safe to run in several processes at once."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rimsmith.adapters.webhook import TIMEOUT_SECONDS
from rimsmith.calls.transitions import LEASE_RENEWAL_SECONDS
from rimsmith.core.runtime import Runtime
from rimsmith.jobs.background import start_background_task, wait_for_background_tasks
from rimsmith.jobs.call_timeouts import expire_call_participants, renew_call_leases
from rimsmith.jobs.cleanup import delete_expired_rows
from rimsmith.jobs.reminders import send_reminders
from rimsmith.jobs.unsent_attachments import delete_unsent_attachments
from rimsmith.push.delivery import deliver_outbox
from rimsmith.realtime.connections import ConnectionRegistry

Job = Callable[[Runtime], Coroutine[Any, Any, None]]


async def run_job(job: Job, runtime: Runtime) -> None:
    task = await start_background_task(partial(job, runtime))
    await task


@asynccontextmanager
async def run_scheduler(runtime: Runtime, registry: ConnectionRegistry) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    def add_job(job: Job, **options: int) -> None:
        # Without a run at start-up, frequent restarts would postpone a job indefinitely.
        now = datetime.now(UTC)
        scheduler.add_job(
            run_job, "interval", (job, runtime), name=job.__name__, next_run_time=now, **options
        )

    async def renew_local_leases(runtime: Runtime) -> None:
        await renew_call_leases(runtime, registry)

    # Runs overlap, so that a webhook request that hangs does not delay newer pushes.
    add_job(deliver_outbox, seconds=1, max_instances=TIMEOUT_SECONDS + 1)
    add_job(expire_call_participants, seconds=1)
    add_job(renew_local_leases, seconds=LEASE_RENEWAL_SECONDS)
    add_job(send_reminders, minutes=1)
    add_job(delete_expired_rows, minutes=10)
    add_job(delete_unsent_attachments, hours=24)
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, which would repeat pushes that were already sent.
        scheduler.pause()
        await wait_for_background_tasks()
        scheduler.shutdown()
