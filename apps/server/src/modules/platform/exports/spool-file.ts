import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

const OWNER_ONLY_MODE = 0o600;

interface ByteRange {
  position: number;
  length: number;
}

/** A queue whose chunks wait on disk, so that its writer never waits for its reader. */
interface SpoolQueue {
  /** Writes all of `chunks` and ends the queue. Only one queue of a file may be written at a time. */
  writeChunks(chunks: AsyncIterable<string>): Promise<void>;
  readChunks(): AsyncIterable<Buffer>;
}

export interface SpoolFile {
  createQueue(): SpoolQueue;
  close(): Promise<void>;
}

/** Opens a temporary file and unlinks it, so that even a killed process leaves no copy of the records. */
export async function createSpoolFile(): Promise<SpoolFile> {
  const filePath = path.join(tmpdir(), `hoa-export-${randomUUID()}`);
  const handle = await fs.open(filePath, 'ax+', OWNER_ONLY_MODE);
  await fs.unlink(filePath);
  let sizeBytes = 0;

  function createQueue(): SpoolQueue {
    const rangeStream = new PassThrough({ objectMode: true });
    const ranges: AsyncIterable<ByteRange> = rangeStream;
    return {
      async writeChunks(chunks) {
        for await (const chunk of chunks) {
          const bytes = Buffer.from(chunk);
          await handle.appendFile(bytes);
          rangeStream.write({ position: sizeBytes, length: bytes.length });
          sizeBytes += bytes.length;
        }
        rangeStream.end();
      },
      async *readChunks() {
        for await (const { position, length } of ranges) {
          const { buffer } = await handle.read({ buffer: Buffer.alloc(length), position });
          yield buffer;
        }
      },
    };
  }

  return { createQueue, close: () => handle.close() };
}
