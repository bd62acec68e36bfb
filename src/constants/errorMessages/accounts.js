export const ACCOUNT_ERROR_MESSAGES = {
  wrong_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  delivery_failed: 'We couldn’t send the code. Please try again.',
  sign_in_method_unavailable: 'This way of signing in isn’t available.',
  membership_ended: 'You no longer have access to this workshop.',
  invalid_join_code: 'That code is wrong, used or expired. Ask the workshop for a new one.',
  already_member: 'You already belong to this workshop.',
  unknown_currency: 'Choose a currency from the list',
  unknown_time_zone: 'Choose a time zone from the list',
  hours_reversed: 'Closing time must be after opening time',
};
