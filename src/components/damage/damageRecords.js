import { z } from 'zod';

import { DAMAGE_KINDS } from '../../constants/damageKinds';
import { ORDER_ERROR_MESSAGES } from '../../constants/errorMessages/orders';
import { createOptionalTextSchema } from '../../utils/fieldSchemas';

const MAX_DAMAGE_NOTE_LENGTH = 300;

export const wheelDamageSchema = z.object({
  kinds: z.array(z.enum(DAMAGE_KINDS)).min(1, 'Choose at least one kind of damage'),
  note: createOptionalTextSchema(MAX_DAMAGE_NOTE_LENGTH).nullable(),
});

export const damageRecordsSchema = z.array(
  wheelDamageSchema.extend({ wheelIndex: z.int().min(0) }),
);

/** A cached card or a queued order may lack the field. */
export function getDamageRecords(order) {
  return order.damageRecords ?? [];
}

export function findRecord(damageRecords, wheelIndex) {
  return damageRecords.find((record) => record.wheelIndex === wheelIndex);
}

export function isUnsafe(record) {
  return record.kinds.includes('unsafe');
}

export function getOutOfRangeRecords(damageRecords, wheelCount) {
  return damageRecords.filter(({ wheelIndex }) => wheelIndex >= wheelCount);
}

/** A zod refinement of the order's values: lowering `wheelCount` must not discard a record. */
export function validateDamageRecords({ damageRecords, wheelCount }, context) {
  if (getOutOfRangeRecords(damageRecords, wheelCount).length === 0) return;
  context.addIssue({
    code: 'custom',
    path: ['damageRecords'],
    message: ORDER_ERROR_MESSAGES.wheel_index_out_of_range,
  });
}
