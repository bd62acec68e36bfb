import { router } from 'expo-router';
import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useStorageSearch, useStorageSummary } from '../../hooks/useStorage';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { MoneyConnectionBanner } from '../money/MoneyConnectionBanner';
import { ScanButton } from '../scanner/ScanButton';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { EmptyView } from '../ui/EmptyView';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { OnlineAction } from '../ui/OnlineAction';
import { openStorageItem } from './storageNavigation';
import { StorageRow } from './StorageRow';

const EMPTY_TEXTS = {
  stored: { title: 'Nothing in storage', message: 'Checked-in tires and wheels appear here.' },
  released: { title: 'No released sets', message: 'Sets that clients collect appear here.' },
};

function renderItem({ item }) {
  return <StorageRow item={item} onPress={() => openStorageItem(item)} />;
}

export function StorageList() {
  const { isManager } = useAccess();
  const { branchId } = useCurrentBranch();
  const [status, setStatus] = useState('stored');
  const [searchText, setSearchText] = useState('');
  const query = useStorageSearch({ branchId, status }, searchText);
  const { data: summary, refetch: refetchSummary } = useStorageSummary(branchId);
  const statusOptions = [
    { value: 'stored', label: summary ? `Stored ${summary.storedCount}` : 'Stored' },
    { value: 'released', label: 'Released' },
  ];
  const noResultsProps = {
    icon: 'search-outline',
    title: 'No results',
    message: `No ${status} set matches this client, plate or location.`,
    actionLabel: 'Clear search',
    onAction: () => setSearchText(''),
  };

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Storage" subtitle={<BranchSwitcher />} right={<ScanButton />} />}
      footer={isManager ? <CheckInFooter /> : null}
    >
      <MoneyConnectionBanner />
      <DebouncedSearchField
        placeholder="Client, plate or location"
        search={searchText}
        onSearch={setSearchText}
      />
      <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchSummary()]) }}
        items={query.items}
        renderItem={renderItem}
        empty={<EmptyView {...(searchText ? noResultsProps : EMPTY_TEXTS[status])} />}
      />
    </Screen>
  );
}

function CheckInFooter() {
  return (
    <ScreenFooter>
      <OnlineAction
        label="Check in"
        icon="add"
        offlineMessage="Checking in needs a connection"
        onPress={() => router.navigate('/storage/new')}
      />
    </ScreenFooter>
  );
}
