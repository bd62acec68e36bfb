"""Deletes chat attachments that were uploaded but never sent in a message."""

from datetime import timedelta
from functools import partial

from sqlalchemy import exists, select

from rimsmith.chats.models import Attachment, Chat, Message
from rimsmith.core.database import find_by_id, get_by_id
from rimsmith.core.locks import lock_rows
from rimsmith.core.runtime import Runtime
from rimsmith.core.transactions import run_after_commit

RETENTION_PERIOD = timedelta(days=30)
IS_UNSENT = ~exists().where(Message.attachment_id == Attachment.id)


async def delete_unsent_attachments(runtime: Runtime) -> None:
    statement = select(Attachment.chat_id, Attachment.id).where(
        Attachment.uploaded_at <= runtime.clock.get_time() - RETENTION_PERIOD, IS_UNSENT
    )
    async with runtime.begin_transaction() as session:
        rows = (await session.execute(statement)).all()
    for chat_id, attachment_id in rows:
        await delete_attachment_if_unsent(runtime, chat_id, attachment_id)


async def delete_attachment_if_unsent(runtime: Runtime, chat_id: str, attachment_id: str) -> None:
    async with runtime.begin_transaction() as session:
        # send_message holds this lock between reading the attachment and storing its message.
        await get_by_id(session, lock_rows(select(Chat)), chat_id)
        attachment = await find_by_id(session, select(Attachment).where(IS_UNSENT), attachment_id)
        if attachment is None:
            return
        await session.delete(attachment)
        for key in filter(None, (attachment.file_key, attachment.thumbnail_key)):
            run_after_commit(session, partial(runtime.media_store.delete_file, key))
