import { expect, test } from 'vitest';
import { matchRowMessage, parseBytes, parseLines } from './support';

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
  ['full-width digits', ['Unit,Dues', '００７,２００']],
  ['whole numbers with a decimal point', ['Unit,Dues', '007.0,200.0']],
  ['invisible characters', ['Unit,Dues', '007\u200B,\u00A0200']],
])('reads a file with %s', async (_variation, lines) => {
  expect(await parseLines(lines)).toMatchObject({ units: [{ label: '007', duesCents: 20000 }], errors: [] });
});

test('numbers rows as a spreadsheet does', async () => {
  const roster = await parseLines(['Unit,Dues,Notes', '1,200,"two', 'lines"', '', '2,soon,']);

  expect(roster.errors).toEqual([matchRowMessage(4, '“soon” under Dues')]);
});

test('reports an unquoted thousands comma', async () => {
  const roster = await parseLines(['Unit,Balance,Notes', '1,0,', '2,1,250.00,']);

  expect(roster.errors).toEqual([matchRowMessage(3, 'more cells')]);
});

test.each(['latin1', 'utf16le'])('refuses %s without a byte-order mark', async (encoding) => {
  await expect(parseBytes(Buffer.from('Unit,Owner\n1,Peña', encoding))).rejects.toThrow('CSV UTF-8');
});

test.each([
  ['an empty file', [''], 'row of column names'],
  ['a header alone', ['Unit,Dues'], 'row of column names'],
  ['a missing header', ['Unit 1,Ana Silva,200', 'Unit 2,Bo Lund,200'], 'row of column names'],
  ['an unclosed quote', ['Unit,Owner', '1,"Ana', '2,Bo'], 'Row 2 has a stray quotation mark'],
  ['201 columns', ['Unit,Dues', `${','.repeat(200)}x`], '200 columns'],
])('refuses %s', async (_problem, lines, expectedText) => {
  await expect(parseLines(lines)).rejects.toThrow(expectedText);
});

test('reads UTF-16 with a byte-order mark', async () => {
  const { units } = await parseBytes(Buffer.from('\uFEFFUnit\tOwner\n1\tPeña', 'utf16le'));

  expect(units).toMatchObject([{ residents: [{ name: 'Peña' }] }]);
});
