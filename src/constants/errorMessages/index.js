import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { APPOINTMENT_ERROR_MESSAGES } from './appointments';
import { CALL_ERROR_MESSAGES } from './calls';
import { CHAT_ATTACHMENT_ERROR_MESSAGES } from './chatAttachments';
import { GENERAL_ERROR_MESSAGES } from './general';
import { MONEY_ERROR_MESSAGES } from './money';
import { ORDER_ERROR_MESSAGES } from './orders';
import { SALARY_ERROR_MESSAGES } from './salaries';
import { STORAGE_ERROR_MESSAGES } from './storage';

/** What users read for each error code and field error code of the API. */
export const ERROR_MESSAGES = {
  ...APPOINTMENT_ERROR_MESSAGES,
  ...CALL_ERROR_MESSAGES,
  ...CHAT_ATTACHMENT_ERROR_MESSAGES,
  ...GENERAL_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...ORDER_ERROR_MESSAGES,
  ...MONEY_ERROR_MESSAGES,
  ...SALARY_ERROR_MESSAGES,
  ...STORAGE_ERROR_MESSAGES,
};
