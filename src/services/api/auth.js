import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').SignInMethods>} */
export async function fetchSignInMethods() {
  const response = await httpClient.get('/auth/methods');
  return response.data;
}

/** @returns {Promise<import('./schema').CodeSent>} */
export async function requestSignInCode(identifier) {
  const response = await httpClient.post('/auth/request', { identifier });
  return response.data;
}

/** @returns {Promise<import('./schema').SessionResponse>} */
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
