import {
  addCalendarDays,
  addCalendarMonths,
  ALL_MONTHS,
  endpoints,
  getMonthEnd,
  toCalendarMonth,
} from '@hoa/contract';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createBankTransfer, createExpense, createOtherIncome, setUpAccounting } from '../journal/support';
import { getAmounts } from '../financial-reports/support';
import { assertProperty, PROPERTY_TIMEOUT_MS } from '../ledger/model-assertions';
import { createUnitFixture } from '../ledger/support';
import {
  adoptBudget,
  createBudgetFixture,
  getBudget,
  getReport,
  saveBudget,
  setFiscalYearStart,
} from './support';

vi.setConfig({ testTimeout: PROPERTY_TIMEOUT_MS });

test('a year is named for the year that it starts in', async () => {
  const { board } = await createBudgetFixture();
  await setFiscalYearStart(board, 7);

  expect(await getReport(board, {})).toMatchObject({ fiscalYear: 2026, startDate: '2026-07-01' });
});

test('the income statement starts with the fiscal year by default', async () => {
  const { board } = await createBudgetFixture();
  await setFiscalYearStart(board, 7);

  expect((await board.call(endpoints.getIncomeStatement)).startDate).toBe('2026-07-01');
});

test('a draft moves with the fiscal year', async () => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting);

  await setFiscalYearStart(board, 7);

  expect(await getBudget(board)).toMatchObject({ startDate: '2027-07-01', endDate: '2028-06-30' });
});

test('an adopted budget keeps its dates', async () => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting);
  await adoptBudget(accounting);

  await setFiscalYearStart(board, 7);

  expect(await getReport(board, {})).toMatchObject({
    fiscalYear: 2027,
    status: 'adopted',
    startDate: '2027-01-01',
  });
});

const RECORD_FACTORIES = {
  expense: (accounting, paidOn, amountCents) => createExpense(accounting, { paidOn, amountCents }),
  reserveExpense: (accounting, paidOn, amountCents) =>
    createExpense(accounting, { paidOn, amountCents, bankAccountId: accounting.reserveId }),
  income: (accounting, receivedOn, amountCents) =>
    createOtherIncome(accounting, { receivedOn, amountCents, bankAccountId: accounting.operatingId }),
  transfer: (accounting, transferredOn, amountCents) =>
    createBankTransfer(accounting, { transferredOn, amountCents }),
};

const centsArbitrary = fc.integer({ min: 1, max: 99_999_999 });

/** Each record is on the first or the last day of a month, from the end of 2026 to the start of 2029. */
const booksArbitrary = fc.record({
  records: fc.array(
    fc.record({
      recordName: fc.constantFrom(...Object.keys(RECORD_FACTORIES)),
      monthOffset: fc.nat(24),
      dayOffset: fc.constantFrom(-1, 0),
      amountCents: centsArbitrary,
    }),
    { minLength: 40, maxLength: 50 },
  ),
  budgetLine: fc.record({ amountCents: centsArbitrary, months: fc.subarray(ALL_MONTHS, { minLength: 1 }) }),
});

async function createBooks({ records, budgetLine }) {
  const { community, board } = await createUnitFixture({ today: '2029-01-15' });
  const accounting = await setUpAccounting(community, { startDate: '2026-12-01' });
  for (const { recordName, monthOffset, dayOffset, amountCents } of records) {
    const date = addCalendarDays(addCalendarMonths('2027-01-01', monthOffset), dayOffset);
    await RECORD_FACTORIES[recordName](accounting, date, amountCents);
  }
  await saveBudget(accounting, { amounts: { Landscaping: budgetLine } });
  return board;
}

/** Sums the income statements of the twelve months from `startMonth` of 2027. */
async function sumMonthlyStatements(board, startMonth) {
  const statements = await Promise.all(
    range(12).map((index) => {
      const startDate = addCalendarMonths('2027-01-01', startMonth - 1 + index);
      return board.call(endpoints.getIncomeStatement, { startDate, endDate: getMonthEnd(startDate) });
    }),
  );
  const sumRow = (label, fundIndex) =>
    sumBy(statements, (statement) => getAmounts(statement)[label]?.[fundIndex] ?? 0);
  return {
    endMonth: toCalendarMonth(statements.at(-1).endDate),
    incomeCents: sumRow('Total income', 0),
    operatingExpenseCents: sumRow('Total expenses', 0),
    reserveExpenseCents: sumRow('Total expenses', 1),
    transferCents: sumRow('Moved between funds', 1),
  };
}

test('a fiscal year that starts in any month gives the same totals as its twelve months', () =>
  assertProperty(booksArbitrary, async (books) => {
    const board = await createBooks(books);
    for (const startMonth of ALL_MONTHS) {
      await setFiscalYearStart(board, startMonth);
      const expected = await sumMonthlyStatements(board, startMonth);

      const budgetReport = await getReport(board, { fiscalYear: 2027, endMonth: expected.endMonth });
      const { form1120H } = await board.call(endpoints.getYearEndReport, { fiscalYear: 2027 });

      expect({ ...budgetReport, ...form1120H }, `startMonth=${startMonth}`).toMatchObject({
        income: { actualCents: expected.incomeCents },
        expenses: { actualCents: expected.operatingExpenseCents, budgetCents: books.budgetLine.amountCents },
        reserveContribution: { actualCents: expected.transferCents },
        incomeTest: { totalCents: expected.incomeCents },
        spendingTest: { totalCents: expected.operatingExpenseCents + expected.reserveExpenseCents },
      });
    }
  }));
