from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.models import Entity
from rimsmith.media.files import MAX_KEY_LENGTH


class PhotoKind(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class Photo(Entity):
    __tablename__ = "photos"

    order_id: Mapped[str] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[PhotoKind]
    file_key: Mapped[str] = mapped_column(String(MAX_KEY_LENGTH))
    thumbnail_key: Mapped[str] = mapped_column(String(MAX_KEY_LENGTH))
    width: Mapped[int]
    height: Mapped[int]
    taken_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    taken_at: Mapped[datetime]
    # The row outlives its files, so that a retried upload cannot restore a deleted photo.
    deleted_at: Mapped[datetime | None]
