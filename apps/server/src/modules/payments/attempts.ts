import { getCalendarDate, type Instant } from '@hoa/contract';
import {
  sql,
  type Insertable,
  type NotNull,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Actor } from '../../context';
import type { Database } from '../../db/connection';
import type { DB, PaymentAttempts } from '../../db/schema';
import { NotFoundError } from '../../errors';

export interface Attempt extends Selectable<PaymentAttempts> {
  paymentRef: string;
  unitId: string;
  unitLabel: string;
  timeZone: string;
  /** The ledger entry of a succeeded attempt. */
  entryId: string | null;
}

export function selectAttempts(
  database: Database,
): SelectQueryBuilder<DB, 'paymentAttempts' | 'ownerships' | 'units' | 'communities', Attempt> {
  const entryId = sql<string | null>`(
    select id from ledger_entries where payment_ref = payment_attempts.payment_ref
  )`;
  return database
    .selectFrom('paymentAttempts')
    .innerJoin('ownerships', 'ownerships.id', 'paymentAttempts.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'paymentAttempts.communityId')
    .selectAll('paymentAttempts')
    .select(['unitId', 'label as unitLabel', 'timeZone', entryId.as('entryId')])
    .where('paymentRef', 'is not', null)
    .$narrowType<{ paymentRef: NotNull }>();
}

export function getAttempt(database: Database, communityId: string, paymentRef: string): Promise<Attempt> {
  return selectAttempts(database)
    .where('paymentAttempts.communityId', '=', communityId)
    .where('paymentRef', '=', paymentRef)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function findActiveAttempt(database: Database, ownershipId: string): Promise<Attempt | undefined> {
  return selectAttempts(database)
    .where('ownershipId', '=', ownershipId)
    .where(sql<SqlBool>`payment_attempts.status in ('unconfirmed', 'processing')`)
    .executeTakeFirst();
}

/** Returns false when the ownership has an active attempt, or autopay has already tried `autopayChargeId`. */
export async function insertAttempt(
  database: Database,
  actor: Actor,
  attempt: Omit<Insertable<PaymentAttempts>, 'communityId' | 'createdAt'> & { createdAt?: Instant },
): Promise<boolean> {
  const row = await database
    .insertInto('paymentAttempts')
    .values({
      ...attempt,
      communityId: actor.communityId,
      reconcileAt: attempt.status === 'unconfirmed' ? actor.now : null,
      createdBy: actor.userId,
      createdAt: attempt.createdAt ?? actor.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Outcomes have no author, whichever caller records them. */
export function createProcessorActor({ communityId, timeZone }: Attempt, now: Instant): Actor {
  return { communityId, userId: null, now, today: getCalendarDate(now, timeZone) };
}

/** The amount of the ownership's payment that the bank has not cleared yet; 0 if there is none. */
export function selectProcessingPaymentCents(ownershipIdColumn: string): RawBuilder<number> {
  return sql`coalesce((
    select amount_cents from payment_attempts
    where payment_attempts.ownership_id = ${sql.ref(ownershipIdColumn)}
      and payment_attempts.status = 'processing'
  ), 0)`;
}

/** Whether autopay has already attempted the charge. An attempt that was never confirmed does not count. */
export function hasAutopayAttempt(chargeIdColumn: string): RawBuilder<SqlBool> {
  return sql`exists (
    select from payment_attempts
    where autopay_charge_id = ${sql.ref(chargeIdColumn)}
      and payment_attempts.status <> 'canceled' and payment_attempts.status <> 'unconfirmed'
  )`;
}
