import { getIsoDate } from '../../utils/dates';
import { toPhoneTime } from './chatText';

const GROUP_INTERVAL_MS = 15 * 60_000;

function isSameDay(message, otherMessage) {
  return getIsoDate(toPhoneTime(message.at)) === getIsoDate(toPhoneTime(otherMessage.at));
}

function continuesGroup(message, previousMessage) {
  return (
    message.senderId === previousMessage.senderId &&
    Date.parse(message.at) - Date.parse(previousMessage.at) < GROUP_INTERVAL_MS
  );
}

/** Returns all messages, oldest first. A fetch can return a message before its acknowledgement. */
export function mergeMessages(storedMessages, pendingMessages) {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  return [...storedMessages, ...pendingMessages.filter(({ id }) => !storedIds.has(id))];
}

export function buildMessageRows(storedMessages, pendingMessages) {
  const messages = mergeMessages(storedMessages, pendingMessages);

  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const startsDay = !previousMessage || !isSameDay(message, previousMessage);
    const startsGroup = startsDay || !continuesGroup(message, previousMessage);
    return { message, startsDay, startsGroup };
  });
}

/** For staff in a client's chat, only the client's reading counts, not a colleague's. */
export function getRecipientReadSequence({ members }, userId) {
  const otherMembers = members.filter(({ id }) => id !== userId);
  const client = otherMembers.find(({ role }) => role === 'client');
  const recipients = client ? [client] : otherMembers;
  return Math.max(0, ...recipients.map(({ lastReadSequence }) => lastReadSequence));
}
