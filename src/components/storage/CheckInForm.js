import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useSession } from '../../hooks/useSession';
import { useStorageItems, useSuggestedLocation } from '../../hooks/useStorage';
import { createStorageItem } from '../../services/storageItems';
import { showToast } from '../../stores/toastStore';
import { getBranchToday } from '../../utils/dates';
import { Banner } from '../ui/Banner';
import { DEFAULT_DESCRIPTION } from './DescriptionField';
import { StorageForm } from './StorageForm';
import { openStorageItem } from './storageNavigation';

function getDefaultContents(order) {
  if (!order) return { description: DEFAULT_DESCRIPTION, count: 4 };
  return { description: `Wheels, ${order.diameter}″`, count: order.wheelCount };
}

function showSavedItem(item) {
  showToast(`Checked in at ${item.location}`);
  router.replace(`/storage/${item.id}${item.orderId ? '?offer=issue' : ''}`);
}

/** `order` is optional, and supplies the contents and the branch. */
export function CheckInForm({ client, order, onChangeClient }) {
  const { company } = useSession();
  const { branch: currentBranch, branches } = useCurrentBranch();
  const branch = branches.find(({ id }) => id === order?.branchId) ?? currentBranch;
  // One id for all attempts makes a retry after a lost response store one set.
  const [itemId] = useState(randomUUID);
  const { location, isLoading } = useSuggestedLocation(branch.id, itemId);
  const ids = { id: itemId, branchId: branch.id, clientId: client.id, orderId: order?.id };

  return (
    <StorageForm
      title="Check in"
      submitLabel="Check in"
      item={{ ...ids, clientName: client.name, monthlyFee: company.storageFeePerMonth }}
      branch={branch}
      values={{ ...getDefaultContents(order), location, checkedIn: getBranchToday(branch) }}
      locationHint={location ? 'A free place, suggested for you' : undefined}
      isLoading={isLoading}
      notice={order ? <StoredOrderNotice orderId={order.id} /> : null}
      onChangeClient={onChangeClient}
      onSubmit={(values) => createStorageItem({ ...ids, ...values })}
      onSaved={showSavedItem}
    />
  );
}

function StoredOrderNotice({ orderId }) {
  const [item] = useStorageItems({ orderId, status: 'stored' }).items;
  if (!item) return null;

  return (
    <Banner
      title={`This order’s wheels are already at ${item.location}`}
      actionLabel="Open"
      onAction={() => openStorageItem(item)}
    />
  );
}
