import {
  countDaysBetween,
  formatCount,
  formatDate,
  formatPaymentMethod,
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type DateRange,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectAuthorName } from '../../people/auth';
import { BANK_RECORD_TABLES } from '../bank-records';
import { listDepositPayments } from '../deposits';
import { describeLine, type ReportScope } from '../financial-reports';
import { describedLines, type JournalLine } from '../journal';
import type { ExceptionItem } from './exceptions';

export const UNDEPOSITED_DAY_LIMIT = 14;

/** One journal entry, or equal ones that a single action made for several units. */
interface EntrySummary extends Pick<
  JournalLine,
  'title' | 'detail' | 'checkNumber' | 'unitLabel' | 'entryKind'
> {
  date: CalendarDate;
  occurredOn: CalendarDate;
  entryCount: number;
  amountCents: number;
  /** Null for a job. */
  authorName: string | null;
  voidReason: string | null;
}

/** Set-up journals earlier ledger entries in the treasurer's name, so an original's author comes from the ledger. */
const authorId = sql`case
  when ledger_entries.id is not null and entry_kind = 'original' then ledger_entries.created_by
  else journal_entries.created_by
end`;

const voidReason = sql`case when entry_kind = 'void' then coalesce(
  ledger_entries.void_reason,
  ${sql.join(
    Object.values(BANK_RECORD_TABLES).map(
      (table) => sql`(select void_reason from ${sql.table(table)} where id = lines.record_id)`,
    ),
  )}
) end`;

/**
 * Returns the month's journal entries that have a line with `condition`, which can name `lines`, `journal_entries` and
 * `ledger_entries`. It leaves out the late fees that the app itself removed.
 */
async function listEntries(
  { database, communityId }: ReportScope,
  { startDate, endDate }: DateRange,
  condition: RawBuilder<unknown>,
): Promise<EntrySummary[]> {
  const { rows } = await sql<EntrySummary>`
    with entries as (
      select distinct on (journal_entry_id) lines.posted_on as date, lines.occurred_on, entry_kind, title, detail,
        check_number, unit_label, abs(lines.amount_cents) as amount_cents, ${authorId} as author_id,
        ${voidReason} as void_reason, coalesce(bulk_charge_id, journal_entry_id) as action_id, lines.sequence_number
      from ${describedLines} as lines
      join journal_entries on journal_entries.id = journal_entry_id
      left join ledger_entries on ledger_entries.id = lines.record_id
      where lines.community_id = ${communityId} and lines.posted_on between ${startDate} and ${endDate}
        and (entry_kind <> 'void' or is_voided_automatically is not true) and ${condition}
      order by journal_entry_id, reversed_line_id is not null, abs(lines.amount_cents) desc
    )
    select date, occurred_on, entry_kind, title, detail, check_number, void_reason, count(*) as entry_count,
      case when count(*) = 1 then min(unit_label) end as unit_label, sum(amount_cents)::bigint as amount_cents,
      case when author_id is not null then ${selectAuthorName('authorId')} end as author_name
    from entries
    group by action_id, date, occurred_on, entry_kind, title, detail, check_number, void_reason, author_id
    order by min(sequence_number)
  `.execute(database);
  return rows;
}

const ENTRY_VERBS = { original: 'entered', correction: 'changed', void: 'voided' };

function toExceptionItem(entry: EntrySummary): ExceptionItem {
  const { date, occurredOn, amountCents, entryCount, authorName } = entry;
  const authorship = authorName !== null && `${ENTRY_VERBS[entry.entryKind]} by ${authorName}`;
  const description = joinDetails([
    describeLine({ ...entry, isReversal: false }),
    entryCount > 1 && formatCount(entryCount, 'unit'),
    occurredOn !== date && `dated ${formatDate(occurredOn, 'medium')}`,
    compact([authorship, entry.voidReason]).join(': '),
  ]);
  return { date, description, amountCents };
}

export async function listVoids(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  return (await listEntries(scope, range, sql`entry_kind = 'void'`)).map(toExceptionItem);
}

export async function listOwnerCredits(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const isCredit = sql`ledger_entries.kind = 'credit' and not is_opening_balance and is_active`;
  return (await listEntries(scope, range, isCredit)).map(toExceptionItem);
}

/** Paying one's own dues online is no exception, and neither is a charge to many units. */
export async function listOwnLedgerChanges(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const isOwnChange = sql`
    (lines.ownership_id, ${authorId}) in (
      select ownership_id, user_id from memberships join residents on residents.membership_id = memberships.id
      where memberships.community_id = ${scope.communityId} and resident_type = 'owner'
    )
    and (entry_kind = 'original' and (
      is_automatic or ledger_entries.kind = 'payment' and payment_ref is not null
        or ledger_entries.kind = 'charge' and bulk_charge_id is not null
    )) is not true
  `;
  return (await listEntries(scope, range, isOwnChange)).map(toExceptionItem);
}

/** What a person added to or changed in a month that was already closed, and therefore counts in this one. */
export async function listLatePostings(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const isLate = sql`
    lines.occurred_on < ${range.startDate} and entry_kind <> 'void' and payment_ref is null and is_automatic is not true
  `;
  const entries = await listEntries(scope, range, isLate);
  return entries.filter(({ authorName }) => authorName !== null).map(toExceptionItem);
}

export async function listLateDeposits(
  { database, communityId }: ReportScope,
  { startDate, endDate }: DateRange,
): Promise<ExceptionItem[]> {
  const items = await database
    .selectFrom('depositItems')
    .leftJoin('deposits', 'deposits.id', 'depositItems.depositId')
    .select(['paymentId', 'depositedOn'])
    .where('depositItems.communityId', '=', communityId)
    .where(
      sql<SqlBool>`least(deposited_on, ${endDate}) >= greatest(received_on + ${sql.lit(UNDEPOSITED_DAY_LIMIT)}, ${startDate})`,
    )
    .execute();
  const depositDates = new Map(items.map(({ paymentId, depositedOn }) => [paymentId, depositedOn]));
  const payments = await listDepositPayments(database, communityId, [...depositDates.keys()]);
  return payments.map(({ id, receivedOn, unitLabel, paymentMethod, paymentDetail, amountCents }) => {
    const depositedOn = depositDates.get(id);
    const outcome =
      depositedOn && depositedOn <= endDate
        ? `deposited after ${formatCount(countDaysBetween(receivedOn, depositedOn), 'day')}`
        : `not deposited by ${formatDate(endDate, 'short')}`;
    const description = joinDetails([
      formatUnitName(unitLabel),
      formatPaymentMethod(paymentMethod, paymentDetail),
      outcome,
    ]);
    return { date: receivedOn, description, amountCents };
  });
}
