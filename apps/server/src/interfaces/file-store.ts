import type { Readable } from 'node:stream';

export interface FileStore {
  openFile(filePath: string): Promise<Readable>;
}
