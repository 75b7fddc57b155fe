import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createBulkCharge } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { createAccountingFixture, createExpense } from '../journal/support';
import { createExampleFixture, MARCH } from './support';

/** More than one page of the queries behind a download. */
const MANY_UNIT_COUNT = 520;

async function downloadText(board, endpoint, request) {
  return (await board.send(endpoint, request)).bytes.toString();
}

async function downloadRecords(board, endpoint, request) {
  return Papa.parse(await downloadText(board, endpoint, request), { header: true, skipEmptyLines: true })
    .data;
}

/** Charges $1.00 to each of `MANY_UNIT_COUNT` units on one day. */
async function createManyEntries() {
  const fixture = await createAccountingFixture();
  const units = range(1, MANY_UNIT_COUNT).map((number) => ({ label: String(number), duesCents: 0 }));
  await fixture.board.call(endpoints.createUnits, { units });
  await createBulkCharge(fixture.community, { amountCents: 100, dueDate: '2027-03-10' });
  return fixture;
}

test.each([
  [
    'downloadBalanceSheetPdf',
    { date: '2027-03-31' },
    'Assets less liabilities $10,348.90 $49,191.67 $59,540.57',
  ],
  ['downloadIncomeStatementPdf', MARCH, 'Total expenses $276.10 $1,000.00 $1,276.10'],
  ['downloadGeneralLedgerPdf', MARCH, 'Mar 10 GreenLine Lawn · Landscaping · Check 1041 $180.00 $10,413.90'],
  ['downloadGeneralLedgerPdf', MARCH, '3 entries $600.00'],
])('%s prints its figures', async (name, request, expectedText) => {
  const { board } = await createExampleFixture();

  const { bytes } = await board.send(endpoints[name], request);

  expect(await extractPdfText(bytes)).toContain(expectedText);
});

test.each([
  [
    'downloadBalanceSheetCsv',
    { date: '2027-03-31' },
    { Section: 'Assets', Line: 'Total assets', Operating: '10548.9', Reserve: '49191.67', Total: '59740.57' },
  ],
  [
    'downloadIncomeStatementCsv',
    MARCH,
    { Line: 'Moved between funds', Operating: '-150', Reserve: '150', Total: '0' },
  ],
  [
    'downloadGeneralLedgerCsv',
    MARCH,
    { Account: 'Operating', Check: '1042', Debit: '', Credit: '90', Balance: '10173.9' },
  ],
])('%s has amounts as numbers', async (name, request, expectedRecord) => {
  const { board } = await createExampleFixture();

  expect(await downloadRecords(board, endpoints[name], request)).toContainEqual(
    expect.objectContaining(expectedRecord),
  );
});

describe("the general ledger's spreadsheet", () => {
  test("keeps a payee's name from running as a formula", async () => {
    const { board, accounting } = await createAccountingFixture();
    await createExpense(accounting, { payeeName: '=1+1' });

    const records = await downloadRecords(board, endpoints.downloadGeneralLedgerCsv, MARCH);

    expect(records.at(-1).Description).toBe("'=1+1");
  });

  test('has every line of a long account', async () => {
    const { board } = await createManyEntries();

    const records = await downloadRecords(board, endpoints.downloadGeneralLedgerCsv, MARCH);

    expect(records.at(-1)).toMatchObject({
      Account: 'Other owner charges',
      Balance: String(MANY_UNIT_COUNT),
    });
  });
});

describe('the journal', () => {
  test("is in hledger's format", async () => {
    const { board, accounting } = await createAccountingFixture();
    await createExpense(accounting, { checkNumber: '1041', amountCents: 185005 });

    expect(await downloadText(board, endpoints.downloadJournal)).toContain(
      [
        '2027-03-10 (2) GreenLine Lawn · Landscaping · Check 1041',
        '    expenses:operating:Landscaping  $1850.05',
        '    assets:operating:bank:Operating  $-1850.05',
      ].join('\n'),
    );
  });

  test("keeps users' text from becoming syntax", async () => {
    const { board, accounting } = await createAccountingFixture();
    const { id } = await board.call(endpoints.createGlAccount, {
      name: 'Pool:  pump;\theater',
      type: 'expense',
    });
    await createExpense(accounting, {
      payeeName: 'Ace\ninclude other.journal',
      lines: [{ glAccountId: id, amountCents: 100 }],
    });

    expect(await downloadText(board, endpoints.downloadJournal)).toContain(
      '(2) Ace include other.journal · Pool: pump, heater\n    expenses:operating:Pool- pump, heater  $1.00\n',
    );
  });

  test('keeps apart two categories whose names become equal', async () => {
    const { board, accounting } = await createAccountingFixture();
    for (const name of ['Pool:pump', 'Pool-pump']) {
      const { id } = await board.call(endpoints.createGlAccount, { name, type: 'expense' });
      await createExpense(accounting, { lines: [{ glAccountId: id, amountCents: 100 }] });
    }

    const text = await downloadText(board, endpoints.downloadJournal);

    expect(text.match(/expenses:.*(?= {2})/g).sort()).toEqual([
      'expenses:operating:Pool-pump',
      'expenses:operating:Pool-pump 2',
    ]);
  });

  test('has every entry of a long day once', async () => {
    const { board } = await createManyEntries();

    const text = await downloadText(board, endpoints.downloadJournal);

    expect(text.match(/^2027-03-10 /gm)).toHaveLength(MANY_UNIT_COUNT);
  });
});
