import { onlineManager } from '@tanstack/react-query';

import { useQueueStore } from '../../stores/queueStore';
import { ApiError, isConnectionError } from '../../utils/errors';
import { normalizeSearchText } from '../../utils/search';
import { fetchClient, fetchVehicles } from '../api/clients';
import { queryClient } from '../queryClient';
import { getClientKey, listCachedClients } from './clientCache';
import { overlayClient, overlayClientList } from './clientOverlay';

const CONTACT_FIELDS = ['phone', 'email'];
// The look-up delays a save, so on a weak signal the cache answers instead.
const PLATE_LOOKUP_TIMEOUT_MS = 3000;

function getActiveEntries() {
  return useQueueStore.getState().activeEntries;
}

/** Returns the cached and the queued clients, with queued writes applied. */
function listLocalClients() {
  return overlayClientList(listCachedClients(), getActiveEntries(), '');
}

export function getClientQueryOptions(clientId) {
  return { queryKey: getClientKey(clientId), queryFn: () => fetchClient(clientId) };
}

/** Without a connection, returns the local copy if there is one. */
export async function loadClient(clientId) {
  try {
    const client = await queryClient.fetchQuery(getClientQueryOptions(clientId));
    return overlayClient(client, getActiveEntries());
  } catch (error) {
    const localClient = listLocalClients().find(({ id }) => id === clientId);
    if (localClient && isConnectionError(error)) return localClient;
    throw error;
  }
}

/** Offline, throws the error that the server would return for another client's contact. */
export function checkContactsOffline(clientId, contacts) {
  if (onlineManager.isOnline()) return;

  const otherClients = listLocalClients().filter(({ id }) => id !== clientId);
  for (const field of CONTACT_FIELDS.filter((name) => contacts[name])) {
    const duplicate = otherClients.find((client) => client[field] === contacts[field]);
    if (!duplicate) continue;

    throw new ApiError({
      code: 'client_exists',
      message: `clientId=${duplicate.id} already has this ${field}`,
      fields: { [field]: 'client_exists' },
      details: { clientId: duplicate.id, clientName: duplicate.name },
    });
  }
}

async function listPlateCandidates(plate) {
  try {
    const { items } = await fetchVehicles({ plate }, { timeout: PLATE_LOOKUP_TIMEOUT_MS });
    const owners = await Promise.all(items.map(({ clientId }) => loadClient(clientId)));
    return [...owners, ...listLocalClients().filter((client) => client.isPending)];
  } catch (error) {
    // The look-up is advisory: a failed request must not prevent queueing the vehicle.
    if (error instanceof ApiError) return listLocalClients();
    throw error;
  }
}

export function isSamePlate(left, right) {
  return normalizeSearchText(left) === normalizeSearchText(right);
}

/** Returns `{owner, vehicle}` or null. A vehicle of `preferredClientId` takes precedence. */
export async function findPlateMatch(plate, preferredClientId) {
  if (normalizeSearchText(plate) === '') return null;

  const matches = (await listPlateCandidates(plate))
    .flatMap((owner) => owner.vehicles.map((vehicle) => ({ owner, vehicle })))
    .filter(({ vehicle }) => isSamePlate(vehicle.plate, plate));
  return matches.find(({ owner }) => owner.id === preferredClientId) ?? matches[0] ?? null;
}
