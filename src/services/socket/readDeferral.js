import { httpClient } from '../api/httpClient';
import { queryClient } from '../queryClient';

const DEFERRAL_TIMEOUT_MS = 750;

/**
 * Delays GET requests until the returned function is called, or for `DEFERRAL_TIMEOUT_MS`. That
 * function returns the queries whose requests it released, which is none after the timeout.
 */
export function deferReads() {
  const deferredQueries = new Set();
  let resolveRelease;
  const release = new Promise((resolve) => {
    resolveRelease = resolve;
  });

  const interceptorId = httpClient.interceptors.request.use(async (config) => {
    if (config.method === 'get') await release;
    return config;
  });
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'fetch') deferredQueries.add(query);
  });
  const timerId = setTimeout(releaseReads, DEFERRAL_TIMEOUT_MS);

  function releaseReads() {
    clearTimeout(timerId);
    unsubscribe();
    httpClient.interceptors.request.eject(interceptorId);
    resolveRelease();

    const releasedQueries = [...deferredQueries];
    deferredQueries.clear();
    return releasedQueries;
  }

  return releaseReads;
}
