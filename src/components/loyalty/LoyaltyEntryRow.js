import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { ListCard } from '../ui/ListCard';
import { AmountRow } from '../money/AmountRow';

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
    <AmountRow
      accessible
      {...ENTRY_KINDS[entry.kind]}
      subtitle={`Order #${entry.orderNumber} · ${formatDate(entry.at)}`}
      amount={`${isCredit ? '+' : '−'}${formatCount(Math.abs(entry.points), 'point')}`}
      amountProps={{ variant: 'bodyStrong', color: isCredit ? 'success' : 'text' }}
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
