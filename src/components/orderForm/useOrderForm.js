import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { calculateTotal } from '../../utils/orderRules';
import { createOrderSchema } from './orderSchema';
import { hasChangedValues } from './orderValues';

/** The state that New order and Edit order share. Pass the result to `OrderForm`. */
export function useOrderForm(client, initialValues) {
  const { company } = useSession();
  const { currencyDigits } = useMoney();
  const isOnline = useIsOnline();
  const savedPoints = initialValues.pointsUsed;
  const pricingRules = {
    availablePoints: Math.max(0, client.loyaltyPoints) + savedPoints,
    savedPoints,
    maxRedeemPct: company?.loyaltyMaxRedeemPct ?? 0,
    currencyDigits,
    isOnline,
  };

  const form = useForm({
    resolver: zodResolver(createOrderSchema(pricingRules, initialValues)),
    defaultValues: initialValues,
  });
  const values = useWatch({ control: form.control });
  const guard = useDiscardGuard(hasChangedValues(initialValues, values));
  const total = calculateTotal({ ...values, currencyDigits });

  return { form, client, guard, pricingRules, total };
}
