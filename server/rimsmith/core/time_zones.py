"""Conversions to branch-local time."""

from datetime import UTC, datetime
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import Row

ModelT = TypeVar("ModelT", bound=BaseModel)


def convert_to_local(moment: datetime, time_zone: str) -> datetime:
    return moment.astimezone(ZoneInfo(time_zone))


def resolve_local_time(moment: datetime, time_zone: str) -> datetime:
    """Return moment in UTC, reading one that has no offset as wall-clock time in time_zone."""
    return moment.replace(tzinfo=moment.tzinfo or ZoneInfo(time_zone)).astimezone(UTC)


def localize_datetimes(response: BaseModel, time_zone: str) -> None:
    """Give every datetime in response the offset of time_zone; phones cannot convert zones."""
    for field_name, value in response:
        if isinstance(value, datetime):
            setattr(response, field_name, convert_to_local(value, time_zone))
        elif isinstance(value, list):
            for item in value:
                if isinstance(item, BaseModel):
                    localize_datetimes(item, time_zone)


def build_local_response(
    model: type[ModelT], row: Row[*tuple[Any, ...]], **fields: object
) -> ModelT:
    """Build model from fields and the columns of row, with datetimes in the row's time_zone."""
    values = dict(zip(row._fields, row, strict=True), **fields)
    time_zone = ZoneInfo(values["time_zone"])
    for name, value in values.items():
        if isinstance(value, datetime):
            values[name] = value.astimezone(time_zone)
    return model.model_validate(values)
