import { EmptyView } from '../ui/EmptyView';

/** `onCreate` is omitted for a user who can only read. */
export function EmptyClientList({ isSearching, onClearSearch, onCreate }) {
  if (isSearching) {
    return (
      <EmptyView
        icon="search-outline"
        title="No client found"
        message="Try a part of the name, phone number or plate."
        actionLabel="Show all clients"
        onAction={onClearSearch}
      />
    );
  }
  return (
    <EmptyView
      title="No clients yet"
      message="Their contacts, vehicles and orders will be kept here."
      actionLabel="Add client"
      actionIcon="add"
      onAction={onCreate}
    />
  );
}
