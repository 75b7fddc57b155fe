import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatBankDescription,
  formatCents,
  formatDate,
  type BankLine,
  type CalendarDate,
  type EndpointRequest,
  type JournalRecordType,
} from '@hoa/contract';
import { sumBy, uniq } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import type { BankTransactions } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent, recordAuditEvents, type NewAuditEvent } from '../../platform/audit-log';
import { formatLineTitle, lockJournal, selectJournalLines, type JournalScope } from '../journal';
import { isUnmatchedLine, markLinesMatched } from '../reconciliations';

export type StoredBankTransaction = Selectable<BankTransactions>;

export interface CreatedRecord {
  createdRecordType: JournalRecordType;
  createdRecordId: string;
  createdPaymentId?: string;
}

interface NewMatch extends Partial<CreatedRecord> {
  id: string;
  lines: { id: string; postedOn: CalendarDate }[];
  journalLineIds: string[];
  createdBy: string | null;
}

export function describeBankLine(line: BankLine): string {
  return `“${formatBankDescription(line)}” (${formatCents(line.amountCents)} on ${formatDate(line.postedOn, 'medium')})`;
}

/** Stores `matches` with a fixed number of statements. The caller has checked that each is valid. */
export async function insertMatches(
  journal: JournalScope,
  bankAccountId: string,
  matches: NewMatch[],
): Promise<void> {
  const { transaction, actor } = journal;
  const rows = matches.map(({ lines, journalLineIds, ...match }) => {
    const [clearedOn = actor.today] = lines.map((line) => line.postedOn).sort();
    return { ...match, communityId: actor.communityId, bankAccountId, clearedOn };
  });
  await insertRows(transaction, 'bankMatches', rows);
  const assignments = matches.flatMap(({ id: matchId, lines }) => lines.map(({ id }) => ({ id, matchId })));
  await sql`
    update bank_transactions set status = 'matched', bank_match_id = "matchId"
    from json_to_recordset(${JSON.stringify(assignments)}) as assignments (id uuid, "matchId" uuid)
    where bank_transactions.id = assignments.id
  `.execute(transaction);
  await markLinesMatched(
    journal,
    matches.flatMap(({ id, journalLineIds }) =>
      journalLineIds.map((journalLineId) => ({ journalLineId, bankMatchId: id })),
    ),
  );
}

/** Throws unless each of `ids` is a transaction of the account. */
export async function listStoredTransactions(
  database: Database,
  scope: { communityId: string; bankAccountId: string },
  ids: string[],
): Promise<StoredBankTransaction[]> {
  const lines = await database
    .selectFrom('bankTransactions')
    .selectAll()
    .where(isAnyOf('id', ids))
    .where((builder) => builder.and(scope))
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  if (lines.length < new Set(ids).size) {
    throw new NotFoundError();
  }
  return lines;
}

export function getStoredTransaction(
  database: Database,
  communityId: string,
  id: string,
): Promise<StoredBankTransaction> {
  return database
    .selectFrom('bankTransactions')
    .selectAll()
    .where((builder) => builder.and({ communityId, id }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function assertUnmatched(line: StoredBankTransaction): void {
  if (line.status !== 'unmatched') {
    const state = line.status === 'matched' ? 'already matched' : 'left out';
    throw new ConflictError('bank_transaction_reviewed', `${describeBankLine(line)} is ${state}.`);
  }
}

/** Matches `lines` to existing records, provided that all are unmatched and the totals are equal. */
export async function insertManualMatch(
  journal: JournalScope,
  bankAccountId: string,
  match: Omit<NewMatch, 'lines' | 'createdBy'> & { lines: StoredBankTransaction[] },
): Promise<void> {
  const { transaction, actor } = journal;
  const journalLineIds = uniq(match.journalLineIds);
  match.lines.forEach(assertUnmatched);
  const records = await selectJournalLines(transaction, actor.communityId)
    .select(['title', 'unitLabel', 'amountCents', 'isActive', isUnmatchedLine('lines.id').as('isUnmatched')])
    .where(isAnyOf('id', journalLineIds))
    .where('bankAccountId', '=', bankAccountId)
    .where('recordType', '!=', 'accounting_setup')
    .execute();
  if (records.length < journalLineIds.length) {
    throw new NotFoundError();
  }
  const changedRecord = records.find(({ isActive, isUnmatched }) => !isActive || !isUnmatched);
  if (changedRecord !== undefined) {
    const state = changedRecord.isActive
      ? 'is already matched to another line'
      : 'was just changed or voided';
    throw new ConflictError('records_changed', `${formatLineTitle(changedRecord)} ${state}.`);
  }
  const bankCents = sumBy(match.lines, (line) => line.amountCents);
  const recordCents = sumBy(records, (record) => record.amountCents);
  if (bankCents !== recordCents) {
    const message = `The bank has ${formatCents(bankCents)} and your records have ${formatCents(recordCents)}. They must be equal.`;
    throw new ConflictError('totals_differ', message);
  }
  await insertMatches(journal, bankAccountId, [{ ...match, journalLineIds, createdBy: actor.userId }]);
}

export function createBankMatch(
  database: Database,
  member: Member,
  bankAccountId: string,
  input: EndpointRequest<typeof endpoints.createBankMatch>,
): Promise<{ id: string }> {
  const { id = randomUUID(), bankTransactionIds, journalLineIds } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'bankMatches', input.id))) {
      const journal = await lockJournal(transaction, member);
      const lines = await listStoredTransactions(
        transaction,
        { communityId: member.communityId, bankAccountId },
        bankTransactionIds,
      );
      await insertManualMatch(journal, bankAccountId, { id, lines, journalLineIds });
      const events = lines.map<NewAuditEvent>((line) => ({
        summary: `Matched the bank's line ${describeBankLine(line)} by hand`,
        record: { type: 'bank_account', id: bankAccountId },
      }));
      await recordAuditEvents(transaction, member, 'money', events);
    }
    return { id };
  });
}

/** Leaves a transaction out, or puts it back. A repeat changes nothing. */
export function setBankTransactionStatus(
  database: Database,
  member: Member,
  id: string,
  status: 'excluded' | 'unmatched',
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockJournal(transaction, member);
    const line = await getStoredTransaction(transaction, member.communityId, id);
    if (line.status === 'matched') {
      throw new ConflictError(
        'bank_transaction_reviewed',
        `${describeBankLine(line)} is matched. Undo that first.`,
      );
    }
    if (line.status !== status) {
      await transaction.updateTable('bankTransactions').set({ status }).where('id', '=', id).execute();
      const summary = `${status === 'excluded' ? 'Left out' : 'Put back'} the bank's line ${describeBankLine(line)}`;
      await recordAuditEvent(transaction, member, 'money', summary, {
        type: 'bank_account',
        id: line.bankAccountId,
      });
    }
  });
}
