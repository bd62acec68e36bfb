import { CashCard } from '../cash/CashCard';
import { openEmployeeCash } from '../cash/cashNavigation';

export function CashSection({ home }) {
  const { cash, orders, waitingHandoverCount } = home;
  const hasOpenCash = cash.amount !== 0 || cash.pendingAmount > 0 || waitingHandoverCount > 0;
  // A new workshop's Home leads with its first order instead of a zero.
  if (!hasOpenCash && orders?.hasOrders === false) return null;

  return (
    <CashCard
      cash={cash}
      waitingCount={waitingHandoverCount}
      onOpenPayments={() => openEmployeeCash(cash.employeeId)}
      onOpenHandovers={() => openEmployeeCash(cash.employeeId, 'handovers')}
    />
  );
}
