import { getDueStatus } from '../../src/utils/dueDates';

// 00:30 on 9 January at the branch, while UTC is still on 8 January.
const NOW = new Date('2027-01-08T22:30:00Z');

test.each([
  ['2027-01-08T17:00:00+02:00', 'late'],
  ['2027-01-09T00:29:00+02:00', 'late'],
  ['2027-01-09T00:30:00+02:00', 'today'],
  ['2027-01-09T23:59:00+02:00', 'today'],
  ['2027-01-10T00:00:00+02:00', null],
  [null, null],
])('dueAt=%s has the status %s', (dueAt, expectedStatus) => {
  expect(getDueStatus({ stage: 'painting', dueAt }, NOW)).toBe(expectedStatus);
});

test.each(['ready', 'issued', 'cancelled'])('an order with stage=%s is never late', (stage) => {
  expect(getDueStatus({ stage, dueAt: '2027-01-01T17:00:00+02:00' }, NOW)).toBeNull();
});
