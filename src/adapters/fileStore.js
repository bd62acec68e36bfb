import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'uploads';

// Callers keep only the name, because the iOS container path changes with each app update.
const getFile = (fileName) => new File(Paths.document, DIRECTORY_NAME, fileName);

export const fileStore = {
  async saveFile(sourceUri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName));
  },
  async listFileNames() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  async getUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async createFormPart(fileName, mimeType) {
    return { uri: getFile(fileName).uri, name: fileName, type: mimeType };
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
