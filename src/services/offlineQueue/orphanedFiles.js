import { deleteStoredFile, listStoredFileNames } from '../media/mediaStorage';
import { loadEntriesOfAllUsers } from './queueStorage';

/**
 * Deletes the stored files that no user's entry references, which a killed process leaves behind.
 * Call it at launch only: a new file is stored before its entry.
 */
export async function deleteOrphanedFiles() {
  const fileNames = await listStoredFileNames();
  if (fileNames.length === 0) return;

  // File names are UUIDs, so a text search finds them in entries of any type.
  const entriesJson = JSON.stringify(await loadEntriesOfAllUsers());
  const orphanedNames = fileNames.filter((fileName) => !entriesJson.includes(fileName));
  await Promise.all(orphanedNames.map(deleteStoredFile));
}
