import { PAYMENT_METHODS } from '../../constants/paymentMethods';

/** Returns "€420 in cash". */
export function describePayment({ amount, method }, formatAmount) {
  return `${formatAmount(amount)} ${PAYMENT_METHODS[method].phrase}`;
}
