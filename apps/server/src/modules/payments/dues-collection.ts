import { formatUnitName } from '@hoa/contract';
import type { Actor, Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { ProcessorRejectionError } from '../../interfaces/payment-processor';
import { lockOwnerships } from '../communities';
import { findActiveAttempt, getAttempt, insertAttempt } from './attempts';
import { enqueueFailureNotifications } from './notifications';
import { applyPaymentState, cancelAttempt } from './reconciliation';

const REJECTED_MESSAGE = "The payment couldn't be started.";

export interface DuesCollection {
  chargeId: string;
  amountCents: number;
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  accountRef: string;
  customerRef: string;
  methodRef: string;
}

/** Returns null when the processor refuses, as it does for a closed account or a deleted customer. */
async function createUnconfirmedPayment(
  context: Context,
  collection: DuesCollection,
): Promise<string | null> {
  const description = `Autopay for ${formatUnitName(collection.unitLabel)}`;
  try {
    const { paymentRef } = await context.paymentProcessor.createPayment({ ...collection, description });
    return paymentRef;
  } catch (error) {
    if (!(error instanceof ProcessorRejectionError)) {
      throw error;
    }
    context.logger.warn(
      { err: error, chargeId: collection.chargeId },
      'Processor rejected an autopay payment',
    );
    return null;
  }
}

/**
 * Charges a saved method at most once for a dues charge: create the payment, commit the attempt, then confirm.
 * After a crash at any step, the next run either finds the money or cancels the payment before starting another.
 * `isStillDue` runs under the ownership lock, just before the attempt is stored.
 */
export async function collectDues(
  context: Context,
  actor: Actor,
  collection: DuesCollection,
  isStillDue: (transaction: Transaction) => Promise<boolean>,
): Promise<void> {
  const { database, jobQueue, paymentProcessor } = context;
  const { chargeId, ownershipId, accountRef, amountCents } = collection;
  const activeAttempt = await findActiveAttempt(database, ownershipId);
  if (activeAttempt !== undefined && !(await cancelAttempt(context, activeAttempt))) {
    return;
  }

  const paymentRef = await createUnconfirmedPayment(context, collection);
  const attempt = await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [ownershipId]);
    const isInserted =
      (await isStillDue(transaction)) &&
      (await insertAttempt(transaction, actor, {
        ownershipId,
        accountRef,
        paymentRef,
        amountCents,
        chargeIds: [chargeId],
        autopayChargeId: chargeId,
        status: paymentRef === null ? 'failed' : 'unconfirmed',
      }));
    if (!isInserted) {
      return undefined;
    }
    if (paymentRef === null) {
      const payment = { ...collection, communityId: actor.communityId, autopayChargeId: chargeId };
      await enqueueFailureNotifications(transaction, jobQueue, payment, REJECTED_MESSAGE);
      return undefined;
    }
    return getAttempt(transaction, actor.communityId, paymentRef);
  });

  if (attempt !== undefined) {
    const state = await paymentProcessor.chargeSavedMethod(attempt, collection.methodRef);
    await applyPaymentState(context, attempt, state);
  }
}
