import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { GENERAL_ERROR_MESSAGES } from './general';
import { MONEY_ERROR_MESSAGES } from './money';
import { ORDER_ERROR_MESSAGES } from './orders';

/** What users read for each error code and field error code of the API. */
export const ERROR_MESSAGES = {
  ...GENERAL_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...ORDER_ERROR_MESSAGES,
  ...MONEY_ERROR_MESSAGES,
};
