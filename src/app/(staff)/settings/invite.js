import { useState } from 'react';

import { InviteForm } from '../../../components/invites/InviteForm';
import { InviteResult } from '../../../components/invites/InviteResult';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function InviteScreen() {
  const [invite, setInvite] = useState(null);
  return (
    <AccessGuard section="settings">
      {invite ? (
        <InviteResult invite={invite} onRestart={() => setInvite(null)} />
      ) : (
        <InviteForm onCreated={setInvite} />
      )}
    </AccessGuard>
  );
}
