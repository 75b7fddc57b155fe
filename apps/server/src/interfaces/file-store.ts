import type { Readable } from 'node:stream';
import type { Instant } from '@hoa/contract';

export type FileContent = Buffer | AsyncIterable<Buffer>;

export interface PendingFile {
  filePath: string;
  startedAt: Instant;
}

export interface FileStore {
  openFile(filePath: string): Promise<Readable>;
  readFile(filePath: string): Promise<Buffer>;
  /**
   * Writes all of `content` durably or nothing, and returns its size in bytes. The file is pending from the start
   * of the write until `confirmFile` or `deleteFile`, so that one whose record never commits can be found.
   */
  writeFile(filePath: string, content: FileContent, startedAt: Instant): Promise<number>;
  listPendingFiles(): Promise<PendingFile[]>;
  confirmFile(filePath: string): Promise<void>;
  /** Succeeds when `filePath` does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
