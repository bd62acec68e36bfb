import { useState } from 'react';

import { BookButton } from '../../../../components/clientApp/BookButton';
import { BranchCard } from '../../../../components/clientApp/BranchCard';
import { ClientTabScreen } from '../../../../components/clientApp/ClientTabScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { FeeBreakdown } from '../../../../components/storage/FeeBreakdown';
import { StorageRow } from '../../../../components/storage/StorageRow';
import { describeContents } from '../../../../components/storage/storageText';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { PagedList } from '../../../../components/ui/PagedList';
import { Sheet } from '../../../../components/ui/Sheet';
import { useSession } from '../../../../hooks/useSession';
import { useStorageItems } from '../../../../hooks/useStorage';

export default function OwnStorageScreen() {
  return (
    <AccessGuard section="storage">
      <OwnStorage />
    </AccessGuard>
  );
}

function OwnStorage() {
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
    </ClientTabScreen>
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
