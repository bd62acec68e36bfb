from typing import Annotated

from pydantic import Field

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import Amount, ApiModel, CreateModel, Name, PatchModel

DurationMinutes = Annotated[int, Field(strict=True, ge=5, le=24 * 60)]


class ServiceQuery(PageQuery):
    active: bool | None = None


class ServiceCreate(CreateModel):
    name: Name
    price: Amount
    duration_min: DurationMinutes = 60
    active: bool = True


class ServiceUpdate(PatchModel):
    name: Name | None = None
    price: Amount | None = None
    duration_min: DurationMinutes | None = None
    active: bool | None = None


class ServiceResponse(ApiModel):
    id: str
    company_id: str
    name: str
    price: int
    duration_min: int
    active: bool
