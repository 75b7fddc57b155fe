import { GL_ACCOUNT_ROLES, type CalendarDate, type GlAccountRole } from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { ConflictError } from '../../../errors';

export interface AccountingPeriod {
  startDate: CalendarDate;
  /** The last day of the latest closed month. */
  closedThrough: CalendarDate | null;
  fiscalYearStartMonth: number;
}

/** A transaction that holds the journal lock of `actor.communityId`, and what a posting needs to know. */
export interface JournalScope extends AccountingPeriod {
  transaction: Transaction;
  actor: Actor;
  glAccountIds: Record<GlAccountRole, string>;
}

const glAccountIdsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object(v.entriesFromList(GL_ACCOUNT_ROLES, v.string())),
);

export function createNotSetUpError(): ConflictError {
  return new ConflictError('accounting_not_set_up', 'Set up accounting first, under Money.');
}

function selectAccountingPeriod(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'accountingSetups', AccountingPeriod> {
  const closedThrough = sql<CalendarDate | null>`(
    select max(month_end) from closed_months where community_id = ${communityId}
  )`;
  const fiscalYearStartMonth = sql<number>`(select fiscal_year_start_month from communities where id = ${communityId})`;
  return database
    .selectFrom('accountingSetups')
    .select(['startDate', closedThrough.as('closedThrough'), fiscalYearStartMonth.as('fiscalYearStartMonth')])
    .where('communityId', '=', communityId);
}

/** Returns undefined until accounting is set up. */
export function findAccountingPeriod(
  database: Database,
  communityId: string,
): Promise<AccountingPeriod | undefined> {
  return selectAccountingPeriod(database, communityId).executeTakeFirst();
}

export function getAccountingPeriod(database: Database, communityId: string): Promise<AccountingPeriod> {
  return selectAccountingPeriod(database, communityId).executeTakeFirstOrThrow(createNotSetUpError);
}

/** True when set-up has totals for the months before `startDate`. */
export async function hasCategoryTotals(database: Database, communityId: string): Promise<boolean> {
  const { categoryTotals } = await database
    .selectFrom('accountingSetups')
    .select('categoryTotals')
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow();
  return categoryTotals.length > 0;
}

async function findJournal(transaction: Transaction, actor: Actor): Promise<JournalScope | undefined> {
  // As text, because `CamelCasePlugin` would rename the keys of a JSON object.
  const idsByRole = sql<string>`(
    select json_object_agg(role, id)::text from gl_accounts
    where community_id = ${actor.communityId} and role is not null
  )`;
  const row = await selectAccountingPeriod(transaction, actor.communityId)
    .select(idsByRole.as('idsByRole'))
    .executeTakeFirst();
  return (
    row && {
      transaction,
      actor,
      startDate: row.startDate,
      closedThrough: row.closedThrough,
      fiscalYearStartMonth: row.fiscalYearStartMonth,
      glAccountIds: v.parse(glAccountIdsSchema, row.idsByRole),
    }
  );
}

/** An advisory lock, because set-up must exclude ledger writes before there is a row to lock. */
export async function takeExclusiveJournalLock(transaction: Transaction, communityId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(get_journal_lock_key(${communityId}))`.execute(transaction);
}

/** For ledger writes, which the ownership lock serializes and which need not wait for each other. */
export async function takeSharedJournalLock(transaction: Transaction, communityId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(get_journal_lock_key(${communityId}))`.execute(transaction);
}

/** Takes the exclusive lock. Throws until accounting is set up. */
export async function lockJournal(transaction: Transaction, actor: Actor): Promise<JournalScope> {
  await takeExclusiveJournalLock(transaction, actor.communityId);
  const journal = await findJournal(transaction, actor);
  if (journal === undefined) {
    throw createNotSetUpError();
  }
  return journal;
}

/** Takes the shared lock. Returns undefined until accounting is set up. */
export async function findSharedJournal(
  transaction: Transaction,
  actor: Actor,
): Promise<JournalScope | undefined> {
  await takeSharedJournalLock(transaction, actor.communityId);
  return findJournal(transaction, actor);
}
