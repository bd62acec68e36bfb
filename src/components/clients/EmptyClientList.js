import { EmptyView } from '../ui/EmptyView';

export function EmptyClientList({ isSearching, onClearSearch }) {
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
    />
  );
}
