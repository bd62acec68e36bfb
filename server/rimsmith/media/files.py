"""Keeps stored files consistent with the transaction that references them."""

from enum import StrEnum
from functools import partial
from typing import BinaryIO

from fastapi import UploadFile

from rimsmith.access.context import Context
from rimsmith.core.errors import TooLargeError
from rimsmith.core.models import generate_id
from rimsmith.core.transactions import run_after_commit, run_after_rollback


class FileExtension(StrEnum):
    JPEG = "jpg"
    M4A = "m4a"
    MP4 = "mp4"
    QUICKTIME = "mov"
    WEBM_AUDIO = "weba"
    WEBM_VIDEO = "webm"


# A response's content type comes from this table, never from the upload.
CONTENT_TYPES = {
    FileExtension.JPEG: "image/jpeg",
    FileExtension.M4A: "audio/mp4",
    FileExtension.MP4: "video/mp4",
    FileExtension.QUICKTIME: "video/quicktime",
    FileExtension.WEBM_AUDIO: "audio/webm",
    FileExtension.WEBM_VIDEO: "video/webm",
}

KEY_PATTERN = rf"^[0-9a-f-]{{36}}\.({'|'.join(FileExtension)})$"
MAX_KEY_LENGTH = 48


def get_content_type(key: str) -> str:
    return CONTENT_TYPES[FileExtension(key.rpartition(".")[2])]


def check_upload_size(upload: UploadFile, max_bytes: int) -> None:
    if upload.size and upload.size > max_bytes:
        raise TooLargeError(f"file has size={upload.size}; expected size <= {max_bytes}")


async def save_file(context: Context, source: BinaryIO, extension: FileExtension) -> str:
    """Store source and return its key. The file is removed if the transaction rolls back."""
    key = f"{generate_id()}.{extension}"
    media_store = context.runtime.media_store
    run_after_rollback(context.session, partial(media_store.delete_file, key))
    await media_store.save_file(key, source)
    return key


def delete_files_after_commit(context: Context, *keys: str) -> None:
    for key in keys:
        run_after_commit(context.session, partial(context.runtime.media_store.delete_file, key))
