import { useSession } from '../../hooks/useSession';
import { getLocale } from '../../utils/locale';
import { Icon } from '../ui/Icon';
import { MoneyCard } from '../ui/MoneyCard';

export function PointsCard({ points, onPress }) {
  const maxRedeemPct = useSession().company?.loyaltyMaxRedeemPct;

  return (
    <MoneyCard
      label="Loyalty points"
      amount={points.toLocaleString(getLocale())}
      caption={maxRedeemPct > 0 ? `Pay up to ${maxRedeemPct}% of an order with points` : undefined}
      right={<Icon name="star" size={40} color="primary" />}
      onPress={onPress}
    />
  );
}
