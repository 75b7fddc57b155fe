import {
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type ClearingStatus,
  type JournalRecordType,
} from '@hoa/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import type { DB, JournalEntryKind, JournalLines } from '../../../db/schema';

export interface JournalLine extends Selectable<JournalLines> {
  entryKind: JournalEntryKind;
  recordType: JournalRecordType;
  recordId: string;
  /** The record's own date, which is the one to compare with the bank's. */
  occurredOn: CalendarDate;
  /** False for a reversal, and for the line that it reverses. Only an active line can be matched. */
  isActive: boolean;
  /** True for a reversal and the line that it reverses when they share a date, so that no balance has either. */
  isCanceled: boolean;
  /** The kind of the entry that reversed this line. */
  reversalKind: JournalEntryKind | null;
  /** An opening balance comes from a statement, so it is always `reconciled`. */
  clearingStatus: ClearingStatus;
  statementDate: CalendarDate | null;
  /** These describe the record as it is now. Show `title` through `formatLineTitle`. */
  title: string;
  detail: string;
  checkNumber: string | null;
  unitId: string | null;
  unitLabel: string | null;
}

/** For each type, selects `title, detail, check_number, unit_id` of the record `entries.record_id`. */
const RECORD_DESCRIPTIONS: Record<JournalRecordType, RawBuilder<unknown>> = {
  accounting_setup: sql`select 'Starting balance'::text, ''::text, null::text, null::uuid`,
  opening_receivable: sql`
    select 'Starting balance'::text, ''::text, null::text, (select unit_id from ownerships where id = entries.record_id)
  `,
  ledger_entry: sql`
    select
      case
        when is_opening_balance then 'Opening balance'
        when kind = 'reversal' and reversal_type = 'refund' then 'Refund'
        when kind = 'reversal' then 'Returned payment'
        else initcap(kind::text)
      end,
      memo,
      -- A return repeats the number of the owner's check, which is not one of the association's.
      case when kind = 'reversal' and reversal_type = 'refund' and payment_method = 'check' then payment_detail end,
      unit_id
    from ledger_entries where id = entries.record_id
  `,
  expense: sql`
    select
      (select name from vendors where id = expenses.vendor_id),
      case
        when is_outstanding_check then 'From before the start'
        when jsonb_array_length(expenses.lines) > 1 then 'Split'
        else (select name from gl_accounts where id = (expenses.lines -> 0 ->> 'glAccountId')::uuid)
      end,
      check_number, null::uuid
    from expenses where id = entries.record_id
  `,
  other_income: sql`
    select (select name from gl_accounts where id = other_income.gl_account_id), payer_name, null::text, null::uuid
    from other_income where id = entries.record_id
  `,
  deposit: sql`
    select 'Deposit'::text, case cardinality(payment_ids) when 1 then '1 payment' else cardinality(payment_ids) || ' payments' end,
      null::text, null::uuid
    from deposits where id = entries.record_id
  `,
  bank_transfer: sql`
    select 'Transfer'::text,
      (select name from bank_accounts where id = from_bank_account_id) || ' to '
        || (select name from bank_accounts where id = to_bank_account_id),
      null::text, null::uuid
    from bank_transfers where id = entries.record_id
  `,
  processor_transaction: sql`
    select
      case type
        when 'payout' then case when processor_transactions.amount_cents < 0 then 'Stripe payout' else 'Taken by Stripe' end
        when 'payout_failure' then 'Returned Stripe payout'
        when 'other' then 'Stripe item'
        else 'Stripe fee'
      end,
      case when type in ('fee', 'other') then description else '' end,
      null::text,
      (select unit_id from ledger_entries where payment_ref = source_ref)
    from processor_transactions where id = entries.record_id
  `,
  opening_processor_balance: sql`
    select 'Starting balance'::text, 'Earlier Stripe fees and payouts'::text, null::text, null::uuid
  `,
};

/** PostgreSQL runs only the branch of the entry's own type. */
const recordDescription = sql.join(
  Object.entries(RECORD_DESCRIPTIONS).map(
    ([recordType, query]) =>
      sql`select * from (${query}) as description where entries.record_type = ${sql.lit(recordType)}`,
  ),
  sql` union all `,
);

/** A condition on a `journal_lines` row. */
export const isActiveLine = sql<SqlBool>`(journal_lines.reversed_line_id is null and not exists (
  select from journal_lines as reversals where reversals.reversed_line_id = journal_lines.id
))`;

/** The lines of every community. Prefer `selectJournalLines`. */
export const describedLines = sql<JournalLine>`(
  select lines.*, entries.kind as entry_kind, entries.record_type, entries.record_id, entries.occurred_on,
    originals.id is null and reversals.id is null as is_active,
    coalesce(originals.posted_on, reversals.posted_on) is not distinct from lines.posted_on as is_canceled,
    (select kind from journal_entries where id = reversals.journal_entry_id) as reversal_kind,
    case
      when cleared_lines.statement_date is not null or entries.record_type = 'accounting_setup' then 'reconciled'
      when cleared_lines.journal_line_id is not null then 'matched'
      else 'uncleared'
    end as clearing_status,
    cleared_lines.statement_date, record.*, (select label from units where id = record.unit_id) as unit_label
  from journal_lines as lines
  join journal_entries as entries on entries.id = lines.journal_entry_id
  left join journal_lines as originals on originals.id = lines.reversed_line_id
  left join journal_lines as reversals on reversals.reversed_line_id = lines.id
  left join cleared_lines on cleared_lines.journal_line_id = lines.id
  cross join lateral (${recordDescription} limit 1) as record (title, detail, check_number, unit_id)
)`;

/** Selects no column yet. The journal's order is `postedOn`, then `sequenceNumber`. */
export function selectJournalLines(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB & { lines: JournalLine }, 'lines', object> {
  return database.selectFrom(describedLines.as('lines')).where('lines.communityId', '=', communityId);
}

/** Formats `Returned payment · Unit 4B`. */
export function formatLineTitle({ title, unitLabel }: Pick<JournalLine, 'title' | 'unitLabel'>): string {
  return joinDetails([title, unitLabel !== null && formatUnitName(unitLabel)]);
}
