import { getCalendars, getLocales } from 'expo-localization';

export function getLocale() {
  return getLocales()[0].languageTag;
}

export function getDeviceRegion() {
  return getLocales()[0].regionCode;
}

export function getDeviceCurrency() {
  return getLocales()[0].currencyCode;
}

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/** Returns undefined when the phone has no preference, so that the locale decides. */
export function getHourCycle() {
  const { uses24hourClock } = getCalendars()[0];
  if (typeof uses24hourClock !== 'boolean') return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}
