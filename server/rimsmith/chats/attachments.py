"""Checks and stores the files of photo, video and voice messages."""

from sqlalchemy import Select, select

from rimsmith.access.context import Caller, Context
from rimsmith.chats.membership import get_chat, lock_chat
from rimsmith.chats.models import Attachment, Chat, MessageKind
from rimsmith.chats.schemas import AttachmentResponse, AttachmentUpload
from rimsmith.core.database import find_by_id, insert_entity
from rimsmith.core.errors import InvalidInputError
from rimsmith.media.files import delete_files_after_commit, get_content_type, save_file
from rimsmith.media.images import process_image, save_image
from rimsmith.media.recordings import inspect_audio, inspect_video
from rimsmith.media.urls import build_media_url

MAX_VOICE_DURATION_MS = 5 * 60 * 1000
# A recorder that is stopped at the limit still writes its buffered audio.
RECORDER_TOLERANCE_MS = 2000


class VoiceTooLongError(InvalidInputError):
    code = "voice_too_long"


def select_own_attachments(caller: Caller, chat: Chat) -> Select[Attachment]:
    return select(Attachment).filter_by(chat_id=chat.id, uploaded_by=caller.user.id)


def build_attachment_response(context: Context, attachment: Attachment) -> AttachmentResponse:
    thumbnail_key = attachment.thumbnail_key
    return AttachmentResponse(
        id=attachment.id,
        url=build_media_url(context, attachment.file_key),
        thumbnail_url=thumbnail_key and build_media_url(context, thumbnail_key),
        content_type=get_content_type(attachment.file_key),
        width=attachment.width,
        height=attachment.height,
        duration_ms=attachment.duration_ms,
        waveform=attachment.waveform,
    )


async def upload_attachment(
    context: Context, chat_id: str, request: AttachmentUpload
) -> Attachment:
    chat = await get_chat(context, chat_id)
    own_attachments = select_own_attachments(context.caller, chat)
    if stored_attachment := await find_by_id(context.session, own_attachments, request.id):
        return stored_attachment

    attachment = Attachment(
        **request.model_dump(exclude={"file"}),
        chat_id=chat.id,
        uploaded_by=context.caller.user.id,
        uploaded_at=context.now,
    )
    await FILE_WRITERS[request.kind](context, attachment, request)

    # The lock follows the slow write, during which a simultaneous retry may have been stored.
    await lock_chat(context, chat.id)
    if stored_attachment := await find_by_id(context.session, own_attachments, request.id):
        keys = filter(None, (attachment.file_key, attachment.thumbnail_key))
        delete_files_after_commit(context, *keys)
        return stored_attachment
    return await insert_entity(context.session, attachment)


async def write_photo(context: Context, attachment: Attachment, request: AttachmentUpload) -> None:
    image = await process_image(request.file)
    attachment.width, attachment.height = image.width, image.height
    attachment.file_key, attachment.thumbnail_key = await save_image(context, image)


async def write_video(context: Context, attachment: Attachment, request: AttachmentUpload) -> None:
    recording = await inspect_video(request.file)
    attachment.duration_ms = request.duration_ms or recording.duration_ms or None
    attachment.file_key = await save_file(context, request.file.file, recording.extension)


async def write_voice(context: Context, attachment: Attachment, request: AttachmentUpload) -> None:
    recording = await inspect_audio(request.file)
    duration_ms = request.duration_ms or recording.duration_ms
    if not duration_ms:
        raise InvalidInputError(
            "durationMs is required if file states no duration", fields={"durationMs": "missing"}
        )
    if max(duration_ms, recording.duration_ms - RECORDER_TOLERANCE_MS) > MAX_VOICE_DURATION_MS:
        raise VoiceTooLongError(
            f"file exceeds max_duration_ms={MAX_VOICE_DURATION_MS}",
            fields={"file": VoiceTooLongError.code},
        )
    attachment.duration_ms = duration_ms
    attachment.file_key = await save_file(context, request.file.file, recording.extension)


FILE_WRITERS = {
    MessageKind.PHOTO: write_photo,
    MessageKind.VIDEO: write_video,
    MessageKind.VOICE: write_voice,
}
