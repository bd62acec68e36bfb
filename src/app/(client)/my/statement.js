import { openClientOrder } from '../../../components/clientApp/clientAppNavigation';
import { describeOwnBalance } from '../../../components/clientApp/clientText';
import { OfflineBanner } from '../../../components/clientApp/OfflineBanner';
import { StatementList } from '../../../components/money/StatementList';
import { StatementRow } from '../../../components/money/StatementRow';
import { MoneyCard } from '../../../components/ui/MoneyCard';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAccess } from '../../../hooks/useAccess';
import { useMoney } from '../../../hooks/useMoney';
import { useStatement } from '../../../hooks/useMoneyReports';
import { useSession } from '../../../hooks/useSession';

export default function OwnStatementScreen() {
  const { user } = useSession();

  return (
    <Screen scroll={false} header={<ScreenHeader title="Statement" />}>
      <OfflineBanner />
      {user?.clientId ? <OwnStatement clientId={user.clientId} /> : null}
    </Screen>
  );
}

function OwnStatement({ clientId }) {
  const { hasSection } = useAccess();
  const { formatAmount } = useMoney();
  const query = useStatement(clientId);
  const [latestEntry] = query.items;

  function renderEntry({ item }) {
    const canOpenOrder = item.orderId && hasSection('orders');
    return (
      <StatementRow
        entry={item}
        onPress={canOpenOrder ? () => openClientOrder(item.orderId) : undefined}
      />
    );
  }

  return (
    <StatementList
      query={query}
      renderItem={renderEntry}
      header={
        latestEntry ? (
          <MoneyCard
            {...describeOwnBalance(latestEntry.balance)}
            amount={formatAmount(Math.abs(latestEntry.balance))}
          />
        ) : null
      }
    />
  );
}
