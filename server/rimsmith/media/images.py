"""Processes uploaded images off the event loop, and stores the result."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from fastapi import UploadFile

from rimsmith.access.context import Context
from rimsmith.core.errors import UnavailableError
from rimsmith.media.files import FileExtension, check_upload_size, save_file
from rimsmith.media.image_encoding import EncodedImage, transcode_image

MAX_IMAGE_BYTES = 25 * 1024 * 1024
# Decoding the largest accepted image takes hundreds of megabytes.
WORKER_COUNT = 2
# Each pending image holds a database connection, so uploads must not fill the pool.
MAX_PENDING_IMAGES = 8

executor = ThreadPoolExecutor(WORKER_COUNT, thread_name_prefix="images")
pending_images = asyncio.Semaphore(MAX_PENDING_IMAGES)


async def process_image(upload: UploadFile) -> EncodedImage:
    check_upload_size(upload, MAX_IMAGE_BYTES)
    if pending_images.locked():
        raise UnavailableError(f"{MAX_PENDING_IMAGES} images are pending; retry the request")
    async with pending_images:
        return await asyncio.wrap_future(executor.submit(transcode_image, upload.file))


async def save_image(context: Context, image: EncodedImage) -> tuple[str, str]:
    """Return the keys of the full-size file and of the thumbnail."""
    return (
        await save_file(context, BytesIO(image.content), FileExtension.JPEG),
        await save_file(context, BytesIO(image.thumbnail_content), FileExtension.JPEG),
    )
