import {
  formatUnitName,
  PAYMENT_PENDING_MESSAGE,
  type PaymentOutcome,
  type PaymentSession,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createIdConflictError } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { ProcessorRejectionError } from '../../../interfaces/payment-processor';
import { assertOwnershipAccess, getOwnership, lockOwnerships } from '../../people/communities';
import { findActiveAttempt, getAttempt, insertAttempt, selectAttempts, type Attempt } from './attempts';
import { getPaymentCents, listSelectedChargeIds, type PaymentRequest } from './checkout';
import { assertNoOtherPayer, createPendingError, findOtherPayerName, replaceAttempt } from './other-payers';
import { getActiveProcessorAccount, getPaymentProcessor } from './processor-accounts';
import { CANCELED_MESSAGE, reconcilePayment } from './reconciliation';

type PayerAttempt = Pick<Attempt, 'ownershipId' | 'accountRef' | 'paymentRef' | 'amountCents' | 'chargeIds'> &
  Partial<Pick<Attempt, 'id' | 'hostedRef'>>;

/** The payer sees this at the processor. */
export function describePayment(unitLabel: string): string {
  return `Payment for ${formatUnitName(unitLabel)}`;
}

/** Returns false when another attempt came first. */
export function insertPayerAttempt(
  database: Database,
  payer: Actor,
  attempt: PayerAttempt,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [attempt.ownershipId]);
    // Validates again, because another payment may have been recorded during the processor call.
    await getPaymentCents(transaction, attempt.ownershipId, attempt);
    return insertAttempt(transaction, payer, { ...attempt, status: 'unconfirmed' });
  });
}

export function throwPaymentsUnavailable({ logger }: Context, error: unknown): never {
  if (!(error instanceof ProcessorRejectionError)) {
    throw error;
  }
  logger.error({ err: error }, 'Processor rejected a payment');
  throw new ConflictError(
    'online_payments_unavailable',
    "Online payments aren't working right now. Tell your board.",
  );
}

async function findRepeatedSession(
  context: Context,
  member: Member,
  id: string | undefined,
): Promise<PaymentSession | undefined> {
  if (id === undefined) {
    return undefined;
  }
  const attempt = await selectAttempts(context.database)
    .where('paymentAttempts.id', '=', id)
    .executeTakeFirst();
  if (attempt === undefined) {
    return undefined;
  }
  if (attempt.communityId !== member.communityId || attempt.createdBy !== member.userId) {
    throw createIdConflictError();
  }
  const paymentProcessor = getPaymentProcessor(context);
  const clientSecret = await paymentProcessor.getClientSecret(attempt);
  return { ...attempt, clientSecret, publishableKey: paymentProcessor.publishableKey };
}

/**
 * The client secret leaves the server only after the attempt is committed. A payment that a crash or a lost race
 * leaves at the processor without a row can therefore never be confirmed.
 */
export async function createPaymentSession(
  context: Context,
  member: Member,
  unitId: string,
  request: PaymentRequest,
): Promise<PaymentSession> {
  const { database } = context;
  const paymentProcessor = getPaymentProcessor(context);
  const { ownershipId, unitLabel } = await getOwnership(database, member, { unitId });
  const { accountRef, paymentMethods } = await getActiveProcessorAccount(context, member.communityId);
  // Read before the check for a repeat, so that a concurrent repeat never cancels its own attempt.
  const activeAttempt = await findActiveAttempt(database, ownershipId);
  const repeatedSession = await findRepeatedSession(context, member, request.id);
  if (repeatedSession !== undefined) {
    return repeatedSession;
  }
  if (activeAttempt !== undefined) {
    await replaceAttempt(context, member, activeAttempt, request);
  }

  const amountCents = await getPaymentCents(database, ownershipId, request);
  const chargeIds = await listSelectedChargeIds(database, ownershipId, { ...request, amountCents });
  const description = describePayment(unitLabel);
  const payment = await paymentProcessor
    .createPayment({ accountRef, ownershipId, amountCents, description, paymentMethods })
    .catch((error: unknown) => throwPaymentsUnavailable(context, error));
  const { id } = request;
  const attempt = { id, chargeIds, ownershipId, accountRef, amountCents, paymentRef: payment.paymentRef };
  const isInserted = await insertPayerAttempt(database, member, attempt);

  const session = isInserted
    ? { ...payment, accountRef, amountCents, publishableKey: paymentProcessor.publishableKey }
    : await findRepeatedSession(context, member, request.id);
  if (session !== undefined) {
    return session;
  }
  const concurrentAttempt = await findActiveAttempt(database, ownershipId);
  if (concurrentAttempt !== undefined) {
    await assertNoOtherPayer(context, member, concurrentAttempt);
  }
  throw createPendingError();
}

export async function confirmPayment(
  context: Context,
  member: Member,
  paymentRef: string,
): Promise<PaymentOutcome> {
  const attempt = await getAttempt(context.database, member.communityId, paymentRef);
  assertOwnershipAccess(member, attempt.ownershipId);
  const { status, entryId, failureMessage } = await reconcilePayment(context, attempt);
  if (entryId !== null) {
    return { status: 'succeeded', entryId };
  }
  if (failureMessage !== null) {
    return { status: 'failed', message: failureMessage };
  }
  if (status === 'canceled') {
    const payerName = await findOtherPayerName(context.database, member, attempt);
    const message =
      payerName === undefined
        ? CANCELED_MESSAGE
        : `${payerName} is paying for this home, so your payment was canceled.`;
    return { status: 'failed', message, isCanceled: true };
  }
  return { status: 'pending', message: PAYMENT_PENDING_MESSAGE, isProcessing: status === 'processing' };
}
