import { DOCX_CONTENT_TYPE, endpoints, XLSX_CONTENT_TYPE } from '@hoa/contract';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createDocxFile } from '../../../dev/sample-files';
import { createCommunity, createTestServer } from '../../support';
import { buildUpload, uploadDocument } from './support';

const WORKBOOK = await writeExcelFile([['Roof', 12000]]).toBuffer();
const CSV_TEXT = 'Owner,Dues\r\nMuñoz,200\r\n';
const COMPOUND_FILE = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);
const UNSUPPORTED_MESSAGE = "This kind of file can't be added. Choose a PDF, image, Word, Excel or CSV file.";

test.each([
  ['a PDF with a newline before its header', new File(['\r\n%PDF-1.7\n'], 'scan'), 'application/pdf', 'pdf'],
  ['a PDF with a byte-order mark', new File(['\uFEFF%PDF-1.4\n\0'], 'scan'), 'application/pdf', 'pdf'],
  ['a Word file', createDocxFile(), DOCX_CONTENT_TYPE, 'docx'],
  ['an Excel file', new File([WORKBOOK], 'upload'), XLSX_CONTENT_TYPE, 'xlsx'],
  ['an Excel file that is named .csv', new File([WORKBOOK], 'dues.csv'), XLSX_CONTENT_TYPE, 'xlsx'],
  ['a CSV file', new File([CSV_TEXT], 'DUES.CSV'), 'text/csv', 'csv'],
  ['a Windows-1252 CSV file', new File([Buffer.from(CSV_TEXT, 'latin1')], 'dues.csv'), 'text/csv', 'csv'],
  [
    'a UTF-16 CSV file',
    new File([Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le')], 'dues.csv'),
    'text/csv',
    'csv',
  ],
  ['a CSV file that starts like an image', new File(['GIFT,Amount\n'], 'gifts.csv'), 'text/csv', 'csv'],
])('serves %s unchanged, as a download', async (_description, file, contentType, extension) => {
  const community = await createCommunity(await createTestServer());
  const { url } = await uploadDocument(community, { title: 'Budget', file });

  expect(await community.board.download(url)).toMatchObject({
    bytes: Buffer.from(await file.arrayBuffer()),
    headers: {
      'content-type': contentType,
      'content-disposition': `attachment; filename=Budget.${extension}`,
      'x-content-type-options': 'nosniff',
    },
  });
});

test('takes the name of a CSV file from fileName', async () => {
  const community = await createCommunity(await createTestServer());

  const document = await uploadDocument(community, {
    fileName: 'Dues.csv',
    file: new File([CSV_TEXT], 'upload'),
  });

  expect(document.contentType).toBe('text/csv');
});

test.each([
  [
    'an archive that holds a PDF',
    new File([zipSync({ 'a.pdf': strToU8('\n%PDF-1.7') }, { level: 0 })], 'a.zip'),
    UNSUPPORTED_MESSAGE,
  ],
  ['a web page that is named .docx', new File(['<html>Sign in</html>'], 'rules.docx'), UNSUPPORTED_MESSAGE],
  ['binary content that is named .csv', new File([Buffer.alloc(100)], 'dues.csv'), UNSUPPORTED_MESSAGE],
  [
    'a .doc file',
    new File([COMPOUND_FILE], 'rules.doc'),
    expect.stringContaining('Save it as .docx, .xlsx or PDF'),
  ],
])('refuses %s', async (_description, file, message) => {
  const community = await createCommunity(await createTestServer());

  const response = await community.board.send(endpoints.uploadDocument, buildUpload({ file }));

  expect(response).toMatchObject({ statusCode: 415, body: { message } });
});
