export const ORDER_ERROR_MESSAGES = {
  client_exists: 'Another client already has this contact',
  contact_required: 'Enter a phone number or an e-mail',
  order_closed: 'This order has already been issued or cancelled.',
  version_conflict: 'Someone else changed this order in the meantime.',
  stage_conflict: 'Someone else moved this order to another stage.',
  invalid_transition: 'An order moves one stage at a time.',
  unpaid_balance: 'Unpaid balance',
  points_limit: 'That is more points than this order can use',
  wheel_index_out_of_range: 'Damage is marked on a wheel that is no longer in this order',
  duplicate_wheel_index: 'A wheel can have only one damage record',
  technician_unavailable: 'This employee no longer works at this branch',
  duplicate_diameter: 'Each wheel size can have only one price',
};
