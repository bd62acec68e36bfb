from typing import Annotated

from fastapi import APIRouter, File

from rimsmith.access.permissions import OrderWorker
from rimsmith.core.schemas import Acknowledgement, Id
from rimsmith.media.uploads import ImageUploadRoute
from rimsmith.photos import service
from rimsmith.photos.schemas import PhotoResponse, PhotoUpload

router = APIRouter(tags=["photos"])
upload_router = APIRouter(tags=["photos"], route_class=ImageUploadRoute)


@upload_router.post("/orders/{order_id}/photos", status_code=201)
async def upload_photo(
    context: OrderWorker, order_id: Id, request: Annotated[PhotoUpload, File()]
) -> PhotoResponse:
    """Repeating the id of a deleted photo succeeds, and the photo stays deleted."""
    return await service.upload_photo(context, order_id, request)


@router.delete("/photos/{photo_id}")
async def delete_photo(context: OrderWorker, photo_id: Id) -> Acknowledgement:
    await service.delete_photo(context, photo_id)
    return Acknowledgement()
