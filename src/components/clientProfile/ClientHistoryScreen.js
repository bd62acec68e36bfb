import { useClient } from '../../hooks/useClients';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The whole list of one profile section. Other props go to `PagedList`. */
export function ClientHistoryScreen({ title, clientId, query, ...listProps }) {
  const { data: client } = useClient(clientId);
  return (
    <Screen scroll={false} header={<ScreenHeader title={title} subtitle={client?.name} />}>
      <ConnectionBanner />
      <PagedList query={query} items={query.items} {...listProps} />
    </Screen>
  );
}
