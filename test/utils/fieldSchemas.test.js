import {
  createAmountSchema,
  emailSchema,
  nameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  percentSchema,
  phoneSchema,
} from '../../src/utils/fieldSchemas';

const SCHEMAS = {
  name: nameSchema,
  amount: createAmountSchema(2),
  optionalAmount: createAmountSchema(2, { isOptional: true }),
  percent: percentSchema,
  phone: phoneSchema,
  optionalPhone: optionalPhoneSchema,
  email: emailSchema,
  optionalEmail: optionalEmailSchema,
};

test.each([
  ['name', ' Anna ', 'Anna'],
  ['amount', '1 250,50', 125050],
  ['optionalAmount', '', 0],
  ['percent', '7,25 %', 7.25],
  ['phone', { country: 'GB', number: '020 7946 0123' }, '+442079460123'],
  ['phone', { country: 'US', number: '\u202a+44 20 7946 0123\u202c' }, '+442079460123'],
  ['optionalPhone', { country: 'GB', number: ' ' }, null],
  ['email', ' Anna@Example.com ', 'anna@example.com'],
  ['optionalEmail', '', null],
])('%s converts %j to %j', (schemaName, input, expected) => {
  expect(SCHEMAS[schemaName].parse(input)).toBe(expected);
});

test.each([
  ['name', 'Enter a name', '  '],
  ['name', 'Use 120 characters or fewer', 'x'.repeat(121)],
  ['amount', 'The amount can’t be negative', '-1'],
  ['percent', 'Enter 0 to 100, with up to 2 decimals', '100.01'],
  ['phone', 'Enter a phone number', { country: 'GB', number: '' }],
  ['phone', 'Enter a valid phone number', { country: 'GB', number: '123' }],
  ['email', 'Enter an e-mail address', ''],
  ['email', 'Enter a valid e-mail address', 'anna@example'],
])('%s reports "%s"', (schemaName, expectedMessage, input) => {
  expect(SCHEMAS[schemaName].safeParse(input).error.issues[0].message).toBe(expectedMessage);
});
