from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from rimsmith.core.schemas import ApiModel, CreateModel, Name, PatchModel, Phone, ShortText

TIME_ZONES = available_timezones()

Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise PydanticCustomError("unknown_time_zone", "Value must be an IANA time zone name")
    return time_zone


def validate_day_hours(hours: tuple[str, str]) -> tuple[str, str]:
    opening_time, closing_time = hours
    if opening_time >= closing_time:
        raise PydanticCustomError("hours_reversed", "Closing time must be after opening time")
    return hours


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
DayHours = Annotated[tuple[TimeOfDay, TimeOfDay], AfterValidator(validate_day_hours)]
OpenHours = dict[Weekday, DayHours]
WorkstationCount = Annotated[int, Field(strict=True, ge=1, le=30)]


class BranchCreate(CreateModel):
    name: Name
    address: ShortText | None = None
    phone: Phone | None = None
    time_zone: TimeZone
    workstations: WorkstationCount
    open_hours: OpenHours


class BranchUpdate(PatchModel):
    nullable_fields = ("address", "phone")

    name: Name | None = None
    address: ShortText | None = None
    phone: Phone | None = None
    time_zone: TimeZone | None = None
    workstations: WorkstationCount | None = None
    open_hours: OpenHours | None = None
    allow_affected_bookings: bool = False


class BranchResponse(ApiModel):
    id: str
    company_id: str
    name: str
    address: str | None
    phone: str | None
    time_zone: str
    utc_offset_minutes: int = 0
    workstations: int
    open_hours: OpenHours
