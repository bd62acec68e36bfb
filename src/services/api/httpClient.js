import { create, isAxiosError, isCancel } from 'axios';

import { ApiError } from '../../utils/errors';

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

let handleUnauthorized = null;
let handleForbidden = null;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as stage=a&stage=b.
  paramsSerializer: { indexes: null },
});

export function configureHttpClient({ apiUrl, onUnauthorized, onForbidden }) {
  httpClient.defaults.baseURL = apiUrl;
  handleUnauthorized = onUnauthorized;
  handleForbidden = onForbidden;
}

export function setBearerToken(token) {
  httpClient.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

function toApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({
      code: TIMEOUT_ERROR_CODES.includes(code) ? 'timeout' : 'network',
      message,
    });
  }
  // A proxy's error page has no JSON body.
  const body = response.data?.code ? response.data : { code: 'unexpected_response', message };
  return new ApiError({ ...body, status: response.status });
}

function hasCurrentToken(requestConfig) {
  const authorization = requestConfig.headers.Authorization;
  return (
    Boolean(authorization) && authorization === httpClient.defaults.headers.common.Authorization
  );
}

httpClient.interceptors.response.use(undefined, (error) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;

  // A late 401 for an earlier token must not end the session that replaced it.
  if (error.response?.status === 401 && hasCurrentToken(error.config)) handleUnauthorized?.();
  if (error.response?.status === 403 && hasCurrentToken(error.config)) handleForbidden?.();
  throw toApiError(error);
});
