import type { BillingPeriod, CalendarDate, ScheduledDues } from '@hoa/contract';
import { sql, type Insertable, type RawBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { Bills } from '../../../db/schema';
import { selectGracePeriodDays } from '../../people/communities';
import { selectCreditCents } from '../ledger';

/** A bill whose dues are not posted yet. A change of the terms can only move its dates later. */
export interface PendingBill extends ScheduledDues {
  /** The id that its dues get. Null for a buyer until they have a bill of their own, which repeats the seller's. */
  chargeId: string | null;
  lateFeeDate: CalendarDate;
  lateFeeCents: number;
  /** The ownership's unallocated money, which pays dues as they post. */
  creditCents: number;
}

/** A condition on a `bills` row and the joined `communities` row. */
const isForNextDueDate = sql<SqlBool>`bills.period_start = date_trunc('month', communities.next_due_date)::date`;

/** Dues by hand replace a bill until they are voided. Voiding a bill's own dues ends it, so that it can be corrected. */
const hasNoDues = sql<SqlBool>`not exists (
  select from ledger_entries as dues
  where dues.unit_id = bills.unit_id and dues.period_end > bills.period_start and dues.period_start < bills.period_end
    and (not dues.is_period_billable or dues.id = bills.id)
)`;

/** The pending bill of the joined `ownerships` and `communities` rows. */
export function selectPendingBill(): RawBuilder<PendingBill | null> {
  const dueDate = sql`greatest(bills.due_date, communities.next_due_date)`;
  return sql`(
    select json_build_object(
      'chargeId', case when bills.ownership_id = ownerships.id then bills.id end,
      'periodStart', bills.period_start, 'periodEnd', bills.period_end,
      'amountCents', bills.amount_cents, 'dueDate', ${dueDate},
      'lateFeeDate', greatest(bills.late_fee_date, ${dueDate} + ${selectGracePeriodDays()} + 1),
      'lateFeeCents', communities.late_fee_cents,
      'creditCents', ${selectCreditCents(sql.ref('ownerships.id'))}
    )
    from bills where bills.unit_id = ownerships.unit_id and ${isForNextDueDate} and ${hasNoDues}
    order by bills.ownership_id = ownerships.id desc limit 1
  )`;
}

/** Returns the pending bill of each of `ownershipIds`, by ownership. */
export async function listPendingBills(
  database: Database,
  ownershipIds: string[],
): Promise<Map<string, PendingBill | null>> {
  const rows = await database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['ownerships.id', selectPendingBill().as('bill')])
    .where(isAnyOf('ownerships.id', ownershipIds))
    .execute();
  return new Map(rows.map(({ id, bill }) => [id, bill]));
}

/** Unlike a pending bill, this may be one that dues by hand replace. It applies again if those are voided. */
export async function findUnpostedBill(database: Database, unitId: string): Promise<ScheduledDues | null> {
  const bill = await database
    .selectFrom('bills')
    .innerJoin('communities', 'communities.id', 'bills.communityId')
    .select(['periodStart', 'periodEnd', 'dueDate', 'amountCents'])
    .where('unitId', '=', unitId)
    .where(isForNextDueDate)
    .where(sql<SqlBool>`not exists (select from ledger_entries where ledger_entries.id = bills.id)`)
    .executeTakeFirst();
  return bill ?? null;
}

/** Returns the period of the bills for the community's next due date, if they have gone out. */
export function findBilledPeriod(
  database: Database,
  communityId: string,
): Promise<BillingPeriod | undefined> {
  return database
    .selectFrom('bills')
    .innerJoin('communities', 'communities.id', 'bills.communityId')
    .select(['periodStart', 'periodEnd'])
    .where('communityId', '=', communityId)
    .where(isForNextDueDate)
    .orderBy('billedOn')
    .limit(1)
    .executeTakeFirst();
}

/** Returns those of `chargeIds` that need no notification: their bill was sent, or credit still covers them. */
export async function listBilledChargeIds(database: Database, chargeIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('bills')
    .innerJoin('ledgerEntries', 'ledgerEntries.id', 'bills.id')
    .select('bills.id')
    .where(isAnyOf('bills.id', chargeIds))
    .where((builder) => builder.or({ isSent: true, outstandingCents: 0 }))
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the dues that a payment posted ahead of the run for the period of `periodStart`. */
export function listEarlyPostedDues(
  database: Database,
  communityId: string,
  periodStart: CalendarDate,
): Promise<{ id: string; unitId: string; amountCents: number }[]> {
  return database
    .selectFrom('bills')
    .innerJoin('ledgerEntries', 'ledgerEntries.id', 'bills.id')
    .select(['bills.id', 'bills.unitId', 'bills.amountCents'])
    .where('bills.communityId', '=', communityId)
    .where('bills.periodStart', '=', periodStart)
    .where('bulkChargeId', 'is', null)
    .where('voidedAt', 'is', null)
    .execute();
}

/** The caller holds the community lock. */
export function insertBills(
  transaction: Transaction,
  { communityId, today }: Actor,
  bills: Omit<Insertable<Bills>, 'communityId' | 'billedOn'>[],
): Promise<void> {
  const rows = bills.map((bill) => ({ ...bill, communityId, billedOn: today }));
  return insertRows(transaction, 'bills', rows);
}
