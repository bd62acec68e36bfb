import { formatNumber } from './numbers';

const MAX_AMOUNT = 99_999_999_999;

const EDGE_CURRENCY_SYMBOLS = /^\p{Sc}\s*|\s*\p{Sc}$/gu;
// Groups of three digits, or the Indian 12,34,567, with the same separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUP_SIZE = 3;

function getDecimalSeparator() {
  return formatNumber(1.5).includes(',') ? ',' : '.';
}

/** Formats minor units in the phone's locale. A whole amount has no decimals. */
export function formatAmount(amount, { currency, currencyDigits }) {
  const unitSize = 10 ** currencyDigits;
  const fractionDigits = amount % unitSize === 0 ? 0 : currencyDigits;
  // `|| 0` prevents "-0" for a negated zero.
  return formatNumber(amount / unitSize || 0, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function getCurrencySymbol(currency) {
  return formatAmount(0, { currency, currencyDigits: 0 }).replace(/[\p{N}\s]/gu, '');
}

/** Formats minor units as the initial text of an input: no symbol and no grouping. */
export function formatAmountInput(amount, currencyDigits) {
  const unitSize = 10 ** currencyDigits;
  if (amount % unitSize === 0) return String(amount / unitSize);
  return (amount / unitSize).toFixed(currencyDigits).replace('.', getDecimalSeparator());
}

function normalizeAmountText(text) {
  return text
    .normalize('NFKC')
    .trim()
    .replace(EDGE_CURRENCY_SYMBOLS, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (arabicDigit) => arabicDigit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[\s'’]+/g, ' ');
}

function toMinorUnits(integerText, fractionText, currencyDigits) {
  const significantFraction = fractionText.replace(/0+$/, '');
  if (significantFraction.length > currencyDigits) return { error: 'too_many_decimals' };

  const digits = integerText.replace(/\D/g, '') + significantFraction.padEnd(currencyDigits, '0');
  const amount = Number(digits);
  return amount > MAX_AMOUNT ? { error: 'too_large' } : { amount };
}

/** "1,250" is 1250 or 1.25: it is accepted only when the locale and the currency agree. */
function parseAmbiguousAmount(text, separator, currencyDigits) {
  const isDecimalSeparator = separator === getDecimalSeparator();
  const allowsThreeDecimals = currencyDigits >= GROUP_SIZE;
  if (isDecimalSeparator !== allowsThreeDecimals) return { error: 'ambiguous' };
  if (!isDecimalSeparator) return toMinorUnits(text, '', currencyDigits);

  const [integerText, fractionText] = text.split(separator);
  return toMinorUnits(integerText, fractionText, currencyDigits);
}

/**
 * Converts typed text to minor units without floating-point arithmetic.
 *
 * @returns {{amount: number} | {error: 'empty' | 'negative' | 'invalid' | 'ambiguous' | 'too_many_decimals' | 'too_large'}}
 */
export function validateAmount(text, currencyDigits) {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') return { error: 'empty' };
  if (/^[-−–]/.test(normalizedText)) return { error: 'negative' };

  const separator = normalizedText.match(AMBIGUOUS_NUMBER)?.[1];
  if (separator) return parseAmbiguousAmount(normalizedText, separator, currencyDigits);
  if (/^\d+$/.test(normalizedText) || GROUPED_INTEGER.test(normalizedText)) {
    return toMinorUnits(normalizedText, '', currencyDigits);
  }

  const decimalMatch = normalizedText.match(/^(.*)([.,])(\d*)$/);
  if (!decimalMatch || !/\d/.test(normalizedText)) return { error: 'invalid' };

  const [, integerText, decimalSeparator, fractionText] = decimalMatch;
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isValidInteger || integerText.includes(decimalSeparator)) return { error: 'invalid' };
  return toMinorUnits(integerText, fractionText, currencyDigits);
}

/** Returns minor units, or null when `validateAmount` rejects `text`. */
export function parseAmount(text, currencyDigits) {
  return validateAmount(text, currencyDigits).amount ?? null;
}
