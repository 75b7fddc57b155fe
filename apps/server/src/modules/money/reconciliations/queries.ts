import {
  calendarDateField,
  getOpeningDate,
  type CalendarDate,
  type Instant,
  type Page,
  type PageRequest,
  type ReconciliationProposal,
  type ReconciliationStatus,
  type ReconciliationSummary,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { getBankAccountKey } from '../bank-accounts';

export interface BankAccountScope {
  communityId: string;
  bankAccountId: string;
}

export interface ImportStatus extends ReconciliationStatus {
  /** The time of the latest import. */
  importedAt: Instant | null;
}

export function selectReconciledThrough(bankAccountIdColumn: string): RawBuilder<CalendarDate | null> {
  return sql`(
    select max(statement_date) from reconciliations
    where reconciliations.bank_account_id = ${sql.ref(bankAccountIdColumn)}
  )`;
}

/** Has one item for each bank account, closed ones included. It counts the unmatched lines through `endDate`. */
export function listReconciliationStatuses(
  database: Database,
  communityId: string,
  endDate: CalendarDate = 'infinity',
): Promise<ImportStatus[]> {
  const importedAt = sql<Instant | null>`(
    select created_at from bank_imports where bank_account_id = bank_accounts.id order by sequence_number desc limit 1
  )`;
  const importedThrough = sql<CalendarDate | null>`(
    select max(posted_on) from bank_transactions where bank_account_id = bank_accounts.id
  )`;
  const unmatchedCount = sql<number>`(
    select count(*) from bank_transactions
    where bank_account_id = bank_accounts.id and status = 'unmatched' and posted_on <= ${endDate}
  )`;
  return database
    .selectFrom('bankAccounts')
    .select(['id as bankAccountId', selectReconciledThrough('bankAccounts.id').as('reconciledThrough')])
    .select([
      importedThrough.as('importedThrough'),
      importedAt.as('importedAt'),
      unmatchedCount.as('unmatchedCount'),
    ])
    .where('communityId', '=', communityId)
    .orderBy('sequenceNumber')
    .execute();
}

export function selectReconciliations(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'reconciliations', ReconciliationSummary> {
  return database
    .selectFrom('reconciliations')
    .select(['id', 'bankAccountId', 'statementDate', 'statementBalanceCents', 'isConfirmedUnchanged'])
    .select(['createdAt', 'revision', selectAuthorName('createdBy').as('authorName')])
    .where('communityId', '=', communityId);
}

export function getReconciliationSummary(
  database: Database,
  communityId: string,
  id: string,
): Promise<ReconciliationSummary> {
  return selectReconciliations(database, communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export async function listReconciliations(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  page: PageRequest,
): Promise<Page<ReconciliationSummary>> {
  await getBankAccountKey(database, communityId, bankAccountId);
  const query = selectReconciliations(database, communityId).where('bankAccountId', '=', bankAccountId);
  return listPage(database, query, page, {
    direction: 'desc',
    columns: { statementDate: calendarDateField },
  });
}

/** Returns the latest reconciled statement before `date`, or else the starting balance. */
export async function getPreviousStatement(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  date: CalendarDate = 'infinity',
): Promise<ReconciliationProposal['previous']> {
  const statement = await database
    .selectFrom('reconciliations')
    .select(['statementDate as date', 'statementBalanceCents as balanceCents'])
    .where('bankAccountId', '=', bankAccountId)
    .where('statementDate', '<', date)
    .orderBy('statementDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (statement !== undefined) {
    return { ...statement, isOpeningBalance: false };
  }
  const { startDate, openingBalances } = await database
    .selectFrom('accountingSetups')
    .select(['startDate', 'openingBalances'])
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow();
  const balanceCents =
    openingBalances.find((balance) => balance.bankAccountId === bankAccountId)?.balanceCents ?? 0;
  return { date: getOpeningDate(startDate), balanceCents, isOpeningBalance: true };
}

/**
 * Returns the bank transactions after `date` whose match also has one by `date`, each with a line of that match.
 * The records of such a match are cleared, but the statement of `date` lacks this part of them.
 */
export function listLateMatchParts(
  database: Database,
  bankAccountId: string,
  date: CalendarDate,
): Promise<{ journalLineId: string; amountCents: number }[]> {
  const journalLineId = sql<string>`(
    select journal_line_id from cleared_lines where bank_match_id = bank_matches.id order by journal_line_id limit 1
  )`;
  return database
    .selectFrom('bankTransactions')
    .innerJoin('bankMatches', 'bankMatches.id', 'bankTransactions.bankMatchId')
    .select([journalLineId.as('journalLineId'), 'amountCents'])
    .where('bankTransactions.bankAccountId', '=', bankAccountId)
    .where('postedOn', '>', date)
    .where('clearedOn', '<=', date)
    .execute();
}
