import { getCalendarDate, getZonedInstant, type CalendarDate } from '@hoa/contract';
import { differenceBy } from 'es-toolkit';
import type { Actor, Context } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import type { ConfirmedPayment } from '../../interfaces/payment-processor';
import { getAttempt, insertAttempt } from './attempts';
import { reconcilePayment } from './reconciliation';

export interface OpenDues {
  chargeId: string;
  ownershipId: string;
  accountRef: string;
  postedOn: CalendarDate;
  timeZone: string;
}

async function listPaymentsWithoutAttempt(
  { database, paymentProcessor }: Context,
  { accountRef, ownershipId, postedOn, timeZone }: OpenDues,
): Promise<ConfirmedPayment[]> {
  const since = getZonedInstant(postedOn, '00:00', timeZone);
  const payments = await paymentProcessor.listConfirmedPayments({ accountRef, ownershipId, since });
  const paymentRefs = payments.map((payment) => payment.paymentRef);
  const attempts = await database
    .selectFrom('paymentAttempts')
    .select('paymentRef')
    .where(isAnyOf('paymentRef', paymentRefs))
    .execute();
  return differenceBy(payments, attempts, ({ paymentRef }) => paymentRef);
}

/** After a restore, the board enters a missing payment with the method `other` and its original date. */
async function isEnteredByBoard(
  database: Database,
  dues: OpenDues,
  payment: ConfirmedPayment,
): Promise<boolean> {
  const entry = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('ownershipId', '=', dues.ownershipId)
    .where('postedOn', '=', getCalendarDate(payment.createdAt, dues.timeZone))
    .where('kind', '=', 'payment')
    .where('paymentMethod', '=', 'other')
    .where('amountCents', '=', payment.amountCents)
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
  return entry !== undefined;
}

async function findMissingPayment(context: Context, dues: OpenDues): Promise<ConfirmedPayment | undefined> {
  for (const payment of await listPaymentsWithoutAttempt(context, dues)) {
    if (!(await isEnteredByBoard(context.database, dues, payment))) {
      return payment;
    }
  }
  return undefined;
}

/**
 * A database restored from a backup lacks the payments made after it. This records the oldest one that was made
 * since `dues` were posted, as a payment of `dues`. Returns false when there is none.
 */
export async function recoverMissingPayment(
  context: Context,
  actor: Actor,
  dues: OpenDues,
): Promise<boolean> {
  const payment = await findMissingPayment(context, dues);
  if (payment === undefined) {
    return false;
  }
  const { paymentRef, amountCents, createdAt, isAutopay } = payment;
  const isInserted = await insertAttempt(context.database, actor, {
    ownershipId: dues.ownershipId,
    accountRef: dues.accountRef,
    paymentRef,
    amountCents,
    createdAt,
    chargeIds: [dues.chargeId],
    autopayChargeId: isAutopay ? dues.chargeId : null,
    status: 'unconfirmed',
  });
  if (isInserted) {
    context.logger.warn({ paymentRef }, 'Recovered a payment that had no attempt');
    await reconcilePayment(context, await getAttempt(context.database, actor.communityId, paymentRef));
  }
  return true;
}
