export const CALL_ERROR_MESSAGES = {
  already_in_call: 'You’re in a call on another device.',
  call_full: 'This call already has four people.',
  call_in_progress: 'There’s already a call in this chat.',
  nobody_to_call: 'Nobody else in this chat has the app.',
};
