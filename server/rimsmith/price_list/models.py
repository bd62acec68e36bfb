from enum import StrEnum
from typing import TypedDict

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Entity, MinorUnits
from rimsmith.core.schemas import MAX_NAME_LENGTH


class PricingUnit(StrEnum):
    WHEEL = "wheel"
    ORDER = "order"


class StoredPriceBand(TypedDict):
    min_diameter: int
    price: int


class Service(Entity):
    """An entry in the price list."""

    __tablename__ = "services"

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    price: Mapped[MinorUnits]
    price_bands: Mapped[list[StoredPriceBand]] = mapped_column(JSON, default=list)
    pricing_unit: Mapped[PricingUnit] = mapped_column(default=PricingUnit.WHEEL)
    duration_min: Mapped[int]
    active: Mapped[bool]
