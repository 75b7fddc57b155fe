import { formatUnitName } from '@hoa/contract';
import type { Actor, Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { ProcessorRejectionError } from '../../interfaces/payment-processor';
import { lockOwnerships } from '../communities';
import { findActiveAttempt, getAttempt, insertAttempt } from './attempts';
import { enqueueFailureNotifications } from './notifications';
import { applyPaymentState, cancelAttempt } from './reconciliation';
import { recoverMissingPayment, type OpenDues } from './recovery';

const REJECTED_MESSAGE = "The payment couldn't be started.";

export interface DuesCollection extends OpenDues {
  amountCents: number;
  unitId: string;
  unitLabel: string;
  customerRef: string;
  methodRef: string;
}

/** Returns null when the processor refuses `call`, as it does for a closed account or a deleted customer. */
async function catchRejection<Result>({ logger }: Context, call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof ProcessorRejectionError)) {
      throw error;
    }
    logger.warn({ err: error }, 'Processor rejected an autopay call');
    return null;
  }
}

async function createUnconfirmedPayment(context: Context, collection: DuesCollection): Promise<string> {
  const description = `Autopay for ${formatUnitName(collection.unitLabel)}`;
  const { paymentRef } = await context.paymentProcessor.createPayment({ ...collection, description });
  return paymentRef;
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
  if (await catchRejection(context, recoverMissingPayment(context, actor, collection))) {
    return;
  }

  const paymentRef = await catchRejection(context, createUnconfirmedPayment(context, collection));
  const isInserted = await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [ownershipId]);
    const isNewAttempt =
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
    if (isNewAttempt && paymentRef === null) {
      const payment = { ...collection, communityId: actor.communityId, autopayChargeId: chargeId };
      await enqueueFailureNotifications(transaction, jobQueue, payment, REJECTED_MESSAGE);
    }
    return isNewAttempt;
  });

  if (isInserted && paymentRef !== null) {
    const attempt = await getAttempt(database, actor.communityId, paymentRef);
    const state = await paymentProcessor.chargeSavedMethod(attempt, collection.methodRef);
    await applyPaymentState(context, attempt, state);
  }
}
