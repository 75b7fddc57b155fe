import {
  formatUnitName,
  OTHER_PAYER_CODE,
  PAYMENT_PENDING_MESSAGE,
  type PaymentOutcome,
  type PaymentSession,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createIdConflictError } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { ProcessorRejectionError } from '../../../interfaces/payment-processor';
import { assertOwnershipAccess, getOwnership, lockOwnerships } from '../../people/communities';
import {
  findActiveAttempt,
  getAttempt,
  insertAttempt,
  isPayerInSheet,
  selectAttempts,
  type Attempt,
} from './attempts';
import { getPaymentCents, listSelectedChargeIds, type PaymentRequest } from './checkout';
import { getActiveProcessorAccount, getPaymentProcessor } from './processor-accounts';
import { cancelAttempt, CANCELED_MESSAGE, reconcilePayment } from './reconciliation';

function createPendingError(): ConflictError {
  return new ConflictError('payment_pending', PAYMENT_PENDING_MESSAGE);
}

/** Returns the name of whoever else has a payment of the ownership under way, or made, since `since`. */
async function findOtherPayerName(
  database: Database,
  { userId }: Member,
  { ownershipId, createdAt: since }: Attempt,
): Promise<string | undefined> {
  const payer = await database
    .selectFrom('paymentAttempts')
    .innerJoin('users', 'users.id', 'paymentAttempts.createdBy')
    .select('name')
    .where('ownershipId', '=', ownershipId)
    .where('paymentAttempts.createdAt', '>=', since)
    .where('status', 'in', ['unconfirmed', 'processing', 'succeeded'])
    .where('createdBy', '!=', userId)
    .orderBy('paymentAttempts.createdAt', 'desc')
    .executeTakeFirst();
  return payer?.name;
}

/** Throws when someone other than `member` may still be filling in the payment sheet of `attempt`. */
async function assertNoOtherPayer(context: Context, member: Member, attempt: Attempt): Promise<void> {
  if (attempt.createdBy === member.userId || !isPayerInSheet(attempt, member.now)) {
    return;
  }
  const { status } = await getPaymentProcessor(context).getPaymentState(attempt);
  if (status === 'unconfirmed' || status === 'declined') {
    const payerName = (await findOtherPayerName(context.database, member, attempt)) ?? 'Someone else';
    throw new ConflictError(OTHER_PAYER_CODE, `${payerName} is paying for this home right now.`);
  }
}

function throwPaymentsUnavailable({ logger }: Context, error: unknown): never {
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
  if (activeAttempt !== undefined && !request.shouldReplaceOtherPayment) {
    await assertNoOtherPayer(context, member, activeAttempt);
  }
  if (activeAttempt !== undefined && !(await cancelAttempt(context, activeAttempt))) {
    throw createPendingError();
  }

  const amountCents = await getPaymentCents(database, ownershipId, request);
  const chargeIds = await listSelectedChargeIds(database, ownershipId, { ...request, amountCents });
  const description = `Payment for ${formatUnitName(unitLabel)}`;
  const payment = await paymentProcessor
    .createPayment({ accountRef, ownershipId, amountCents, description, paymentMethods })
    .catch((error: unknown) => throwPaymentsUnavailable(context, error));
  const { id } = request;
  const attempt = { id, chargeIds, ownershipId, accountRef, amountCents, paymentRef: payment.paymentRef };
  const isInserted = await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [ownershipId]);
    // Validates again, because another payment may have been recorded during the processor call.
    await getPaymentCents(transaction, ownershipId, attempt);
    return insertAttempt(transaction, member, { ...attempt, status: 'unconfirmed' });
  });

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
