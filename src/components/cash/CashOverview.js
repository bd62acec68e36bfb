import { router } from 'expo-router';

import { useCanDecideHandover, useCashOverview } from '../../hooks/useCash';
import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { formatCount } from '../../utils/plural';
import { Column } from '../ui/Column';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/SkeletonList';
import { openEmployeeCash } from './cashNavigation';
import { WaitingHandovers } from './WaitingHandovers';
import { AmountRow } from '../money/AmountRow';

/** @param {{branchId: string | null}} props */
export function CashOverview({ branchId }) {
  const overviewQuery = useCashOverview(branchId);
  const canDecide = useCanDecideHandover();
  return (
    <QueryView query={overviewQuery} skeleton={<SkeletonList count={3} />}>
      {({ balances, pendingHandovers }) => (
        <Column gap="lg">
          <WaitingHandovers handovers={pendingHandovers.filter(canDecide)} />
          <CashHolders balances={balances} />
        </Column>
      )}
    </QueryView>
  );
}

function CashHolders({ balances }) {
  const openBalances = balances
    .filter(({ amount, pendingAmount }) => amount !== 0 || pendingAmount > 0)
    .sort((left, right) => right.amount - left.amount);
  return (
    <Column gap="md">
      <SectionHeader
        title="Cash to hand over"
        actionLabel="History"
        onAction={() => router.navigate('/cash/handovers')}
      />
      <ListCard>
        {openBalances.length === 0 ? (
          <ListRow
            icon="checkmark-done-outline"
            title="Nobody is holding cash"
            subtitle="Cash payments add up here until they are handed over."
          />
        ) : null}
        {openBalances.map((balance) => (
          <CashHolderRow key={balance.employeeId} balance={balance} />
        ))}
      </ListCard>
    </Column>
  );
}

function CashHolderRow({ balance }) {
  const { formatAmount } = useMoney();
  const { branches } = useSession();
  const sharedBranches = branches.filter(({ id }) => balance.branchIds.includes(id));
  const details = [
    balance.paymentCount > 0 && formatCount(balance.paymentCount, 'payment'),
    balance.pendingAmount > 0 && `${formatAmount(balance.pendingAmount)} pending`,
    branches.length > 1 && sharedBranches.length === 1 && sharedBranches[0].name,
  ];
  return (
    <AmountRow
      title={balance.employeeName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<InitialsAvatar name={balance.employeeName} />}
      amount={formatAmount(balance.amount)}
      onPress={() => openEmployeeCash(balance.employeeId)}
    />
  );
}
