import { addCalendarDays, type BookItem, type CalendarDate } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { sql, type AliasedRawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { BankTransactions, DB } from '../../../db/schema';
import { selectJournalLines } from '../journal';
import { isUnmatchedLine, selectReconciledThrough, toBookItem } from '../reconciliations';

/** Banks may refuse a check that is older than this. */
export const CHECK_WINDOW_DAYS = 180;

/** An automatic match allows this many days between a record and its line. */
export const DATE_WINDOW_DAYS = 7;

/** A suggestion allows a record to precede its line by this many days. */
export const SUGGESTION_WINDOW_DAYS = 45;

interface Dated {
  /** The date as a number of days, so that comparing two is a subtraction. */
  dayNumber: number;
}

export interface UnmatchedLine extends Selectable<BankTransactions>, Dated {
  /** True when the account's balance on its date is already reconciled, or is before the start. */
  isInReconciledPeriod: boolean;
}

export interface UnmatchedRecord extends BookItem, Dated {
  /** Set when it was ticked by hand in a reconciliation. */
  statementDate: CalendarDate | null;
  /** Empty unless it is a deposit. */
  payments: { id: string; ownershipId: string; isCheck: boolean }[];
}

export function selectDayNumber(dateColumn: string): AliasedRawBuilder<number, 'dayNumber'> {
  return sql<number>`${sql.ref(dateColumn)} - date '1970-01-01'`.as('dayNumber');
}

/** A condition on a `bank_transactions` row. */
export const isInReconciledPeriod = sql<boolean>`bank_transactions.posted_on <= coalesce(
  ${selectReconciledThrough('bankTransactions.bankAccountId')},
  (select start_date - 1 from accounting_setups where community_id = bank_transactions.community_id)
)`;

/** Oldest first. */
export function selectUnmatchedLines(
  database: Database,
  bankAccountIds: string[],
): SelectQueryBuilder<DB, 'bankTransactions', UnmatchedLine> {
  return database
    .selectFrom('bankTransactions')
    .selectAll()
    .select([selectDayNumber('postedOn'), isInReconciledPeriod.as('isInReconciledPeriod')])
    .where(isAnyOf('bankAccountId', bankAccountIds))
    .where('status', '=', 'unmatched')
    .orderBy('postedOn')
    .orderBy('sequenceNumber');
}

/** Returns the account's unmatched records that have the amount of one of `lines`, which are oldest first. */
export async function listUnmatchedRecords(
  database: Database,
  lines: UnmatchedLine[],
): Promise<UnmatchedRecord[]> {
  const [firstLine] = lines;
  if (firstLine === undefined) {
    return [];
  }
  const payments = sql<UnmatchedRecord['payments']>`to_json(array(
    select json_build_object('id', id, 'ownershipId', ownership_id, 'isCheck', is_check)
    from deposit_items join ledger_entries on ledger_entries.id = payment_id
    where lines.record_type = 'deposit' and deposit_id = lines.record_id
  ))`;
  const records = await selectJournalLines(database, firstLine.communityId)
    .select(['id', 'recordType', 'recordId', 'occurredOn', 'amountCents', 'statementDate'])
    .select([
      'title',
      'detail',
      'unitLabel',
      sql<string | null>`nullif(ltrim(check_number, '# 0'), '')`.as('checkNumber'),
    ])
    .select([selectDayNumber('occurredOn'), payments.as('payments')])
    .where('bankAccountId', '=', firstLine.bankAccountId)
    .where('postedOn', '>=', addCalendarDays(firstLine.postedOn, -CHECK_WINDOW_DAYS))
    .where(isAnyOf('amountCents', uniq(lines.map((line) => String(line.amountCents)))))
    .where('isActive', '=', true)
    .where('recordType', '!=', 'accounting_setup')
    .where(isUnmatchedLine('lines.id'))
    .orderBy('occurredOn')
    .orderBy('sequenceNumber')
    .execute();
  return mapInSlices(records, toBookItem);
}

/** Returns the last four digits that each account is known by: those typed for it, and those of its imported files. */
export function listAccountNumbers(
  database: Database,
  communityId: string,
): Promise<{ bankAccountId: string; lastFourDigits: string | null }[]> {
  const importedNumbers = database
    .selectFrom('bankImports')
    .select(['bankAccountId', 'lastFourDigits'])
    .where('communityId', '=', communityId);
  return database
    .selectFrom('bankAccounts')
    .select(['id as bankAccountId', 'lastFourDigits'])
    .where('communityId', '=', communityId)
    .union(importedNumbers)
    .execute();
}
