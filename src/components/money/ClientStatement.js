import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { useClient } from '../../hooks/useClients';
import { useStatement } from '../../hooks/useMoneyReports';
import { refetchMoney } from '../../services/moneyCache';
import { BalanceSection } from '../clientProfile/BalanceSection';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { PendingFiguresNotice } from '../sync/PendingFiguresNotice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatementFooter } from './StatementFooter';
import { StatementList } from './StatementList';
import { StatementRow } from './StatementRow';

function getSourcePath({ paymentId, orderId, storageItemId }, hasSection) {
  if (paymentId) return `/money/payments/${paymentId}`;
  if (orderId && hasSection('orders')) return `/orders/${orderId}`;
  if (storageItemId && hasSection('storage')) return `/storage/${storageItemId}`;
  return null;
}

export function ClientStatement({ clientId }) {
  const { hasSection } = useAccess();
  const { data: client } = useClient(clientId);
  const query = useStatement(client?.id ?? clientId);

  function renderEntry({ item }) {
    const path = getSourcePath(item, hasSection);
    return <StatementRow entry={item} onPress={path ? () => router.push(path) : undefined} />;
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Statement" subtitle={client?.name} />}
      footer={client ? <StatementFooter client={client} /> : null}
    >
      <ConnectionBanner />
      <StatementList
        query={{ ...query, refetch: refetchMoney }}
        renderItem={renderEntry}
        header={
          client ? (
            <>
              <PendingFiguresNotice clientId={client.id} />
              <BalanceSection balance={client.balance} />
            </>
          ) : null
        }
      />
    </Screen>
  );
}
