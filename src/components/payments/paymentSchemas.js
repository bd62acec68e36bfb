import { z } from 'zod';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { createAmountSchema, reasonSchema } from '../../utils/fieldSchemas';

export function createPaymentSchema(currencyDigits) {
  return z.object({
    amount: createAmountSchema(currencyDigits).pipe(
      z.number().positive('Enter an amount above zero'),
    ),
    method: z.enum(Object.keys(PAYMENT_METHODS)),
  });
}

export function createRefundSchema({ currencyDigits, formatAmount }, maxAmount) {
  return createPaymentSchema(currencyDigits)
    .extend({
      reason: reasonSchema,
    })
    .refine(({ amount }) => amount <= maxAmount, {
      path: ['amount'],
      error: `You can refund up to ${formatAmount(maxAmount)}`,
    });
}
