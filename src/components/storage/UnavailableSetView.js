import { EmptyView } from '../ui/EmptyView';

export function UnavailableSetView({ message }) {
  return <EmptyView icon="search-outline" title="Set not available" message={message} />;
}
