import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { openDialer } from '../../services/contactLinks';
import { hasUnpaidBalance } from '../../utils/orderRules';
import { DamageSection } from '../damage/DamageSection';
import { UnsafeWheelsBanner } from '../damage/UnsafeWheelsBanner';
import { PaymentsSection } from '../orderCard/PaymentsSection';
import { ServicesSection } from '../orderCard/ServicesSection';
import { WheelsRow } from '../orderCard/SummarySection';
import { formatOrderNumber } from '../orders/orderText';
import { PhotosSection } from '../photos/PhotosSection';
import { ActionButton } from '../ui/ActionButton';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { BranchCard } from './BranchCard';
import { openClientComparison, openClientPhoto } from './clientAppNavigation';
import { OfflineBanner } from './OfflineBanner';
import { OrderHero } from './OrderHero';
import { StageTimeline } from './StageTimeline';

export function ClientOrder({ order, onRefresh }) {
  const branch = useSession().branches.find(({ id }) => id === order.branchId);

  return (
    <Screen
      header={<ScreenHeader title={`Order ${formatOrderNumber(order)}`} />}
      footer={
        hasUnpaidBalance(order) ? (
          <AmountDueFooter amount={order.balance} phone={branch?.phone} />
        ) : null
      }
      onRefresh={onRefresh}
    >
      <OfflineBanner />
      <UnsafeWheelsBanner order={order} />
      <OrderHero order={order}>
        <WheelsRow order={order} />
      </OrderHero>
      <SectionHeader title="Progress" />
      <StageTimeline order={order} />
      {order.photos.length > 0 ? (
        <PhotosSection
          order={order}
          onOpenPhoto={openClientPhoto}
          onCompare={openClientComparison}
        />
      ) : null}
      <DamageSection order={order} />
      <ServicesSection order={order} />
      <PaymentsSection order={order} />
      {branch ? (
        <>
          <SectionHeader title="Workshop" />
          <BranchCard branch={branch} />
        </>
      ) : null}
    </Screen>
  );
}

function AmountDueFooter({ amount, phone }) {
  const { formatAmount } = useMoney();

  return (
    <ScreenFooter label="Left to pay" amount={formatAmount(amount)}>
      {phone ? (
        <ActionButton label="Call us" icon="call-outline" onPress={() => openDialer(phone)} />
      ) : null}
    </ScreenFooter>
  );
}
