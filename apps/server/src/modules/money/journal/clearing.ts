import { CLEARING_STATUSES, formatDate, type BankRecord, type JournalRecordType } from '@hoa/contract';
import { maxBy } from 'es-toolkit';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { selectJournalLines, type JournalLine } from './lines';
import type { JournalScope } from './scope';

type ClearingState = Pick<BankRecord, 'postedOn' | 'clearingStatus' | 'lockMessage'>;

/** Returns null when none of `lines` is cleared. */
function getLockMessage(lines: Pick<JournalLine, 'clearingStatus' | 'statementDate'>[]): string | null {
  const purpose = 'to void it, or to change its amount, date or account';
  const [statementDate] = lines.flatMap((line) => line.statementDate ?? []);
  if (statementDate !== undefined) {
    const statement = `the statement of ${formatDate(statementDate, 'medium')}`;
    return `This is reconciled with ${statement}. Undo that reconciliation ${purpose}.`;
  }
  return lines.some((line) => line.clearingStatus === 'matched')
    ? `This is matched to a line of the bank's file. Undo that match ${purpose}.`
    : null;
}

export async function assertLinesUncleared(
  { transaction, actor }: JournalScope,
  lineIds: string[],
): Promise<void> {
  if (lineIds.length === 0) {
    return;
  }
  const lines = await selectJournalLines(transaction, actor.communityId)
    .select(['clearingStatus', 'statementDate'])
    .where(isAnyOf('id', lineIds))
    .execute();
  const lockMessage = getLockMessage(lines);
  if (lockMessage !== null) {
    throw new ConflictError('record_cleared', lockMessage);
  }
}

/** Describes the record's active lines on bank accounts. Of a transfer's two, the more advanced one counts. */
export async function getClearingState(
  database: Database,
  communityId: string,
  record: { recordType: JournalRecordType; recordId: string },
): Promise<ClearingState> {
  const lines = await selectJournalLines(database, communityId)
    .select(['postedOn', 'clearingStatus', 'statementDate'])
    .where((builder) => builder.and({ ...record, isActive: true }))
    .where('bankAccountId', 'is not', null)
    .execute();
  const line = maxBy(lines, ({ clearingStatus }) => CLEARING_STATUSES.indexOf(clearingStatus));
  return {
    postedOn: line?.postedOn ?? null,
    clearingStatus: line?.clearingStatus ?? 'uncleared',
    lockMessage: getLockMessage(lines),
  };
}
