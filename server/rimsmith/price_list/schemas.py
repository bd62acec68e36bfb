from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import Amount, ApiModel, CreateModel, Name, PatchModel
from rimsmith.price_list.models import PricingUnit

DurationMinutes = Annotated[int, Field(strict=True, ge=5, le=24 * 60)]


class PriceBand(ApiModel):
    # The smallest diameter of an order, 8, always has the service's base price.
    min_diameter: int = Field(strict=True, ge=9, le=32)
    price: Amount


def normalize_price_bands(bands: list[PriceBand]) -> list[PriceBand]:
    if len({band.min_diameter for band in bands}) < len(bands):
        raise PydanticCustomError("duplicate_diameter", "minDiameter must be unique in priceBands")
    return sorted(bands, key=lambda band: band.min_diameter)


PriceBands = Annotated[list[PriceBand], Field(max_length=24), AfterValidator(normalize_price_bands)]


class ServiceQuery(PageQuery):
    active: bool | None = None


class ServiceCreate(CreateModel):
    name: Name
    price: Amount
    price_bands: PriceBands = Field(default_factory=list)
    pricing_unit: PricingUnit = PricingUnit.WHEEL
    duration_min: DurationMinutes = 60
    active: bool = True


class ServiceUpdate(PatchModel):
    name: Name | None = None
    price: Amount | None = None
    price_bands: PriceBands | None = None
    pricing_unit: PricingUnit | None = None
    duration_min: DurationMinutes | None = None
    active: bool | None = None


class ServiceResponse(ApiModel):
    id: str
    company_id: str
    name: str
    price: int
    price_bands: list[PriceBand]
    pricing_unit: PricingUnit
    duration_min: int
    active: bool
