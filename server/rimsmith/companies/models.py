from datetime import datetime
from decimal import Decimal

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.access.roles import DEFAULT_SECTION_ACCESS, Role, Section
from rimsmith.core.models import Entity, MinorUnits, build_exact_string
from rimsmith.core.money import get_currency_digits
from rimsmith.core.schemas import MAX_NAME_LENGTH


class Company(Entity):
    __tablename__ = "companies"

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    code: Mapped[str] = mapped_column(build_exact_string(16), unique=True)
    currency: Mapped[str] = mapped_column(String(3))
    loyalty_earn_pct: Mapped[Decimal] = mapped_column(default=Decimal(5))
    loyalty_max_redeem_pct: Mapped[Decimal] = mapped_column(default=Decimal(20))
    storage_fee_per_month: Mapped[MinorUnits] = mapped_column(default=0)
    section_access: Mapped[dict[str, list[str]]] = mapped_column(
        JSON, default=DEFAULT_SECTION_ACCESS
    )
    created_at: Mapped[datetime]
    # Set when the last owner deletes their account.
    closed_at: Mapped[datetime | None]

    @property
    def currency_digits(self) -> int:
        return get_currency_digits(self.currency)

    def get_sections(self, role: Role) -> list[Section]:
        return [Section(section) for section in self.section_access[role]]
