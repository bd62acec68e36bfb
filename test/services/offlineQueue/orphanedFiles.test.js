import { configureMediaStorage } from '../../../src/services/media/mediaStorage';
import { deleteOrphanedFiles } from '../../../src/services/offlineQueue/orphanedFiles';
import { createQueueStorage } from '../../../src/services/offlineQueue/queueStorage';
import { createFakeAdapters } from '../../support/fakeAdapters';

function saveUploadEntry(userId, fileName) {
  return createQueueStorage(userId).saveEntry({ id: 'entry-1', preview: { photo: { fileName } } });
}

test('only files that no entry of any user references are deleted', async () => {
  const { fileStore } = createFakeAdapters();
  configureMediaStorage({ fileStore });
  ['a.jpg', 'b.jpg', 'c.jpg'].forEach((fileName) => fileStore.files.set(fileName, 'uri'));
  await saveUploadEntry('user-1', 'a.jpg');
  await saveUploadEntry('user-2', 'c.jpg');

  await deleteOrphanedFiles();

  expect([...fileStore.files.keys()]).toEqual(['a.jpg', 'c.jpg']);
});
