import { create } from 'zustand';

import { playLightHaptic } from '../services/haptics';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Replaces the current toast. Callable outside React.
 * @param {string} message
 * @param {{tone?: import('../theme/colors').Tone}} [options]
 */
export function showToast(message, { tone = 'success' } = {}) {
  useToastStore.setState({ toast: { message, tone } });
  playLightHaptic();
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
