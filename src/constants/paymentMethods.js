/** `phrase` completes a sentence such as "Record €420 in cash". */
export const PAYMENT_METHODS = {
  cash: { label: 'Cash', icon: 'cash-outline', phrase: 'in cash' },
  card: { label: 'Card', icon: 'card-outline', phrase: 'by card' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal-outline', phrase: 'by transfer' },
};
