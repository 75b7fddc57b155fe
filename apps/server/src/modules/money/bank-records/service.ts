import { formatDate, type BankRecord, type BankRecordType, type CalendarDate } from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { recordAuditEvent } from '../../platform/audit-log';
import { getClearingState, postRecords, selectJournalLines, type JournalScope } from '../journal';

// What expenses, other income, deposits and transfers have in common.

export const BANK_RECORD_TABLES = {
  expense: 'expenses',
  other_income: 'otherIncome',
  deposit: 'deposits',
  bank_transfer: 'bankTransfers',
} as const satisfies Record<BankRecordType, keyof DB>;

interface BankRecordKey {
  recordType: BankRecordType;
  recordId: string;
}

export async function getBankRecord(
  database: Database,
  communityId: string,
  key: BankRecordKey,
): Promise<BankRecord> {
  const { voidedAt, voidedByName, voidReason, ...record } = await database
    .selectFrom(BANK_RECORD_TABLES[key.recordType])
    .select(['id', 'amountCents', 'memo', 'createdAt', 'voidedAt', 'voidReason', 'revision'])
    .select([selectAuthorName('createdBy').as('authorName'), selectAuthorName('voidedBy').as('voidedByName')])
    .where('communityId', '=', communityId)
    .where('id', '=', key.recordId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return {
    ...record,
    ...(await getClearingState(database, communityId, key)),
    voiding: voidedAt === null ? null : { voidedAt, authorName: voidedByName, reason: voidReason },
  };
}

/** `fieldName` is the request field that holds `date`. */
export function assertBankDate(
  { actor, startDate }: JournalScope,
  fieldName: string,
  date: CalendarDate,
): void {
  if (date > actor.today) {
    throw new ValidationError({ [fieldName]: "The date can't be in the future." });
  }
  if (date < startDate) {
    const message = `Your books start on ${formatDate(startDate, 'long')}. Anything earlier is in the starting balance.`;
    throw new ValidationError({ [fieldName]: message });
  }
}

export function assertRecordEditable({ voiding }: BankRecord): void {
  if (voiding !== null) {
    throw new ConflictError('already_void', `${voiding.authorName} has already voided this.`);
  }
}

/** Logs an edit, unless it changed nothing. */
export async function auditRecordChange<Saved extends BankRecord>(
  { transaction, actor }: JournalScope,
  recordType: BankRecordType,
  { previous, current }: { previous: Saved; current: Saved },
  describeRecord: (record: Saved) => string,
): Promise<void> {
  const previousText = describeRecord(previous);
  const currentText = describeRecord(current);
  const summary =
    currentText === previousText
      ? `Changed the details of ${currentText}`
      : `Changed ${previousText} to ${currentText}`;
  if (current.revision !== previous.revision) {
    await recordAuditEvent(transaction, actor, 'money', summary, { type: recordType, id: current.id });
  }
}

/** Marks the record as void, and reverses it in the journal. */
export async function voidBankRecord(
  journal: JournalScope,
  recordType: BankRecordType,
  record: BankRecord,
  reason: string,
): Promise<void> {
  const { transaction, actor } = journal;
  assertRecordEditable(record);
  await postRecords(journal, recordType, [{ recordId: record.id, date: actor.today, lines: [] }]);
  await transaction
    .updateTable(BANK_RECORD_TABLES[recordType])
    .set({ voidedAt: actor.now, voidedBy: actor.userId, voidReason: reason })
    .where('id', '=', record.id)
    .execute();
}

/** True when a record of one of these types is on a bank account before `date`. */
export async function hasBankRecordsBefore(
  { transaction, actor }: JournalScope,
  date: CalendarDate,
): Promise<boolean> {
  const line = await selectJournalLines(transaction, actor.communityId)
    .select('id')
    .where(isAnyOf('recordType', Object.keys(BANK_RECORD_TABLES)))
    .where('isActive', '=', true)
    .where('postedOn', '<', date)
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}
