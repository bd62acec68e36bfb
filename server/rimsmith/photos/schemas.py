from datetime import datetime
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from rimsmith.core.schemas import ApiModel, CreateModel, Timestamp
from rimsmith.photos.models import PhotoKind

MediaUrl = Annotated[str, Field(description="Server-relative, signed, valid for 24 to 48 hours.")]


class PhotoFields(CreateModel):
    kind: PhotoKind
    at: Timestamp | None = None


class PhotoUpload(PhotoFields):
    file: UploadFile


class CoverPhoto(ApiModel):
    """An order's newest after photo, or else its first before photo."""

    id: str
    thumbnail_url: MediaUrl


class PhotoResponse(ApiModel):
    id: str
    order_id: str
    kind: PhotoKind
    url: MediaUrl
    thumbnail_url: MediaUrl
    width: int
    height: int
    taken_at: datetime
    taken_by: str = Field(description="The employee's user id.")
