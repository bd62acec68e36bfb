/** The server assigns numbers, so an unsent order has none. */
export function formatOrderNumber({ number }) {
  return number === null ? 'New' : `#${number}`;
}

/** Returns "BMW 330i · 4 × 19″". */
export function describeWheels({ vehicleMake, wheelCount, diameter }) {
  return [vehicleMake, `${wheelCount} × ${diameter}″`].filter(Boolean).join(' · ');
}
