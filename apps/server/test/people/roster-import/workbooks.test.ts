import { describe, expect, test } from 'vitest';
import {
  createWorkbook,
  HEADER,
  listDecisionIds,
  listLabels,
  matchRowMessage,
  parseBytes,
  transformWorkbook,
} from './support';

const STRUCK_FONT = { font: { strikethrough: true } };

async function parseRows(rows, sheetFields) {
  return parseBytes(await createWorkbook({ rows: [HEADER, ...rows], ...sheetFields }));
}

async function parseRowXml(rowXml) {
  return parseBytes(
    transformWorkbook(await createWorkbook({ rows: [HEADER] }), {
      'xl/worksheets/sheet1.xml': (xml) => xml.replace('</sheetData>', `${rowXml}</sheetData>`),
    }),
  );
}

describe('cells', () => {
  test('reads numbers', async () => {
    const { units } = await parseRows([[101, 'Ana Silva', null, 2000 / 12, -75.5]]);

    expect(units).toMatchObject([{ label: '101', duesCents: 16667, balanceCents: -7550 }]);
  });

  test('keeps the leading zeros that a number format displays', async () => {
    const roster = await parseRows([[{ value: 7, style: { numFmt: '000' } }, 'Ana Silva']]);

    expect(listLabels(roster)).toEqual(['007']);
  });

  test.each([
    ['a date', 46389, 'd-mmm'],
    ['a time', 1 / 24, 'h:mm AM/PM'],
  ])('reports a label that the spreadsheet turned into %s', async (_description, value, numFmt) => {
    expect(await parseRows([[{ value, style: { numFmt } }, 'Ana Silva']])).toMatchObject({
      units: [],
      errors: [matchRowMessage(2, 'saved as a date')],
    });
  });

  test.each([
    ['an error', '<c r="E2" t="e"><f>Z9</f><v>#REF!</v></c>', 'Balance'],
    ['no saved amount', '<c r="D2"><f>2400/12</f><v/></c>', 'Dues'],
    ['no saved name', '<c r="B2"><f>UPPER("Ana")</f><v/></c>', 'Owner'],
  ])('reports a formula with %s', async (_description, cellXml, header) => {
    const { errors } = await parseRowXml(`<row r="2"><c r="A2"><v>1</v></c>${cellXml}</row>`);

    expect(errors).toEqual([matchRowMessage(2, `The formula under ${header} has no result`)]);
  });

  test.each([
    ['zero', '<c r="E2"><f>5-5</f><v>0</v></c>', 0],
    ['empty text', '<c r="E2" t="str"><f>IF(1,"",5)</f><v></v></c>', null],
  ])('reads a formula whose result is %s', async (_description, cellXml, balanceCents) => {
    const roster = await parseRowXml(`<row r="2"><c r="A2"><v>1</v></c>${cellXml}</row>`);

    expect(roster).toMatchObject({ units: [{ balanceCents }], errors: [] });
  });
});

describe.each([
  ['hidden', 'Walt Seller', { rowDefs: new Map([[1, { hidden: true }]]) }],
  ['struck-through', { value: 'Walt Seller', style: STRUCK_FONT }, {}],
  ['partly struck-through', { richText: [{ text: 'Walt', ...STRUCK_FONT }, { text: ' Seller' }] }, {}],
])('a %s row', (_description, nameCell, sheetFields) => {
  const sheet = { rows: [HEADER, ['1B', nameCell], ['1B', 'Nora Dell']], ...sheetFields };

  test('is left out and listed for a decision', async () => {
    expect(await parseBytes(await createWorkbook(sheet))).toMatchObject({
      units: [{ residents: [{ name: 'Nora Dell' }] }],
      decisions: [{ rowNumber: 2, title: 'Unit 1B · Walt Seller', isAccepted: false }],
      skippedRows: [{ rowNumber: 2 }],
    });
  });

  test('is read once accepted', async () => {
    const workbook = await createWorkbook(sheet);
    const acceptedDecisionIds = listDecisionIds(await parseBytes(workbook));

    const { units } = await parseBytes(workbook, { acceptedDecisionIds });

    expect(units).toMatchObject([{ residents: [{ name: 'Walt Seller' }, { name: 'Nora Dell' }] }]);
  });
});

describe('a hidden column', () => {
  const columns = [{}, {}, { hidden: true }];

  test('is left out', async () => {
    const roster = await parseRows([['1', 'Ana Silva', 'old@x.org']], { columns });

    expect(roster.columns[2]).toMatchObject({ field: 'ignored', isHidden: true });
  });

  test('is read if it marks past owners', async () => {
    const rows = [
      ['Unit', 'Owner', 'Status'],
      ['1', 'Walt Seller', 'Former'],
    ];

    expect((await parseBytes(await createWorkbook({ rows, columns }))).units).toEqual([]);
  });
});

describe('sheets', () => {
  const NORTH = { name: 'North', rows: [HEADER, ['1A']] };
  const SOUTH = { name: 'South', rows: [HEADER, ['2A']] };

  test('finds the roster behind another sheet', async () => {
    const workbook = await createWorkbook(
      {
        name: 'Budget',
        rows: [
          ['Item', 'Cost'],
          ['Pool', 900],
        ],
      },
      NORTH,
    );

    expect(listLabels(await parseBytes(workbook))).toEqual(['1A']);
  });

  test('asks which of two similar sheets to import', async () => {
    expect(await parseBytes(await createWorkbook(NORTH, SOUTH))).toMatchObject({
      sheetName: null,
      units: [],
      errors: [matchRowMessage(1, 'Choose the sheet')],
    });
  });

  test('reads the chosen sheet', async () => {
    const workbook = await createWorkbook(NORTH, SOUTH);

    expect(listLabels(await parseBytes(workbook, { sheetName: 'South' }))).toEqual(['2A']);
  });

  test('reads the visible sheet, not a hidden one', async () => {
    const workbook = await createWorkbook({ ...NORTH, hidden: true }, SOUTH);

    expect(await parseBytes(workbook)).toMatchObject({ sheetNames: ['South'], units: [{ label: '2A' }] });
  });

  test('reads the roster beside a chart sheet', async () => {
    const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/chartsheet';
    const relationship = `<Relationship Id="chart" Type="${type}" Target="chartsheets/sheet1.xml"/>`;
    const workbook = transformWorkbook(await createWorkbook(NORTH), {
      'xl/workbook.xml': (xml) =>
        xml.replace('</sheets>', '<sheet name="Chart" sheetId="2" r:id="chart"/></sheets>'),
      'xl/_rels/workbook.xml.rels': (xml) =>
        xml.replace('</Relationships>', `${relationship}</Relationships>`),
      'xl/chartsheets/sheet1.xml': () => '<chartsheet/>',
    });

    expect(listLabels(await parseBytes(workbook))).toEqual(['1A']);
  });
});

test('refuses a sheet of 20,001 rows', async () => {
  const rowXml = '<row><c><v>1</v></c></row>';

  await expect(parseRowXml(rowXml.repeat(20_001))).rejects.toThrow('at most 20,000 rows');
});

test('refuses a truncated workbook', async () => {
  const workbook = await createWorkbook({ rows: [HEADER] });

  await expect(parseBytes(workbook.subarray(0, 500))).rejects.toThrow("couldn't open this workbook");
});

test('returns data that can be cloned for another thread', async () => {
  const roster = await parseRows([['1', 'Ana Silva', 'ana@x.org', 200, 50]]);

  expect(structuredClone(roster)).toStrictEqual(roster);
});
