import {
  addCalendarDays,
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  idField,
  type AgingAmounts,
  type AgingBucketName,
  type AgingRow,
  type AgingTotals,
  type BalanceStatus,
  type CalendarDate,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, sequenceNumberKey, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { selectOwnerNames } from '../../people/communities';
import { selectOwnershipBalances } from '../ledger';

type AgedBalance = AgingAmounts & BalanceStatus & { ownershipId: string };

const AMOUNT_NAMES = [...AGING_BUCKET_NAMES, 'creditCents', 'balanceCents'] as const;

/** Longest past its due date first, as the buckets count, and ownerships with a credit last. */
const SORT_ORDER = {
  direction: 'asc',
  columns: { hasCredit: v.boolean(), dueDayOffset: sequenceNumberKey, unitLabel: textKey, id: idField },
} as const;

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

export function listAgingRows(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<AgingRow>> {
  const query = database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .innerJoin(selectAgedBalances(database, member).as('balances'), 'balances.ownershipId', 'ownerships.id')
    .select(['ownerships.id', 'unitId', 'label as unitLabel', ...AMOUNT_NAMES])
    .select(['overdueCents', 'daysOverdue', 'earliestDueDate'])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      sql<boolean>`closed_on is not null`.as('isFormerOwner'),
      sql<boolean>`balance_cents < 0`.as('hasCredit'),
      sql<number>`least(earliest_due_date - ${member.today}::date, 0)::bigint`.as('dueDayOffset'),
    ]);
  return listPage(database, query, pageRequest, SORT_ORDER);
}

function getAgingTotals(database: Database, member: Member): Promise<AgingTotals> {
  return database
    .selectFrom(selectAgedBalances(database, member).as('balances'))
    .select(AMOUNT_NAMES.map((name) => sql<number>`coalesce(sum(${sql.ref(name)}), 0)::bigint`.as(name)))
    .select(sql<number>`count(*) filter (where balance_cents > 0)`.as('owingAccountCount'))
    .executeTakeFirstOrThrow();
}

export async function getAgingReport(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<AgingRow> & { totals: AgingTotals }> {
  const [page, totals] = await Promise.all([
    listAgingRows(database, member, pageRequest),
    getAgingTotals(database, member),
  ]);
  return { ...page, totals };
}
