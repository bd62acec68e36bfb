function sumEventAmounts(events, kind) {
  return events.filter((event) => event.kind === kind).reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns how much of a cancelled order's payments the client still holds as a prepayment. */
export function calculateRefundableAmount({ history, client }) {
  const cancellationIndex = history.findIndex((event) => event.to === 'cancelled');
  if (cancellationIndex === -1) return 0;

  const laterEvents = history.slice(cancellationIndex);
  const remainingAmount =
    sumEventAmounts(laterEvents, 'movedToBalance') - sumEventAmounts(laterEvents, 'refunded');
  // Part of that amount may have settled the client's other debts.
  return Math.max(0, Math.min(remainingAmount, -client.balance));
}

/** Returns how much of an order's balance the client's prepayment can pay. */
export function calculateUsablePrepayment({ balance, client }) {
  return Math.max(0, Math.min(balance, -client.balance));
}
