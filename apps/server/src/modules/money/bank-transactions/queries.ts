import {
  calendarDateField,
  endpoints,
  MAX_PAGE_SIZE,
  type BankReview,
  type BankTransaction,
  type BookItem,
  type EndpointRequest,
  type MatchCandidates,
  type Page,
} from '@hoa/contract';
import { compact, groupBy, mapValues, sortBy } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { getBankAccountKey } from '../bank-accounts';
import { isActiveLine } from '../journal';
import { listBookItems, selectReconciledThrough, type BankAccountScope } from '../reconciliations';
import type { StoredBankTransaction } from './matches';
import { listSuggestions } from './suggestions/list-suggestions';
import { isInReconciledPeriod, selectUnmatchedLines } from './unmatched';

type TransactionRow = StoredBankTransaction & { isInReconciledPeriod: boolean };

function selectTransactions(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'bankTransactions', TransactionRow> {
  return database
    .selectFrom('bankTransactions')
    .selectAll()
    .select(isInReconciledPeriod.as('isInReconciledPeriod'))
    .where('communityId', '=', communityId);
}

async function listMatches(
  database: Database,
  communityId: string,
  matchIds: string[],
): Promise<Record<string, BankTransaction['match']>> {
  if (matchIds.length === 0) {
    return {};
  }
  const lines = await database
    .selectFrom('clearedLines')
    .innerJoin('bankMatches', 'bankMatches.id', 'clearedLines.bankMatchId')
    .select(['id', 'journalLineId', 'createdRecordId'])
    .where(isAnyOf('bankMatchId', matchIds))
    .execute();
  const items = await listBookItems(
    database,
    communityId,
    lines.map((line) => line.journalLineId),
  );
  return mapValues(
    groupBy(lines, ({ id }) => id),
    (matchLines, id) => ({
      id,
      isRecordCreated: matchLines.some((line) => line.createdRecordId !== null),
      records: items.filter((item) => matchLines.some((line) => line.journalLineId === item.id)),
    }),
  );
}

/** Returns a function that adds the match or the suggestion to each of `rows`, which are of one account. */
async function createTransactionBuilder(
  database: Database,
  rows: TransactionRow[],
): Promise<(row: TransactionRow) => BankTransaction> {
  const unmatchedRow = rows.find(({ status }) => status === 'unmatched');
  const suggestions = unmatchedRow && (await listSuggestions(database, unmatchedRow));
  const matchedRow = rows.find(({ status }) => status === 'matched');
  const matchIds = compact(rows.map((row) => row.bankMatchId));
  const matches = matchedRow && (await listMatches(database, matchedRow.communityId, matchIds));
  return (row) => ({
    ...row,
    suggestion: suggestions?.get(row.id) ?? null,
    match: matches?.[row.bankMatchId ?? ''] ?? null,
  });
}

export async function listBankTransactions(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  { status, ...page }: EndpointRequest<typeof endpoints.listBankTransactions>,
): Promise<Page<BankTransaction>> {
  await getBankAccountKey(database, communityId, bankAccountId);
  const query = selectTransactions(database, communityId).where((builder) =>
    builder.and({ bankAccountId, status }),
  );
  const { items, nextCursor } = await listPage(database, query, page, {
    direction: 'desc',
    columns: { postedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });
  return { items: items.map(await createTransactionBuilder(database, items)), nextCursor };
}

export async function getBankTransaction(
  database: Database,
  communityId: string,
  id: string,
): Promise<BankTransaction> {
  const row = await selectTransactions(database, communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const buildTransaction = await createTransactionBuilder(database, [row]);
  return buildTransaction(row);
}

export async function getBankReview(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
): Promise<Omit<BankReview, 'latestImport'>> {
  const countTransactions = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*) from bank_transactions where bank_account_id = bank_accounts.id and ${condition})`;
  const isRecent = sql`posted_on > coalesce(${selectReconciledThrough('bankAccounts.id')}, '-infinity')`;
  const { bankAccountName, unmatchedCount, reviewedCount } = await database
    .selectFrom('bankAccounts')
    .select(['name as bankAccountName', countTransactions(sql`status = 'unmatched'`).as('unmatchedCount')])
    .select(countTransactions(sql`status <> 'unmatched' and ${isRecent}`).as('reviewedCount'))
    .where((builder) => builder.and({ communityId, id: bankAccountId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const rows = await selectUnmatchedLines(database, [bankAccountId]).limit(MAX_PAGE_SIZE).execute();
  const transactions = rows.map(await createTransactionBuilder(database, rows));
  return { bankAccountName, unmatchedCount, totalCount: unmatchedCount + reviewedCount, transactions };
}

/** A record that was ticked by hand is offered only for a transaction that its statement could have had. */
async function listCandidateRecords(
  database: Database,
  communityId: string,
  line: BankTransaction,
): Promise<BookItem[]> {
  const lines = await database
    .selectFrom('journalLines')
    .leftJoin('clearedLines', 'clearedLines.journalLineId', 'journalLines.id')
    .select('id')
    .where('bankAccountId', '=', line.bankAccountId)
    .where('bankMatchId', 'is', null)
    .where(sql<SqlBool>`coalesce(statement_date, 'infinity') >= ${line.postedOn}`)
    .where(isActiveLine)
    .orderBy(sql`amount_cents <> ${line.amountCents}`)
    .orderBy(sql`abs(posted_on - ${line.postedOn}::date)`)
    .orderBy('sequenceNumber')
    .limit(MAX_PAGE_SIZE)
    .execute();
  const lineIds = lines.map(({ id }) => id);
  return sortBy(await listBookItems(database, communityId, lineIds), [({ id }) => lineIds.indexOf(id)]);
}

export async function getMatchCandidates(
  database: Database,
  communityId: string,
  id: string,
): Promise<MatchCandidates> {
  const transaction = await getBankTransaction(database, communityId, id);
  const otherTransactions = await selectUnmatchedLines(database, [transaction.bankAccountId])
    .where('id', '!=', id)
    .clearOrderBy()
    .orderBy(sql`abs(posted_on - ${transaction.postedOn}::date)`)
    .orderBy('sequenceNumber')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return {
    transaction,
    records: await listCandidateRecords(database, communityId, transaction),
    otherTransactions,
  };
}
