import { addSecondsToInstant, type Instant } from '@hoa/contract';
import { chunk, uniq } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { MAX_PUSH_BATCH_SIZE } from '../../../interfaces/push-sender';
import type { JobQueue } from '../../../jobs/job-queue';
import { failExpiredDeliveries, insertDeliveries } from './deliveries';
import { enqueueEmailJobs } from './email-delivery';
import { applyEmailLimit } from './email-limit';
import { buildHoldNotification, hasHeldEmails, holdEmails } from './held-emails';
import type { IdentifiedNotification } from './notification';
import { pushQueue } from './push-delivery';
import { listEmailRecipients, listRecipients, type Recipient } from './recipients';

/** A title and a body of this length stay under the push service's 4,096 bytes in any script. */
const MAX_PUSH_TEXT_LENGTH = 300;
/** Longer than the job queue retries a job. */
const DISPATCH_RETENTION_SECONDS = 30 * 24 * 60 * 60;

/** Returns false when an earlier attempt at the job has already committed. */
async function recordDispatch(transaction: Transaction, id: string, now: Instant): Promise<boolean> {
  const insertedRows = await transaction
    .insertInto('dispatchedNotifications')
    .values({ id, dispatchedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return insertedRows.length > 0;
}

async function deleteExpiredDispatches(database: Database, now: Instant): Promise<void> {
  await database
    .deleteFrom('dispatchedNotifications')
    .where('dispatchedAt', '<', addSecondsToInstant(now, -DISPATCH_RETENTION_SECONDS))
    .execute();
}

async function enqueuePushes(
  transaction: Transaction,
  jobQueue: JobQueue,
  { id: notificationId, kind, refId, communityId, push }: IdentifiedNotification,
  recipients: Recipient[],
): Promise<number> {
  if (push === undefined) {
    return 0;
  }
  const content = {
    title: truncate(push.title, { length: MAX_PUSH_TEXT_LENGTH }),
    body: truncate(push.body, { length: MAX_PUSH_TEXT_LENGTH }),
    data: { kind, refId, communityId },
  };
  const deviceTokenIds = uniq(recipients.flatMap((recipient) => recipient.deviceTokenIds));
  const jobs = chunk(deviceTokenIds, MAX_PUSH_BATCH_SIZE).map((batch) => ({
    notificationId,
    content,
    deviceTokenIds: batch,
    deferralCount: 0,
  }));
  await pushQueue.enqueue(transaction, jobQueue, jobs);
  return deviceTokenIds.length;
}

async function notifyBoardOfHold(
  transaction: Transaction,
  context: Context,
  communityId: string,
): Promise<void> {
  context.logger.warn({ communityId }, 'A community reached its daily e-mail limit');
  const notification = await buildHoldNotification(transaction, context, communityId);
  await enqueueDeliveries(
    transaction,
    context,
    notification,
    await listRecipients(transaction, notification),
  );
}

/** Returns the number of addresses, including those whose e-mail is held. */
async function enqueueEmails(
  transaction: Transaction,
  context: Context,
  { email, ...fields }: IdentifiedNotification,
  recipients: Recipient[],
): Promise<number> {
  const emailRecipients = listEmailRecipients(recipients);
  if (email === undefined || emailRecipients.length === 0) {
    return 0;
  }
  const notification = { ...fields, email };
  const { allowedRecipients, heldAddresses } = await applyEmailLimit(
    transaction,
    context,
    notification,
    emailRecipients,
  );
  await enqueueEmailJobs(transaction, context.jobQueue, notification, allowedRecipients);
  if (heldAddresses.length > 0) {
    const isFirstHold = !(await hasHeldEmails(transaction, notification.communityId));
    await holdEmails(transaction, notification, heldAddresses, context.clock.getNow());
    // The limit can hold the board's notification too. That hold must not count as the first.
    if (isFirstHold) {
      await notifyBoardOfHold(transaction, context, notification.communityId);
    }
  }
  return emailRecipients.length;
}

/** Fans out into one job per e-mail address and per batch of devices, so that a retry repeats only what failed. */
export async function enqueueDeliveries(
  transaction: Transaction,
  context: Context,
  notification: IdentifiedNotification,
  recipients: Recipient[],
): Promise<{ deviceCount: number; emailCount: number }> {
  const { jobQueue, clock } = context;
  await insertDeliveries(transaction, notification, recipients, clock.getNow());
  return {
    deviceCount: await enqueuePushes(transaction, jobQueue, notification, recipients),
    emailCount: await enqueueEmails(transaction, context, notification, recipients),
  };
}

export async function dispatchNotification(
  context: Context,
  notification: IdentifiedNotification,
): Promise<void> {
  const { database, clock } = context;
  await database.transaction().execute(async (transaction) => {
    if (await recordDispatch(transaction, notification.id, clock.getNow())) {
      const recipients = await listRecipients(transaction, notification);
      await enqueueDeliveries(transaction, context, notification, recipients);
    }
  });
  await deleteExpiredDispatches(database, clock.getNow());
  await failExpiredDeliveries(database, clock.getNow());
}
