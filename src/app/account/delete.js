import { useState } from 'react';

import { DeletionEffects } from '../../components/account/DeletionEffects';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { QueryView } from '../../components/ui/QueryView';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useMemberships } from '../../hooks/useMemberships';
import { deleteAccount } from '../../services/api/account';
import { deleteStoredChatData } from '../../services/chats/chatSession';
import { deleteStoredQueues } from '../../services/offlineQueue';
import { endSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';

async function deleteAccountAndEndSession() {
  const { userIds } = await deleteAccount();
  await endSession();
  await deleteStoredQueues(userIds);
  await Promise.all(userIds.map(deleteStoredChatData));
  showToast('Account deleted');
}

function describeDeletion(closingMemberships) {
  if (closingMemberships.length === 0) return 'This can’t be undone.';
  const companyNames = closingMemberships.map(({ companyName }) => companyName).join(', ');
  return `${companyNames} will close for everyone. This can’t be undone.`;
}

export default function DeleteAccountScreen() {
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useMemberships();
  // A cached list could omit the warning that a company closes.
  const memberships = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const closingMemberships = memberships?.filter(({ isLastOwner }) => isLastOwner) ?? [];
  const action = {
    label: 'Delete my account',
    variant: 'danger',
    onPress: () => setIsConfirming(true),
  };

  return (
    <SettingsScreen title="Delete account" action={memberships ? action : undefined}>
      <QueryView query={{ ...query, data: memberships }} skeleton={<SkeletonList count={2} />}>
        {() => <DeletionEffects closingMemberships={closingMemberships} />}
      </QueryView>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message={describeDeletion(closingMemberships)}
        confirmLabel="Yes, delete it"
        variant="danger"
        onConfirm={deleteAccountAndEndSession}
      />
    </SettingsScreen>
  );
}
