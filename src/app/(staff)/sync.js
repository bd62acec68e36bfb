import { useState } from 'react';

import { ConnectionBanner } from '../../components/shell/ConnectionBanner';
import { DiscardSheet } from '../../components/sync/DiscardSheet';
import { requestRetry } from '../../components/sync/EntryCard';
import { EntrySection } from '../../components/sync/EntrySection';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueEntries } from '../../hooks/useQueueEntries';

export default function SyncScreen() {
  const isOnline = useIsOnline();
  const { entries, pendingEntries, blockedEntries, rejectedEntries } = useQueueEntries();
  // The entry stays selected while the sheet closes.
  const [selectedEntry, setSelectedEntry] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDiscardSheet(entry) {
    setSelectedEntry(entry);
    setIsConfirming(true);
  }

  return (
    <Screen header={<ScreenHeader title="Sync" />}>
      <ConnectionBanner message="Reconnect to send or retry" />
      {entries.length === 0 ? (
        <EmptyView
          icon="cloud-done-outline"
          title="Everything is synced"
          message="Changes you make without a connection wait here until they’re sent."
        />
      ) : null}
      <EntrySection
        title="Not accepted"
        caption="These aren’t in the workshop’s records."
        entries={rejectedEntries}
        onDiscard={openDiscardSheet}
      />
      <EntrySection
        title="On hold"
        caption="These need a change above to go through first."
        entries={blockedEntries}
        onDiscard={openDiscardSheet}
      />
      <EntrySection
        title="Waiting to send"
        caption="Saved on this phone and sent automatically."
        entries={pendingEntries}
        onDiscard={openDiscardSheet}
        actionLabel="Retry now"
        onAction={isOnline ? () => requestRetry(pendingEntries[0]) : undefined}
      />
      {selectedEntry ? (
        <DiscardSheet
          entry={selectedEntry}
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
