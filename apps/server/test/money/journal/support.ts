import { endpoints } from '@hoa/contract';
import { setUpAccounting } from '../../../dev/accounting-factories';
import {
  listAccountTotals,
  listReceivableBalances,
  selectJournalLines,
} from '../../../src/modules/money/journal';
import { createUnitFixture } from '../ledger/support';

export * from '../../../dev/accounting-factories';

const LATEST_DATE = '2199-12-31';

/** Like `createUnitFixture`, with accounting from March 1: $10,000 in Operating and $50,000 in Reserves. */
export async function createAccountingFixture(options) {
  const fixture = await createUnitFixture(options);
  const accounting = await setUpAccounting(fixture.community);
  return { ...fixture, ...accounting, accounting, database: fixture.server.context.database };
}

/** Returns the totals of `fund` by the name of their account. By default they are those since March 1. */
export async function getTotals({ server, id }, { fund = 'operating', ...period } = {}) {
  const totals = await listAccountTotals(server.context.database, id, {
    startDate: '2027-03-01',
    endDate: LATEST_DATE,
    ...period,
  });
  return Object.fromEntries(
    totals.filter((total) => total.fund === fund).map(({ name, amountCents }) => [name, amountCents]),
  );
}

export function getBalances(community, endDate = LATEST_DATE, fund = 'operating') {
  return getTotals(community, { startDate: undefined, endDate, fund });
}

/** Returns each ownership's receivable by its id. */
export async function getReceivables({ server, id }, date = LATEST_DATE) {
  const balances = await listReceivableBalances(server.context.database, id, date);
  return Object.fromEntries(balances.map(({ ownershipId, balanceCents }) => [ownershipId, balanceCents]));
}

export async function listRegisterItems({ community, operatingId }, bankAccountId = operatingId) {
  return (await community.board.call(endpoints.getRegister, { bankAccountId, limit: 200 })).items;
}

/** Closes the month that starts on `monthStart` without the checks that the board's action makes. */
export function insertClosedMonth({ server, id }, monthStart, database = server.context.database) {
  return database
    .insertInto('closedMonths')
    .values({ communityId: id, monthStart, createdAt: server.context.clock.getNow() })
    .execute();
}

/** Marks the bank lines of `record` as reconciled, or without `statementDate` as matched. */
export async function markRecordCleared({ server, id: communityId }, record, statementDate = null) {
  const { database } = server.context;
  const lines = await selectJournalLines(database, communityId)
    .select('id')
    .where((builder) => builder.and({ recordId: record.id, isActive: true }))
    .where('bankAccountId', 'is not', null)
    .execute();
  const rows = lines.map(({ id }) => ({ journalLineId: id, communityId, statementDate }));
  await database.insertInto('clearedLines').values(rows).execute();
}

export function sendExpenseUpdate(board, expense, changes) {
  return board.send(endpoints.updateExpense, { ...expense, expenseId: expense.id, ...changes });
}

export function sendExpenseVoid(board, expense) {
  return board.send(endpoints.voidExpense, { expenseId: expense.id, reason: 'Mistake' });
}
