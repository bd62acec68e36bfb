import { formatAmount, formatAmountInput, getCurrencySymbol, parseAmount } from '../utils/money';
import { useSession } from './useSession';

// A closing sheet can render after sign-out. XXX is the ISO 4217 code for "no currency".
const NO_CURRENCY = { currency: 'XXX', currencyDigits: 2 };

/** Binds the money functions to the company's currency. */
export function useMoney() {
  const { company } = useSession();
  const { currency, currencyDigits } = company ?? NO_CURRENCY;

  return {
    currency,
    currencyDigits,
    currencySymbol: getCurrencySymbol(currency),
    formatAmount: (amount) => formatAmount(amount, { currency, currencyDigits }),
    formatAmountInput: (amount) => formatAmountInput(amount, currencyDigits),
    parseAmount: (text) => parseAmount(text, currencyDigits),
  };
}
