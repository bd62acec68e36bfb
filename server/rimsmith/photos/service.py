"""Adds photos to orders and deletes them."""

from rimsmith.access.context import Context
from rimsmith.branches.service import get_branch
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import ForbiddenError
from rimsmith.core.locks import acquire_lock
from rimsmith.core.time_zones import localize_datetimes
from rimsmith.media.files import delete_files_after_commit
from rimsmith.media.image_encoding import EncodedImage
from rimsmith.media.images import process_image, save_image
from rimsmith.orders.models import Order
from rimsmith.orders.scope import get_order
from rimsmith.photos.models import Photo
from rimsmith.photos.queries import build_photo_response, select_photos
from rimsmith.photos.schemas import PhotoFields, PhotoResponse, PhotoUpload
from rimsmith.realtime.changes import publish_order_change


async def upload_photo(context: Context, order_id: str, request: PhotoUpload) -> PhotoResponse:
    order = await get_order(context, order_id)
    branch = await get_branch(context, order.branch_id)
    photo = await find_photo(context, order, request.id)
    if photo is None:
        photo = await create_photo(context, order, request, await process_image(request.file))
    response = build_photo_response(context, photo)
    localize_datetimes(response, branch.time_zone)
    return response


async def find_photo(context: Context, order: Order, photo_id: str) -> Photo | None:
    photos = select_photos(context.caller).where(Photo.order_id == order.id)
    return await find_by_id(context.session, photos, photo_id)


async def create_photo(
    context: Context, order: Order, request: PhotoFields, image: EncodedImage
) -> Photo:
    await acquire_lock(context.session, order.id)
    # A simultaneous retry may have been stored while image was being processed.
    stored_photo = await find_photo(context, order, request.id)
    if stored_photo:
        return stored_photo

    file_key, thumbnail_key = await save_image(context, image)
    photo = Photo(
        id=request.id,
        order_id=order.id,
        kind=request.kind,
        file_key=file_key,
        thumbnail_key=thumbnail_key,
        width=image.width,
        height=image.height,
        taken_by=context.caller.user.id,
        taken_at=context.resolve_action_time(request.at),
    )
    publish_order_change(context, order)
    return await insert_entity(context.session, photo)


async def delete_photo(context: Context, photo_id: str) -> None:
    caller = context.caller
    photo = await get_by_id(context.session, select_photos(caller), photo_id)
    if not caller.is_manager and photo.taken_by != caller.user.id:
        raise ForbiddenError(f"role={caller.role} can delete only the caller's own photos")
    photo.deleted_at = photo.deleted_at or context.now
    delete_files_after_commit(context, photo.file_key, photo.thumbnail_key)
    publish_order_change(context, await get_order(context, photo.order_id))
