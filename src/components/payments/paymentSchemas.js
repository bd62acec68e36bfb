import { z } from 'zod';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { createAmountSchema, reasonSchema } from '../../utils/fieldSchemas';

const methodSchema = z.enum(Object.keys(PAYMENT_METHODS));

export const voidSchema = z.object({ reason: reasonSchema });

export const paymentFiltersSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  method: methodSchema.optional(),
});

export function createPaymentSchema(currencyDigits) {
  return z.object({
    amount: createAmountSchema(currencyDigits).pipe(
      z.number().positive('Enter an amount above zero'),
    ),
    method: methodSchema,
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
