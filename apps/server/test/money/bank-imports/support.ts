import { parseBankFile } from '../../../src/modules/money/bank-imports/parsing/parse-bank-file';

export function parseBytes(bytes, options = {}) {
  return parseBankFile(Buffer.from(bytes), {
    today: '2027-05-03',
    expectedDigits: null,
    savedLayouts: [],
    ...options,
  });
}

/** Ends every row with a line break, as a bank does. */
export function parseRows(rows, options) {
  return parseBytes(rows.map((row) => `${row}\r\n`).join(''), options);
}

export function listAmounts({ transactions }) {
  return transactions.map((line) => line.amountCents);
}
