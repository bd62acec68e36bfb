import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export const share = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  /** @param {{fileName: string, mimeType: string, bytes: Uint8Array}} content */
  async shareFile({ fileName, mimeType, bytes }) {
    // The receiving app may read the file after shareAsync resolves, so it stays in the cache.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
