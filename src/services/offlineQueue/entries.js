/**
 * One queued write. Entries outlive app updates, so a change to this shape needs a migration.
 * @typedef {object} Entry
 * @property {string} id Also the request's idempotency key. A create uses the new record's id.
 * @property {number} sequence Position in the queue.
 * @property {string} type A key of OPERATIONS.
 * @property {object} request The request body.
 * @property {string[]} dependencyIds Ids of entries that the server must confirm first.
 * @property {{code: string, details: object} | null} rejection Set when the server refused it.
 * @property {object} [order] The order that it changes, as a list row, before the change.
 * @property {string} [clientId] The client of an updateClient or updateVehicle entry.
 * @property {string} [vehicleId] The vehicle of an updateVehicle entry.
 * @property {object} [preview] What screens show until the server confirms the write.
 */

/** Returns the entries that `isRoot` matches, and all that depend on those, however indirectly. */
export function selectWithDependents(entries, isRoot) {
  const selectedIds = new Set();
  // A dependency always precedes its dependents, so one pass is enough.
  for (const entry of entries) {
    if (isRoot(entry) || entry.dependencyIds.some((id) => selectedIds.has(id))) {
      selectedIds.add(entry.id);
    }
  }
  return entries.filter((entry) => selectedIds.has(entry.id));
}

/** Returns the entries that are neither rejected nor blocked by a rejected one. */
export function selectActiveEntries(entries) {
  const stalledEntries = new Set(selectWithDependents(entries, (entry) => entry.rejection));
  return entries.filter((entry) => !stalledEntries.has(entry));
}

/** Ids are UUIDs, so replacing them as text reaches every field that holds one and no other. */
export function replaceIds(entry, idAliases) {
  let json = JSON.stringify(entry);
  for (const [oldId, newId] of Object.entries(idAliases)) json = json.replaceAll(oldId, newId);
  return JSON.parse(json);
}

export function isOrderPayment(entry) {
  return entry.type === 'createPayment' && Boolean(entry.order);
}

/** Turns an order's payment into one for the client alone, which the server flags for a manager. */
export function detachPayment({ order, ...entry }) {
  const { orderId, expectedPaid, ...request } = entry.request;
  return {
    ...entry,
    request: { ...request, orderDiscarded: true },
    dependencyIds: [request.clientId],
    preview: { clientName: order.clientName },
  };
}
