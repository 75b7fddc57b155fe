import type { FileTransfer } from '../../../src/interfaces/file-transfer';

export function createBrowserFileTransfer(): FileTransfer {
  return { clearDownloads: () => Promise.resolve() };
}
