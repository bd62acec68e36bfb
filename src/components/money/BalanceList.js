import { useState } from 'react';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useMoney } from '../../hooks/useMoney';
import { useBalanceTotals, useClientBalances } from '../../hooks/useMoneyReports';
import { refetchMoney } from '../../services/moneyCache';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyView } from '../ui/EmptyView';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { PagedList } from '../ui/PagedList';
import { Typography } from '../ui/Typography';
import { openStatement } from './moneyNavigation';
import { AmountRow } from './AmountRow';

const BALANCE_KINDS = {
  debt: {
    label: 'Debts',
    empty: {
      title: 'Nobody owes you',
      message: 'Unpaid issued orders and storage fees appear here.',
    },
  },
  prepayment: {
    label: 'Prepayments',
    empty: { title: 'No prepayments', message: 'Record one from a client’s statement.' },
  },
};

export function BalanceList({ header }) {
  const { formatAmount } = useMoney();
  const { branches } = useCurrentBranch();
  const [kind, setKind] = useState('debt');
  const query = useClientBalances(kind);
  const { data: totals } = useBalanceTotals();

  return (
    <PagedList
      query={{ ...query, refetch: refetchMoney }}
      items={query.items}
      renderItem={({ item }) => <BalanceRow client={item} />}
      empty={<EmptyView icon="wallet-outline" {...BALANCE_KINDS[kind].empty} />}
      header={
        <>
          {header}
          <ChipRow>
            {Object.entries(BALANCE_KINDS).map(([name, { label }]) => (
              <Chip
                key={name}
                label={totals ? `${label} ${formatAmount(totals[name])}` : label}
                selected={name === kind}
                onPress={() => setKind(name)}
              />
            ))}
          </ChipRow>
          <Typography variant="caption" color="mutedText">
            {branches.length > 1 ? 'As of now, across all branches' : 'As of now'}
          </Typography>
        </>
      }
    />
  );
}

function BalanceRow({ client }) {
  const { formatAmount } = useMoney();
  const isDebt = client.balance > 0;

  return (
    <ListCard>
      <AmountRow
        leading={<InitialsAvatar name={client.name} />}
        title={client.name}
        subtitle={isDebt ? 'Owes' : 'Prepaid'}
        amount={formatAmount(Math.abs(client.balance))}
        amountProps={{ color: isDebt ? 'danger' : 'success' }}
        onPress={() => openStatement(client.id)}
      />
    </ListCard>
  );
}
