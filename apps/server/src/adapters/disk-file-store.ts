import { open } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../interfaces/file-store';

export function createDiskFileStore(mediaDirectory: string): FileStore {
  return {
    async openFile(filePath) {
      return (await open(path.join(mediaDirectory, filePath))).createReadStream();
    },
  };
}
