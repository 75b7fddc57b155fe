import { endpoints } from '@hoa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBankCsvFile, createOfxFile } from '../../dev/bank-file-factories';
import { createIsolatedRunner } from '../access/support/isolated-runner';
import { createSharedServer } from '../access/support/shared-server';
import { createImage, createPdfFile, listStoredFiles } from '../support/files';
import { generateMalformedValue } from './support/malformed-values';
import { assertProperty } from './support/property';
import { createWorkbook, ROSTER_ROWS } from './support/sample-files';
import { createUploadTargets } from './support/upload-targets';

const RUNS_PER_FORMAT = 12;

const server = await createSharedServer();
const { sendUpload } = await createUploadTargets(server);
const runIsolated = await createIsolatedRunner(server);

const encodeCsv = (rows) => Buffer.from(rows.map((cells) => cells.join()).join('\n'));
const images = await Promise.all(
  ['jpeg', 'png', 'webp', 'gif'].map((format) =>
    createImage({ width: 40, height: 30 }).toFormat(format).toBuffer(),
  ),
);
const rosters = [encodeCsv(ROSTER_ROWS), await createWorkbook()];
const bankFiles = await Promise.all(
  [createBankCsvFile, createOfxFile].map(async (createFile) =>
    Buffer.from(await createFile([{ checkNumber: '1041' }, { amountCents: 40000 }]).arrayBuffer()),
  ),
);
const validFilesByName = {
  previewBankImport: bankFiles,
  listBankFileColumns: bankFiles,
  importBankFile: bankFiles,
  uploadDocument: [Buffer.from(await createPdfFile().arrayBuffer()), ...images],
  createAttachment: images,
  uploadRequestPhoto: images,
  uploadViolationPhoto: images,
  previewRosterImport: rosters,
  importRoster: rosters,
};
const uploadNames = Object.keys(endpoints).filter((name) => endpoints[name].isUpload);

/** Generates `bytes` truncated, or with a few of them overwritten. */
function generateDamagedBytes(bytes) {
  const offset = fc.nat(bytes.length - 1);
  return fc.oneof(
    offset.map((length) => bytes.subarray(0, length)),
    fc
      .tuple(offset, fc.uint8Array({ minLength: 1, maxLength: 8 }))
      .map(([start, patch]) =>
        Buffer.concat([bytes.subarray(0, start), patch, bytes.subarray(start + patch.length)]),
      ),
  );
}

async function expectNoServerErrorOrPartialWrite(name, bytes) {
  const initialFiles = await listStoredFiles(server);

  const { statusCode, changedRows } = await runIsolated(() => sendUpload(name, new File([bytes], 'upload')));

  expect(statusCode).toBeLessThan(500);
  if (statusCode >= 400) {
    expect(changedRows).toEqual([]);
    expect(await listStoredFiles(server)).toEqual(initialFiles);
  }
}

test.each(uploadNames)('%s answers a damaged file without a 500 or a partial write', async (name) => {
  const validFiles = validFilesByName[name];

  await assertProperty(
    { name, runCount: validFiles.length * RUNS_PER_FORMAT },
    fc.constantFrom(...validFiles).chain(generateDamagedBytes),
    (bytes) => expectNoServerErrorOrPartialWrite(name, bytes),
  );
});

test.each(ROSTER_ROWS[0])(
  'importRoster answers a malformed %s without a 500 or a partial write',
  async (header) => {
    const [headers, firstRow, secondRow] = ROSTER_ROWS;
    const columnIndex = headers.indexOf(header);

    await assertProperty(
      { name: header, runCount: RUNS_PER_FORMAT },
      generateMalformedValue(secondRow[columnIndex]),
      (value) =>
        expectNoServerErrorOrPartialWrite(
          'importRoster',
          encodeCsv([headers, firstRow, secondRow.with(columnIndex, value)]),
        ),
    );
  },
);

test.each(uploadNames)('%s refuses an empty file', async (name) => {
  const { statusCode } = await sendUpload(name, new File([], 'upload'));

  expect(statusCode).toBeOneOf([400, 415]);
});

test.each(uploadNames)("%s ignores the file's name", async (name) => {
  const fileNames = [
    '../../hostile.pdf',
    '..\\hostile.exe',
    'hostile\0.jpg',
    'hostile"\r\nX: 1',
    'hostile'.repeat(500),
  ];

  for (const fileName of fileNames) {
    const { statusCode } = await runIsolated(() =>
      sendUpload(name, new File([validFilesByName[name][0]], fileName)),
    );
    expect(statusCode, fileName).toBe(200);
  }

  expect((await listStoredFiles(server)).join()).not.toContain('hostile');
});
