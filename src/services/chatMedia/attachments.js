import { cacheUploadedImage, deleteStoredFile } from '../media/mediaStorage';
import { uploadStoredFile } from '../media/uploads';

// Enough for the largest video at 1 Mbit/s.
const VIDEO_UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** Returns the uploaded attachment, or the stored file of a pending message. */
export function getMessageMedia(message) {
  return message.attachment ?? { id: message.id, ...message.file };
}

/** The attachment takes the message's id, so a repeated upload stores nothing twice. */
export function uploadAttachment(chatId, { id, kind, file }, signal) {
  const { fileName, contentType, width, height, durationMs, waveform } = file;
  const fields = { id, kind, width, height, durationMs, waveform: waveform?.join(',') };
  const knownFields = Object.entries(fields).filter(([, value]) => value);

  return uploadStoredFile(`/chats/${chatId}/attachments`, {
    fileName,
    mimeType: contentType,
    fields: Object.fromEntries(knownFields),
    timeoutMs: kind === 'video' ? VIDEO_UPLOAD_TIMEOUT_MS : undefined,
    signal,
  });
}

/** Deletes a pending message's stored file. `attachment` is null if the message was discarded. */
export async function releaseAttachmentFile({ kind, file }, attachment) {
  if (attachment && kind === 'photo') await cacheUploadedImage(attachment, file.fileName);
  await deleteStoredFile(file.fileName);
}
