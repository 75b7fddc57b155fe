import { addSecondsToInstant, getCalendarDate, type Instant } from '@hoa/contract';
import {
  sql,
  type Insertable,
  type NotNull,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { DB, PaymentAttempts } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { moveLedgerEntry, type EntryMove } from '../ledger';

/** How long after starting a payment its payer is assumed to be in the payment sheet or on the hosted page. */
const SHEET_DURATION_SECONDS = 10 * 60;

export const UNCONFIRMED_LIFETIME_SECONDS = 6 * 60 * 60;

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

export function isPayerInSheet(attempt: Attempt, now: Instant): boolean {
  return (
    attempt.status === 'unconfirmed' &&
    attempt.autopayPeriodStart === null &&
    now < addSecondsToInstant(attempt.createdAt, SHEET_DURATION_SECONDS)
  );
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

/** Replaces the reference of a hosted page with that of the payment that it has created. */
export async function setPaymentRef(
  database: Database,
  attempt: Attempt,
  paymentRef: string,
): Promise<Attempt> {
  if (paymentRef !== attempt.paymentRef) {
    await database.updateTable('paymentAttempts').set({ paymentRef }).where('id', '=', attempt.id).execute();
  }
  return { ...attempt, paymentRef };
}

/** The attempt of an online payment moves too, so that a later refund or dispute reaches the new ledger. */
export async function movePaymentWithAttempt(
  transaction: Transaction,
  actor: Actor,
  move: EntryMove,
): Promise<void> {
  await moveLedgerEntry(transaction, actor, move);
  const paymentRef = transaction
    .selectFrom('ledgerEntries')
    .select('paymentRef')
    .where('id', '=', move.entryId);
  await transaction
    .updateTable('paymentAttempts')
    .set({ ownershipId: move.target.ownershipId })
    .where('paymentRef', '=', paymentRef)
    .execute();
}

/** Outcomes have no author, whichever caller records them. */
export function createProcessorActor(
  { communityId, timeZone }: Pick<Attempt, 'communityId' | 'timeZone'>,
  now: Instant,
): Actor {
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

/** An attempt that reached the payer's bank, whatever its outcome. Autopay never repeats one. */
export const isConclusiveAttempt = sql<SqlBool>`(
  payment_attempts.status in ('processing', 'succeeded', 'failed')
  and payment_attempts.failure_cause is distinct from 'processor'
)`;
