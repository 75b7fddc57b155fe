import { randomUUID } from 'node:crypto';
import { formatUnitName, type OnlinePaymentMethod } from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { PaymentAttempts } from '../../../db/schema';
import type { DebitReference, SavedMethodKey } from '../../../interfaces/payment-processor';
import { lockOwnerships } from '../../people/communities';
import { findActiveAttempt, getAttempt, insertAttempt, isPayerInSheet } from './attempts';
import { enqueueProcessorFailureNotification, PROCESSOR_FAILURE_MESSAGE } from './failures';
import { getPaymentProcessor } from './processor-accounts';
import { applyPaymentState, cancelAttempt } from './reconciliation';

export interface NewDebit extends SavedMethodKey, DebitReference {
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  chargeId: string;
  amountCents: number;
  paymentMethod: OnlinePaymentMethod;
}

/** Runs under the ownership lock, just before a debit is stored. */
type DueCheck = (transaction: Transaction) => Promise<boolean>;

function buildAttempt(
  debit: NewDebit,
): Omit<Insertable<PaymentAttempts>, 'communityId' | 'createdAt' | 'status'> {
  const { ownershipId, accountRef, amountCents, chargeId, customerRef, autopayPeriodStart } = debit;
  return {
    ownershipId,
    accountRef,
    amountCents,
    customerRef,
    autopayPeriodStart,
    chargeIds: [chargeId],
    autopayChargeId: chargeId,
  };
}

/** Returns false while an owner is paying by hand, or when the active attempt turns out to have moved money. */
async function endActiveAttempt(context: Context, actor: Actor, ownershipId: string): Promise<boolean> {
  const attempt = await findActiveAttempt(context.database, ownershipId);
  return attempt === undefined || (!isPayerInSheet(attempt, actor.now) && cancelAttempt(context, attempt));
}

/**
 * Charges a saved method at most once for a dues charge: create the payment, commit the attempt, then confirm.
 * After a crash at any step, the next run either finds the money or cancels the payment before starting another.
 */
export async function debitSavedMethod(
  context: Context,
  actor: Actor,
  debit: NewDebit,
  isStillDue: DueCheck,
): Promise<void> {
  const { database } = context;
  const paymentProcessor = getPaymentProcessor(context);
  if (!(await endActiveAttempt(context, actor, debit.ownershipId))) {
    return;
  }
  const { paymentRef } = await paymentProcessor.createPayment({
    ...debit,
    description: `Autopay for ${formatUnitName(debit.unitLabel)}`,
    paymentMethods: [debit.paymentMethod],
    debit: pick(debit, ['customerRef', 'autopayPeriodStart']),
  });
  const isInserted = await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [debit.ownershipId]);
    return (
      (await isStillDue(transaction)) &&
      insertAttempt(transaction, actor, { ...buildAttempt(debit), paymentRef, status: 'unconfirmed' })
    );
  });
  if (isInserted) {
    const attempt = await getAttempt(database, actor.communityId, paymentRef);
    await applyPaymentState(context, attempt, await paymentProcessor.chargeSavedMethod(attempt, debit));
  }
}

/** Stores a debit that the processor refused to start, as it does for an association whose account is restricted. */
export function recordRejectedDebit(
  { database, jobQueue }: Context,
  actor: Actor,
  debit: NewDebit,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const id = randomUUID();
    await insertAttempt(transaction, actor, {
      ...buildAttempt(debit),
      id,
      status: 'failed',
      failureCause: 'processor',
      failureMessage: PROCESSOR_FAILURE_MESSAGE,
    });
    await enqueueProcessorFailureNotification(transaction, jobQueue, actor, { ...debit, id });
  });
}
