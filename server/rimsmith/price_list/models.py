from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Entity, MinorUnits
from rimsmith.core.schemas import MAX_NAME_LENGTH


class Service(Entity):
    """An entry in the price list."""

    __tablename__ = "services"

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    price: Mapped[MinorUnits]
    duration_min: Mapped[int]
    active: Mapped[bool]
