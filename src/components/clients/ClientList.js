import { useRef, useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useClientSearch } from '../../hooks/useClients';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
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
  const searchFieldRef = useRef(null);
  const [isCreating, setIsCreating] = useState(false);
  const clientsQuery = useClientSearch(searchText);

  function openSheet() {
    // The sheet is prefilled with `searchText`.
    searchFieldRef.current.flushSearch();
    setIsCreating(true);
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Clients" />}
      floatingButton={isManager ? <FloatingButton label="New client" onPress={openSheet} /> : null}
    >
      <ConnectionBanner />
      <DebouncedSearchField
        ref={searchFieldRef}
        placeholder="Name, phone or plate"
        search={searchText}
        onSearch={setSearchText}
      />
      <PagedList
        query={clientsQuery}
        items={clientsQuery.items}
        renderItem={renderClient}
        empty={
          <EmptyClientList
            isSearching={searchText !== ''}
            onClearSearch={() => setSearchText('')}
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
