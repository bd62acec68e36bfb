"""Tracks tasks that outlive a request, so that shutdown can wait for them."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

# The event loop keeps only weak references to its tasks.
running_tasks: set[asyncio.Task[object]] = set()


async def start_background_task(
    function: Callable[[], Coroutine[Any, Any, object]],
) -> asyncio.Task[object]:
    """Start function() without waiting for it. Usable as a transaction callback."""
    task = asyncio.create_task(function())
    running_tasks.add(task)
    task.add_done_callback(running_tasks.discard)
    return task


async def wait_for_background_tasks() -> None:
    if running_tasks:
        await asyncio.wait(running_tasks)
