import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

const ENTRY_KINDS = {
  earned: { title: 'Earned', icon: 'star-outline' },
  corrected: { title: 'Corrected', icon: 'swap-vertical-outline' },
  spent: { title: 'Spent', icon: 'pricetag-outline' },
  returned: { title: 'Returned', icon: 'arrow-undo-outline' },
};

/** @param {{entry: import('../../services/api/schema').LoyaltyEntryResponse}} props */
export function LoyaltyEntryRow({ entry }) {
  const isCredit = entry.points > 0;
  return (
    <ListRow
      accessible
      {...ENTRY_KINDS[entry.kind]}
      subtitle={`Order #${entry.orderNumber} · ${formatDate(entry.at)}`}
      trailing={
        <Typography variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${formatCount(Math.abs(entry.points), 'point')}`}
        </Typography>
      }
    />
  );
}

export function renderLoyaltyEntry({ item }) {
  return (
    <ListCard>
      <LoyaltyEntryRow entry={item} />
    </ListCard>
  );
}
