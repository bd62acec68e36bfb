/** The server assigns numbers, so an unsent order has none. */
export function formatOrderNumber({ number }) {
  return number === null ? 'New' : `#${number}`;
}

/** Returns "BMW 330i · 4 × 19″". No-break spaces keep the count and diameter on one line. */
export function describeWheels({ vehicleMake, wheelCount, diameter }) {
  return [vehicleMake, `${wheelCount}\u00a0×\u00a0${diameter}″`].filter(Boolean).join(' · ');
}
