import {
  addCalendarDays,
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  countDaysBetween,
  idField,
  unitFields,
  type AgingRow,
  type AgingAmounts,
  type AgingBucketName,
  type AgingTotals,
  type BalanceStatus,
  type CalendarDate,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { selectOwnerNames } from '../../people/communities';
import { selectOwnershipBalances } from '../ledger';

type AgedBalance = AgingAmounts & BalanceStatus & { ownershipId: string };

const AMOUNT_NAMES = [...AGING_BUCKET_NAMES, 'creditCents', 'balanceCents'] as const;

const sortKeySchema = v.tuple([v.boolean(), v.pipe(v.number(), v.safeInteger()), unitFields.label, idField]);

/** Longest past its due date first, as the buckets count, and ownerships with a credit last. */
function selectSortKey(today: CalendarDate): RawBuilder<unknown> {
  return sql`balance_cents < 0, least(earliest_due_date - ${today}::date, 0)::bigint, units.label, ownerships.id`;
}

function getSortKey(row: AgingRow, today: CalendarDate): v.InferOutput<typeof sortKeySchema> {
  const dueDayOffset = Math.min(countDaysBetween(today, row.earliestDueDate ?? today), 0);
  return [row.balanceCents < 0, dueDayOffset, row.unitLabel, row.id];
}

function sumOutstandingCents(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(outstanding_cents) filter (where ${condition}), 0)`;
}

function sumBucketCents(bucketName: AgingBucketName, today: CalendarDate): RawBuilder<number> {
  const { minDaysOverdue, maxDaysOverdue } = AGING_BUCKETS[bucketName];
  const firstDueDate = maxDaysOverdue === null ? '-infinity' : addCalendarDays(today, -maxDaysOverdue);
  const lastDueDate = minDaysOverdue === null ? 'infinity' : addCalendarDays(today, -minDaysOverdue);
  return sumOutstandingCents(sql`due_date between ${firstDueDate} and ${lastDueDate}`);
}

/** Has one row for each ownership, open or closed, whose balance is not zero. */
function selectAgedBalances(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'ledgerEntries', AgedBalance> {
  return selectOwnershipBalances(database, member)
    .select(AGING_BUCKET_NAMES.map((name) => sumBucketCents(name, member.today).as(name)))
    .select(sumOutstandingCents(sql`kind <> 'charge'`).as('creditCents'));
}

function selectAgingRows(database: Database, member: Member): SelectQueryBuilder<DB, 'units', AgingRow> {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .innerJoin(selectAgedBalances(database, member).as('balances'), 'balances.ownershipId', 'ownerships.id')
    .select(['ownerships.id', 'unitId', 'label as unitLabel', ...AMOUNT_NAMES])
    .select(['overdueCents', 'daysOverdue', 'earliestDueDate'])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      sql<boolean>`closed_on is not null`.as('isFormerOwner'),
    ])
    .orderBy(selectSortKey(member.today));
}

function getAgingTotals(database: Database, member: Member): Promise<AgingTotals> {
  return database
    .selectFrom(selectAgedBalances(database, member).as('balances'))
    .select(AMOUNT_NAMES.map((name) => sql<number>`coalesce(sum(${sql.ref(name)}), 0)::bigint`.as(name)))
    .select(sql<number>`count(*) filter (where balance_cents > 0)`.as('owingAccountCount'))
    .executeTakeFirstOrThrow();
}

export function listAgingRows(database: Database, member: Member): Promise<AgingRow[]> {
  return selectAgingRows(database, member).execute();
}

export async function getAgingReport(
  database: Database,
  member: Member,
  { cursor, limit }: PageRequest,
): Promise<Page<AgingRow> & { totals: AgingTotals }> {
  const position = decodeCursor(sortKeySchema, cursor);
  let query = selectAgingRows(database, member).limit(limit + 1);
  if (position !== undefined) {
    query = query.where(sql<SqlBool>`(${selectSortKey(member.today)}) > (${sql.join(position)})`);
  }
  const [rows, totals] = await Promise.all([query.execute(), getAgingTotals(database, member)]);
  return { ...createPage(rows, limit, (row) => getSortKey(row, member.today)), totals };
}
