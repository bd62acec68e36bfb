// A form line's `fixedPriceDiameter` is null while its price follows the price list. For a saved or
// typed price it is the diameter at which that price was set.

import { getListPrice, isPricedPerOrder } from '../../utils/orderRules';

export function findLineService(line, services = []) {
  return services.find(({ id }) => id === line.serviceId);
}

export function createLine(service, { wheelCount, diameter }) {
  const followsWheelCount = !isPricedPerOrder(service);
  return {
    serviceId: service.id,
    name: service.name,
    price: getListPrice(service, diameter),
    qty: followsWheelCount ? wheelCount : 1,
    followsWheelCount,
    fixedPriceDiameter: null,
  };
}

export function applyWheelCount(lines, services, wheelCount) {
  return lines.map((line) => {
    // A saved line has no unit, and its quantity can equal the wheel count by coincidence.
    const service = findLineService(line, services);
    if (!line.followsWheelCount || (service && isPricedPerOrder(service))) return line;
    return { ...line, qty: wheelCount };
  });
}

export function applyDiameter(lines, services, diameter) {
  return lines.map((line) => {
    const service = findLineService(line, services);
    if (!service || line.fixedPriceDiameter) return line;
    return { ...line, price: getListPrice(service, diameter) };
  });
}

/** Returns the list price to offer for `line`, or null. A fixed price holds within its band. */
export function getSuggestedPrice({ price, fixedPriceDiameter }, service, diameter) {
  if (!service) return null;
  const listPrice = getListPrice(service, diameter);
  const isSameBand = fixedPriceDiameter && getListPrice(service, fixedPriceDiameter) === listPrice;
  return isSameBand || listPrice === price ? null : listPrice;
}
