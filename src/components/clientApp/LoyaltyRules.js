import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { convertPointsToAmount } from '../../utils/orderRules';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function LoyaltyRules() {
  const { company } = useSession();
  const { currencyDigits, formatAmount } = useMoney();
  const canRedeem = company?.loyaltyMaxRedeemPct > 0;

  return (
    <ListCard>
      {company?.loyaltyEarnPct > 0 ? (
        <ListRow
          accessible
          icon="gift-outline"
          title={`Get ${company.loyaltyEarnPct}% back in points`}
          subtitle="On what you paid, added at pickup"
        />
      ) : null}
      <ListRow
        accessible
        icon="pricetag-outline"
        title={`1 point is worth ${formatAmount(convertPointsToAmount(1, currencyDigits))}`}
        subtitle={
          canRedeem
            ? 'Ask us to use them on your next order'
            : 'Points can’t be spent at the moment'
        }
      />
    </ListCard>
  );
}
