import { PassThrough } from 'node:stream';
import { openTemporaryFile } from '../../../temporary-files';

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

export async function createSpoolFile(): Promise<SpoolFile> {
  const handle = await openTemporaryFile();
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
