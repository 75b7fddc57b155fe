import type { BankRecord, BankRecordType, CalendarDate } from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { getClearingState, selectJournalLines, type JournalScope } from '../journal';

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
