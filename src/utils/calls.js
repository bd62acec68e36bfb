export const MAX_CALL_PARTICIPANTS = 4;

export function getParticipantState(call, userId) {
  return call.participants.find((participant) => participant.userId === userId)?.state;
}

export function isRingingFor(call, userId) {
  return call.status !== 'ended' && getParticipantState(call, userId) === 'ringing';
}

/** Returns `02:14`, or `1:02:14` from one hour. */
export function formatCallDuration(durationSeconds) {
  const hours = Math.floor(durationSeconds / 3600);
  const text = [(durationSeconds / 60) % 60, durationSeconds % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}
