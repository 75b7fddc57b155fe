import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parseRoster } from '../../src/modules/roster-import/parse-roster';
import { readCsvSheet } from '../../src/modules/roster-import/spreadsheet/read-csv';
import { readXlsxSheets } from '../../src/modules/roster-import/spreadsheet/read-xlsx';
import { listLabels, matchRowMessage, parseLines } from './support';

describe('CSV', () => {
  test.each([
    ['a byte-order mark', ['\uFEFFUnit,Dues', '007,200']],
    ['semicolons', ['Unit;Dues', '007;200,00']],
    ['tabs', ['Unit\tDues', '007\t200']],
    ['a separator hint', ['sep=|', 'Unit|Dues', '007|200']],
    ['a title with commas', ['Elm Park, Inc., owners, 2027', '', 'Unit;Dues', '007;200']],
    ['mixed line endings', ['Elm Park\r\nUnit,Dues\r007,200\n']],
    ['empty rows and columns', [',,,', ',Unit,,Dues', '', ',007,,200']],
    ['spaces around quoted cells', ['"Unit", "Dues"', ' "007" , "200"']],
    ['a trailing separator', ['Unit,Dues', '007,200,']],
    ['a text formula', ['Unit,Dues', '="007",200']],
    ['invisible characters', ['Unit,Dues', '007\u200B,\u00A0200']],
  ])('reads a file with %s', (_variation, lines) => {
    expect(parseLines(lines)).toMatchObject({ units: [{ label: '007', duesCents: 20000 }], errors: [] });
  });

  test('numbers rows as a spreadsheet does', () => {
    const roster = parseLines(['Unit,Dues,Notes', '1,200,"two', 'lines"', '', '2,soon,']);

    expect(roster.errors).toEqual([matchRowMessage(4, '“soon” under Dues')]);
  });

  test('reports an unquoted thousands comma', () => {
    const roster = parseLines(['Unit,Balance,Notes', '1,0,', '2,1,250.00,']);

    expect(roster.errors).toEqual([matchRowMessage(3, 'more cells')]);
  });

  test.each(['latin1', 'utf16le'])('refuses %s', (encoding) => {
    expect(() => readCsvSheet(Buffer.from('Unit,Owner\n1,Peña', encoding))).toThrow('CSV UTF-8');
  });

  test.each([
    ['an empty file', [''], 'row of column names'],
    ['a header alone', ['Unit,Dues'], 'row of column names'],
    ['a missing header', ['Unit 1,Ana Silva,200', 'Unit 2,Bo Lund,200'], 'row of column names'],
    ['an unclosed quote', ['Unit,Owner', '1,"Ana', '2,Bo'], 'Row 2 has a stray quotation mark'],
    ['201 columns', ['Unit,Dues', `${','.repeat(200)}x`], '200 columns'],
  ])('refuses %s', (_problem, lines, expectedText) => {
    expect(() => parseLines(lines)).toThrow(expectedText);
  });
});

describe('XLSX', () => {
  const HEADER = ['Unit', 'Owner', 'Dues', 'Balance'];
  const SHEET_PATH = 'xl/worksheets/sheet1.xml';

  function createWorkbook(rowsBySheetName) {
    return writeExcelFile(
      Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data })),
    ).toBuffer();
  }

  async function createWorkbookWithRow(rowXml) {
    const parts = unzipSync(await createWorkbook({ Owners: [HEADER] }));
    const sheetXml = strFromU8(parts[SHEET_PATH]).replace('</sheetData>', `${rowXml}</sheetData>`);
    return Buffer.from(zipSync({ ...parts, [SHEET_PATH]: strToU8(sheetXml) }, { level: 1 }));
  }

  async function parseWorkbook(workbook, options = {}) {
    return parseRoster(await readXlsxSheets(workbook), options, 1);
  }

  test('reads numeric cells', async () => {
    const workbook = await createWorkbook({ Owners: [HEADER, [101, 'Ana Silva', 2000 / 12, -75.5]] });

    expect((await parseWorkbook(workbook)).units).toMatchObject([
      { label: '101', duesCents: 16667, balanceCents: -7550 },
    ]);
  });

  test('keeps the leading zeros that a number format displays', async () => {
    const workbook = await createWorkbook({
      Owners: [HEADER, [{ value: 7, type: Number, format: '000' }, 'Ana Silva']],
    });

    expect(listLabels(await parseWorkbook(workbook))).toEqual(['007']);
  });

  test('finds the roster behind another sheet', async () => {
    const workbook = await createWorkbook({
      Budget: [
        ['Item', 'Cost'],
        ['Pool', 900],
      ],
      List: [HEADER, ['1A']],
    });

    expect(listLabels(await parseWorkbook(workbook))).toEqual(['1A']);
  });

  test('asks which of two similar sheets to import', async () => {
    const workbook = await createWorkbook({ North: [HEADER, ['1A']], South: [HEADER, ['2A']] });

    expect(await parseWorkbook(workbook)).toMatchObject({
      sheetName: null,
      units: [],
      errors: [matchRowMessage(1, 'Choose the sheet')],
    });
  });

  test('reads the chosen sheet', async () => {
    const workbook = await createWorkbook({ North: [HEADER, ['1A']], South: [HEADER, ['2A']] });

    expect(listLabels(await parseWorkbook(workbook, { sheetName: 'South' }))).toEqual(['2A']);
  });

  test('reports a label that the spreadsheet turned into a date', async () => {
    const workbook = await createWorkbookWithRow('<row r="2"><c r="A2" t="d"><v>2027-01-02</v></c></row>');

    expect((await parseWorkbook(workbook)).errors).toEqual([matchRowMessage(2, 'saved as a date')]);
  });

  test('reports a broken formula instead of reading it as blank', async () => {
    const workbook = await createWorkbookWithRow(
      '<row r="2"><c r="A2"><v>1</v></c><c r="D2" t="e"><v>#REF!</v></c></row>',
    );

    expect((await parseWorkbook(workbook)).errors).toEqual([matchRowMessage(2, '“#REF!” under Balance')]);
  });

  test('refuses a sheet of 30,000 rows before parsing its cells', async () => {
    const unparsableRow = '<row><c t="unknown"><v>1</v></c></row>';

    const workbook = await createWorkbookWithRow(unparsableRow.repeat(30_000));

    await expect(readXlsxSheets(workbook)).rejects.toThrow('at most 20,000 rows');
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await createWorkbook({ Owners: [HEADER] });

    await expect(readXlsxSheets(workbook.subarray(0, 500))).rejects.toThrow("couldn't open this workbook");
  });
});
