const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/environment');

const SIGNED_OUT = ['signedOut'];
const NEW_USER = ['newUser'];
const CLIENT = ['client'];
const OWNER = ['owner'];
const MANAGERS = [...OWNER, 'manager'];
const STAFF = [...MANAGERS, 'technician'];
const MEMBERS = [...STAFF, ...CLIENT];
const ROLES = [...MEMBERS, ...NEW_USER, ...SIGNED_OUT];

/**
 * One entry per route, keyed by its path under src/app without groups or extension.
 * - `roles`: who has the route under the default section access.
 * - `record`: the finder in records.js that supplies the route's parameters.
 * - `params`: constant parameters.
 * - `isStatic`: the screen waits for no request, so it has no loading, empty or error state.
 */
const ROUTES = {
  'sign-in': { roles: SIGNED_OUT },
  verify: { roles: SIGNED_OUT, params: { identifier: 'olivia@example.com' }, isStatic: true },
  welcome: { roles: NEW_USER },
  'create-company': { roles: NEW_USER, isStatic: true },
  'join-company': { roles: NEW_USER, isStatic: true },
  'open/[type]/[id]': {
    roles: SIGNED_OUT,
    params: { type: 'order', id: '00000000-0000-4000-8000-000000000000' },
    isStatic: true,
  },

  index: { roles: STAFF },
  orders: { roles: STAFF },
  schedule: { roles: MANAGERS },
  chats: { roles: STAFF },
  more: { roles: STAFF, isStatic: true },
  'appointments/new': { roles: MANAGERS, record: 'slot' },
  'appointments/[id]/index': { roles: MANAGERS, record: 'appointment' },
  'appointments/[id]/edit': { roles: MANAGERS, record: 'appointment' },
  'appointments/[id]/order': { roles: MANAGERS, record: 'appointment' },
  'cash/index': { roles: STAFF },
  'cash/handovers/index': { roles: MANAGERS },
  'cash/handovers/[id]': { roles: MANAGERS, record: 'handover' },
  'clients/index': { roles: MANAGERS },
  'clients/[id]/index': { roles: MANAGERS, record: 'client' },
  'clients/[id]/loyalty': { roles: MANAGERS, record: 'client' },
  'clients/[id]/orders': { roles: MANAGERS, record: 'client' },
  'clients/[id]/statement': { roles: MANAGERS, record: 'client' },
  'clients/[id]/storage': { roles: MANAGERS, record: 'client' },
  'money/index': { roles: MANAGERS },
  'money/flagged': { roles: MANAGERS },
  'money/payments/index': { roles: MANAGERS },
  'money/payments/[id]': { roles: MANAGERS, record: 'payment' },
  'orders/new': { roles: MANAGERS },
  'orders/[id]/index': { roles: STAFF, record: 'order' },
  'orders/[id]/camera': { roles: STAFF, record: 'order' },
  'orders/[id]/compare': { roles: STAFF, record: 'order' },
  'orders/[id]/edit': { roles: MANAGERS, record: 'order' },
  'orders/[id]/photos': { roles: STAFF, record: 'order' },
  'salaries/index': { roles: STAFF },
  'salaries/[id]': { roles: STAFF, record: 'salaryPeriod' },
  scan: { roles: STAFF, isStatic: true },
  'settings/index': { roles: OWNER },
  'settings/access': { roles: OWNER },
  'settings/branches/index': { roles: OWNER },
  'settings/branches/new': { roles: OWNER, isStatic: true },
  'settings/branches/[id]': { roles: OWNER, record: 'branch' },
  'settings/common-services': { roles: OWNER },
  'settings/company': { roles: OWNER },
  'settings/invite': { roles: OWNER },
  'settings/loyalty': { roles: OWNER },
  'settings/price-list': { roles: OWNER },
  'settings/storage-fee': { roles: OWNER },
  'settings/team/index': { roles: OWNER },
  'settings/team/[id]': { roles: OWNER, record: 'employee' },
  'storage/index': { roles: MANAGERS },
  'storage/new': { roles: MANAGERS },
  'storage/[id]/index': { roles: MANAGERS, record: 'storageItem' },
  'storage/[id]/edit': { roles: MANAGERS, record: 'storageItem' },
  sync: { roles: STAFF, isStatic: true },

  'my/index': { roles: CLIENT },
  'my/orders': { roles: CLIENT },
  'my/storage': { roles: CLIENT },
  'my/loyalty': { roles: CLIENT },
  'my/chat': { roles: CLIENT },
  'my/book': { roles: CLIENT },
  'my/orders/[id]/index': { roles: CLIENT, record: 'order' },
  'my/orders/[id]/compare': { roles: CLIENT, record: 'order' },
  'my/orders/[id]/photos': { roles: CLIENT, record: 'order' },
  'my/statement': { roles: CLIENT },
  'my/visits/index': { roles: CLIENT },
  'my/visits/[id]': { roles: CLIENT, record: 'appointment' },

  'chats/new': { roles: STAFF },
  'chats/[id]': { roles: MEMBERS, record: 'chat' },
  'chats/client/[id]': { roles: MANAGERS, record: 'client' },
  'chats/order/[id]': { roles: STAFF, record: 'order' },
  'chat-media': { roles: MEMBERS, record: 'chatMedia' },
  notifications: { roles: MEMBERS },
  'account/index': { roles: [...MEMBERS, ...NEW_USER] },
  'account/contact': { roles: MEMBERS, params: { method: 'phone' }, isStatic: true },
  'account/create-company': { roles: MEMBERS, isStatic: true },
  'account/join-company': { roles: MEMBERS, isStatic: true },
  'account/delete': { roles: [...MEMBERS, ...NEW_USER] },
  '+not-found': { roles: MEMBERS, isStatic: true },
};

function listUnregisteredRoutes() {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'src', 'app'), { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
    .map((filePath) => filePath.replaceAll(path.sep, '/').replace(/\(\w+\)\/|\.js$/g, ''))
    .filter((routeName) => !Object.hasOwn(ROUTES, routeName));
}

/** Fills the dynamic segments of `routeName` from `params`; the rest become the query string. */
function buildRouteUrl(routeName, params) {
  const query = new URLSearchParams(params);
  const pathname = routeName.replace(/\/?index$/, '').replace(/\[(\w+)\]/g, (_match, name) => {
    query.delete(name);
    return params[name];
  });
  return query.size > 0 ? `/${pathname}?${query}` : `/${pathname}`;
}

module.exports = { MEMBERS, ROLES, ROUTES, buildRouteUrl, listUnregisteredRoutes };
