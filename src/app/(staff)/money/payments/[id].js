import { useLocalSearchParams } from 'expo-router';

import { PaymentDetails } from '../../../../components/payments/PaymentDetails';
import { PaymentFooter } from '../../../../components/payments/PaymentFooter';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { ConnectionBanner } from '../../../../components/shell/ConnectionBanner';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useAccess } from '../../../../hooks/useAccess';
import { usePayment } from '../../../../hooks/useMoneyReports';

export default function PaymentScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="money">
      <PaymentLoader key={id} paymentId={id} />
    </AccessGuard>
  );
}

function PaymentLoader({ paymentId }) {
  const { isManager } = useAccess();
  const query = usePayment(paymentId);
  const payment = query.data;
  const canVoid = isManager && payment?.kind === 'payment' && !payment.voidedAt;

  return (
    <Screen
      header={<ScreenHeader title={payment?.kind === 'refund' ? 'Refund' : 'Payment'} />}
      footer={canVoid ? <PaymentFooter payment={payment} /> : null}
      onRefresh={query.refetch}
    >
      <ConnectionBanner message="Payments can’t be corrected offline" />
      <QueryView query={query}>{(data) => <PaymentDetails payment={data} />}</QueryView>
    </Screen>
  );
}
