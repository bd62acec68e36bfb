import { ROLE_LABELS } from '../../constants/roles';
import {
  formatRecentDay,
  formatTime,
  getDaysFromToday,
  toOffsetIsoString,
} from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/plural';
import { capitalizeFirstLetter } from '../../utils/text';

const MAX_PREVIEW_LENGTH = 100;
const ATTACHMENT_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice message' };

/** A chat can span branches, so its times follow the phone's time zone. */
export function toPhoneTime(isoString) {
  const date = new Date(isoString);
  return toOffsetIsoString(date, -date.getTimezoneOffset());
}

export function formatMessageTime({ at }) {
  return formatTime(toPhoneTime(at));
}

export function formatMessageDay({ at }) {
  return capitalizeFirstLetter(formatRecentDay(toPhoneTime(at)));
}

/** Returns the time of today's message, and the day of an older one. */
export function formatActivityTime(message) {
  const isToday = getDaysFromToday(toPhoneTime(message.at)) === 0;
  return isToday ? formatMessageTime(message) : formatMessageDay(message);
}

function truncateText(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}

export function describeContent({ kind, text, call }) {
  if (!call) return ATTACHMENT_LABELS[kind] ?? truncateText(text ?? '');
  if (call.outcome === 'missed') return 'Missed call';
  return call.isVideo ? 'Video call' : 'Audio call';
}

/** Returns "Tom: Photo". The name is omitted where the chat's title already gives it. */
export function describeMessage(message, chat, userId) {
  const content = describeContent(message);
  if (message.call || message.senderName === chat.title) return content;
  return `${message.senderId === userId ? 'You' : getFirstName(message.senderName)}: ${content}`;
}

export function describeAudience({ kind, name, branchId, members }, user) {
  if (kind === 'order') return 'Staff only';
  if (kind === 'client') return user.role === 'client' ? 'Your workshop' : 'Client';

  const colleagues = members.filter(({ id }) => id !== user.id);
  const isDirectChat = !name && !branchId && colleagues.length === 1;
  return isDirectChat ? ROLE_LABELS[colleagues[0].role] : formatCount(members.length, 'member');
}

export function describeTyping(names) {
  if (names.length === 0) return null;
  return names.length === 1
    ? `${getFirstName(names[0])} is typing…`
    : `${names.length} are typing…`;
}
