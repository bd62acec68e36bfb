import { uploadStoredFile } from '../media/uploads';
import { httpClient } from './httpClient';

/**
 * @param {string} orderId
 * @param {{id: string, kind: 'before' | 'after', at: string}} fields
 * @param {string} fileName
 * @returns {Promise<import('./schema').PhotoResponse>}
 */
export function postPhoto(orderId, fields, fileName) {
  return uploadStoredFile(`/orders/${orderId}/photos`, {
    fileName,
    mimeType: 'image/jpeg',
    fields,
  });
}

/** Also succeeds if the photo is already deleted, or was never uploaded. */
export async function deletePhoto(photoId) {
  try {
    await httpClient.delete(`/photos/${photoId}`);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}
