import { crc32 } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { createImage } from '../../support/files';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const PNG_OFFSETS = { headerChunk: 12, width: 16, height: 20, checksum: 29 };

export const ROSTER_ROWS = [
  ['Unit', 'Owner', 'E-mail', 'Dues', 'Balance'],
  ['8A', 'Noor Aziz', 'noor@example.com', 200, 50],
  ['8B', 'Ivy Lund', 'ivy@example.com', 210, -75.5],
];

/** Returns a workbook of `ROSTER_ROWS` whose sheet has the XML that `transformXml` returns. */
export async function createWorkbook(transformXml = (xml) => xml) {
  const parts = unzipSync(await writeExcelFile(ROSTER_ROWS).toBuffer());
  return Buffer.from(
    zipSync({ ...parts, [SHEET_PATH]: strToU8(transformXml(strFromU8(parts[SHEET_PATH]))) }),
  );
}

/** Returns a PNG of a few bytes whose header declares `width` and `height`. */
export async function createPngHeader(width, height) {
  const bytes = await createImage({ width: 1, height: 1 }).png().toBuffer();
  bytes.writeUInt32BE(width, PNG_OFFSETS.width);
  bytes.writeUInt32BE(height, PNG_OFFSETS.height);
  bytes.writeUInt32BE(
    crc32(bytes.subarray(PNG_OFFSETS.headerChunk, PNG_OFFSETS.checksum)),
    PNG_OFFSETS.checksum,
  );
  return bytes;
}
