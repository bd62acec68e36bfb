import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PageStorageItemResponse>} */
export async function fetchStorageItems(params, signal) {
  const response = await httpClient.get('/storage-items', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').StorageSummary>} */
export async function fetchStorageSummary(branchId) {
  const response = await httpClient.get('/storage-summary', { params: { branchId } });
  return response.data;
}

/** @returns {Promise<import('./schema').StorageItemResponse>} */
export async function fetchStorageItem(itemId) {
  const response = await httpClient.get(`/storage-items/${encodeURIComponent(itemId)}`);
  return response.data;
}

/**
 * @param {import('./schema').StorageItemCreate} request
 * @returns {Promise<import('./schema').StorageItemResponse>}
 */
export async function postStorageItem(request) {
  const response = await httpClient.post('/storage-items', request);
  return response.data;
}

/**
 * @param {import('./schema').StorageItemUpdate} request
 * @returns {Promise<import('./schema').StorageItemResponse>}
 */
export async function patchStorageItem(itemId, request) {
  const response = await httpClient.patch(`/storage-items/${itemId}`, request);
  return response.data;
}

/** @returns {Promise<import('./schema').StorageItemResponse>} */
export async function postStorageRelease(itemId, expectedFee) {
  const response = await httpClient.post(`/storage-items/${itemId}/release`, { expectedFee });
  return response.data;
}
