"""Keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Date, Integer, Select, and_, or_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from rimsmith.core.errors import InvalidInputError
from rimsmith.core.models import ID_TYPE, UtcDateTime
from rimsmith.core.schemas import ApiModel, BranchDate, Id, Timestamp
from rimsmith.core.time_zones import ModelT, build_local_response

ItemT = TypeVar("ItemT")
SortColumns = Sequence[InstrumentedAttribute[Any]]

TIMESTAMP_KEY: TypeAdapter[Any] = TypeAdapter(Timestamp)
DATE_KEY: TypeAdapter[Any] = TypeAdapter(BranchDate)
INTEGER_KEY: TypeAdapter[Any] = TypeAdapter(Annotated[int, Field(gt=-(2**63), lt=2**63)])
ID_KEY: TypeAdapter[Any] = TypeAdapter(Id)
STRING_KEY: TypeAdapter[Any] = TypeAdapter(str)


class PageQuery(ApiModel):
    cursor: Annotated[str, StringConstraints(max_length=1000)] | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Any]
    next_cursor: str | None

    def map_rows(self, build_item: Callable[[Any], ItemT]) -> Page[ItemT]:
        return Page(items=[build_item(row) for row in self.rows], next_cursor=self.next_cursor)

    def map_local_rows(self, model: type[ModelT]) -> Page[ModelT]:
        return self.map_rows(lambda row: build_local_response(model, row))


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    descending: bool = True,
) -> RowPage:
    """Return one page of statement, which selects either one entity or several columns.

    sort_columns must be selected by statement and be unique together.
    """
    result = await session.execute(
        limit_to_page(statement, query, sort_columns, descending=descending)
    )
    rows = result.scalars().all() if len(result.keys()) == 1 else result.all()

    if len(rows) <= query.limit:
        return RowPage(rows, None)
    return RowPage(rows[: query.limit], encode_cursor(rows[query.limit - 1], sort_columns))


def limit_to_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    descending: bool = True,
) -> Select[*tuple[Any, ...]]:
    """Limit statement to the page and one more row, which shows that a next page exists."""
    if query.cursor:
        sort_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(build_after_condition(sort_columns, sort_key, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(query.limit + 1)


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    sort_key = [getattr(row, column.key) for column in sort_columns]
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            get_key_adapter(column).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            "cursor is not a nextCursor of this list", fields={"cursor": "invalid_cursor"}
        ) from error


def get_key_adapter(column: InstrumentedAttribute[Any]) -> TypeAdapter[Any]:
    if isinstance(column.type, UtcDateTime):
        return TIMESTAMP_KEY
    if isinstance(column.type, Date):
        return DATE_KEY
    if isinstance(column.type, Integer):
        return INTEGER_KEY
    # MySQL refuses to compare an ASCII column with other characters.
    if column.type is ID_TYPE:
        return ID_KEY
    return STRING_KEY


def build_after_condition(
    sort_columns: SortColumns, sort_key: Sequence[Any], descending: bool
) -> ColumnElement[bool]:
    # MySQL uses an index range for this expanded form, but not for a row comparison.
    column, value = sort_columns[0], sort_key[0]
    is_after: ColumnElement[bool] = column < value if descending else column > value
    if len(sort_columns) == 1:
        return is_after
    tie_breaker = build_after_condition(sort_columns[1:], sort_key[1:], descending)
    return or_(is_after, and_(column == value, tie_breaker))
