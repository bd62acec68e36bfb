export const CALL_STATUS_TEXTS = {
  preparing: 'Connecting…',
  outgoing: 'Calling…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
};

/** By `endReason`. An ending with a `retryLabel` stays until it is closed. */
export const CALL_ENDINGS = {
  completed: { title: 'Call ended' },
  answeredElsewhere: { title: 'Answered on another phone' },
  missed: { title: 'Missed call' },
  unanswered: {
    title: 'No answer',
    message: 'They will see your call in the chat.',
    retryLabel: 'Call again',
  },
  declined: { title: 'Call declined', retryLabel: 'Call again' },
  busy: {
    title: 'On another call',
    message: 'They will see your call in the chat.',
    retryLabel: 'Call again',
  },
  failed: {
    title: 'Call failed',
    message: 'Check your connection and try again.',
    retryLabel: 'Try again',
  },
  offline: {
    title: 'No connection',
    message: 'Calls need the internet. Try again when you’re back online.',
    retryLabel: 'Try again',
  },
  full: { title: 'The call is full', message: 'Up to four people can be in a call.' },
  alreadyInCall: { title: 'You’re in a call on another phone' },
  nobodyToCall: { title: 'Nobody to call', message: 'No one else in this chat has the app.' },
  rateLimited: {
    title: 'Too many calls',
    message: 'Wait a minute and try again.',
    retryLabel: 'Try again',
  },
  microphoneDenied: {
    title: 'Microphone access is off',
    message:
      'Rimsmith needs the microphone so that others can hear you. You can still write in the chat.',
    retryLabel: 'Try again',
  },
};
