import { MoneyConnectionBanner } from '../../../components/money/MoneyConnectionBanner';
import { PaymentList } from '../../../components/payments/PaymentList';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';

export default function FlaggedPaymentsScreen() {
  return (
    <AccessGuard section="money" managersOnly>
      <Screen scroll={false} header={<ScreenHeader title="Payments to check" />}>
        <MoneyConnectionBanner />
        <PaymentList
          filters={{ hasConflict: true }}
          empty={
            <EmptyView
              icon="checkmark-done-outline"
              title="All checked"
              message="No payment is flagged."
            />
          }
        />
      </Screen>
    </AccessGuard>
  );
}
