// Settings change online only, so these writes bypass the offline queue.

import { patchCompany } from './api/company';
import { postInvite } from './api/invites';
import { patchService, postService } from './api/priceList';
import { queryClient } from './queryClient';
import { refreshProfile } from './session';

export const PRICE_LIST_KEY = ['services'];

function invalidateSetupProgress() {
  queryClient.invalidateQueries({ queryKey: ['home'] });
}

function storeService(service) {
  queryClient.setQueryData(PRICE_LIST_KEY, (services = []) => {
    const otherServices = services.filter(({ id }) => id !== service.id);
    return [...otherServices, service].sort((left, right) => left.name.localeCompare(right.name));
  });
  queryClient.invalidateQueries({ queryKey: PRICE_LIST_KEY });
}

export async function updateService(serviceId, changes) {
  storeService(await patchService(serviceId, changes));
}

export async function createService({ id, ...fields }) {
  const service = await postService({ id, ...fields });
  storeService(service);
  invalidateSetupProgress();

  // After a lost reply, a retry returns the first attempt's values even if the user edited them.
  const isOutdated = Object.entries(fields).some(([field, value]) => service[field] !== value);
  if (isOutdated) await updateService(id, fields);
}

export async function updateCompany(changes) {
  await patchCompany(changes);
  await refreshProfile();
}

export async function createInvite(request) {
  const invite = await postInvite(request);
  invalidateSetupProgress();
  return invite;
}
