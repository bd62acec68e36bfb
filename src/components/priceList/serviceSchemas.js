import { z } from 'zod';

import { createAmountSchema, nameSchema } from '../../utils/fieldSchemas';

const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 24 * 60;
const DURATION_MESSAGE = `Enter ${MIN_DURATION_MINUTES} to ${MAX_DURATION_MINUTES} minutes`;

const durationSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, DURATION_MESSAGE)
  .transform(Number)
  .pipe(
    z
      .number(DURATION_MESSAGE)
      .min(MIN_DURATION_MINUTES, DURATION_MESSAGE)
      .max(MAX_DURATION_MINUTES, DURATION_MESSAGE),
  );

export function createServiceSchema(currencyDigits) {
  const priceSchema = createAmountSchema(currencyDigits);
  return z.object({
    name: nameSchema,
    price: priceSchema,
    priceBands: z.array(z.object({ minDiameter: z.int(), price: priceSchema })),
    pricingUnit: z.enum(['wheel', 'order']),
    durationMin: durationSchema,
  });
}

/** A blank price becomes null, which skips that service. */
export function createStarterSchema(currencyDigits) {
  const priceSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createAmountSchema(currencyDigits).nullable());
  return z.object({ prices: z.array(priceSchema) });
}
