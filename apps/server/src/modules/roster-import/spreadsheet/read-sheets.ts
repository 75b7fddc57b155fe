import { LIMITS, ROSTER_FILE_SIZE_MESSAGE } from '@hoa/contract';
import { HttpError } from '../../../errors';
import { readCsvSheet } from './read-csv';
import { readXlsxSheets } from './read-xlsx';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** An oversized upload is read to its end and discarded, so that the client receives the response. */
async function readLimitedBytes(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of stream) {
    sizeBytes += chunk.length;
    if (sizeBytes <= LIMITS.rosterFileBytes) {
      chunks.push(chunk);
    }
  }
  if (sizeBytes > LIMITS.rosterFileBytes) {
    throw new HttpError(413, 'too_large', ROSTER_FILE_SIZE_MESSAGE);
  }
  return Buffer.concat(chunks);
}

/** Identifies the format by the file's bytes, not its name. */
export async function readSheets(stream: AsyncIterable<Buffer>): Promise<Sheet[]> {
  const bytes = await readLimitedBytes(stream);
  const isZipArchive = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return isZipArchive ? readXlsxSheets(bytes) : [readCsvSheet(bytes)];
}
