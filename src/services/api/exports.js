import { httpClient } from './httpClient';

const EXPORT_TIMEOUT_MS = 300_000;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// With responseType "arraybuffer", an error's JSON body arrives as bytes too.
function parseErrorBody(data, headers) {
  const isJson = headers['content-type'] === 'application/json';
  return isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** @returns {Promise<{mimeType: string, bytes: Uint8Array}>} */
export async function fetchExport(kind, params, { signal, onDownloadProgress }) {
  const response = await httpClient.get(`/exports/${kind}`, {
    params,
    signal,
    onDownloadProgress,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return { mimeType: XLSX_MIME_TYPE, bytes: new Uint8Array(response.data) };
}
