import { useSocketStore } from '../../stores/socketStore';
import { reportError } from '../crashReports';
import { queryClient } from '../queryClient';
import { refreshProfile } from '../session';
import { deferReads } from './readDeferral';
import { PROFILE_RESOURCES, QUERY_ROOTS_BY_RESOURCE } from './resources';
import { subscribeToFrames } from './socket';

const COALESCING_DELAY_MS = 100;

async function refetchQueries(predicate) {
  // Invalidation alone would keep a first load in flight, whose response may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

function refetchResources(resources) {
  if (resources.some((resource) => PROFILE_RESOURCES.includes(resource))) {
    return Promise.all([refreshProfile(), refetchQueries()]);
  }
  // A newer server may name a resource that this release does not show.
  const queryRoots = resources.flatMap((resource) => QUERY_ROOTS_BY_RESOURCE[resource] ?? []);
  return refetchQueries(({ queryKey }) => queryRoots.includes(queryKey[0]));
}

function refetchAllExcept(currentQueries) {
  const outdatedQueries = new Set(queryClient.getQueryCache().getAll());
  currentQueries.forEach((query) => outdatedQueries.delete(query));
  return Promise.all([refreshProfile(), refetchQueries((query) => outdatedQueries.has(query))]);
}

/**
 * The server keeps no events for a closed socket, so anything read before it opened may be outdated.
 * Reads wait for the handshake, which saves sending them both before and after it.
 */
function refetchOnConnection() {
  let releaseReads = null;

  const unsubscribe = useSocketStore.subscribe(({ status }) => {
    const releasedQueries = releaseReads?.() ?? [];
    releaseReads = status === 'connecting' ? deferReads() : null;
    if (status === 'connected') refetchAllExcept(releasedQueries).catch(reportError);
  });

  return () => {
    unsubscribe();
    releaseReads?.();
  };
}

/** Refetches what the server reports as changed, until the returned function is called. */
export function startLiveUpdates() {
  const changedResources = new Set();
  let timerId = null;

  function flushChanges() {
    refetchResources([...changedResources]).catch(reportError);
    changedResources.clear();
    timerId = null;
  }

  function enqueueChange(resource) {
    changedResources.add(resource);
    timerId ??= setTimeout(flushChanges, COALESCING_DELAY_MS);
  }

  const unsubscribeFromFrames = subscribeToFrames('resource.changed', ({ resource }) =>
    enqueueChange(resource),
  );
  const unsubscribeFromStatus = refetchOnConnection();

  return () => {
    unsubscribeFromFrames();
    unsubscribeFromStatus();
    clearTimeout(timerId);
  };
}
