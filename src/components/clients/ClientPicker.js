import { useState } from 'react';

import { useClientSearch } from '../../hooks/useClients';
import { EmptyView } from '../ui/EmptyView';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { ClientRow } from './ClientRow';
import { NewClientSheet } from './NewClientSheet';

/** Finds or creates a client and passes it to `onSelect`. Render it in `<Screen scroll={false}>`. */
export function ClientPicker({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const clientsQuery = useClientSearch(searchText);
  const isSearching = searchText.trim() !== '';
  const openSheet = () => setIsCreating(true);
  const emptyViewProps = isSearching
    ? {
        icon: 'search-outline',
        title: 'No client found',
        message: 'Check the spelling, or add them now.',
      }
    : { title: 'No clients yet', message: 'A name and a phone number are all you need.' };

  return (
    <>
      <SearchField
        autoFocus
        placeholder="Client name, phone or plate"
        value={searchText}
        onChangeText={setSearchText}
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
