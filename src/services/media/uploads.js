import { clearUploadProgress, setUploadProgress } from '../../stores/uploadProgressStore';
import { httpClient } from '../api/httpClient';
import { createFormPart } from './mediaStorage';

// On Android the timeout covers the whole transfer.
const UPLOAD_TIMEOUT_MS = 180_000;

/** Posts a stored file as the multipart field `file`, and resolves with the response body. */
export async function uploadStoredFile(
  path,
  { fileName, mimeType, fields, signal, timeoutMs = UPLOAD_TIMEOUT_MS },
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await createFormPart(fileName, mimeType));

  let isSettled = false;
  setUploadProgress(fileName, 0);
  try {
    const response = await httpClient.postForm(path, form, {
      signal,
      timeout: timeoutMs,
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles these events, so one can follow a failed request.
        if (!isSettled) setUploadProgress(fileName, progress);
      },
    });
    return response.data;
  } finally {
    isSettled = true;
    clearUploadProgress(fileName);
  }
}
