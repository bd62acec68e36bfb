import { router } from 'expo-router';
import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useStorageItem } from '../../hooks/useStorage';
import { createStorageLabel } from '../documents/labels';
import { DocumentRow } from '../documents/DocumentRow';
import { MoneyConnectionBanner } from '../money/MoneyConnectionBanner';
import { PendingFiguresNotice } from '../sync/PendingFiguresNotice';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { MoneyCard } from '../ui/MoneyCard';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusPill } from '../ui/StatusPill';
import { FeeBreakdown } from './FeeBreakdown';
import { FeePaymentSheet } from './FeePaymentSheet';
import { IssueOffer } from './IssueOffer';
import { LoadingScreen } from '../ui/LoadingScreen';
import { LocationSheet } from './LocationSheet';
import { OnlineAction } from '../ui/OnlineAction';
import { ReleaseSheet } from './ReleaseSheet';
import { StorageLinks } from './StorageLinks';
import { describeContents } from './storageText';
import { UnavailableSetView } from './UnavailableSetView';

const STATUS_PILLS = {
  stored: { label: 'Stored', tone: 'info' },
  released: { label: 'Released', tone: 'neutral' },
};

export function StorageItemScreen({ itemId, offersIssue }) {
  const query = useStorageItem(itemId);
  const item = query.data;
  if (query.error?.status === 404) {
    return (
      <Screen header={<ScreenHeader title="Storage set" />}>
        <UnavailableSetView message="It belongs to another branch or workshop." />
      </Screen>
    );
  }
  if (!item) return <LoadingScreen title="Storage set" query={query} />;

  return (
    <>
      <StorageItemDetails item={item} onRefresh={query.refetch} />
      {offersIssue && item.orderId ? <IssueOffer orderId={item.orderId} /> : null}
    </>
  );
}

function StorageItemDetails({ item, onRefresh }) {
  const { isManager, hasSection } = useAccess();
  const [sheetName, setSheetName] = useState(null);
  const isStored = item.status === 'stored';
  const canEdit = isManager && isStored;
  const canTakePayment = isManager && hasSection('money');

  function getSheetProps(name) {
    // The release sheet opens the payment sheet before it closes.
    const onClose = () => setSheetName((openName) => (openName === name ? null : openName));
    return { item, visible: sheetName === name, onClose };
  }

  function offerPayment(releasedItem) {
    if (canTakePayment && releasedItem.balance > 0) setSheetName('payment');
  }

  return (
    <Screen
      header={<StorageItemHeader item={item} canEdit={canEdit} />}
      footer={
        canEdit || (canTakePayment && item.balance > 0) ? (
          <StorageItemFooter isStored={isStored} onOpenSheet={setSheetName} />
        ) : null
      }
      onRefresh={onRefresh}
    >
      <MoneyConnectionBanner />
      {item.balance > 0 ? <PendingFiguresNotice clientId={item.clientId} /> : null}
      <MoneyCard
        label={isStored ? 'Location' : 'Last location'}
        amount={item.location}
        caption={describeContents(item)}
        right={<StatusPill {...STATUS_PILLS[item.status]} />}
      />
      <StorageLinks
        item={item}
        onChangeLocation={canEdit ? () => setSheetName('location') : undefined}
      />
      <FeeBreakdown item={item} totalLabel={isStored ? 'Fee so far' : 'Storage fee'} />
      {isStored ? (
        <ListCard>
          <DocumentRow
            title="Label"
            subtitle="Its QR code opens this set"
            record={item}
            createDocument={createStorageLabel}
          />
        </ListCard>
      ) : null}
      <LocationSheet {...getSheetProps('location')} />
      <ReleaseSheet {...getSheetProps('release')} onReleased={offerPayment} />
      <FeePaymentSheet {...getSheetProps('payment')} />
    </Screen>
  );
}

function StorageItemHeader({ item, canEdit }) {
  const openEditor = () => router.navigate(`/storage/${item.id}/edit`);
  return (
    <ScreenHeader
      title="Storage set"
      subtitle={item.branchName}
      right={
        canEdit ? <IconButton icon="create-outline" label="Edit set" onPress={openEditor} /> : null
      }
    />
  );
}

function StorageItemFooter({ isStored, onOpenSheet }) {
  return (
    <ScreenFooter>
      {isStored ? (
        <OnlineAction
          label="Release"
          offlineMessage="Releasing needs a connection"
          onPress={() => onOpenSheet('release')}
        />
      ) : (
        <ActionButton label="Take payment" onPress={() => onOpenSheet('payment')} />
      )}
    </ScreenFooter>
  );
}
