import { getLocale } from '../../src/utils/locale';
import {
  formatAmount,
  formatAmountInput,
  parseAmount,
  validateAmount,
} from '../../src/utils/money';

jest.mock('../../src/utils/locale');

beforeEach(() => getLocale.mockReturnValue('en-GB'));

test.each([
  ['1250,50', 125050],
  ['1 250,50', 125050],
  ['1\u202f250,50', 125050],
  ['1250.50', 125050],
  ['1,250.50', 125050],
  ['1.250,5', 125050],
  ['1’250.50', 125050],
  [' €1250.50 ', 125050],
  ['١٢٥٠٫٥', 125050],
  ['1,250', 125000],
  ['12,34,567', 123456700],
  ['33.35', 3335],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
  ['999999999.99', 99_999_999_999],
])('parses %j as %i minor units', (text, expected) => {
  expect(parseAmount(text, 2)).toBe(expected);
});

test.each([
  [' ', 'empty'],
  ['-5', 'negative'],
  ['12,5,0', 'invalid'],
  ['12 50', 'invalid'],
  ['1,250,50', 'invalid'],
  ['1e5', 'invalid'],
  ['.', 'invalid'],
  ['1.250', 'ambiguous'],
  ['0.125', 'too_many_decimals'],
  ['1000000000', 'too_large'],
])('rejects %j as %s', (text, error) => {
  expect(validateAmount(text, 2)).toEqual({ error });
});

test.each([
  ['de-DE', 2, { amount: 125000 }],
  ['de-DE', 0, { amount: 1250 }],
  ['en-GB', 3, { amount: 1250 }],
  ['de-DE', 3, { error: 'ambiguous' }],
])('reads "1.250" in %s with %i currency digits as %j', (locale, currencyDigits, expected) => {
  getLocale.mockReturnValue(locale);

  expect(validateAmount('1.250', currencyDigits)).toEqual(expected);
});

test.each([
  [1100000, '€11,000'],
  [125050, '€1,250.50'],
  [-0, '€0'],
])('formats %i as %s', (amount, expected) => {
  expect(formatAmount(amount, { currency: 'EUR', currencyDigits: 2 })).toBe(expected);
});

test('input text uses the decimal separator of the locale', () => {
  getLocale.mockReturnValue('de-DE');

  expect(formatAmountInput(125050, 2)).toBe('1250,50');
});
