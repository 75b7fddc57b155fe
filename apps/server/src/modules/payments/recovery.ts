import { getZonedInstant, type CalendarDate } from '@hoa/contract';
import { differenceBy } from 'es-toolkit';
import type { Actor, Context } from '../../context';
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

async function findPaymentWithoutAttempt(
  { database, paymentProcessor }: Context,
  { accountRef, ownershipId, postedOn, timeZone }: OpenDues,
): Promise<ConfirmedPayment | undefined> {
  const since = getZonedInstant(postedOn, '00:00', timeZone);
  const payments = await paymentProcessor.listConfirmedPayments({ accountRef, ownershipId, since });
  const paymentRefs = payments.map((payment) => payment.paymentRef);
  const attempts = await database
    .selectFrom('paymentAttempts')
    .select('paymentRef')
    .where(isAnyOf('paymentRef', paymentRefs))
    .execute();
  return differenceBy(payments, attempts, ({ paymentRef }) => paymentRef)[0];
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
  const payment = await findPaymentWithoutAttempt(context, dues);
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
