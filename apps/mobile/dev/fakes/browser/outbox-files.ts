import type { OutboxFiles } from '../../../src/interfaces/outbox-files';

const KEY_PREFIX = 'outbox-file.';

/** The preview's photo picker returns data URLs, so storing the URI stores the photo. */
export function createBrowserOutboxFiles(): OutboxFiles {
  return {
    saveFile: (sourceUri, fileName) =>
      Promise.resolve(localStorage.setItem(KEY_PREFIX + fileName, sourceUri)),
    getFileUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? '',
    deleteFile: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  };
}
