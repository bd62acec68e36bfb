import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { postPaymentKeep } from '../../services/api/payments';
import { invalidateOrders } from '../../services/orders/orderCache';
import { showToast } from '../../stores/toastStore';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Sheet } from '../ui/Sheet';
import { VoidForm } from './VoidForm';

export function PaymentFooter({ payment }) {
  const isOnline = useIsOnline();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function keepPayment() {
    await postPaymentKeep(payment.id).finally(invalidateOrders);
    showToast('Payment kept');
  }

  return (
    <ScreenFooter>
      <Row>
        <ActionButton
          flex
          label="Void"
          variant="secondary"
          icon="ban-outline"
          disabled={!isOnline}
          onPress={() => setSheetName('void')}
        />
        {payment.hasConflict ? (
          <ActionButton
            flex
            label="Keep"
            icon="checkmark"
            disabled={!isOnline}
            onPress={() => setSheetName('keep')}
          />
        ) : null}
      </Row>
      <Sheet
        visible={sheetName === 'void'}
        title="Void this payment?"
        subtitle="It stops counting as money received, and what it paid for becomes unpaid. This can’t be undone."
        onClose={closeSheet}
      >
        <VoidForm payment={payment} onVoided={closeSheet} />
      </Sheet>
      <ConfirmSheet
        visible={sheetName === 'keep'}
        title="Keep this payment?"
        message={
          payment.orderId
            ? 'Every flagged payment of this order stays as money received.'
            : 'It stays on the client’s balance as money received.'
        }
        confirmLabel="Yes, keep it"
        onConfirm={keepPayment}
        onClose={closeSheet}
      />
    </ScreenFooter>
  );
}
