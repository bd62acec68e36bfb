from datetime import datetime

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Entity
from rimsmith.core.schemas import MAX_NAME_LENGTH


class Branch(Entity):
    __tablename__ = "branches"

    company_id: Mapped[str] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    address: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(16))
    time_zone: Mapped[str] = mapped_column(String(64))
    workstations: Mapped[int]
    # Maps a weekday to its opening and closing time; a missing weekday is closed.
    open_hours: Mapped[dict[str, list[str]]] = mapped_column(JSON)
    created_at: Mapped[datetime]
