import { LIMITS } from '@hoa/contract';
import { readUploadBytes, type UploadedFile } from '../../../http/file-transfer';
import { readCsvSheet } from './read-csv';
import { readXlsxSheets } from './read-xlsx';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Identifies the format by the file's bytes, not its name. */
export async function readSheets(file: UploadedFile): Promise<Sheet[]> {
  const bytes = await readUploadBytes(file, LIMITS.rosterFileBytes);
  const isZipArchive = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return isZipArchive ? readXlsxSheets(bytes) : [readCsvSheet(bytes)];
}
