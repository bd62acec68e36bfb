import { zodResolver } from '@hookform/resolvers/zod';
import { useSyncExternalStore } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { calculateTotal } from '../../utils/orderRules';
import { createOrderSchema } from './orderSchema';
import { hasChangedValues } from './orderValues';

/**
 * Renders only when the primitive that `selectValue` returns changes. Unlike the `compute` option
 * of `useWatch`, it also follows a new `selectValue`.
 */
function useFormSelector({ subscribe, getValues }, selectValue) {
  return useSyncExternalStore(
    (callback) => subscribe({ formState: { values: true }, callback }),
    () => selectValue(getValues()),
  );
}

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
  const hasChanges = useFormSelector(form, (values) => hasChangedValues(initialValues, values));
  const total = useFormSelector(form, (values) => calculateTotal({ ...values, currencyDigits }));
  const guard = useDiscardGuard(hasChanges);

  return { form, client, guard, pricingRules, total };
}
