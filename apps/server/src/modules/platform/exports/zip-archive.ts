import { PassThrough, Readable } from 'node:stream';
import type { Instant } from '@hoa/contract';
import { ZipFile } from 'yazl';

export interface ZipArchive {
  output: Readable;
  /** When `content` throws or is not `sizeBytes` long, `output` fails without the ZIP's central directory. */
  addEntry: (entryPath: string, content: AsyncIterable<Buffer>, sizeBytes?: number) => void;
  end: () => void;
}

/** The archive reads one entry at a time, as fast as its `output` is consumed. */
export function createZipArchive(modifiedAt: Instant): ZipArchive {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const mtime = new Date(modifiedAt);
  let currentInput: Readable | undefined;

  // yazl propagates neither an input's error nor the closing of its output.
  const destroyOutput = (error: Error): void => void output.destroy(error);
  zipFile.on('error', destroyOutput);
  output.on('close', () => currentInput?.destroy());

  return {
    output,
    addEntry(entryPath, content, sizeBytes) {
      zipFile.addReadStreamLazy(entryPath, { mtime, size: sizeBytes }, (provideInput) => {
        if (!output.destroyed) {
          currentInput = Readable.from(content, { objectMode: false }).on('error', destroyOutput);
          provideInput(null, currentInput);
        }
      });
    },
    end: () => zipFile.end(),
  };
}
