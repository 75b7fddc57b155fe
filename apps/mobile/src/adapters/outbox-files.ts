import { Directory, File, Paths } from 'expo-file-system';
import type { OutboxFiles } from '../interfaces/outbox-files';

/** Uses the documents directory, because the system may empty the cache directory at any time. */
export function createOutboxFiles(): OutboxFiles {
  const directory = new Directory(Paths.document, 'outbox');
  return {
    async saveFile(sourceUri, fileName) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
    },
    getFileUri: (fileName) => new File(directory, fileName).uri,
    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
