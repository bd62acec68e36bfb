"""Base classes and validated field types for request and response bodies."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Annotated, Any, ClassVar, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from rimsmith.core.models import generate_id

MAX_AMOUNT = 99_999_999_999
MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 1000
MAX_PERIOD_DAYS = 366
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"

DateT = TypeVar("DateT", bound=date)


def validate_percent_scale(percent: Decimal) -> Decimal:
    # pydantic's decimal_places accepts 1e-999999999, which the driver would expand in full.
    rounded_percent = round(percent, 2)
    if rounded_percent != percent:
        raise PydanticCustomError("decimal_max_places", "Value must have at most 2 decimal places")
    return rounded_percent


def validate_year(value: DateT) -> DateT:
    if not 2000 <= value.year < 2100:
        raise PydanticCustomError("year_out_of_range", "Year must be from 2000 to 2099")
    return value


Id = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)]
Name = Annotated[ShortText, StringConstraints(min_length=1)]
Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]
Reason = Annotated[Note, StringConstraints(min_length=1)]
Phone = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^\+[1-9][0-9]{6,14}$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
PositiveAmount = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT)]
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100),
    AfterValidator(validate_percent_scale),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 100}),
]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]
# Without an offset it is branch-local; see time_zones.resolve_local_time.
BranchTime = Annotated[datetime, AfterValidator(validate_year)]
BranchDate = Annotated[date, AfterValidator(validate_year)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class CreateModel(ApiModel):
    """A create request. Repeating its id returns the stored record."""

    id: Id = Field(default_factory=generate_id)


class PatchModel(ApiModel):
    """A partial update. An omitted field keeps its value; only nullable_fields accept null."""

    nullable_fields: ClassVar[tuple[str, ...]] = ()

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name not in cls.nullable_fields:
            raise PydanticCustomError("missing", "Value must not be null")
        return value

    def get_changes(self, *excluded_fields: str) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, exclude=set(excluded_fields))


class PeriodQuery(ApiModel):
    """A range of branch-local dates that includes both ends."""

    from_date: BranchDate = Field(alias="from")
    to_date: BranchDate = Field(alias="to")

    @field_validator("to_date")
    @classmethod
    def check_length(cls, to_date: date, info: ValidationInfo) -> date:
        from_date = info.data.get("from_date", to_date)
        if not 0 <= (to_date - from_date).days < MAX_PERIOD_DAYS:
            raise PydanticCustomError("invalid_period", "Period must span 1 to 366 days")
        return to_date

    def list_dates(self) -> list[date]:
        day_count = (self.to_date - self.from_date).days + 1
        return [self.from_date + timedelta(days=index) for index in range(day_count)]


class Acknowledgement(ApiModel):
    ok: bool = True
