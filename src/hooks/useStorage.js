import { useQuery } from '@tanstack/react-query';

import { fetchStorageItem, fetchStorageItems, fetchStorageSummary } from '../services/api/storage';
import {
  findListedStorageItem,
  getStorageItemKey,
  STORAGE_LISTS_KEY,
} from '../services/storageItems';
import { matchesSearch } from '../utils/search';
import { usePagedQuery } from './usePagedQuery';

export function useStorageItems(filters) {
  return usePagedQuery({
    queryKey: [...STORAGE_LISTS_KEY, filters],
    fetchPage: ({ cursor, signal }) => fetchStorageItems({ ...filters, cursor }, signal),
  });
}

/** Until the server answers the search, it returns the matching loaded sets. */
export function useStorageSearch(filters, searchText) {
  const search = searchText || undefined;
  const unfiltered = useStorageItems(filters);
  const results = useStorageItems({ ...filters, search });
  if (results.data) return results;

  const items = unfiltered.items.filter((item) =>
    matchesSearch(searchText, [item.clientName, item.location]),
  );
  return { ...results, items };
}

export function useStorageSummary(branchId) {
  return useQuery({
    queryKey: ['storage', 'summary', branchId],
    queryFn: () => fetchStorageSummary(branchId),
    staleTime: 0,
  });
}

/** Fetches once per new set, so the code does not change after the user has read it. */
export function useSuggestedLocation(branchId, itemId) {
  const { data, isLoading } = useQuery({
    queryKey: ['storage', 'suggestion', branchId, itemId],
    queryFn: () => fetchStorageSummary(branchId),
    staleTime: 'static',
    gcTime: 0,
  });
  return { location: data?.suggestedLocation ?? '', isLoading };
}

export function useStorageItem(itemId) {
  return useQuery({
    queryKey: getStorageItemKey(itemId),
    queryFn: () => fetchStorageItem(itemId),
    // A list row holds the whole set, so its screen opens at once and offline.
    initialData: () => findListedStorageItem(itemId),
    staleTime: 0,
  });
}
