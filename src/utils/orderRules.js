// The server owns these rules. The app repeats them for offline work, and both test suites run the
// cases in test/cases/orderRules.json.

import { OPEN_STAGES, STAGE_SEQUENCE } from '../constants/stages';

export function isOrderOpen(order) {
  return OPEN_STAGES.includes(order.stage);
}

export function getNextStage(stage) {
  if (!OPEN_STAGES.includes(stage)) return null;
  return STAGE_SEQUENCE[STAGE_SEQUENCE.indexOf(stage) + 1];
}

export function getPreviousStage(stage) {
  return OPEN_STAGES[OPEN_STAGES.indexOf(stage) - 1] ?? null;
}

export function convertPointsToAmount(points, currencyDigits) {
  return points * 10 ** currencyDigits;
}

/** Returns the price of the last band that `diameter` reaches; `priceBands` is ascending. */
export function getListPrice({ price, priceBands = [] }, diameter) {
  return priceBands.findLast(({ minDiameter }) => minDiameter <= diameter)?.price ?? price;
}

export function isPricedPerOrder(service) {
  return service.pricingUnit === 'order';
}

export function calculateSubtotal(lines) {
  return lines.reduce((sum, line) => sum + line.qty * line.price, 0);
}

export function calculateTotal({ lines, discount, pointsUsed, currencyDigits }) {
  const pointsAmount = convertPointsToAmount(pointsUsed, currencyDigits);
  return Math.max(0, calculateSubtotal(lines) - discount - pointsAmount);
}

export function calculateBalance({ stage, total, paid }) {
  return stage === 'cancelled' ? 0 : total - paid;
}

export function hasUnpaidBalance(order) {
  return calculateBalance(order) > 0;
}

/** Returns `percent` of `amount` in whole points, rounded down, without floating-point error. */
export function calculatePoints(amount, percent, currencyDigits) {
  const basisPoints = BigInt(Math.round(percent * 100));
  const divisor = BigInt(convertPointsToAmount(10_000, currencyDigits));
  return Number((BigInt(amount) * basisPoints) / divisor);
}

export function calculatePointsLimit({
  subtotal,
  discount,
  availablePoints,
  maxRedeemPct,
  currencyDigits,
}) {
  const companyLimit = calculatePoints(subtotal, maxRedeemPct, currencyDigits);
  const payablePoints = calculatePoints(Math.max(0, subtotal - discount), 100, currencyDigits);
  return Math.max(0, Math.min(companyLimit, availablePoints, payablePoints));
}
