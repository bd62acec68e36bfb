import { getListPrice, isPricedPerOrder } from '../../utils/orderRules';

function listPrices({ price, priceBands = [] }) {
  return [price, ...priceBands.map((band) => band.price)];
}

export function hasDiameterPrices(service) {
  return new Set(listPrices(service)).size > 1;
}

export function getLowestPrice(service) {
  return Math.min(...listPrices(service));
}

/** Returns "€90", or "from €120" when the price depends on the diameter. */
export function formatStartingPrice(service, formatAmount) {
  const amountText = formatAmount(getLowestPrice(service));
  return hasDiameterPrices(service) ? `from ${amountText}` : amountText;
}

/** Returns "€140 each for 19″", or "from €120 each" without `diameter`. */
export function formatListPrice(service, diameter, formatAmount) {
  const unitText = isPricedPerOrder(service) ? 'per order' : 'each';
  if (!diameter || !hasDiameterPrices(service)) {
    return `${formatStartingPrice(service, formatAmount)} ${unitText}`;
  }
  return `${formatAmount(getListPrice(service, diameter))} ${unitText} for ${diameter}″`;
}
