import { useLocalSearchParams, useNavigation } from 'expo-router';

import { ORDER_VIEWS } from '../constants/orderViews';
import { useCurrentBranch } from './useCurrentBranch';

/** The filters are route params, so that other screens can link to a filtered list. */
export function useOrderFilters() {
  const navigation = useNavigation();
  const params = useLocalSearchParams();
  const { branchId } = useCurrentBranch();

  const search = params.search ?? '';
  const technicianId = params.technicianId || null;
  const view = ORDER_VIEWS.find(({ id }) => id === params.view) ?? ORDER_VIEWS[0];
  const scope = { branchId, technicianId };

  return {
    search,
    scope,
    viewId: view.id,
    // A search covers every stage. The chip applies again once the search is cleared.
    filters: search ? { ...scope, search } : { ...scope, ...view.filters },
    hasFilters: Boolean(search || technicianId) || view !== ORDER_VIEWS[0],
    setSearch: (text) => navigation.setParams({ search: text }),
    selectView: (viewId) => navigation.setParams({ view: viewId }),
    selectTechnician: (id) => navigation.setParams({ technicianId: id ?? '' }),
    clearFilters: () => navigation.setParams({ view: '', search: '', technicianId: '' }),
  };
}
