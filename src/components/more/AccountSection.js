import { useState } from 'react';

import { useActiveEntries } from '../../hooks/useQueueEntries';
import { signOut } from '../../services/session';
import { formatCount } from '../../utils/plural';
import { Column } from '../ui/Column';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

function describeSignOut(unsentCount) {
  if (unsentCount === 0) return 'You’ll need a new code to sign in again.';
  return `${formatCount(unsentCount, 'unsent change')} will stay on this phone until you sign in here again.`;
}

export function AccountSection() {
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useActiveEntries().length;
  return (
    <Column gap="md">
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          color="danger"
          chevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message={describeSignOut(unsentCount)}
        confirmLabel="Yes, sign out"
        variant="danger"
        onConfirm={signOut}
      />
    </Column>
  );
}
