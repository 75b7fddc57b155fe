import { endpoints, formatDate, type BankLine, type EndpointRequest } from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { BankMatches, DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvents, type NewAuditEvent } from '../../platform/audit-log';
import { markBankRecordVoid } from '../bank-records';
import { BANK_TRANSFER_KIND } from '../bank-transfers';
import { DEPOSIT_KIND } from '../deposits';
import { voidPayment } from '../dues';
import { EXPENSE_KIND } from '../expenses';
import { lockJournal, selectJournalLines, type JournalScope } from '../journal';
import { OTHER_INCOME_KIND } from '../other-income';
import { unmarkMatchedLines } from '../reconciliations';
import { describeBankLine } from './matches';

const RECORD_KINDS = [EXPENSE_KIND, OTHER_INCOME_KIND, DEPOSIT_KIND, BANK_TRANSFER_KIND];
const VOID_REASON = "Added from the bank's file by mistake";

type StoredMatch = Selectable<BankMatches>;
type MatchQuery = SelectQueryBuilder<DB, 'bankMatches', StoredMatch>;

function selectMatches(database: Database, communityId: string): MatchQuery {
  return database.selectFrom('bankMatches').selectAll().where('communityId', '=', communityId);
}

function selectImportMatches(database: Database, communityId: string, bankImportId: string): MatchQuery {
  const matchIds = database
    .selectFrom('bankTransactions')
    .select('bankMatchId')
    .where('bankImportId', '=', bankImportId);
  return selectMatches(database, communityId).where('id', 'in', matchIds);
}

/** Locks the ledgers of the payments that the matches of `query` created, and then the journal. */
async function lockMatches(
  transaction: Transaction,
  member: Member,
  query: MatchQuery,
): Promise<JournalScope> {
  const payments = await transaction
    .selectFrom('ledgerEntries')
    .select('ownershipId')
    .where('id', 'in', query.clearSelect().select('createdPaymentId'))
    .execute();
  await lockOwnerships(
    transaction,
    payments.map((payment) => payment.ownershipId),
  );
  return lockJournal(transaction, member);
}

/** Refuses a match whose bank transaction and record are both on a reconciled statement. */
async function assertMatchesUnreconciled({ transaction }: JournalScope, matchIds: string[]): Promise<void> {
  const { statementDate } = await transaction
    .selectFrom('clearedLines')
    .innerJoin('bankMatches', 'bankMatches.id', 'clearedLines.bankMatchId')
    .select(({ fn }) => fn.max('statementDate').as('statementDate'))
    .where(isAnyOf('bankMatchId', matchIds))
    .whereRef('clearedOn', '<=', 'statementDate')
    .executeTakeFirstOrThrow();
  if (statementDate !== null) {
    const message = `This is reconciled with the statement of ${formatDate(statementDate, 'medium')}. Undo that reconciliation first.`;
    throw new ConflictError('record_cleared', message);
  }
}

/** Returns the transactions that are unmatched again. */
async function deleteMatches(journal: JournalScope, matchIds: string[]): Promise<BankLine[]> {
  const { transaction } = journal;
  await assertMatchesUnreconciled(journal, matchIds);
  const rejectedLineIds = sql<string[]>`rejected_line_ids || array(
    select journal_line_id from cleared_lines where cleared_lines.bank_match_id = bank_transactions.bank_match_id
  )`;
  const lines = await transaction
    .updateTable('bankTransactions')
    .set({ status: 'unmatched', bankMatchId: null, rejectedLineIds })
    .where(isAnyOf('bankMatchId', matchIds))
    .returning(['postedOn', 'amountCents', 'description', 'checkNumber'])
    .execute();
  await unmarkMatchedLines(journal, matchIds);
  await transaction.deleteFrom('bankMatches').where(isAnyOf('id', matchIds)).execute();
  return lines;
}

/** Voids what the deleted `match` had created, if anything. A transfer also loses its match in the other account. */
async function voidCreatedRecord(
  journal: JournalScope,
  jobQueue: JobQueue,
  member: Member,
  match: StoredMatch,
): Promise<void> {
  const { transaction } = journal;
  const { createdRecordId: recordId, createdPaymentId } = match;
  const kind = RECORD_KINDS.find(({ recordType }) => recordType === match.createdRecordType);
  if (kind === undefined || recordId === null) {
    return;
  }
  const lineIds = selectJournalLines(transaction, member.communityId)
    .select('id')
    .where('recordId', '=', recordId);
  const otherLines = await transaction
    .selectFrom('clearedLines')
    .select('bankMatchId')
    .where('journalLineId', 'in', lineIds)
    .execute();
  await deleteMatches(journal, compact(otherLines.map((line) => line.bankMatchId)));

  await markBankRecordVoid(journal, kind, recordId, VOID_REASON);
  if (createdPaymentId !== null) {
    await voidPayment(transaction, jobQueue, member, { entryId: createdPaymentId, reason: VOID_REASON });
  }
}

export function undoBankMatch(
  { database, jobQueue }: Context,
  member: Member,
  id: string,
  { shouldVoidRecord }: EndpointRequest<typeof endpoints.undoBankMatch>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const query = selectMatches(transaction, member.communityId).where('id', '=', id);
    const journal = await lockMatches(transaction, member, query);
    const match = await query.executeTakeFirstOrThrow(() => new NotFoundError());
    const lines = await deleteMatches(journal, [id]);
    if (shouldVoidRecord) {
      await voidCreatedRecord(journal, jobQueue, member, match);
    }
    const action =
      shouldVoidRecord && match.createdRecordId !== null ? 'Voided the record' : 'Undid the match';
    const events = lines.map<NewAuditEvent>((line) => ({
      summary: `${action} of the bank's line ${describeBankLine(line)}`,
      record: { type: 'bank_account', id: match.bankAccountId },
    }));
    await recordAuditEvents(transaction, member, 'money', events);
  });
}

/** Takes the locks that `deleteImportedTransactions` needs. */
export function lockImportedTransactions(
  transaction: Transaction,
  member: Member,
  bankImportId: string,
): Promise<JournalScope> {
  return lockMatches(transaction, member, selectImportMatches(transaction, member.communityId, bankImportId));
}

/** Deletes an import's transactions with their matches, and voids the records that those created. */
export async function deleteImportedTransactions(
  journal: JournalScope,
  jobQueue: JobQueue,
  member: Member,
  bankImportId: string,
): Promise<void> {
  const { transaction } = journal;
  const matches = await selectImportMatches(transaction, member.communityId, bankImportId).execute();
  await deleteMatches(
    journal,
    matches.map(({ id }) => id),
  );
  for (const match of matches) {
    await voidCreatedRecord(journal, jobQueue, member, match);
  }
  await transaction.deleteFrom('bankTransactions').where('bankImportId', '=', bankImportId).execute();
}
