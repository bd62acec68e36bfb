import { useState } from 'react';

import { useQueueEntries } from '../../hooks/useQueueEntries';
import { signOut } from '../../services/session';
import { formatCount } from '../../utils/plural';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

function describeSignOut(unsentCount) {
  if (unsentCount === 0) return 'You’ll need a new code to sign in again.';
  return `${formatCount(unsentCount, 'unsent change')} will stay on this phone until you sign in here again.`;
}

export function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useQueueEntries().entries.length;
  return (
    <>
      <ListRow
        title="Sign out"
        icon="log-out-outline"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message={describeSignOut(unsentCount)}
        confirmLabel="Yes, sign out"
        variant="danger"
        onConfirm={signOut}
      />
    </>
  );
}
