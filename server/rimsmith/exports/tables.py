"""The content of an export, independent of the file format."""

from collections.abc import AsyncGenerator, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from enum import Enum, auto
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Row, Select, func, select

from rimsmith.access.context import Context
from rimsmith.core.errors import RuleViolationError
from rimsmith.core.schemas import PeriodQuery
from rimsmith.core.time_zones import resolve_local_time

BATCH_SIZE = 200
MAX_ROW_COUNT = 100_000

Record = Row[*tuple[Any, ...]]
# One value for each column. None is an empty cell, and amounts are in minor units.
TableRow = Sequence[Any]
Batches = AsyncGenerator[list[TableRow], None]


class ExportTooLargeError(RuleViolationError):
    code = "export_too_large"


class ColumnType(Enum):
    TEXT = auto()
    NUMBER = auto()
    AMOUNT = auto()
    DATETIME = auto()
    MONTH = auto()


@dataclass(frozen=True)
class Column:
    title: str
    type: ColumnType = ColumnType.TEXT
    width: int = 18


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[Column]
    batches: Batches


def build_amount_columns(*titles: str) -> list[Column]:
    return [Column(title, ColumnType.AMOUNT) for title in titles]


def format_label(enum_value: str) -> str:
    """Return "Quality check" for "qualityCheck"."""
    return to_snake(enum_value).replace("_", " ").capitalize()


def resolve_period(period: PeriodQuery, time_zone: str) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of period in time_zone."""
    start = datetime.combine(period.from_date, time.min)
    end = datetime.combine(period.to_date + timedelta(days=1), time.min)
    return resolve_local_time(start, time_zone), resolve_local_time(end, time_zone)


async def stream_batches(
    context: Context, statement: Select[*tuple[Any, ...]], build_row: Callable[[Record], TableRow]
) -> Batches:
    """Read statement through a server-side cursor, so that all rows come from one snapshot."""
    counted_rows = statement.order_by(None).subquery()
    row_count = await context.session.scalar(select(func.count()).select_from(counted_rows))
    if row_count and row_count > MAX_ROW_COUNT:
        raise ExportTooLargeError(f"row_count={row_count} exceeds MAX_ROW_COUNT={MAX_ROW_COUNT}")

    result = await context.session.stream(statement.execution_options(yield_per=BATCH_SIZE))
    try:
        async for records in result.partitions():
            yield [build_row(record) for record in records]
    finally:
        await result.close()
