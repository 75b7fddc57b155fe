import {
  addSecondsToInstant,
  formatCents,
  formatInstant,
  getCalendarDate,
  getMonthStart,
  STRIPE_DASHBOARD_URL,
  type CalendarDate,
} from '@hoa/contract';
import { differenceBy } from 'es-toolkit';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { ActivityFilter, ConfirmedPayment } from '../../../interfaces/payment-processor';
import type { JobQueue } from '../../../jobs/job-queue';
import { getCommunity } from '../../people/communities';
import { enqueueNotification } from '../../platform/notifications';
import {
  createProcessorActor,
  findActiveAttempt,
  getAttempt,
  insertAttempt,
  selectAttempts,
} from './attempts';
import { findProcessorAccount, getPaymentProcessor } from './processor-accounts';
import { cancelAttempt, reconcilePayment } from './reconciliation';
import { reconcileReversals } from './reversals';

// A database that was restored from a backup lacks the payments and refunds made after it. The processor has them.

/** Covers a difference between the clocks of this server and the processor. */
const SCAN_OVERLAP_SECONDS = 15 * 60;
const EPOCH = '1970-01-02T00:00:00.000Z';

interface PayingOwnership {
  communityId: string;
  timeZone: string;
}

async function listPaymentsWithoutAttempt(
  context: Context,
  filter: ActivityFilter,
): Promise<ConfirmedPayment[]> {
  const payments = await getPaymentProcessor(context).listConfirmedPayments(filter);
  const paymentRefs = payments.map((payment) => payment.paymentRef);
  const attempts = await context.database
    .selectFrom('paymentAttempts')
    .select('paymentRef')
    .where(isAnyOf('paymentRef', paymentRefs))
    .execute();
  return differenceBy(payments, attempts, ({ paymentRef }) => paymentRef);
}

/** `communityId` is undefined for the processor's default account, which communities share. */
function findPayingOwnership(
  database: Database,
  ownershipId: string,
  communityId: string | undefined,
): Promise<PayingOwnership | undefined> {
  return database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['communityId', 'timeZone'])
    .where((builder) => builder.and({ 'ownerships.id': ownershipId, communityId }))
    .executeTakeFirst();
}

/** A board that noticed the gap first has entered the payment with the method `other` and its original date. */
async function isEnteredByBoard(
  database: Database,
  payment: ConfirmedPayment,
  paidOn: CalendarDate,
): Promise<boolean> {
  const entry = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('ownershipId', '=', payment.ownershipId)
    .where('postedOn', '=', paidOn)
    .where('kind', '=', 'payment')
    .where('paymentMethod', '=', 'other')
    .where('amountCents', '=', payment.amountCents)
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
  return entry !== undefined;
}

/** The dues job gives dues a new id when it posts them again, so a debit names their period. */
async function listDuesIds(
  database: Database,
  ownershipId: string,
  periodDate: CalendarDate,
): Promise<string[]> {
  const rows = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('ownershipId', '=', ownershipId)
    .where('periodStart', '<=', periodDate)
    .where('periodEnd', '>', periodDate)
    .where('voidedAt', 'is', null)
    .execute();
  return rows.map((row) => row.id);
}

/** Returns false when another payment of the ownership is processing, so that this one must wait for it. */
async function recoverPayment(
  context: Context,
  payment: ConfirmedPayment & PayingOwnership & { accountRef: string },
): Promise<boolean> {
  const { database, clock, logger } = context;
  const { communityId, timeZone, ...fields } = payment;
  const paidOn = getCalendarDate(payment.createdAt, timeZone);
  if (await isEnteredByBoard(database, payment, paidOn)) {
    return true;
  }
  const activeAttempt = await findActiveAttempt(database, payment.ownershipId);
  if (activeAttempt !== undefined) {
    await cancelAttempt(context, activeAttempt);
  }

  const isAutopay = payment.customerRef !== undefined;
  const periodStart = payment.autopayPeriodStart ?? getMonthStart(paidOn);
  const chargeIds = isAutopay ? await listDuesIds(database, payment.ownershipId, periodStart) : [];
  const isInserted = await insertAttempt(database, createProcessorActor(payment, clock.getNow()), {
    ...fields,
    chargeIds,
    hostedRef: await getPaymentProcessor(context).findHostedRef(payment),
    autopayPeriodStart: isAutopay ? periodStart : null,
    status: 'unconfirmed',
  });
  if (isInserted) {
    logger.warn({ paymentRef: payment.paymentRef }, 'Recovered a payment that had no attempt');
    await reconcilePayment(context, await getAttempt(database, communityId, payment.paymentRef));
  }
  return isInserted;
}

