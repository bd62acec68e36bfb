import { useLoyaltyEntries } from '../../hooks/useLoyaltyEntries';
import { formatCount } from '../../utils/plural';
import { LoyaltyEntryRow } from '../loyalty/LoyaltyEntryRow';
import { ListCard } from '../ui/ListCard';
import { PreviewSection } from './PreviewSection';

export function LoyaltySection({ client }) {
  const query = useLoyaltyEntries(client.id);
  return (
    <PreviewSection
      title={`Loyalty · ${formatCount(client.loyaltyPoints, 'point')}`}
      query={query}
      link={{ label: 'All entries', href: `/clients/${client.id}/loyalty` }}
      emptyRow={{ icon: 'star-outline', title: 'No entries yet' }}
    >
      {(entries) => (
        <ListCard>
          {entries.map((entry) => (
            <LoyaltyEntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      )}
    </PreviewSection>
  );
}
