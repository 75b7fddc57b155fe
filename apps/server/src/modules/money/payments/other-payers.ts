import { OTHER_PAYER_CODE, PAYMENT_PENDING_MESSAGE } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { isPayerInSheet, type Attempt } from './attempts';
import { getPaymentProcessor } from './processor-accounts';
import { cancelAttempt } from './reconciliation';

// An ownership has one active attempt, which its owners, its pay link and autopay share.

const UNNAMED_PAYER = 'Someone else';

export function createPendingError(): ConflictError {
  return new ConflictError('payment_pending', PAYMENT_PENDING_MESSAGE);
}

/** Returns who else has started a payment of the ownership since `attempt` did, or undefined if nobody has. */
export async function findOtherPayerName(
  database: Database,
  { userId }: Actor,
  attempt: Attempt,
): Promise<string | undefined> {
  // The holder of a link is told no name.
  if (userId === null) {
    return UNNAMED_PAYER;
  }
  const payer = await database
    .selectFrom('paymentAttempts')
    .leftJoin('users', 'users.id', 'paymentAttempts.createdBy')
    .select('name')
    .where('ownershipId', '=', attempt.ownershipId)
    .where('paymentAttempts.createdAt', '>=', attempt.createdAt)
    .where('status', 'in', ['unconfirmed', 'processing', 'succeeded'])
    .where(({ eb, or }) => or([eb('createdBy', '!=', userId), eb('hostedRef', 'is not', null)]))
    .orderBy('paymentAttempts.createdAt', 'desc')
    .executeTakeFirst();
  return payer && (payer.name ?? UNNAMED_PAYER);
}

/** Throws when someone other than `payer` may still be filling in `attempt`. All holders of a link count as one payer. */
export async function assertNoOtherPayer(context: Context, payer: Actor, attempt: Attempt): Promise<void> {
  if (attempt.createdBy === payer.userId || !isPayerInSheet(attempt, payer.now)) {
    return;
  }
  const { status } = await getPaymentProcessor(context).getPaymentState(attempt);
  if (status === 'unconfirmed' || status === 'declined') {
    const payerName = (await findOtherPayerName(context.database, payer, attempt)) ?? UNNAMED_PAYER;
    throw new ConflictError(OTHER_PAYER_CODE, `${payerName} is paying for this home right now.`);
  }
}

/** Ends the active `attempt` so that `payer` can start another, or throws. */
export async function replaceAttempt(
  context: Context,
  payer: Actor,
  attempt: Attempt,
  { shouldReplaceOtherPayment }: { shouldReplaceOtherPayment: boolean },
): Promise<void> {
  if (!shouldReplaceOtherPayment) {
    await assertNoOtherPayer(context, payer, attempt);
  }
  if (!(await cancelAttempt(context, attempt))) {
    throw createPendingError();
  }
}
