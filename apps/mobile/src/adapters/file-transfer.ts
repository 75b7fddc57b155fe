import type { FileTransfer } from '../interfaces/file-transfer';

export function createFileTransfer(): FileTransfer {
  return { clearDownloads: () => Promise.resolve() };
}