async function recoverReversals(context: Context, filter: ActivityFilter): Promise<void> {
  const paymentRefs = await getPaymentProcessor(context).listReversedPaymentRefs(filter);
  const attempts = await selectAttempts(context.database)
    .where(isAnyOf('paymentRef', paymentRefs))
    .where('paymentAttempts.status', '=', 'succeeded')
    .execute();
  for (const attempt of attempts) {
    await reconcileReversals(context, attempt);
  }
}

/** The unit or the sale that these payments belong to was lost too, so only the board can place them. */
async function reportUnmatchedPayments(
  transaction: Transaction,
  jobQueue: JobQueue,
  communityId: string,
  payments: ConfirmedPayment[],
): Promise<void> {
  const { timeZone } = await getCommunity(transaction, communityId);
  const heading = 'Online payments to record by hand';
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind: 'payment_problem',
    refId: communityId,
    audience: { type: 'board' },
    email: {
      subject: heading,
      heading,
      paragraphs: [
        'Stripe received these payments for a home or a buyer that is missing from your records, which were restored from a backup.',
        'Add the home or record the sale again. Then record each payment with the method Other and the date below.',
        'If you keep the books in the app, also open its Stripe item on Today and choose that payment.',
      ],
      items: payments.map(({ amountCents, createdAt }) => ({
        title: formatCents(amountCents),
        detail: formatInstant(createdAt, timeZone, 'dateTime'),
      })),
      action: { label: 'See who paid in Stripe', url: STRIPE_DASHBOARD_URL },
    },
  });
}

/** Records each payment, refund and dispute of `accountRef` since its last scan that the database lacks. */
export async function recoverMissingPayments(context: Context, accountRef: string): Promise<void> {
  const { database, jobQueue, clock, logger } = context;
  const scannedAt = clock.getNow();
  const previousScan = await database
    .selectFrom('paymentScans')
    .select('scannedAt')
    .where('accountRef', '=', accountRef)
    .executeTakeFirst();
  const previousScannedAt = previousScan?.scannedAt ?? EPOCH;
  const filter = { accountRef, since: addSecondsToInstant(previousScannedAt, -SCAN_OVERLAP_SECONDS) };
  const communityId = (await findProcessorAccount(database, { accountRef }))?.communityId;

  const unmatchedPayments: ConfirmedPayment[] = [];
  let isComplete = true;
  for (const payment of await listPaymentsWithoutAttempt(context, filter)) {
    const ownership = await findPayingOwnership(database, payment.ownershipId, communityId);
    if (ownership !== undefined) {
      isComplete = (await recoverPayment(context, { ...payment, ...ownership, accountRef })) && isComplete;
    } else if (payment.createdAt > previousScannedAt) {
      logger.warn({ paymentRef: payment.paymentRef }, 'A payment names an unknown ownership');
      unmatchedPayments.push(payment);
    }
  }
  // While scans follow each other closely the server is up, and webhooks report the reversals.
  if (addSecondsToInstant(previousScannedAt, SCAN_OVERLAP_SECONDS) < scannedAt) {
    await recoverReversals(context, filter);
  }
  if (!isComplete) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('paymentScans')
      .values({ accountRef, scannedAt })
      .onConflict((conflict) => conflict.column('accountRef').doUpdateSet({ scannedAt }))
      .execute();
    if (communityId !== undefined && unmatchedPayments.length > 0) {
      await reportUnmatchedPayments(transaction, jobQueue, communityId, unmatchedPayments);
    }
  });
}
