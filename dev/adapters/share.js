import * as Clipboard from 'expo-clipboard';

// Desktop browsers have no share sheet, so text goes to the clipboard and a file is downloaded.
export const share = {
  async shareText(text) {
    await Clipboard.setStringAsync(text);
  },
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy in the app's storage.
  async deleteSharedFiles() {},
};
