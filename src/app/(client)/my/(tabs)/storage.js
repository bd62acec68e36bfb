import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BookButton } from '../../../../components/clientApp/BookButton';
import { BranchCard } from '../../../../components/clientApp/BranchCard';
import { ClientTabScreen } from '../../../../components/clientApp/ClientTabScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { FeeBreakdown } from '../../../../components/storage/FeeBreakdown';
import { StorageRow } from '../../../../components/storage/StorageRow';
import { describeContents } from '../../../../components/storage/storageText';
import { UnavailableSetView } from '../../../../components/storage/UnavailableSetView';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { PagedList } from '../../../../components/ui/PagedList';
import { QueryView } from '../../../../components/ui/QueryView';
import { Sheet } from '../../../../components/ui/Sheet';
import { useSession } from '../../../../hooks/useSession';
import { useStorageItem, useStorageItems } from '../../../../hooks/useStorage';

export default function OwnStorageScreen() {
  return (
    <AccessGuard section="storage">
      <OwnStorage />
    </AccessGuard>
  );
}

function OwnStorage() {
  const { itemId } = useLocalSearchParams();
  const query = useStorageItems({});
  const [selectedId, setSelectedId] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedItem = query.items.find(({ id }) => id === selectedId);

  function openItem(item) {
    setSelectedId(item.id);
    setIsSheetVisible(true);
  }

  return (
    <ClientTabScreen title="Storage" scroll={false}>
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => (
          <StorageRow
            item={item}
            title={item.status === 'stored' ? `At ${item.branchName}` : 'Picked up'}
            onPress={() => openItem(item)}
          />
        )}
        empty={
          <EmptyView
            title="Nothing in storage"
            message="We can keep your tires and wheels until next season."
          >
            <BookButton label="Book a visit" />
          </EmptyView>
        }
      />
      {selectedItem ? (
        <FeeSheet
          item={selectedItem}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      ) : null}
      {itemId ? <LinkedFeeSheet itemId={itemId} /> : null}
    </ClientTabScreen>
  );
}

/** Shows the set of a scanned label, which may be outside the loaded pages. */
function LinkedFeeSheet({ itemId }) {
  const query = useStorageItem(itemId);
  const closeSheet = () => router.setParams({ itemId: undefined });
  if (query.data) return <FeeSheet visible item={query.data} onClose={closeSheet} />;

  return (
    <Sheet visible={query.isError} onClose={closeSheet}>
      {query.error?.status === 404 ? (
        <UnavailableSetView message="This label isn’t for one of your sets at this workshop." />
      ) : (
        <QueryView query={query} />
      )}
    </Sheet>
  );
}

function FeeSheet({ item, ...sheetProps }) {
  const branch = useSession().branches.find(({ id }) => id === item.branchId);

  return (
    <Sheet title={describeContents(item)} {...sheetProps}>
      <FeeBreakdown item={item} totalLabel={item.status === 'stored' ? 'Fee so far' : 'Fee'} />
      {branch ? <BranchCard branch={branch} /> : null}
    </Sheet>
  );
}
