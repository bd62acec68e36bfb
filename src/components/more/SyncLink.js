import { useQueueEntries } from '../../hooks/useQueueEntries';
import { formatCount } from '../../utils/plural';
import { LinkRow } from '../settings/LinkRow';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';

function describeQueue(entryCount, rejectedCount) {
  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'change')} not accepted`;
  return entryCount > 0 ? 'Saved on this phone' : 'Everything is synced';
}

export function SyncLink() {
  const { entries, rejectedEntries } = useQueueEntries();
  const tone = rejectedEntries.length > 0 ? 'danger' : 'warning';
  const countPill = (
    <Column>
      <StatusPill tone={tone} label={String(entries.length)} />
    </Column>
  );

  return (
    <Column gap="md">
      <SectionHeader title="This phone" />
      <ListCard>
        <LinkRow
          chevron
          title="Sync"
          subtitle={describeQueue(entries.length, rejectedEntries.length)}
          icon="cloud-upload-outline"
          href="/sync"
          trailing={entries.length > 0 ? countPill : null}
        />
      </ListCard>
    </Column>
  );
}
