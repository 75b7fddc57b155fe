import { describe, expect, test } from 'vitest';
import { listLabels, matchRowMessage, parseLines } from './support';

test.each([
  ['the other names in the first row', ['Unit,Owner,,Dues', ',First,Last,']],
  ['the other names in the second row', [',Owner,,', 'Unit,First,Last,Dues']],
  ['a group above every column', ['Property,Owner details,,Financials', 'Unit,First,Last,Fee']],
  ['names that wrap', ['Unit,First,Last,Monthly', 'No.,Name,Name,Dues']],
  ['a title above it', ['Elm Park,,,2027', 'Unit,Owner,,Dues', ',First,Last,']],
])('reads a two-row header with %s', async (_layout, headerLines) => {
  expect(await parseLines([...headerLines, '1,Ana,Silva,200'])).toMatchObject({
    units: [{ label: '1', duesCents: 20000, residents: [{ name: 'Ana Silva' }] }],
    errors: [],
  });
});

test('reads the street under "Mailing address" as the mailing address', async () => {
  const roster = await parseLines([
    ',,Mailing address,',
    'Unit,Owner,Street,City',
    '1,Ana Silva,PO Box 9,Tampa',
  ]);

  expect(roster.units).toMatchObject([
    { streetAddress: null, residents: [{ mailingAddress: 'PO Box 9, Tampa' }] },
  ]);
});

test('takes the billing period from the row above "Dues"', async () => {
  expect((await parseLines([',,Annual', 'Unit,Owner,Dues', '1,Ana Silva,1200'])).errors).toEqual([
    matchRowMessage(2, '“Annual Dues” is due every 12 months'),
  ]);
});

test('skips both rows where the header repeats', async () => {
  const header = ['Unit,Owner,,Dues', ',First,Last,'];

  const roster = await parseLines([...header, '1,Ana,Silva,200', ...header, '2,Bo,Lund,200']);

  expect(roster.skippedRows).toEqual([matchRowMessage(4, 'Repeats'), matchRowMessage(5, 'Repeats')]);
});

test.each([
  ['a note beyond the last column', ['Owner,Unit,Dues,', ',1,200,vacant'], '1'],
  ['values that read like headers', ['Unit,Owner,Occupied by,Pays', 'A,Ana,Tenant,Monthly'], 'A'],
])('keeps a first home that has %s', async (_description, lines, expectedLabel) => {
  expect(listLabels(await parseLines(lines))).toEqual([expectedLabel]);
});

test('does not apply a title to the columns below it', async () => {
  expect(listLabels(await parseLines(['Homeowners,', 'Address,Name', '5 Elm St,Ana Silva']))).toEqual([
    '5 Elm St',
  ]);
});

test.each([[['Prepared by:,Acme Management']], [[',Acme Management', '']], [[',,,Annual report', '']]])(
  'reads the columns below the title %j',
  async (titleLines) => {
    const roster = await parseLines([...titleLines, 'Unit,Name,Email,Dues', '1,Ana Silva,ana@x.org,200']);

    expect(roster.units).toMatchObject([
      { duesCents: 20000, residents: [{ name: 'Ana Silva', email: 'ana@x.org' }] },
    ]);
  },
);

describe('a QuickBooks aging report', () => {
  function parseAgingReport(customerName) {
    return parseLines([
      'A/R Aging Summary',
      '"As of March 1, 2027"',
      '',
      ',Current,1 - 30,31 - 60,61 - 90,91 and over,Total',
      `${customerName},200.00,200.00,,,,400.00`,
      'TOTAL,$200.00,$200.00,$0.00,$0.00,$0.00,$400.00',
      '"Monday, March 1, 2027 09:15 AM"',
    ]);
  }

  test.each(['1A', 'Unit 12', '5 Elm St'])('gives the balance of the customer %j', async (label) => {
    expect(await parseAgingReport(label)).toMatchObject({
      units: [{ label, balanceCents: 40000 }],
      errors: [],
    });
  });

  test('asks for a unit column when its customers are people', async () => {
    expect((await parseAgingReport('Ana Silva')).errors).toEqual([
      matchRowMessage(4, 'unit number or address'),
    ]);
  });
});
