import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  createAmountSchema,
  createOptionalTextSchema,
} from '../../utils/fieldSchemas';
import { calculatePointsLimit, calculateSubtotal } from '../../utils/orderRules';
import { formatCount } from '../../utils/plural';
import { damageRecordsSchema, validateDamageRecords } from '../damage/damageRecords';
import { hasChangedValues } from './orderValues';

export const MAX_WHEEL_COUNT = 8;
export const MIN_DIAMETER = 8;
export const MAX_DIAMETER = 32;
export const MAX_QUANTITY = 99;
const MAX_LINE_COUNT = 50;

const lineSchema = z.object({
  serviceId: z.string(),
  name: z.string(),
  qty: z.int().min(1).max(MAX_QUANTITY),
  price: z.int().min(0),
});
const relatedRecordSchema = z.looseObject({ id: z.string() }).nullable();

const orderFieldsSchema = z.object({
  branchId: z.string(),
  vehicle: relatedRecordSchema,
  technician: relatedRecordSchema,
  wheelCount: z.int().min(1).max(MAX_WHEEL_COUNT),
  diameter: z.int().min(MIN_DIAMETER).max(MAX_DIAMETER),
  damageRecords: damageRecordsSchema,
  lines: z
    .array(lineSchema)
    .min(1, 'Add at least one service')
    .max(MAX_LINE_COUNT, `An order holds up to ${MAX_LINE_COUNT} services`),
  discount: z.int().min(0),
  pointsUsed: z.int().min(0),
  finish: createOptionalTextSchema(MAX_NAME_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  dueAt: z.string().nullable(),
});

/**
 * @typedef {object} PricingRules
 * @property {number} availablePoints The client's points plus `savedPoints`.
 * @property {number} savedPoints The points that the stored order already uses.
 * @property {number} maxRedeemPct
 * @property {number} currencyDigits
 * @property {boolean} isOnline
 */

function validateDeductions({ subtotal, discount, pointsUsed }, pricingRules, context) {
  const addIssue = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  const pointsLimit = calculatePointsLimit({ ...pricingRules, subtotal, discount });

  if (discount > subtotal) addIssue('discount', 'The discount is more than the services cost');
  if (pointsUsed > pointsLimit) {
    addIssue('pointsUsed', `This order can use up to ${formatCount(pointsLimit, 'point')}`);
  }
  if (!pricingRules.isOnline && pointsUsed !== pricingRules.savedPoints) {
    addIssue('pointsUsed', 'Points can only be changed with a connection');
  }
}

/** Unchanged pricing is not validated: the company's points limit may have been lowered since. */
export function createOrderSchema(pricingRules, initialValues) {
  return orderFieldsSchema.superRefine((values, context) => {
    validateDamageRecords(values, context);
    const { lines, discount, pointsUsed } = values;
    if (!hasChangedValues(initialValues, { lines, discount, pointsUsed })) return;
    validateDeductions({ ...values, subtotal: calculateSubtotal(lines) }, pricingRules, context);
  });
}

/** Converts the typed discount and points to integers. */
export function createDeductionsSchema(pricingRules, subtotal) {
  const textSchema = z.object({
    discount: createAmountSchema(pricingRules.currencyDigits, { isOptional: true }),
    pointsUsed: z
      .string()
      .trim()
      .regex(/^\d*$/, 'Enter a whole number of points')
      .transform(Number),
  });
  // A pipe runs its second schema only when both fields have been converted.
  return textSchema.pipe(
    z
      .any()
      .superRefine((values, context) =>
        validateDeductions({ ...values, subtotal }, pricingRules, context),
      ),
  );
}
