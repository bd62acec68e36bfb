// Printed labels outlive releases, so this format must stay readable.
const LINK_PREFIX = 'rimsmith://open/';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const PATH_PREFIXES = new Map([
  ['order', { staff: '/orders/', client: '/my/orders/' }],
  ['storage', { staff: '/storage/', client: '/my/storage?itemId=' }],
]);

/** @param {'order' | 'storage'} type */
export function createRecordLink(type, id) {
  return `${LINK_PREFIX}${type}/${id}`;
}

/** Returns the record's screen for `role`, or null when `type` or `id` is invalid. */
export function getRecordPath({ type, id }, role) {
  const prefixes = PATH_PREFIXES.get(type);
  if (!prefixes || !UUID_PATTERN.test(id)) return null;
  return (role === 'client' ? prefixes.client : prefixes.staff) + id;
}

/** Returns the screen that the scanned `text` links to, or null for any other text. */
export function resolveRecordLink(text, role) {
  if (!text.startsWith(LINK_PREFIX)) return null;
  const [type, id, ...extraSegments] = text.slice(LINK_PREFIX.length).split('/');
  return extraSegments.length === 0 ? getRecordPath({ type, id }, role) : null;
}
