import { getChangedFields } from '../utils/changedFields';
import {
  fetchStorageItems,
  patchStorageItem,
  postStorageItem,
  postStorageRelease,
} from './api/storage';
import { invalidateOrders } from './orders/orderCache';
import { findCachedItem } from './pagedCache';
import { queryClient } from './queryClient';

export const STORAGE_LISTS_KEY = ['storage', 'list'];
const STALE_ITEM_CODES = ['storage_fee_changed', 'storage_item_released'];

export const getStorageItemKey = (itemId) => ['storage', 'item', itemId];

export function findListedStorageItem(itemId) {
  return findCachedItem(STORAGE_LISTS_KEY, itemId);
}

/** Returns a stored set other than `id` that is at `location`, or null. */
export async function findLocationOccupant({ id, branchId, location }) {
  const { items } = await fetchStorageItems({ branchId, location, status: 'stored', limit: 2 });
  return items.find((item) => item.id !== id) ?? null;
}

function invalidateStorage() {
  queryClient.invalidateQueries({ queryKey: ['storage'] });
}

async function storeWriteResult(writePromise) {
  try {
    const item = await writePromise;
    queryClient.setQueryData(getStorageItemKey(item.id), item);
    invalidateStorage();
    return item;
  } catch (error) {
    if (STALE_ITEM_CODES.includes(error.code)) invalidateStorage();
    throw error;
  }
}

export function createStorageItem(request) {
  return storeWriteResult(postStorageItem(request));
}

export function updateStorageItem(item, values) {
  return storeWriteResult(patchStorageItem(item.id, getChangedFields(item, values)));
}

export async function releaseStorageItem(item) {
  const releasedItem = await storeWriteResult(postStorageRelease(item.id, item.fee));
  invalidateOrders();
  return releasedItem;
}
