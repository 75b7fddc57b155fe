import { expect, test } from 'vitest';
import { createOfxFile } from '../../../dev/bank-file-factories';
import { listAmounts, parseBytes } from './support';

/** Parses a file of one default line, after replacing `pattern` in its text. */
async function parseEditedFile(pattern, replacement) {
  return parseBytes((await createOfxFile([{}]).text()).replace(pattern, replacement));
}

test('reads the lines, the account number and the balance', async () => {
  const check = { postedOn: '2027-03-19', amountCents: -18000, description: 'CHECK', checkNumber: '1041' };

  const file = await parseBytes(await createOfxFile([check]).text());

  expect(file).toMatchObject({
    transactions: [check],
    lastFourDigits: '4821',
    monthEndBalances: [{ date: '2027-03-31', balanceCents: 982000 }],
    hasColumns: false,
  });
});

test('reads version 2, which is XML', async () => {
  const transaction =
    '<DTPOSTED>20270319</DTPOSTED><TRNAMT>-35.00</TRNAMT><PAYEE><NAME>G&amp;E</NAME></PAYEE>';
  const text = `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><STMTRS><STMTTRN>${transaction}</STMTTRN></STMTRS></OFX>`;

  expect((await parseBytes(text)).transactions).toMatchObject([{ amountCents: -3500, description: 'G&E' }]);
});

test('decodes the character set that the header declares', async () => {
  const text = await createOfxFile([{ description: 'Pe\xF1a\x92s' }]).text();
  const bytes = Buffer.from(
    text.replace('UTF-8', 'USASCII').replace('CHARSET:NONE', 'CHARSET:1252'),
    'latin1',
  );

  expect((await parseBytes(bytes)).transactions).toMatchObject([{ description: 'Peña’s' }]);
});

test('keeps an ampersand that the bank did not escape', async () => {
  expect((await parseEditedFile('WITHDRAWAL', 'G&E UTILITY')).transactions).toMatchObject([
    { description: 'G&E UTILITY' },
  ]);
});

test('takes a name whole from the memo', async () => {
  const { transactions } = await parseEditedFile('WITHDRAWAL', 'GREENLINE LA<MEMO>GREENLINE LAWN');

  expect(transactions).toMatchObject([{ description: 'GREENLINE LAWN' }]);
});

test("keeps the bank's date, whatever its time zone", async () => {
  const { transactions } = await parseEditedFile('20270310120000', '20270331230000.000[-7:PDT]');

  expect(transactions).toMatchObject([{ postedOn: '2027-03-31' }]);
});

test.each(['-180', '-180,00', '-180.000', '-0000180.0000'])('reads the amount %s', async (amount) => {
  expect(listAmounts(await parseEditedFile('-180.00', amount))).toEqual([-18000]);
});

test('keeps two lines with one id', async () => {
  const text = await createOfxFile([{}, {}]).text();

  expect(listAmounts(await parseBytes(text.replace('<FITID>2', '<FITID>1')))).toEqual([-18000, -18000]);
});

test('counts a pending line', async () => {
  const pending = '</BANKTRANLIST><BANKTRANLISTP><STMTTRNP><TRNAMT>-12.40</STMTTRNP></BANKTRANLISTP>';

  expect(await parseEditedFile('</BANKTRANLIST>', pending)).toMatchObject({
    pendingCount: 1,
    transactions: [{ amountCents: -18000 }],
  });
});

test('gives the balance of a month without lines', async () => {
  const file = await parseBytes(await createOfxFile([]).text());

  expect(file.monthEndBalances).toEqual([{ date: '2027-03-31', balanceCents: 1000000 }]);
});

test('ignores a balance from after the period of the lines', async () => {
  expect((await parseEditedFile('<DTASOF>20270331', '<DTASOF>20270409')).monthEndBalances).toEqual([]);
});

test.each([
  ['that is cut short', /<\/BANKTRANLIST>.*/s, '', 'This file is cut short'],
  ['without signs', '-180.00', '180.00', "We can't tell money in from money out"],
  ['with an impossible date', '20270310', '20270231', 'the date of transaction 1 is “20270231120000”'],
  ['with an unreadable amount', '-180.00', 'N/A', 'the amount of transaction 1 is “N/A”'],
  ['for a credit card', /STMTRS/g, 'CCSTMTRS', 'This file is for a credit card'],
  ['in another currency', 'USD', 'CAD', 'not in US dollars'],
  ['without an account', /<STMTRS>.*<\/STMTRS>/s, '', 'no checking or savings account'],
])('refuses a file %s', async (_description, pattern, replacement, message) => {
  await expect(parseEditedFile(pattern, replacement)).rejects.toThrow(message);
});

test('refuses more than 20,000 lines', async () => {
  const text = await createOfxFile(Array(20_001).fill({})).text();

  await expect(parseBytes(text)).rejects.toThrow('more than 20,000 lines');
});
