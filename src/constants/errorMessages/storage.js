export const STORAGE_ERROR_MESSAGES = {
  future_date: 'Choose today or an earlier day',
  invalid_location: 'Use letters or digits, like A-03',
  storage_fee_changed: 'The fee has changed since you opened this. Check the new amount.',
  storage_item_released: 'This set has been released, so it can’t be changed.',
};
