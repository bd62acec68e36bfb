const { ROUTES, buildRouteUrl } = require('./routes');

/** Returns `{ id }` of the item that satisfies `isPreferred`, else of the first item, else null. */
async function findRecord(api, listPath, isPreferred = () => true) {
  const { items } = await api.get(listPath);
  const record = items.find(isPreferred) ?? items[0];
  return record ? { id: record.id } : null;
}

async function findChatMedia(api) {
  const { items: chats } = await api.get('/chats');
  for (const chat of chats) {
    const { items: messages } = await api.get(`/chats/${chat.id}/messages`);
    const photoMessage = messages.find(({ kind }) => kind === 'photo');
    if (photoMessage) return { chatId: chat.id, messageId: photoMessage.id };
  }
  return chats.length > 0 ? { chatId: chats[0].id } : null;
}

async function findSlot(api) {
  const { id: branchId } = await findRecord(api, '/branches');
  const today = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  return { branchId, start: `${today}T17:00:00`, workstation: 1 };
}

function getCurrentMonth() {
  return new Date().toISOString().slice(0, 'YYYY-MM'.length);
}

const RECORD_FINDERS = {
  appointment: (api) =>
    findRecord(api, '/appointments?upcoming=true', ({ status }) => status === 'booked'),
  branch: (api) => findRecord(api, '/branches'),
  chat: (api) => findRecord(api, '/chats', ({ kind }) => kind === 'team'),
  chatMedia: findChatMedia,
  client: (api) => findRecord(api, '/clients', ({ userId }) => userId),
  employee: (api) => findRecord(api, '/users', ({ role }) => role === 'technician'),
  handover: (api) => findRecord(api, '/handovers'),
  order: (api) => findRecord(api, '/orders', ({ stage }) => stage === 'painting'),
  payment: (api) => findRecord(api, '/payments'),
  salaryPeriod: (api) => findRecord(api, `/salary-periods?month=${getCurrentMonth()}`),
  slot: findSlot,
  storageItem: (api) => findRecord(api, '/storage-items', ({ releasedAt }) => !releasedAt),
};

/** Returns `{ routeName, url }` for each of `routeNames` whose record exists for the `api` user. */
async function resolveTargets(routeNames, api) {
  const targets = [];
  for (const routeName of routeNames) {
    const { record, params = {} } = ROUTES[routeName];
    const routeParams = record ? await RECORD_FINDERS[record](api) : params;
    if (routeParams) targets.push({ routeName, url: buildRouteUrl(routeName, routeParams) });
  }
  return targets;
}

module.exports = { resolveTargets };
