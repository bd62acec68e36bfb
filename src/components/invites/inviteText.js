import { formatDateTime, toOffsetIsoString } from '../../utils/dates';

/** An invite belongs to no single branch, so its expiry is shown in the phone's time zone. */
export function formatInviteExpiry(invite) {
  const expiryDate = new Date(invite.expiresAt);
  return formatDateTime(toOffsetIsoString(expiryDate, -expiryDate.getTimezoneOffset()));
}

export function formatInviteValidity(invite) {
  return `It works once, until ${formatInviteExpiry(invite)}.`;
}

export function formatJoinMessage(companyName, code) {
  return `Join ${companyName} on Rimsmith: sign in, tap “Join with a code” and enter ${code}.`;
}

export function formatInviteMessage(companyName, invite) {
  return `${formatJoinMessage(companyName, invite.code)} ${formatInviteValidity(invite)}`;
}
