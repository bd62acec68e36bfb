import { EmptyView } from '../ui/EmptyView';
import { PagedList } from '../ui/PagedList';

/** Other props go to `PagedList`. */
export function StatementList({ query, ...listProps }) {
  return (
    <PagedList
      query={query}
      items={query.items}
      keyExtractor={({ sequence }) => String(sequence)}
      empty={
        <EmptyView
          icon="receipt-outline"
          title="No entries yet"
          message="Debts, prepayments and refunds appear here. Orders paid in full don’t change the balance."
        />
      }
      {...listProps}
    />
  );
}
