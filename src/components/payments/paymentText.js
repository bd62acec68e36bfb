import { PAYMENT_METHODS } from '../../constants/paymentMethods';

/** Returns "€420 in cash". */
export function describePayment({ amount, method }, formatAmount) {
  return `${formatAmount(amount)} ${PAYMENT_METHODS[method].phrase}`;
}

export function formatPaymentAmount({ kind, amount }, formatAmount) {
  return `${kind === 'refund' ? '−' : ''}${formatAmount(amount)}`;
}

/** Returns `StatusPill` props, or null for an ordinary payment. */
export function getPaymentStatus({ kind, voidedAt, hasConflict }) {
  if (voidedAt) return { label: 'Voided', tone: 'neutral' };
  if (hasConflict) return { label: 'Flagged', tone: 'danger', icon: 'flag-outline' };
  return kind === 'refund' ? { label: 'Refund', tone: 'warning' } : null;
}

export function describeConflict({ orderId }) {
  const cause = orderId
    ? 'It may repeat another payment, or its order was cancelled.'
    : 'It was taken for an order that was discarded.';
  return `${cause} A manager keeps it if the money was received, or voids it.`;
}
