import { httpClient } from './httpClient';

/**
 * @param {import('./schema').BranchCreate} request
 * @returns {Promise<import('./schema').BranchResponse>}
 */
export async function postBranch(request) {
  const response = await httpClient.post('/branches', request);
  return response.data;
}

/**
 * @param {string} branchId
 * @param {import('./schema').BranchUpdate} request
 * @returns {Promise<import('./schema').BranchResponse>}
 */
export async function patchBranch(branchId, request) {
  const response = await httpClient.patch(`/branches/${branchId}`, request);
  return response.data;
}
