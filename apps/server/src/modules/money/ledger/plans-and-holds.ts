// How payment plans and holds, which `debt-collections` writes, bear on a ledger.

import { DEBIT_NOTICE_DAYS, type CalendarDate, type FeeFreeRange, type PlanTerms } from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';

export function selectIsOnHold(ownershipIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from collection_holds
    where collection_holds.ownership_id = ${sql.ref(ownershipIdColumn)} and lifted_on is null
  )`;
}

/** The filing date of the bankruptcy for which the joined `ownerships` row is on hold. */
export const bankruptcyDate = sql<CalendarDate | null>`(
  select start_date from collection_holds
  where ownership_id = ownerships.id and lifted_on is null and reason = 'bankruptcy'
)`;

export async function findBankruptcyDate(
  database: Database,
  ownershipId: string,
): Promise<CalendarDate | null> {
  const ownership = await database
    .selectFrom('ownerships')
    .select(bankruptcyDate.as('bankruptcyDate'))
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return ownership.bankruptcyDate;
}

export interface Bankruptcy {
  startDate: CalendarDate;
  liftedOn: CalendarDate | null;
}

/** The bankruptcy during which a `ledger_entries` payment was received. A credit has none, so it can write debt off. */
export const bankruptcyOfPayment = sql<Bankruptcy | null>`(
  select json_build_object('startDate', start_date, 'liftedOn', lifted_on) from collection_holds
  where ownership_id = ledger_entries.ownership_id and reason = 'bankruptcy' and not is_mistake
    and ledger_entries.kind = 'payment' and start_date <= posted_on and (lifted_on is null or posted_on < lifted_on)
  order by lifted_on desc nulls first limit 1
)`;

/** Returns the `bankruptcyDate` with which a payment is allocated on `date`. */
export function getBankruptcyDateOn(bankruptcy: Bankruptcy | null, date: CalendarDate): CalendarDate | null {
  const isInForce = bankruptcy !== null && (bankruptcy.liftedOn === null || date < bankruptcy.liftedOn);
  return isInForce ? bankruptcy.startDate : null;
}

/** The active plan of the joined `ownerships` row. */
export const activePlanTerms = sql<PlanTerms | null>`(
  select json_build_object(
    'id', id, 'startDate', start_date, 'chargeIds', charge_ids,
    'totalCents', total_cents, 'installmentCount', installment_count, 'firstDueDate', first_due_date
  )
  from payment_plans where ownership_id = ownerships.id and ended_on is null
)`;

/**
 * The ranges of the joined `ownerships` row. That of a hold lasts through the notice period after it is lifted.
 * A mistaken hold covers only the days from its placing, on which it stopped bills and reminders.
 */
export const feeFreeRanges = sql<FeeFreeRange[]>`(
  select coalesce(json_agg(ranges), '[]') from (
    select start_date, end_date, false as covers_earlier_dues
    from late_fee_pauses where community_id = ownerships.community_id
    union all
    select start_date, ended_on, true from payment_plans where ownership_id = ownerships.id
    union all
    select case when is_mistake then placed_on else start_date end, lifted_on + ${sql.lit(DEBIT_NOTICE_DAYS - 1)},
      not is_mistake
    from collection_holds where ownership_id = ownerships.id
  ) as ranges
)`;
