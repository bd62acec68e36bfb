from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import (
    ApiModel,
    BranchDate,
    CreateModel,
    Id,
    Name,
    PatchModel,
    ShortText,
)
from rimsmith.core.search import normalize_plate
from rimsmith.orders.schemas import WheelCount
from rimsmith.storage.models import MAX_LOCATION_LENGTH, StorageStatus


def validate_location(location: str) -> str:
    if not normalize_plate(location):
        raise PydanticCustomError("invalid_location", "Value must contain a letter or a digit")
    return location


Location = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LOCATION_LENGTH),
    AfterValidator(validate_location),
]


class StorageItemCreate(CreateModel):
    branch_id: Id
    client_id: Id
    order_id: Id | None = None
    description: Name
    count: WheelCount
    location: Location
    checked_in: BranchDate | None = Field(default=None, description="Today by default.")


class StorageItemUpdate(PatchModel):
    description: Name | None = None
    count: WheelCount | None = None
    location: Location | None = None
    checked_in: BranchDate | None = None


class StorageRelease(ApiModel):
    expected_fee: int | None = Field(default=None, strict=True, ge=0)


class StorageSummaryQuery(ApiModel):
    branch_id: Id | None = None


class StorageItemQuery(PageQuery, StorageSummaryQuery):
    client_id: Id | None = None
    order_id: Id | None = None
    status: StorageStatus | None = None
    location: ShortText | None = None
    search: ShortText | None = None


class StorageItemResponse(ApiModel):
    id: str
    branch_id: str
    branch_name: str
    client_id: str
    client_name: str
    client_balance: int | None = Field(description="Only for managers with the money section.")
    order_id: str | None
    description: str
    count: int
    location: str
    status: StorageStatus
    checked_in: date
    released_at: date | None
    monthly_fee: int
    month_count: int
    fee: int = Field(description="What a release today would charge, or what the release charged.")
    paid: int
    balance: int = Field(description="The unpaid part of the charged fee; 0 until release.")


class StorageSummary(ApiModel):
    stored_count: int
    suggested_location: str | None = Field(description="A free code; null without branchId.")
