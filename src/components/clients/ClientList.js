import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useClientSearch } from '../../hooks/useClients';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { openClient } from './clientNavigation';
import { ClientRow } from './ClientRow';
import { EmptyClientList } from './EmptyClientList';
import { NewClientSheet } from './NewClientSheet';

function renderClient({ item }) {
  return <ClientRow client={item} onPress={() => openClient(item)} />;
}

export function ClientList() {
  const { isManager } = useAccess();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const clientsQuery = useClientSearch(searchText);
  const openSheet = () => setIsCreating(true);

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Clients" />}
      floatingButton={isManager ? <FloatingButton label="New client" onPress={openSheet} /> : null}
    >
      <ConnectionBanner />
      <SearchField
        placeholder="Name, phone or plate"
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={clientsQuery}
        items={clientsQuery.items}
        renderItem={renderClient}
        empty={
          <EmptyClientList
            isSearching={searchText.trim() !== ''}
            onClearSearch={() => setSearchText('')}
            onCreate={isManager ? openSheet : undefined}
          />
        }
      />
      <NewClientSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        searchText={searchText}
        duplicateVerb="Open"
        onSelect={openClient}
      />
    </Screen>
  );
}
