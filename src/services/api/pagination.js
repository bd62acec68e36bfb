import { httpClient } from './httpClient';

const MAX_PAGE_SIZE = 200;

/** Reads every page of a list that stays short, such as the price list. */
export async function fetchAllItems(path, params) {
  const items = [];
  let cursor;
  do {
    const response = await httpClient.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...response.data.items);
    cursor = response.data.nextCursor;
  } while (cursor);
  return items;
}
