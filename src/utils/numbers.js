import { getLocale } from './locale';

// Constructing an Intl.NumberFormat is slow on Hermes, and every list row formats an amount.
const numberFormats = new Map();

export function formatNumber(value, options = {}) {
  const locale = getLocale();
  const cacheKey = JSON.stringify([locale, options]);
  if (!numberFormats.has(cacheKey)) {
    numberFormats.set(cacheKey, new Intl.NumberFormat(locale, options));
  }
  return numberFormats.get(cacheKey).format(value);
}
