import { randomUUID } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { throwWriteError } from './http/error-handler';

const OWNER_ONLY_MODE = 0o600;

/** Opens a file for appending and reading, and unlinks it, so that even a killed process leaves no copy. */
export async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `hoa-board-${randomUUID()}`);
  const handle = await fs.open(filePath, 'ax+', OWNER_ONLY_MODE);
  await fs.unlink(filePath);
  return handle;
}

/** Keeps `chunks` on disk while they arrive, and until `processBytes` calls `readBytes`. */
export async function spoolChunks<Result>(
  chunks: AsyncIterable<Buffer>,
  processBytes: (readBytes: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const handle = await openTemporaryFile().catch(throwWriteError);

  async function readBytes(): Promise<Buffer> {
    const { size } = await handle.stat();
    return (await handle.read({ buffer: Buffer.alloc(size), position: 0 })).buffer;
  }

  try {
    await fs.writeFile(handle, chunks).catch(throwWriteError);
    return await processBytes(readBytes);
  } finally {
    await handle.close();
  }
}
