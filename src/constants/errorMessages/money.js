export const MONEY_ERROR_MESSAGES = {
  refund_limit: 'That is more than can be refunded',
};
