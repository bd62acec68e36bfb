"""Checks uploaded audio and video by content. The name and declared type are ignored."""

import asyncio
from dataclasses import dataclass

from fastapi import UploadFile

from rimsmith.core.errors import InvalidInputError
from rimsmith.media.containers import Container, ContainerFormat, read_container
from rimsmith.media.files import FileExtension, check_upload_size

MAX_AUDIO_BYTES = 15 * 1024 * 1024
MAX_VIDEO_BYTES = 100 * 1024 * 1024
MAX_DURATION_MS = 24 * 60 * 60 * 1000

AUDIO_EXTENSIONS = {
    ContainerFormat.MP4: FileExtension.M4A,
    ContainerFormat.QUICKTIME: FileExtension.M4A,
    ContainerFormat.WEBM: FileExtension.WEBM_AUDIO,
}
VIDEO_EXTENSIONS = {
    ContainerFormat.MP4: FileExtension.MP4,
    ContainerFormat.QUICKTIME: FileExtension.QUICKTIME,
    ContainerFormat.WEBM: FileExtension.WEBM_VIDEO,
}


class InvalidRecordingError(InvalidInputError):
    code = "invalid_recording"

    def __init__(self, message: str) -> None:
        super().__init__(message, fields={"file": self.code})


@dataclass(frozen=True)
class Recording:
    extension: FileExtension
    # 0 if the file does not state it.
    duration_ms: int


async def inspect_audio(upload: UploadFile) -> Recording:
    container = await inspect_container(upload, MAX_AUDIO_BYTES)
    if container.has_video or not container.has_audio:
        raise InvalidRecordingError("file must have an audio track and no video track")
    return Recording(AUDIO_EXTENSIONS[container.format], container.duration_ms)


async def inspect_video(upload: UploadFile) -> Recording:
    container = await inspect_container(upload, MAX_VIDEO_BYTES)
    if not container.has_video:
        raise InvalidRecordingError("file has no video track")
    return Recording(VIDEO_EXTENSIONS[container.format], container.duration_ms)


async def inspect_container(upload: UploadFile, max_bytes: int) -> Container:
    check_upload_size(upload, max_bytes)
    container = await asyncio.to_thread(read_container, upload.file)
    if container is None or container.duration_ms > MAX_DURATION_MS:
        raise InvalidRecordingError("file is not a valid M4A, MP4, QuickTime or WebM container")
    return container
