"""Turns a table into a download, with bounded memory and bounded concurrency."""

from asyncio import Semaphore
from collections.abc import Iterator
from contextlib import ExitStack, aclosing
from tempfile import TemporaryFile
from typing import IO, Annotated

from anyio import to_thread
from fastapi import Depends, Request
from fastapi.responses import StreamingResponse

from rimsmith.access.context import Context
from rimsmith.core.errors import UnavailableError
from rimsmith.exports.tables import Table
from rimsmith.exports.workbook import WorkbookWriter

CHUNK_SIZE = 64 * 1024
MAX_CONCURRENT_EXPORTS = 2


class WorkbookResponse(StreamingResponse):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


async def get_export_semaphore(request: Request) -> Semaphore:
    semaphore: Semaphore = request.app.state.export_semaphore
    return semaphore


ExportSemaphore = Annotated[Semaphore, Depends(get_export_semaphore)]


async def write_workbook(table: Table, currency: str, output_file: IO[bytes]) -> None:
    writer = await to_thread.run_sync(WorkbookWriter, table, currency)
    try:
        await to_thread.run_sync(writer.write_header)
        async with aclosing(table.batches) as batches:
            async for rows in batches:
                await to_thread.run_sync(writer.write_rows, rows)
        await to_thread.run_sync(writer.write_totals)
    finally:
        # Also after a failure, since saving removes the writer's temporary file.
        await to_thread.run_sync(writer.save_workbook, output_file)


def read_chunks(source_file: IO[bytes]) -> Iterator[bytes]:
    with source_file:
        source_file.seek(0)
        while chunk := source_file.read(CHUNK_SIZE):
            yield chunk


async def build_response(context: Context, table: Table, semaphore: Semaphore) -> WorkbookResponse:
    """Finish the file first, so that a slow download holds neither semaphore nor a connection."""
    if semaphore.locked():
        raise UnavailableError(f"MAX_CONCURRENT_EXPORTS={MAX_CONCURRENT_EXPORTS} are running")
    with ExitStack() as cleanup:
        output_file = cleanup.enter_context(TemporaryFile())
        async with semaphore:
            await write_workbook(table, context.caller.company.currency, output_file)
        # From here on, read_chunks closes output_file.
        cleanup.pop_all()
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{table.title}.xlsx"',
        "Content-Length": str(output_file.tell()),
    }
    return WorkbookResponse(read_chunks(output_file), headers=headers)
