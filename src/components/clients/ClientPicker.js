import { useRef, useState } from 'react';

import { useClientSearch } from '../../hooks/useClients';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { EmptyView } from '../ui/EmptyView';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { ClientRow } from './ClientRow';
import { NewClientSheet } from './NewClientSheet';

/** Finds or creates a client and passes it to `onSelect`. Render it in `<Screen scroll={false}>`. */
export function ClientPicker({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  const searchFieldRef = useRef(null);
  const [isCreating, setIsCreating] = useState(false);
  const clientsQuery = useClientSearch(searchText);
  const isSearching = searchText !== '';
  const emptyViewProps = isSearching
    ? {
        icon: 'search-outline',
        title: 'No client found',
        message: 'Check the spelling, or add them now.',
      }
    : { title: 'No clients yet', message: 'A name and a phone number are all you need.' };

  function openSheet() {
    // The sheet is prefilled with `searchText`.
    searchFieldRef.current.flushSearch();
    setIsCreating(true);
  }

  return (
    <>
      <DebouncedSearchField
        ref={searchFieldRef}
        autoFocus
        placeholder="Client name, phone or plate"
        search={searchText}
        onSearch={setSearchText}
      />
      <SectionHeader
        title={isSearching ? 'Results' : 'Recent clients'}
        right={<TextButton icon="person-add-outline" label="New client" onPress={openSheet} />}
      />
      <PagedList
        query={clientsQuery}
        items={clientsQuery.items}
        renderItem={({ item }) => <ClientRow client={item} onPress={() => onSelect(item)} />}
        empty={
          <EmptyView
            {...emptyViewProps}
            actionLabel="Add client"
            actionIcon="add"
            onAction={openSheet}
          />
        }
      />
      <NewClientSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        searchText={searchText}
        onSelect={onSelect}
      />
    </>
  );
}
