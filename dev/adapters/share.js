import * as Clipboard from 'expo-clipboard';

// Desktop browsers have no share sheet, so the text goes to the clipboard.
export const share = {
  async shareText(text) {
    await Clipboard.setStringAsync(text);
  },
};
