from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from rimsmith.access.roles import Role, Section
from rimsmith.branches.schemas import BranchCreate
from rimsmith.core.schemas import Amount, ApiModel, CreateModel, Name, PatchModel, Percent


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise PydanticCustomError("unknown_currency", "Value must be an ISO 4217 currency code")
    return currency


Currency = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, min_length=3, max_length=3),
    AfterValidator(validate_currency),
]


class CompanyCreate(CreateModel):
    name: Name
    currency: Currency
    owner_name: Name
    branch: BranchCreate


class CompanyUpdate(PatchModel):
    name: Name | None = None
    currency: Currency | None = None
    storage_fee_per_month: Amount | None = None
    section_access: dict[Role, list[Section]] | None = Field(
        default=None,
        description="Replaces the listed roles' sections. Owners keep all; only they get settings.",
    )
    loyalty_earn_pct: Percent | None = None
    loyalty_max_redeem_pct: Percent | None = None


class CompanyResponse(ApiModel):
    id: str
    name: str
    code: str
    currency: str
    currency_digits: int
    loyalty_earn_pct: Percent
    loyalty_max_redeem_pct: Percent
    storage_fee_per_month: int
    section_access: dict[Role, list[Section]]


class CurrencyLock(ApiModel):
    is_locked: bool
