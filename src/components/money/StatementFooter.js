import { useState } from 'react';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useActiveEntries } from '../../hooks/useQueueEntries';
import { sumQueuedClientPayments } from '../../services/clients/clientOverlay';
import { recordClientPayment } from '../../services/clients/clientWrites';
import { PaymentForm } from '../payments/PaymentForm';
import { RefundForm } from '../payments/RefundForm';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Sheet } from '../ui/Sheet';

export function StatementFooter({ client }) {
  const { branch } = useCurrentBranch();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const queuedAmount = sumQueuedClientPayments(useActiveEntries(), client.id);
  const sheetProps = { subtitle: `${client.name} · ${branch.name}`, onClose: closeSheet };

  async function savePayment(payment) {
    await recordClientPayment(client, { ...payment, branchId: branch.id });
    closeSheet();
  }

  return (
    <ScreenFooter>
      <Row>
        {client.balance < 0 ? (
          <ActionButton label="Refund" variant="secondary" onPress={() => setSheetName('refund')} />
        ) : null}
        <ActionButton flex label="Record payment" onPress={() => setSheetName('payment')} />
      </Row>
      <Sheet visible={sheetName === 'payment'} title="Record a payment" {...sheetProps}>
        <PaymentForm
          dueAmount={Math.max(0, client.balance - queuedAmount)}
          subject="the debt"
          onSubmit={savePayment}
        />
      </Sheet>
      <Sheet visible={sheetName === 'refund'} title="Refund the prepayment" {...sheetProps}>
        <RefundForm
          target={{ branchId: branch.id, clientId: client.id }}
          maxAmount={-client.balance}
          defaultValues={{ method: 'cash', reason: '' }}
          onRefunded={closeSheet}
        />
      </Sheet>
    </ScreenFooter>
  );
}
