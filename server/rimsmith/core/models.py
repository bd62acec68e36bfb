"""The declarative base and the column types that every domain's models share."""

import enum
import uuid
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar

from sqlalchemy import (
    BigInteger,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Numeric,
    String,
    TypeDecorator,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import TypeEngine

# Some MySQL builds default to utf8mb3, so each table declares its character set.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_0900_ai_ci"}

ID_TYPE = String(36).with_variant(mysql.CHAR(36, charset="ascii", collation="ascii_bin"), "mysql")

MinorUnits = Annotated[int, mapped_column(BigInteger)]


def generate_id() -> str:
    return str(uuid.uuid4())


def build_exact_string(length: int) -> TypeEngine[str]:
    """Return a string type that compares by code point; the default collation ignores accents."""
    return String(length).with_variant(mysql.VARCHAR(length, collation="utf8mb4_0900_bin"), "mysql")


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC because DATETIME drops offsets."""

    impl = DateTime().with_variant(mysql.DATETIME(fsp=6), "mysql")
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        Decimal: Numeric(5, 2),
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=32),
    }

    def apply_changes(self, changes: dict[str, Any]) -> None:
        for attribute_name, value in changes.items():
            setattr(self, attribute_name, value)


class Entity(Base):
    """A row identified by a UUID, which the phone may generate."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default=generate_id, sort_order=-1)
