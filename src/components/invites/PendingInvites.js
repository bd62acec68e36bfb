import { useState } from 'react';

import { revokeInvite } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { PendingInviteRow } from './PendingInviteRow';

export function PendingInvites({ query }) {
  const [selectedInviteId, setSelectedInviteId] = useState(null);
  const invites = query.data ?? [];

  async function revokeSelectedInvite() {
    await revokeInvite(selectedInviteId);
    showToast('Invite revoked');
  }

  if (query.isLoadingError) {
    return (
      <Banner
        title="Couldn’t load pending invites"
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return (
    <>
      {invites.length > 0 ? (
        <>
          <SectionHeader title="Pending invites" />
          <ListCard>
            {invites.map((invite) => (
              <PendingInviteRow
                key={invite.id}
                invite={invite}
                onRevoke={() => setSelectedInviteId(invite.id)}
              />
            ))}
          </ListCard>
        </>
      ) : null}
      <ConfirmSheet
        visible={selectedInviteId !== null}
        onClose={() => setSelectedInviteId(null)}
        title="Revoke this invite?"
        message="Its code stops working at once."
        confirmLabel="Revoke"
        variant="danger"
        onConfirm={revokeSelectedInvite}
      />
    </>
  );
}
