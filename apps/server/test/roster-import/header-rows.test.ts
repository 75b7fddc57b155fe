import { expect, test } from 'vitest';
import { listLabels, matchRowMessage, parseLines } from './support';

test.each([
  ['the other names in the first row', ['Unit,Owner,,Dues', ',First,Last,']],
  ['the other names in the second row', [',Owner,,', 'Unit,First,Last,Dues']],
  ['a group above every column', ['Property,Owner details,,Financials', 'Unit,First,Last,Fee']],
  ['names that wrap', ['Unit,First,Last,Monthly', 'No.,Name,Name,Dues']],
  ['a title above it', ['Elm Park,,,2027', 'Unit,Owner,,Dues', ',First,Last,']],
])('reads a two-row header with %s', (_layout, headerLines) => {
  expect(parseLines([...headerLines, '1,Ana,Silva,200'])).toMatchObject({
    units: [{ label: '1', duesCents: 20000, residents: [{ name: 'Ana Silva' }] }],
    errors: [],
  });
});

test('ignores the columns under "Tenant"', () => {
  const roster = parseLines([
    ',Owner,,Tenant,',
    'Unit,Name,Email,Name,Email',
    '1,Ana Silva,,Bo Lund,bo@x.org',
  ]);

  expect(roster.units[0].residents).toMatchObject([{ name: 'Ana Silva', email: null }]);
});

test('reads the street under "Mailing address" as the mailing address', () => {
  const roster = parseLines([',,Mailing address,', 'Unit,Owner,Street,City', '1,Ana Silva,PO Box 9,Tampa']);

  expect(roster.units).toMatchObject([
    { streetAddress: null, residents: [{ mailingAddress: 'PO Box 9, Tampa' }] },
  ]);
});

test('takes the billing period from the row above "Dues"', () => {
  expect(parseLines([',,Annual', 'Unit,Owner,Dues', '1,Ana Silva,1200']).errors).toEqual([
    matchRowMessage(2, '“Annual Dues” is due every 12 months'),
  ]);
});

test('skips both rows where the header repeats', () => {
  const header = ['Unit,Owner,,Dues', ',First,Last,'];

  const roster = parseLines([...header, '1,Ana,Silva,200', ...header, '2,Bo,Lund,200']);

  expect(roster.skippedRows).toEqual([matchRowMessage(4, 'Repeats'), matchRowMessage(5, 'Repeats')]);
});

test.each([
  ['a note beyond the last column', ['Owner,Unit,Dues,', ',1,200,vacant'], '1'],
  ['values that read like headers', ['Unit,Owner,Occupied by,Pays', 'A,Ana,Tenant,Monthly'], 'A'],
])('keeps a first home that has %s', (_description, lines, expectedLabel) => {
  expect(listLabels(parseLines(lines))).toEqual([expectedLabel]);
});

test('does not apply a title to the columns below it', () => {
  expect(listLabels(parseLines(['Homeowners,', 'Address,Name', '5 Elm St,Ana Silva']))).toEqual(['5 Elm St']);
});
