const DATABASE_NAME = 'fileStore';
const STORE_NAME = 'files';

const objectUrls = new Map();

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = window.indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction(mode, createRequest) {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

const readBlob = (fileName) => runTransaction('readonly', (store) => store.get(fileName));

export const fileStore = {
  async saveFile(sourceUri, fileName) {
    const blob = await (await fetch(sourceUri)).blob();
    await runTransaction('readwrite', (store) => store.put(blob, fileName));
  },
  listFileNames: () => runTransaction('readonly', (store) => store.getAllKeys()),
  async getUri(fileName) {
    const blob = await readBlob(fileName);
    if (!blob) return null;
    if (!objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
    return objectUrls.get(fileName);
  },
  async createFormPart(fileName, mimeType) {
    return new File([await readBlob(fileName)], fileName, { type: mimeType });
  },
  async deleteFile(fileName) {
    await runTransaction('readwrite', (store) => store.delete(fileName));
    URL.revokeObjectURL(objectUrls.get(fileName));
    objectUrls.delete(fileName);
  },
};
