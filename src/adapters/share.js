import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const getDirectory = () => new Directory(Paths.cache, 'shared');

export const share = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  /** @param {{fileName: string, mimeType: string, bytes: Uint8Array}} content */
  async shareFile({ fileName, mimeType, bytes }) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    // The receiving app may read the file after shareAsync resolves, so it stays in the cache.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async deleteSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
