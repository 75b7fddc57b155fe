import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createPdfFile, createPhotoFile } from '../support/files';
import { createCappedServer } from './support/capped-server';
import { createPngHeader, createWorkbook } from './support/sample-files';
import { createUploadTargets } from './support/upload-targets';

/** CPU time, unlike elapsed time, depends little on the machine's load. */
const MAX_CPU_SECONDS = 5;
/** Includes buffers and decoded images, which the heap limit does not. */
const MAX_MEMORY_MEGABYTES = 768;
const IMAGE_UPLOAD_NAMES = ['uploadDocument', 'uploadRequestPhoto', 'uploadViolationPhoto'];

const server = await createCappedServer();

function expectRefusal({ statusCode, body, cpuSeconds, peakMemoryMegabytes }, limitText) {
  expect(statusCode).toBeOneOf([400, 409, 413]);
  expect(body.message).toContain(limitText);
  expect(cpuSeconds).toBeLessThan(MAX_CPU_SECONDS);
  expect(peakMemoryMegabytes).toBeLessThan(MAX_MEMORY_MEGABYTES);
}

function createRoster(rowCount) {
  return ['Unit,Owner,Dues', ...range(rowCount).map((index) => `${index},Noor Aziz,200`)].join('\n');
}

function createUnitList(unitCount) {
  return range(unitCount).map((index) => ({ label: String(index), duesCents: 0 }));
}

function createRowXml(rowNumber) {
  const cells = [...'ABCDE'].map((columnName) => `<c r="${columnName}${rowNumber}"><v>1</v></c>`);
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function appendRows(rowXml) {
  return createWorkbook((xml) => xml.replace('</sheetData>', `${rowXml}</sheetData>`));
}

test.each(IMAGE_UPLOAD_NAMES)('%s refuses a file of 25 MB and one byte', async (name) => {
  const { sendUpload } = await createUploadTargets(server);

  expectRefusal(await sendUpload(name, createPdfFile(26_214_401)), '25 MB');
});

test.each(IMAGE_UPLOAD_NAMES)('%s refuses an image of 10,001 by 10,000 pixels undecoded', async (name) => {
  const { sendUpload } = await createUploadTargets(server);
  const file = new File([await createPngHeader(10_001, 10_000)], 'image.png');

  expectRefusal(await sendUpload(name, file), '100 megapixels');
});

test.each([
  ['uploadRequestPhoto', 5],
  ['uploadViolationPhoto', 10],
])('%s takes %i photos and refuses the next', async (name, photoCount) => {
  const { sendUpload } = await createUploadTargets(server);
  const photo = await createPhotoFile({ width: 40, height: 30 });
  for (const file of Array(photoCount).fill(photo)) {
    expect(await sendUpload(name, file)).toMatchObject({ statusCode: 200 });
  }

  expectRefusal(await sendUpload(name, photo), `${photoCount} photos`);
});

test.each([
  ['5 MB and one byte', '5 MB', () => Buffer.alloc(5_242_881, 'a')],
  ['20,001 rows', '20,000 rows', () => createRoster(20_001)],
  ['5 MB of one-letter rows', '20,000 rows', () => Buffer.alloc(5_242_880, 'a\n')],
  ['one row of 5 MB', '200 columns', () => Buffer.alloc(5_242_880, 'a,')],
  ['the 10,001st unit', '10,000 units', () => createRoster(10_000)],
  ['a workbook of 90,000 rows', '20,000 rows', () => appendRows(range(4, 90_001).map(createRowXml).join(''))],
  [
    'a workbook of 1.5 million formatted empty cells',
    '500,000 cells',
    () => appendRows(`<row><c><v>1</v></c>${'<c s="0"/>'.repeat(75)}</row>`.repeat(20_000)),
  ],
  ['a small workbook that unpacks to 17 MB', '16 MB', () => appendRows(' '.repeat(17 * 1024 * 1024))],
  [
    'a small workbook of 17 billion cells',
    '200 columns',
    () => appendRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('importRoster refuses %s', async (_description, limitText, createContent) => {
  const { sendUpload } = await createUploadTargets(server);

  expectRefusal(await sendUpload('importRoster', new File([await createContent()], 'roster')), limitText);
});

test.each([
  ['createUnits', '10,000 units', { units: createUnitList(10_000) }],
  ['createCharge', '$999,999.99', { type: 'other', dueDate: '2027-03-01', amountCents: 100_000_000 }],
  ['createRequest', '200 characters', { category: 'other', title: 'a'.repeat(201) }],
  [
    'createRequest',
    '10,000 characters',
    { category: 'other', title: 'Tap', description: 'a'.repeat(10_001) },
  ],
  ['createRequestComment', '10,000 characters', { text: 'a'.repeat(10_001) }],
])('%s refuses more than %s', async (name, limitText, fields) => {
  const { board, unitId, requestId } = await createUploadTargets(server);

  expectRefusal(await board.send(endpoints[name], { unitId, requestId, ...fields }), limitText);
});

test('saveMinutes refuses more than 100,000 characters', async () => {
  const { board } = await createUploadTargets(server);
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-04-01' });
  const draft = { meetingId, draftId: randomUUID(), baseRevision: 0, editNumber: 1 };

  expectRefusal(
    await board.send(endpoints.saveMinutes, { ...draft, text: 'a'.repeat(100_001) }),
    '100,000 characters',
  );
});

test('a JSON body over 4 MB is refused', async () => {
  const { board } = await createUploadTargets(server);

  expectRefusal(await board.send(endpoints.updateMe, { name: 'a'.repeat(4 * 1024 * 1024) }), 'too large');
});

test.each([
  ['createPayment', 'Choose one.', { chargeIds: Array(2_000_000).fill(0) }],
  ['createUnits', 'This is required.', { units: Array(1_000_000).fill({}) }],
])('%s refuses a list of a million or more invalid items', async (name, message, fields) => {
  const { board, unitId } = await createUploadTargets(server);

  expectRefusal(await board.send(endpoints[name], { unitId, ...fields }), message);
});
