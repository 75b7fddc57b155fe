// When the late fee of a dues charge is next decided. The caller of each write must hold the ownership's lock.

import { getGracePeriodDays, getLateFeeDate, type CalendarDate, type LateFeeDecision } from '@hoa/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { getCommunity, lockOwnerships } from '../../people/communities';

/** The dues, in every community, whose late fee has to be decided by `today`. */
export function selectDuesToReview(
  database: Database,
  today: CalendarDate | Expression<CalendarDate>,
): SelectQueryBuilder<DB, 'ledgerEntries', object> {
  return database.selectFrom('ledgerEntries').where('lateFeeReviewOn', '<=', today);
}

/** Reopens the decisions that depend on `entryIds`: those of dues whose grace period ended on their date or later. */
export async function scheduleLateFeeReviews(
  transaction: Transaction,
  { today }: Actor,
  entryIds: string[],
): Promise<void> {
  if (entryIds.length === 0) {
    return;
  }
  await sql`
    update ledger_entries as dues set late_fee_review_on = ${today}
    from (
      select ownership_id, kind, coalesce(effective_on, posted_on) as date
      from ledger_entries where ${isAnyOf('id', entryIds)}
    ) as changed
    where dues.ownership_id = changed.ownership_id and dues.late_fee_cents is not null and dues.voided_at is null
      and dues.late_fee_review_on is null and changed.date < dues.late_fee_date
      and (dues.legacy_payment_start is null or (changed.kind = 'payment' and changed.date >= dues.legacy_payment_start))
  `.execute(transaction);
}

/** For a change of a plan or hold from `startDate` on: reopens the decision of each fee, posted or removed, since. */
export async function scheduleFeeReviewsSince(
  transaction: Transaction,
  { today }: Actor,
  { ownershipId, startDate }: { ownershipId: string; startDate: CalendarDate },
): Promise<void> {
  await sql`
    update ledger_entries as dues set late_fee_review_on = ${today}
    where ownership_id = ${ownershipId} and voided_at is null and late_fee_date > ${startDate}
      and exists (select from ledger_entries as fees where fees.dues_charge_id = dues.id)
  `.execute(transaction);
}

/** Closes the review of each final decision. The others stay open, from the end of their grace period. */
export async function completeLateFeeReviews(
  transaction: Transaction,
  decisions: LateFeeDecision[],
): Promise<void> {
  const duesIds = decisions.map((decision) => decision.duesId);
  const finalFlags = decisions.map((decision) => decision.isFinal);
  await sql`
    update ledger_entries as dues set
      late_fee_review_on = case when not is_final then late_fee_date end,
      decided_sequence_number = coalesce(decided_sequence_number, (
        select max(sequence_number) from ledger_entries where is_final and ownership_id = dues.ownership_id
      ))
    from unnest(${duesIds}::uuid[], ${finalFlags}::boolean[]) as decisions (dues_id, is_final)
    where dues.id = dues_id
  `.execute(transaction);
}

/**
 * Gives the dues `chargeId` a whole grace period from `startDate`, unless theirs already ends later.
 * The next `applyLateFees`, or the late-fee job, removes a fee that they no longer earn.
 */
export async function restartGracePeriod(
  transaction: Transaction,
  actor: Actor,
  { chargeId, startDate }: { chargeId: string; startDate: CalendarDate },
): Promise<void> {
  const gracePeriodDays = getGracePeriodDays(await getCommunity(transaction, actor.communityId));
  const lateFeeDate = getLateFeeDate(startDate, gracePeriodDays);
  await transaction
    .updateTable('ledgerEntries')
    .set({ lateFeeDate, lateFeeReviewOn: actor.today })
    .where('communityId', '=', actor.communityId)
    .where('id', '=', chargeId)
    .where('lateFeeDate', '<', lateFeeDate)
    .where('legacyPaymentStart', 'is', null)
    .execute();
}

/**
 * Gives at least `minDays` of grace to the dues that could still earn a fee within them. A posted fee stays.
 * The caller holds the community lock. Unlike the other writes here, this one takes the ownership locks.
 */
export async function extendGracePeriods(
  transaction: Transaction,
  { communityId, today }: Actor,
  minDays: number,
): Promise<void> {
  const lateFeeDate = sql<CalendarDate>`due_date + ${sql.lit(minDays + 1)}`;
  const isTooShort = sql<boolean>`
    community_id = ${communityId} and voided_at is null and late_fee_date < ${lateFeeDate}
    and (late_fee_review_on is not null or ${lateFeeDate} > ${today}) and legacy_payment_start is null
    and not exists (
      select from ledger_entries as fees where fees.dues_charge_id = ledger_entries.id and fees.voided_at is null
    )`;
  const ownerships = await transaction
    .selectFrom('ownerships')
    .select('id')
    .where('communityId', '=', communityId)
    .execute();
  await lockOwnerships(
    transaction,
    ownerships.map(({ id }) => id),
  );
  await transaction
    .updateTable('ledgerEntries')
    .set({ lateFeeDate, lateFeeReviewOn: sql`case when late_fee_cents is not null then ${lateFeeDate} end` })
    .where(isTooShort)
    .execute();
}
