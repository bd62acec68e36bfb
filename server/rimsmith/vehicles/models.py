from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, validates

from rimsmith.core.models import TABLE_OPTIONS, Entity, build_exact_string
from rimsmith.core.schemas import MAX_NAME_LENGTH
from rimsmith.core.search import MAX_SEARCH_KEY_LENGTH, normalize_plate

MAX_PLATE_LENGTH = 16


class Vehicle(Entity):
    __tablename__ = "vehicles"
    __table_args__ = (Index(None, "company_id", "search_key", "client_id"), TABLE_OPTIONS)

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"))
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), index=True)
    make: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    plate: Mapped[str] = mapped_column(String(MAX_PLATE_LENGTH))
    search_key: Mapped[str] = mapped_column(build_exact_string(MAX_SEARCH_KEY_LENGTH))
    created_at: Mapped[datetime]

    @validates("plate")
    def update_search_key(self, attribute_name: str, plate: str) -> str:
        self.search_key = normalize_plate(plate)
        return plate
