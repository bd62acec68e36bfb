import { useSession } from '../../hooks/useSession';
import { getLocale } from '../../utils/locale';
import { Icon } from '../ui/Icon';
import { MoneyCard } from '../ui/MoneyCard';
import { Typography } from '../ui/Typography';

export function PointsCard({ points, onPress }) {
  const maxRedeemPct = useSession().company?.loyaltyMaxRedeemPct;

  return (
    <MoneyCard
      label="Loyalty points"
      amount={points.toLocaleString(getLocale())}
      right={<Icon name="star" size={40} color="primary" />}
      onPress={onPress}
    >
      {maxRedeemPct > 0 ? (
        <Typography variant="caption" color="onNavyMuted">
          Pay up to {maxRedeemPct}% of an order with points
        </Typography>
      ) : null}
    </MoneyCard>
  );
}
