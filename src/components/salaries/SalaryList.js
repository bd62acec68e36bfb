import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { EmptyView } from '../ui/EmptyView';
import { MoneyCard } from '../ui/MoneyCard';
import { Typography } from '../ui/Typography';
import { SalaryCard } from './SalaryCard';

function sumTotals(periods) {
  // One employee's negative draft does not reduce what the others are due.
  return periods.reduce((sum, { total }) => sum + Math.max(total, 0), 0);
}

/**
 * Returns `selectedPeriod` until its status changes, so paying a draft expands the next one.
 * Returns null when the user has collapsed every card.
 */
function getExpandedPeriod(sortedPeriods, selectedPeriod) {
  if (!selectedPeriod) return null;
  const unchangedPeriod = sortedPeriods.find(
    ({ id, status }) => id === selectedPeriod.id && status === selectedPeriod.status,
  );
  return unchangedPeriod ?? sortedPeriods[0];
}

export function SalaryList({ periods }) {
  const { formatAmount } = useMoney();
  const { isOwner, isManager } = useAccess();
  const drafts = periods.filter(({ status }) => status === 'draft');
  const paidPeriods = periods.filter(({ status }) => status === 'paid');
  const sortedPeriods = [
    ...drafts.filter(({ total }) => total !== 0),
    ...paidPeriods,
    ...drafts.filter(({ total }) => total === 0),
  ];
  const [selectedPeriod, setSelectedPeriod] = useState(sortedPeriods[0]);
  const expandedId = getExpandedPeriod(sortedPeriods, selectedPeriod)?.id;

  if (periods.length === 0) {
    return (
      <EmptyView
        title="No salaries this month"
        message="Salaries start in the month when an employee joins."
        actionLabel={isOwner ? 'Open team' : undefined}
        actionIcon="people-outline"
        onAction={() => router.navigate('/settings/team')}
      />
    );
  }

  return (
    <Column gap="md">
      <MoneyCard
        label={isManager ? 'Left to pay' : 'Due to you'}
        amount={formatAmount(sumTotals(drafts))}
        right={
          <Column accessible align="flex-end" style={styles.paidTotal}>
            <Typography variant="caption" color="onNavyMuted">
              Paid
            </Typography>
            <Typography variant="subheading" color="onNavy">
              {formatAmount(sumTotals(paidPeriods))}
            </Typography>
          </Column>
        }
      />
      {periods.some(({ isFuture }) => isFuture) ? (
        <Banner tone="neutral" title="This month can be paid once it begins" />
      ) : null}
      {sortedPeriods.map((period) => (
        <SalaryCard
          key={period.id}
          period={period}
          isExpanded={period.id === expandedId}
          onToggle={() => setSelectedPeriod(period.id === expandedId ? null : period)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  paidTotal: { marginLeft: 'auto' },
});
