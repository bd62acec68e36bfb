import { useWatch } from 'react-hook-form';

import { useMoney } from '../../hooks/useMoney';
import { percentSchema } from '../../utils/fieldSchemas';
import { calculatePoints, convertPointsToAmount } from '../../utils/orderRules';
import { formatCount } from '../../utils/plural';
import { MoneyCard } from '../ui/MoneyCard';

const EXAMPLE_TOTAL_UNITS = 1000;

export function LoyaltyExample({ control }) {
  const { currencyDigits, formatAmount } = useMoney();
  const { loyaltyEarnPct, loyaltyMaxRedeemPct } = useWatch({ control });
  const pointValue = convertPointsToAmount(1, currencyDigits);
  const total = EXAMPLE_TOTAL_UNITS * pointValue;

  function formatPoints(percentText) {
    const { success, data: percent } = percentSchema.safeParse(percentText);
    if (!success) return '– points';
    return formatCount(calculatePoints(total, percent, currencyDigits), 'point');
  }

  return (
    <MoneyCard
      label={`A paid ${formatAmount(total)} order earns`}
      amount={formatPoints(loyaltyEarnPct)}
      caption={`A client can spend up to ${formatPoints(loyaltyMaxRedeemPct)} on an order that size. One point is worth ${formatAmount(pointValue)}.`}
    />
  );
}
