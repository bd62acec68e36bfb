import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';
import { formatPhone } from '../utils/phone';

async function openLink(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(failureMessage, { tone: 'warning' });
  }
}

export function openDialer(phone) {
  return openLink(`tel:${phone}`, `The call didn’t start. The number is ${formatPhone(phone)}`);
}

export function openEmailComposer(email) {
  // An address can contain "?" or "%", which have a meaning in a URL.
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return openLink(`mailto:${recipient}`, `No mail app opened. The address is ${email}`);
}
