import {
  addCalendarDays,
  getLatestDate,
  getMonthEnd,
  type CalendarDate,
  type ReconciliationProposal,
} from '@hoa/contract';
import { partition, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { toJsonb } from '../../../db/expressions';
import { getBankAccount } from '../bank-accounts';
import { findAccountingPeriod, isActiveLine } from '../journal';
import { listBookItems } from './book-items';
import { getPreviousStatement, listLateMatchParts } from './queries';

/** Returns the active lines that no reconciliation has. `clearedOn` is null for one that is not matched. */
function listUnreconciledLines(
  database: Database,
  bankAccountId: string,
): Promise<{ id: string; amountCents: number; occurredOn: CalendarDate; clearedOn: CalendarDate | null }[]> {
  return database
    .selectFrom('journalLines')
    .leftJoin('clearedLines', 'clearedLines.journalLineId', 'journalLines.id')
    .leftJoin('bankMatches', 'bankMatches.id', 'clearedLines.bankMatchId')
    .innerJoin('journalEntries', 'journalEntries.id', 'journalLines.journalEntryId')
    .select(['journalLines.id', 'amountCents', 'occurredOn', 'clearedOn'])
    .where('journalLines.bankAccountId', '=', bankAccountId)
    .where('statementDate', 'is', null)
    .where('recordType', '!=', 'accounting_setup')
    .where(isActiveLine)
    .execute();
}

/** The latest import wins, because an earlier file may have ended within the month. */
async function findFileBalanceCents(
  database: Database,
  bankAccountId: string,
  date: CalendarDate,
): Promise<number | null> {
  const bankImport = await database
    .selectFrom('bankImports')
    .select('monthEndBalances')
    .where('bankAccountId', '=', bankAccountId)
    .where(sql<SqlBool>`month_end_balances @> ${toJsonb([{ date }])}`)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return bankImport?.monthEndBalances.find((balance) => balance.date === date)?.balanceCents ?? null;
}

async function summarizeOpenTransactions(
  database: Database,
  bankAccountId: string,
  { previousDate, statementDate }: { previousDate: CalendarDate; statementDate: CalendarDate },
): Promise<Pick<ReconciliationProposal, 'unmatched' | 'excludedAmountsCents'>> {
  const transactions = await database
    .selectFrom('bankTransactions')
    .select(['status', 'postedOn', 'amountCents'])
    .where('bankAccountId', '=', bankAccountId)
    .where(sql<SqlBool>`status in ('unmatched', 'excluded')`)
    .where('postedOn', '<=', statementDate)
    .execute();
  const [unmatched, excluded] = partition(transactions, ({ status }) => status === 'unmatched');
  return {
    unmatched: { count: unmatched.length, totalCents: sumBy(unmatched, ({ amountCents }) => amountCents) },
    excludedAmountsCents: excluded
      .filter(({ postedOn }) => postedOn > previousDate)
      .map(({ amountCents }) => amountCents),
  };
}

/** An account that was added after a month closed needs no statement for that month. */
async function getNextStatementDate(
  database: Database,
  { communityId, today }: Actor,
  previousDate: CalendarDate,
): Promise<CalendarDate> {
  const period = await findAccountingPeriod(database, communityId);
  const monthEnd = getMonthEnd(
    addCalendarDays(getLatestDate(previousDate, period?.closedThrough ?? previousDate), 1),
  );
  return monthEnd < today ? monthEnd : today;
}

export async function getReconciliationProposal(
  database: Database,
  actor: Actor,
  bankAccountId: string,
  requestedDate: CalendarDate | undefined,
): Promise<ReconciliationProposal> {
  const { communityId } = actor;
  const bankAccount = await getBankAccount(database, communityId, bankAccountId);
  const previous = await getPreviousStatement(database, { communityId, bankAccountId });
  const statementDate = requestedDate ?? (await getNextStatementDate(database, actor, previous.date));

  const lines = await listUnreconciledLines(database, bankAccountId);
  const statementLines = lines.filter(
    ({ clearedOn, occurredOn }) => (clearedOn ?? occurredOn) <= statementDate,
  );
  const matchedIds = new Set(
    statementLines.filter(({ clearedOn }) => clearedOn !== null).map(({ id }) => id),
  );
  const items = await listBookItems(
    database,
    communityId,
    statementLines.map(({ id }) => id),
  );
  const unclearedParts = [
    ...lines.filter(({ id }) => !matchedIds.has(id)),
    ...(await listLateMatchParts(database, bankAccountId, statementDate)),
  ];

  const fileBalanceCents = await findFileBalanceCents(database, bankAccountId, statementDate);
  const openTransactions = await summarizeOpenTransactions(database, bankAccountId, {
    previousDate: previous.date,
    statementDate,
  });
  const hasActivity =
    items.length + openTransactions.unmatched.count > 0 ||
    (fileBalanceCents ?? previous.balanceCents) !== previous.balanceCents;
  return {
    ...openTransactions,
    bankAccountName: bankAccount.name,
    statementDate,
    fileBalanceCents,
    previous,
    clearedBalanceCents: bankAccount.balanceCents - sumBy(unclearedParts, ({ amountCents }) => amountCents),
    items: items.map((item) => ({ ...item, isMatched: matchedIds.has(item.id) })),
    canConfirmUnchanged: bankAccount.type !== 'checking' && !hasActivity,
  };
}
