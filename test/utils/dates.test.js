import { getCalendars, getLocales } from 'expo-localization';

import { formatRelativeDateTime, formatTime, toOffsetIsoString } from '../../src/utils/dates';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const NOW = new Date('2027-03-26T23:30:00Z');

function setDeviceLocale(languageTag, uses24hourClock) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => setDeviceLocale('en-GB', true));

test.each([
  ['en-GB', null, /^09:00$/],
  ['en-US', null, /^9:00\sAM$/],
  ['en-US', true, /^09:00$/],
])('formats the hour for %s with uses24hourClock=%s', (languageTag, uses24hourClock, expected) => {
  setDeviceLocale(languageTag, uses24hourClock);

  expect(formatTime('2027-03-27T09:00:00+01:00')).toMatch(expected);
});

test.each([
  ['2027-03-27T09:00:00+01:00', 'today, 09:00'],
  ['2027-03-28T17:00:00+02:00', 'tomorrow, 17:00'],
  ['2027-03-25T23:45:10.123456-04:00', 'yesterday, 23:45'],
  ['2027-03-14T02:30:00+01:00', '14 Mar, 02:30'],
  ['2026-12-31T10:00:00Z', '31 Dec 2026, 10:00'],
])('formats %s as "%s"', (isoString, expected) => {
  expect(formatRelativeDateTime(isoString, NOW)).toBe(expected);
});

test.each([
  [60, '2027-03-27T00:30:00+01:00'],
  [-210, '2027-03-26T20:00:00-03:30'],
])('writes an instant at offset %i as %s', (offsetMinutes, expected) => {
  expect(toOffsetIsoString(NOW, offsetMinutes)).toBe(expected);
});
