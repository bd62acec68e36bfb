import { httpClient } from './httpClient';

/** Returns a socket URL whose token is valid for 60 seconds. */
export async function fetchSocketUrl() {
  const response = await httpClient.post('/auth/socket-token');
  const httpUrl = httpClient.getUri({ url: '/ws', params: { token: response.data.token } });
  return httpUrl.replace(/^http/, 'ws');
}
