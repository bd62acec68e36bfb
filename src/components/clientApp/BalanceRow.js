import { router } from 'expo-router';

import { useMoney } from '../../hooks/useMoney';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { describeOwnBalance } from './clientText';

export function BalanceRow({ balance }) {
  const { formatAmount } = useMoney();

  return (
    <ListCard>
      <ListRow
        icon="wallet-outline"
        title={`${describeOwnBalance(balance).label} ${formatAmount(Math.abs(balance))}`}
        subtitle="See your statement"
        color={balance > 0 ? 'danger' : 'success'}
        onPress={() => router.navigate('/my/statement')}
      />
    </ListCard>
  );
}
