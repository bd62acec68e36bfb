// Settings change online only, so these writes bypass the offline queue.

import { hashKey } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { patchBranch, postBranch } from './api/branches';
import { patchCompany, postCompanyCode } from './api/company';
import { patchEmployee } from './api/employees';
import { deleteInvite, postInvite } from './api/invites';
import { patchService, postService } from './api/priceList';
import { queryClient } from './queryClient';
import { SALARIES_KEY } from './salaryWrites';
import { refreshProfile } from './session';

export const PRICE_LIST_KEY = ['services'];
export const EMPLOYEES_KEY = ['employees'];
export const INVITES_KEY = ['invites'];

/** After a lost reply, a retry returns the first attempt's values even if the user edited them. */
function isOutdated(record, fields) {
  // hashKey serializes nested objects independently of their key order.
  return Object.entries(fields).some(
    ([field, value]) => hashKey([record[field]]) !== hashKey([value]),
  );
}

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
  if (isOutdated(service, fields)) await updateService(id, fields);
}

export async function updateCompany(changes) {
  await patchCompany(changes);
  await refreshProfile();
  if (!changes.currency) return;

  // Cached amounts are in the minor units of the previous currency.
  queryClient.resetQueries({ queryKey: PRICE_LIST_KEY });
  queryClient.resetQueries({ queryKey: EMPLOYEES_KEY });
  queryClient.resetQueries({ queryKey: SALARIES_KEY });
}

export async function replaceCompanyCode() {
  await postCompanyCode();
  await refreshProfile();
}

export async function updateBranch(branchId, changes) {
  await patchBranch(branchId, changes);
  await refreshProfile();
  // Cached timestamps carry the UTC offset of the branch's time zone.
  queryClient.invalidateQueries();
}

export async function createBranch({ id, ...fields }) {
  const branch = await postBranch({ id, ...fields });
  if (isOutdated(branch, fields)) await patchBranch(id, fields);
  await refreshProfile();
}

export async function updateEmployee(userId, changes) {
  const isCurrentUser = userId === useSessionStore.getState().profile.user.id;
  const savedEmployee = await patchEmployee(userId, changes);
  queryClient.setQueryData(EMPLOYEES_KEY, (employees) =>
    employees?.map((employee) => (employee.id === userId ? savedEmployee : employee)),
  );
  if (isCurrentUser) await refreshProfile();
  // Other responses embed employees' names and figures derived from their rates.
  queryClient.invalidateQueries();
}

export async function revokeInvite(inviteId) {
  await deleteInvite(inviteId);
  queryClient.setQueryData(INVITES_KEY, (invites) => invites?.filter(({ id }) => id !== inviteId));
  queryClient.invalidateQueries({ queryKey: INVITES_KEY });
}

export async function createInvite(request) {
  const invite = await postInvite(request);
  invalidateSetupProgress();
  queryClient.invalidateQueries({ queryKey: INVITES_KEY });
  return invite;
}
