import {
  addCalendarDays,
  getMonthStart,
  type BalanceStatus,
  type CalendarDate,
  type MonthlyCollection,
  type OverdueOwnership,
} from '@hoa/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { selectOwnerNames } from '../../people/communities';
import { hasOutstandingAmount } from './entries';

type CommunityDate = Pick<Actor, 'communityId' | 'today'>;

/** Open charges less unallocated money. This equals the sum of all entries, and reads only the open ones. */
const balanceOfOpenEntries = sql<number>`
  sum(case when ledger_entries.kind = 'charge' then outstanding_cents else -outstanding_cents end)
`;

function selectDaysOverdue(today: CalendarDate): RawBuilder<number> {
  return sql`coalesce(${today}::date - min(due_date) filter (where overdue_on <= ${today}), 0)`;
}

function sumOverdueCents(today: CalendarDate): RawBuilder<number> {
  return sql`coalesce(sum(outstanding_cents) filter (where overdue_on <= ${today}), 0)`;
}

/** Aggregates the open entries to which the caller narrows it. */
export function selectBalanceStatus(
  database: Database,
  today: CalendarDate,
): SelectQueryBuilder<DB, 'ledgerEntries', BalanceStatus> {
  return database
    .selectFrom('ledgerEntries')
    .select([
      sql<number>`coalesce(${balanceOfOpenEntries}, 0)`.as('balanceCents'),
      sumOverdueCents(today).as('overdueCents'),
      selectDaysOverdue(today).as('daysOverdue'),
      sql<CalendarDate | null>`min(due_date)`.as('earliestDueDate'),
    ])
    .where(hasOutstandingAmount);
}

export function selectBalanceCents(ownershipId: Expression<string>): RawBuilder<number> {
  return sql`(
    select coalesce(${balanceOfOpenEntries}, 0) from ledger_entries
    where ledger_entries.ownership_id = ${ownershipId} and ${hasOutstandingAmount}
  )`;
}

/** The ownership's unallocated money. */
export function selectCreditCents(ownershipId: Expression<string>): RawBuilder<number> {
  return sql`(
    select coalesce(sum(outstanding_cents), 0) from ledger_entries
    where ledger_entries.ownership_id = ${ownershipId} and ${hasOutstandingAmount} and kind <> 'charge'
  )`;
}

export async function getBalanceCents(database: Database, ownershipId: string): Promise<number> {
  const { balanceCents } = await database
    .selectNoFrom(selectBalanceCents(sql.val(ownershipId)).as('balanceCents'))
    .executeTakeFirstOrThrow();
  return balanceCents;
}

/** Has one row for each ownership, open or closed, whose balance is not zero. */
export function selectOwnershipBalances(
  database: Database,
  { communityId, today }: CommunityDate,
): SelectQueryBuilder<DB, 'ledgerEntries', BalanceStatus & { ownershipId: string }> {
  return selectBalanceStatus(database, today)
    .select('ownershipId')
    .where('communityId', '=', communityId)
    .groupBy('ownershipId')
    .having(balanceOfOpenEntries, '!=', sql.lit(0));
}

/** Leaves out dues in their grace period. Days count from the due date: "over 30 days" is `minDaysOverdue` 31. */
export function selectOverdueCharges(
  database: Database,
  { communityId, today }: CommunityDate,
  minDaysOverdue = 1,
): SelectQueryBuilder<DB, 'ledgerEntries', object> {
  return database
    .selectFrom('ledgerEntries')
    .where('ledgerEntries.communityId', '=', communityId)
    .where(hasOutstandingAmount)
    .where('ledgerEntries.overdueOn', '<=', today)
    .where('ledgerEntries.dueDate', '<=', addCalendarDays(today, -minDaysOverdue));
}

/** Groups overdue charges by ownership, former owners included, longest overdue first. */
export function listOverdueOwnerships(
  database: Database,
  communityDate: CommunityDate,
  { ownershipId }: { ownershipId?: string } = {},
): Promise<OverdueOwnership[]> {
  const accounts = selectOverdueCharges(database, communityDate)
    .where((builder) => builder.and({ ownershipId }))
    .select(['ownershipId', selectDaysOverdue(communityDate.today).as('daysOverdue')])
    .select(({ fn }) => fn.sum<number>('outstandingCents').as('overdueCents'))
    .groupBy('ownershipId');
  return database
    .selectFrom(accounts.as('accounts'))
    .innerJoin('ownerships', 'ownerships.id', 'accounts.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownershipId', 'unitId', 'label as unitLabel', 'overdueCents', 'daysOverdue'])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      sql<boolean>`closed_on is not null`.as('isFormerOwner'),
    ])
    .orderBy('daysOverdue', 'desc')
    .orderBy('overdueCents', 'desc')
    .orderBy('label')
    .execute();
}

export function getOverdueTotals(
  database: Database,
  communityDate: CommunityDate,
): Promise<{ accountCount: number; overdueCents: number; formerOwnerOverdueCents: number }> {
  const closedOwnershipIds = database
    .selectFrom('ownerships')
    .select('id')
    .where('communityId', '=', communityDate.communityId)
    .where('closedOn', 'is not', null);
  return selectOverdueCharges(database, communityDate)
    .select([
      sql<number>`count(distinct ownership_id)`.as('accountCount'),
      sql<number>`coalesce(sum(outstanding_cents), 0)`.as('overdueCents'),
      sql<number>`coalesce(sum(outstanding_cents) filter (where ownership_id in ${closedOwnershipIds}), 0)`.as(
        'formerOwnerOverdueCents',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** For the last `monthCount` months, oldest first: charges and their paid part by due date, and payments less reversals. */
export async function listMonthlyCollections(
  database: Database,
  { communityId, today }: CommunityDate,
  monthCount: number,
): Promise<MonthlyCollection[]> {
  const isChargeOfMonth = sql`
    community_id = ${communityId} and kind = 'charge' and due_date >= month_start and due_date < month_end
  `;
  const { rows } = await sql<MonthlyCollection>`
    with credited as materialized (
      select allocations.amount_cents, (select due_date from ledger_entries where id = charge_id)
      from ledger_entries as credits join allocations on source_entry_id = credits.id
      where credits.community_id = ${communityId} and kind = 'credit' and not is_opening_balance
    )
    select month_start, billed_cents,
      billed_cents - unpaid_cents - (
        select coalesce(sum(amount_cents), 0) from credited where due_date >= month_start and due_date < month_end
      ) as paid_cents,
      (select coalesce(-sum(balance_change_cents), 0) from ledger_entries
        where community_id = ${communityId} and kind in ('payment', 'reversal')
          and posted_on >= month_start and posted_on < month_end) as collected_cents
    from (
      select (${getMonthStart(today)}::date - make_interval(months => age))::date as month_start,
        (${getMonthStart(today)}::date - make_interval(months => age - 1))::date as month_end
      from generate_series(0, ${sql.lit(monthCount - 1)}) as age
    ) as months
    cross join lateral (
      select coalesce(sum(balance_change_cents), 0) as billed_cents from ledger_entries where ${isChargeOfMonth}
    ) as billed
    cross join lateral (
      select coalesce(sum(outstanding_cents), 0) as unpaid_cents from ledger_entries
      where ${isChargeOfMonth} and ${hasOutstandingAmount}
    ) as unpaid
    order by month_start
  `.execute(database);
  return rows;
}
