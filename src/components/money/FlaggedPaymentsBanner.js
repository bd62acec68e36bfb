import { router } from 'expo-router';

import { usePayments } from '../../hooks/useMoneyReports';
import { formatCount } from '../../utils/plural';
import { Banner } from '../ui/Banner';

/** Ignores the period and the branch, so that no filter hides a conflict. */
export function FlaggedPaymentsBanner() {
  const { items, hasNextPage } = usePayments({ hasConflict: true });
  if (items.length === 0) return null;

  return (
    <Banner
      tone="danger"
      icon="flag-outline"
      title={`${hasNextPage ? 'Over ' : ''}${formatCount(items.length, 'payment')} to check`}
      actionLabel="Review"
      onAction={() => router.push('/money/flagged')}
    />
  );
}
