import { randomUUID } from 'node:crypto';
import {
  formatDate,
  type BankRecord,
  type BankRecordType,
  type CalendarDate,
  type Instant,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { lockJournal, postRecords, type JournalScope } from '../journal';
import { BANK_RECORD_TABLES, getBankRecord } from './queries';

// What expenses, other income, deposits and transfers have in common.

/** An insert or update of the record `id` by `member`, under the journal lock. */
export interface BankRecordWrite {
  journal: JournalScope;
  member: Member;
  id: string;
}

export type BankRecordChanges<Input> = Input & { baseRevision?: number };

/** What differs between the kinds. `insertRecord` and `updateRecord` validate, journal and store their input. */
export interface BankRecordKind<Input, Saved extends BankRecord> {
  recordType: BankRecordType;
  getRecord: (database: Database, communityId: string, id: string) => Promise<Saved>;
  /** Formats the record for the audit log. */
  describeRecord: (record: Saved) => string;
  insertRecord: (write: BankRecordWrite, input: Input) => Promise<void>;
  updateRecord: (write: BankRecordWrite, changes: BankRecordChanges<Input>) => Promise<void>;
  /** Detaches the rows of other tables from the record `id`, which is now void. */
  releaseItems?: (journal: JournalScope, id: string) => Promise<void>;
}

export function getCreationColumns({ member, id }: BankRecordWrite): {
  id: string;
  communityId: string;
  createdBy: string;
  createdAt: Instant;
} {
  return { id, communityId: member.communityId, createdBy: member.userId, createdAt: member.now };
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

function assertNotVoid({ voiding }: BankRecord): void {
  if (voiding !== null) {
    throw new ConflictError('already_void', `${voiding.authorName} has already voided this.`);
  }
}

/** Like `createBankRecord`, in the caller's transaction. */
export async function insertBankRecord<Input, Saved extends BankRecord>(
  journal: JournalScope,
  member: Member,
  kind: BankRecordKind<Input, Saved>,
  input: NoInfer<Input> & { id?: string },
): Promise<Saved> {
  const { id = randomUUID() } = input;
  await kind.insertRecord({ journal, member, id }, input);
  const record = await kind.getRecord(journal.transaction, member.communityId, id);
  const summary = `Recorded ${kind.describeRecord(record)}`;
  await recordAuditEvent(journal.transaction, member, 'money', summary, { type: kind.recordType, id });
  return record;
}

export function createBankRecord<Input, Saved extends BankRecord>(
  database: Database,
  member: Member,
  kind: BankRecordKind<Input, Saved>,
  input: NoInfer<Input> & { id?: string },
): Promise<Saved> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, BANK_RECORD_TABLES[kind.recordType], input.id)) {
      return kind.getRecord(transaction, member.communityId, id);
    }
    return insertBankRecord(await lockJournal(transaction, member), member, kind, { ...input, id });
  });
}

function describeChange(previousText: string, currentText: string): string {
  return currentText === previousText
    ? `Changed the details of ${currentText}`
    : `Changed ${previousText} to ${currentText}`;
}

export function updateBankRecord<Input, Saved extends BankRecord>(
  database: Database,
  member: Member,
  kind: BankRecordKind<Input, Saved>,
  id: string,
  changes: BankRecordChanges<NoInfer<Input>>,
): Promise<Saved> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await kind.getRecord(transaction, member.communityId, id);
    assertNotVoid(previous);
    await kind.updateRecord({ journal, member, id }, changes);
    const record = await kind.getRecord(transaction, member.communityId, id);
    if (record.revision !== previous.revision) {
      const summary = describeChange(kind.describeRecord(previous), kind.describeRecord(record));
      await recordAuditEvent(transaction, member, 'money', summary, { type: kind.recordType, id });
    }
    return record;
  });
}

/** Like `voidBankRecord`, in the caller's transaction and without an audit event. */
export async function markBankRecordVoid(
  journal: JournalScope,
  { recordType, releaseItems }: Pick<BankRecordKind<unknown, BankRecord>, 'recordType' | 'releaseItems'>,
  recordId: string,
  reason: string,
): Promise<void> {
  const { transaction, actor } = journal;
  assertNotVoid(await getBankRecord(transaction, actor.communityId, { recordType, recordId }));
  await postRecords(journal, recordType, [{ recordId, date: actor.today, lines: [] }]);
  await transaction
    .updateTable(BANK_RECORD_TABLES[recordType])
    .set({ voidedAt: actor.now, voidedBy: actor.userId, voidReason: reason })
    .where('id', '=', recordId)
    .execute();
  await releaseItems?.(journal, recordId);
}

export function voidBankRecord<Input, Saved extends BankRecord>(
  database: Database,
  member: Member,
  kind: BankRecordKind<Input, Saved>,
  id: string,
  reason: string,
): Promise<Saved> {
  return database.transaction().execute(async (transaction) => {
    await markBankRecordVoid(await lockJournal(transaction, member), kind, id, reason);
    const record = await kind.getRecord(transaction, member.communityId, id);
    const summary = `Voided ${kind.describeRecord(record)}: ${reason}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: kind.recordType, id });
    return record;
  });
}
