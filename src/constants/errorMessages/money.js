export const MONEY_ERROR_MESSAGES = {
  refund_limit: 'That is more than can be refunded',
  prepayment_limit: 'The prepayment or the order’s balance has changed. Check the amounts again.',
  payment_refunded: 'Part of this payment was refunded, so it can’t be voided.',
  refund_not_voidable: 'A refund can’t be voided. Record a payment to correct it.',
  invalid_period: 'Choose a period of up to one year',
  export_too_large: 'This export has over 100,000 rows. Choose a shorter period or one branch.',
  no_cash: 'You have no cash to hand over.',
  cash_changed: 'Your cash has changed since you opened this. Check the new amount.',
  no_confirmer: 'There is no other manager or owner to confirm a handover.',
  handover_decided: 'Someone has already confirmed or rejected this handover.',
  own_handover: 'Someone else has to confirm your handover.',
};
