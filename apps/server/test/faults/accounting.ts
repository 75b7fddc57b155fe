import { randomUUID } from 'node:crypto';
import { addCalendarMonths, endpoints, getMonthRange, getMonthStart } from '@hoa/contract';
import { Mutex } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  setUpAccounting,
} from '../../dev/accounting-factories';
import { createBankCsvFile } from '../../dev/bank-file-factories';
import { reconcileWithoutRecords } from '../../dev/closing-factories';
import { createCharge } from '../../dev/factories';
import { createStripePaymentProcessor } from '../../src/adapters/stripe';
import { runProcessorSyncJob } from '../../src/modules/money/processor-transactions';

/** Starts early enough for `monthCount` months to be closed. */
export async function createAccountingFixture(community, today, monthCount) {
  const startDate = addCalendarMonths(getMonthStart(today), -monthCount);
  return { accounting: await setUpAccounting(community, { startDate }), closingMutex: new Mutex() };
}

export async function depositPayment({ accounting, label, today, expected }, payment) {
  await createDeposit(accounting, [payment], { id: randomUUID(), memo: label, depositedOn: today });
  expected.records.push(`deposit: ${label}`);
}

async function recordExpense({ accounting, label, amountCents, expected }, paidOn) {
  await createExpense(accounting, { id: randomUUID(), memo: label, amountCents, paidOn });
  expected.records.push(`expense: ${label}`);
}

export async function recordIncomeAndTransfer({ accounting, label, amountCents, today, expected }) {
  await createOtherIncome(accounting, { id: randomUUID(), memo: label, amountCents, receivedOn: today });
  await createBankTransfer(accounting, { id: randomUUID(), memo: label, amountCents, transferredOn: today });
  expected.records.push(`income: ${label}`, `transfer: ${label}`);
}

export async function matchExpenseToBankFile(step) {
  const { board, accounting, label, amountCents, today, expected } = step;
  await recordExpense(step, today);
  const file = createBankCsvFile([{ postedOn: today, amountCents: -amountCents, description: label }]);
  await board.call(endpoints.importBankFile, {
    id: randomUUID(),
    bankAccountId: accounting.operatingId,
    file,
  });
  expected.records.push(`matched: ${label}`);
}

/** Closes the next month while an expense and a charge are being dated in it. */
export async function closeMonthDuringPostings(step) {
  const { board, accounting, unit, closingMutex, label, amountCents, expected } = step;
  await closingMutex.acquire();
  const month = await reconcileWithoutRecords(accounting);
  const { endDate } = getMonthRange(month);
  await Promise.all([
    board.call(endpoints.closeMonth, { id: randomUUID(), month }),
    recordExpense(step, endDate),
    createCharge(unit, { id: randomUUID(), type: 'other', memo: label, amountCents, dueDate: endDate }),
  ]);
  closingMutex.release();
  expected.records.push(`closed: ${endDate}`, `charge: ${label}`);
}

export const ACCOUNTING_RECORDS_QUERY = sql`
  select 'expense: ' || memo from expenses
  union all select 'income: ' || memo from other_income
  union all select 'deposit: ' || memo from deposits
  union all select 'transfer: ' || memo from bank_transfers
  union all select status || ': ' || description from bank_transactions
  union all select 'closed: ' || month_end from closed_months join treasurer_reports using (id)
`;

/** Each pair is a total of the records, and what the journal's stored totals have for it. */
async function expectJournalToEqualRecords(database) {
  const sumRole = (role) => sql`(
    select sum(amount_cents) from monthly_totals join gl_accounts on gl_accounts.id = gl_account_id where role = ${role}
  )`;
  const { rows } = await sql`
    select (select sum(balance_change_cents) from ledger_entries) = ${sumRole('receivables')} as receivables,
      (select coalesce(sum(amount_cents), 0) from deposit_items where deposit_id is null)
        = ${sumRole('undeposited_funds')} as undeposited,
      (select -sum(amount_cents) from other_income) = ${sumRole('interest')} as interest,
      (select sum(amount_cents) from expenses) = (
        select sum(amount_cents) from monthly_totals join gl_accounts on gl_accounts.id = gl_account_id
        where name = 'Landscaping'
      ) as expenses
  `.execute(database);
  expect(rows).toEqual([{ receivables: true, undeposited: true, interest: true, expenses: true }]);
}

async function expectClosedMonthsUnchanged(board) {
  for (const { month, figures } of (await board.call(endpoints.listClosedMonths, { limit: 200 })).items) {
    expect(await board.call(endpoints.getIncomeStatement, getMonthRange(month)), month).toMatchObject({
      incomeCents: figures.income.totalCents,
      expenseCents: figures.expenses.totalCents,
    });
  }
}

async function expectProcessorBalanceToMatchStripe({ context, stripe }, board) {
  await runProcessorSyncJob({
    ...context,
    paymentProcessor: createStripePaymentProcessor(stripe.processorOptions),
  });
  const [{ id: accountRef }] = stripe.listObjects('v2.core.account');

  expect((await board.call(endpoints.getBankOverview)).processor).toEqual({
    balanceCents: stripe.getBalanceCents(accountRef),
    reviewCount: 0,
  });
}

export async function expectConsistentAccounting(cluster, board) {
  await expectJournalToEqualRecords(cluster.context.database);
  await expectClosedMonthsUnchanged(board);
  await expectProcessorBalanceToMatchStripe(cluster, board);
}
