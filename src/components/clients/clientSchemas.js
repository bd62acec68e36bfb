import { z } from 'zod';

import { getFieldErrorMessage } from '../../utils/errors';
import {
  MAX_NAME_LENGTH,
  createOptionalTextSchema,
  nameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
} from '../../utils/fieldSchemas';
import { toPhoneInput } from '../../utils/phone';

const MAX_PLATE_LENGTH = 16;
const PHONE_PATTERN = /^\+?[\d\s().-]{5,}$/;

export const clientSchema = z
  .object({ name: nameSchema, phone: optionalPhoneSchema, email: optionalEmailSchema })
  .refine(({ phone, email }) => phone || email, {
    path: ['phone'],
    error: getFieldErrorMessage('contact_required'),
  });

export const vehicleSchema = z.object({
  make: createOptionalTextSchema(MAX_NAME_LENGTH).pipe(z.string('Enter the make and model')),
  plate: createOptionalTextSchema(MAX_PLATE_LENGTH).transform(
    (plate) => plate?.toUpperCase() ?? '',
  ),
});

/** Puts `searchText` into the field that it resembles. Text like a plate fills none. */
export function createClientDefaults(searchText) {
  const text = searchText.trim();
  const values = { name: '', phone: toPhoneInput(null), email: '' };
  if (text.includes('@')) return { ...values, email: text };
  if (PHONE_PATTERN.test(text)) return { ...values, phone: toPhoneInput(text) };
  if (/\d/.test(text)) return values;
  // The search field does not capitalise words.
  return { ...values, name: text.replace(/(^|\s)\S/g, (initial) => initial.toUpperCase()) };
}
