import { create } from 'zustand';

import { playLightHaptic } from '../services/haptics';
import { getErrorMessage } from '../utils/errors';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Replaces the current toast. Callable outside React.
 * @param {string} message
 * @param {object} [options]
 * @param {import('../theme/colors').Tone} [options.tone]
 * @param {string} [options.detail]
 * @param {{label: string, onPress: () => void}} [options.action]
 */
export function showToast(message, { tone = 'success', detail, action } = {}) {
  useToastStore.setState({ toast: { message, tone, detail, action } });
  playLightHaptic();
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

export function hideActionToast() {
  if (useToastStore.getState().toast?.action) hideToast();
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
