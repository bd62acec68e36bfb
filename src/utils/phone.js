import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { getDeviceRegion } from './locale';

const FALLBACK_COUNTRY = 'US';
// Numbers copied from a contacts app are wrapped in invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function getDefaultCountry() {
  const region = getDeviceRegion();
  return region && isSupportedCountry(region) ? region : FALLBACK_COUNTRY;
}

/** Returns E.164, or null for an impossible number. A leading "+" overrides `country`. */
export function parsePhone(text, country = getDefaultCountry()) {
  const phone = parsePhoneNumberFromString(text.replace(DIRECTION_MARKS, '').trim(), {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isPossible() ? phone.number : null;
}

export function formatPhone(e164) {
  if (!e164) return '';
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** Returns a phone field's `{country, number}` value; it is blank without `e164`. */
export function toPhoneInput(e164) {
  const phone = parsePhoneNumberFromString(e164 ?? '');
  if (!phone?.country) return { country: getDefaultCountry(), number: e164 ?? '' };
  return { country: phone.country, number: phone.formatNational() };
}
