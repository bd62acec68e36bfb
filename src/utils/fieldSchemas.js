import { z } from 'zod';

import { formatAmountInput, parseAmount, validateAmount } from './money';
import { parsePhone } from './phone';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;
const PERCENT_DIGITS = 2;
const PERCENT_SCALE = 10 ** PERCENT_DIGITS;

const AMOUNT_MESSAGES = {
  empty: 'Enter an amount',
  negative: 'The amount can’t be negative',
  invalid: 'Enter a number, like 1250.50',
  ambiguous: 'Type it without a thousands separator, like 1250 or 1.25',
  too_many_decimals: 'Too many decimal places for this currency',
  too_large: 'This amount is too large',
};

function rejectValue(context, message) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Trimmed text; blank becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const reasonSchema = createTextSchema(MAX_NOTE_LENGTH).min(1, 'Enter a reason');

/** Text to minor units. With `isOptional`, blank becomes 0. */
export function createAmountSchema(currencyDigits, { isOptional = false } = {}) {
  return z.string().transform((text, context) => {
    const { amount, error } = validateAmount(text, currencyDigits);
    if (error === 'empty' && isOptional) return 0;
    return error ? rejectValue(context, AMOUNT_MESSAGES[error]) : amount;
  });
}

/** Text to a number from 0 to 100. */
export const percentSchema = z.string().transform((text, context) => {
  const scaledPercent = parseAmount(text.replace(/%\s*$/, ''), PERCENT_DIGITS);
  if (scaledPercent === null || scaledPercent > 100 * PERCENT_SCALE) {
    return rejectValue(context, 'Enter 0 to 100, with up to 2 decimals');
  }
  return scaledPercent / PERCENT_SCALE;
});

/** The inverse of `percentSchema`, for a form's initial values. */
export function formatPercentInput(percent) {
  return formatAmountInput(Math.round(percent * PERCENT_SCALE), PERCENT_DIGITS);
}

/** `{country, number}` to E.164; a blank number becomes null. */
export const optionalPhoneSchema = z
  .object({ country: z.string(), number: z.string() })
  .transform(({ country, number }, context) => {
    if (number.trim() === '') return null;
    return parsePhone(number, country) ?? rejectValue(context, 'Enter a valid phone number');
  });

export const phoneSchema = optionalPhoneSchema.pipe(z.string('Enter a phone number'));

/** Lowercase address; blank becomes null. */
export const optionalEmailSchema = createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(
  z
    .email({
      pattern: /^[^\s@,;<>]+@([^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/,
      error: 'Enter a valid e-mail address',
    })
    .toLowerCase()
    .nullable(),
);

export const emailSchema = optionalEmailSchema.pipe(z.string('Enter an e-mail address'));
