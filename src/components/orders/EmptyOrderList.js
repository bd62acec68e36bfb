import { useHome } from '../../hooks/useHome';
import { EmptyView } from '../ui/EmptyView';
import { NoOrdersView } from './NoOrdersView';

export function EmptyOrderList({ orderFilters }) {
  const { scope, hasFilters, clearFilters, selectView } = orderFilters;
  const { data: home } = useHome(scope.branchId);

  if (hasFilters) {
    return (
      <EmptyView
        icon="search-outline"
        title="No results"
        message="No order matches. Try another search, filter or branch."
        actionLabel="Clear filters"
        onAction={clearFilters}
      />
    );
  }
  if (home?.orders?.hasOrders === false) return <NoOrdersView />;
  return (
    <EmptyView
      title="No active orders"
      message="Every set of wheels has left the workshop."
      actionLabel="Show all orders"
      onAction={() => selectView('all')}
    />
  );
}
