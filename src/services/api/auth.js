import { httpClient } from './httpClient';

/** @returns {Promise<{methods: ('phone' | 'email')[]}>} */
export async function fetchSignInMethods() {
  const response = await httpClient.get('/auth/methods');
  return response.data;
}

/** @returns {Promise<{resendAfterSeconds: number}>} */
export async function requestSignInCode(identifier) {
  const response = await httpClient.post('/auth/request', { identifier });
  return response.data;
}

/** @returns {Promise<import('./schema').Profile & {token: string}>} */
export async function verifySignInCode(identifier, code) {
  const response = await httpClient.post('/auth/verify', { identifier, code });
  return response.data;
}

/** @returns {Promise<import('./schema').Profile>} */
export async function fetchProfile() {
  const response = await httpClient.get('/me');
  return response.data;
}

export async function revokeToken(token) {
  await httpClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
