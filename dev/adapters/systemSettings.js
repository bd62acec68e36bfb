import { showToast } from '../../src/stores/toastStore';

// A page cannot open the browser's settings.
export const systemSettings = {
  async openSettings() {
    showToast('Allow access in the browser’s site settings', { tone: 'info' });
  },
};
