import { randomUUID } from 'node:crypto';
import { addSecondsToInstant } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { PaymentState } from '../../../interfaces/payment-processor';
import {
  findActiveAttempt,
  isPayerInSheet,
  selectAttempts,
  UNCONFIRMED_LIFETIME_SECONDS,
  type Attempt,
} from './attempts';
import { getPaymentCents } from './checkout';
import { assertNoOtherPayer, createPendingError, replaceAttempt } from './other-payers';
import { getActiveProcessorAccount, getPaymentProcessor } from './processor-accounts';
import { describePayment, insertPayerAttempt, throwPaymentsUnavailable } from './sessions';

interface HostedPaymentRequest {
  ownershipId: string;
  unitLabel: string;
  amountCents: number;
  chargeIds: string[];
  shouldReplaceOtherPayment: boolean;
  /** Where the payer comes back to. After paying, its `attemptId` parameter is set. */
  returnUrl: string;
}

export interface HostedPaymentResult {
  /** `unknown`: the processor did not answer. */
  status: 'succeeded' | 'processing' | 'unknown';
  amountCents: number;
}

/** A second tap, or a tap after going back, gets the page of the first. */
async function findRepeatedUrl(
  context: Context,
  { now }: Actor,
  attempt: Attempt | undefined,
  amountCents: number,
): Promise<string | null> {
  if (!attempt?.hostedRef || attempt.amountCents !== amountCents || !isPayerInSheet(attempt, now)) {
    return null;
  }
  return getPaymentProcessor(context).findHostedUrl({ ...attempt, hostedRef: attempt.hostedRef });
}

/**
 * Returns the URL of the processor's page. It leaves the server only after the attempt is committed, so a page that
 * a crash or a lost race leaves without a row can never be paid.
 */
export async function createHostedPayment(
  context: Context,
  actor: Actor,
  request: HostedPaymentRequest,
): Promise<string> {
  const { database } = context;
  const { ownershipId, amountCents, chargeIds, returnUrl } = request;
  const { accountRef, paymentMethods } = await getActiveProcessorAccount(context, actor.communityId);
  const activeAttempt = await findActiveAttempt(database, ownershipId);
  const repeatedUrl = await findRepeatedUrl(context, actor, activeAttempt, amountCents);
  if (repeatedUrl !== null) {
    await getPaymentCents(database, ownershipId, request);
    return repeatedUrl;
  }
  if (activeAttempt !== undefined) {
    await replaceAttempt(context, actor, activeAttempt, request);
  }

  await getPaymentCents(database, ownershipId, request);
  const attempt = { id: randomUUID(), ownershipId, accountRef, amountCents, chargeIds };
  const { hostedRef, url } = await getPaymentProcessor(context)
    .createHostedPayment({
      ...attempt,
      paymentMethods,
      description: describePayment(request.unitLabel),
      successUrl: `${returnUrl}?attemptId=${attempt.id}`,
      cancelUrl: returnUrl,
      expiresAt: addSecondsToInstant(actor.now, UNCONFIRMED_LIFETIME_SECONDS),
    })
    .catch((error: unknown) => throwPaymentsUnavailable(context, error));
  if (await insertPayerAttempt(database, actor, { ...attempt, hostedRef, paymentRef: hostedRef })) {
    return url;
  }

  const concurrentAttempt = await findActiveAttempt(database, ownershipId);
  const concurrentUrl = await findRepeatedUrl(context, actor, concurrentAttempt, amountCents);
  if (concurrentUrl !== null) {
    return concurrentUrl;
  }
  if (concurrentAttempt !== undefined) {
    await assertNoOtherPayer(context, actor, concurrentAttempt);
  }
  throw createPendingError();
}

async function getCurrentStatus(
  context: Context,
  attempt: Attempt,
): Promise<Attempt['status'] | PaymentState['status'] | 'unknown'> {
  if (attempt.status !== 'unconfirmed') {
    return attempt.status;
  }
  try {
    return (await getPaymentProcessor(context).getPaymentState(attempt)).status;
  } catch (error) {
    context.logger.warn({ err: error, paymentRef: attempt.paymentRef }, 'Reading a hosted payment failed');
    return 'unknown';
  }
}

/** Returns undefined when the attempt has moved no money. It records nothing: the webhook or the job does. */
export async function findHostedPaymentResult(
  context: Context,
  ownershipId: string,
  attemptId: string,
): Promise<HostedPaymentResult | undefined> {
  const attempt = await selectAttempts(context.database)
    .where('paymentAttempts.id', '=', attemptId)
    .where('ownershipId', '=', ownershipId)
    .where('hostedRef', 'is not', null)
    .executeTakeFirst();
  if (attempt === undefined) {
    return undefined;
  }
  const status = await getCurrentStatus(context, attempt);
  return status === 'succeeded' || status === 'processing' || status === 'unknown'
    ? { status, amountCents: attempt.amountCents }
    : undefined;
}
