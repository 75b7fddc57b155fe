import type { Context } from '../../../context';
import type { PushFailure, PushMessage } from '../../../interfaces/push-sender';
import { defineQueue } from '../../../jobs/job-queue';
import { setDeliveryStatus } from './deliveries';
import { deleteDeviceToken, listDeviceTokens } from './device-tokens';
import { scheduleByKind } from './notification';

type PushContent = Omit<PushMessage, 'to'>;

interface PushJob {
  notificationId?: string;
  content: PushContent;
  deviceTokenIds: string[];
  /** How many times the push service has deferred this message to these devices. */
  deferralCount: number;
}

interface ReceiptJob extends Omit<PushJob, 'deviceTokenIds'> {
  acceptedPushes: { deviceTokenId: string; receiptId: string }[];
}

/** Under load, Expo takes up to 30 minutes to create a receipt. */
const RECEIPT_DELAY_SECONDS = 30 * 60;
const FIRST_DEFERRAL_DELAY_SECONDS = 30;
const MAX_DEFERRAL_COUNT = 8;

export const pushQueue = defineQueue<PushJob>('pushes', sendPushBatch, ({ content }) =>
  scheduleByKind(content.data),
);
export const pushReceiptQueue = defineQueue<ReceiptJob>('push-receipts', checkPushReceipts, ({ content }) =>
  scheduleByKind(content.data),
);

async function handlePushFailure(
  context: Context,
  { notificationId, content, deferralCount }: PushJob | ReceiptJob,
  deviceTokenId: string,
  failure: PushFailure,
): Promise<void> {
  const { database, jobQueue, logger } = context;
  const shouldRetry = failure.status === 'deferred' && deferralCount < MAX_DEFERRAL_COUNT;
  await setDeliveryStatus(context, notificationId, [deviceTokenId], shouldRetry ? 'sending' : 'failed');
  if (failure.status === 'unregistered') {
    await deleteDeviceToken(database, deviceTokenId);
  } else if (shouldRetry) {
    const retryJob = {
      notificationId,
      content,
      deviceTokenIds: [deviceTokenId],
      deferralCount: deferralCount + 1,
    };
    await pushQueue.enqueue(
      database,
      jobQueue,
      [retryJob],
      FIRST_DEFERRAL_DELAY_SECONDS * 2 ** deferralCount,
    );
  } else {
    logger.warn({ ...failure, deviceTokenId }, 'Push was not delivered');
  }
}

async function sendPushBatch(context: Context, job: PushJob): Promise<void> {
  const { database, jobQueue, pushSender } = context;
  const { notificationId, content, deferralCount } = job;
  const deviceTokens = await listDeviceTokens(database, job.deviceTokenIds);
  const deletedTokenIds = job.deviceTokenIds.filter(
    (tokenId) => !deviceTokens.some(({ id }) => id === tokenId),
  );
  await setDeliveryStatus(context, notificationId, deletedTokenIds, 'failed');
  const tickets = await pushSender.sendPushes(deviceTokens.map(({ token }) => ({ to: token, ...content })));

  const acceptedPushes: ReceiptJob['acceptedPushes'] = [];
  for (const { id: deviceTokenId, token } of deviceTokens) {
    const ticket = tickets.get(token);
    if (ticket?.status === 'accepted') {
      acceptedPushes.push({ deviceTokenId, receiptId: ticket.receiptId });
    } else if (ticket !== undefined) {
      await handlePushFailure(context, job, deviceTokenId, ticket);
    }
  }
  if (acceptedPushes.length > 0) {
    const acceptedTokenIds = acceptedPushes.map((push) => push.deviceTokenId);
    await setDeliveryStatus(context, notificationId, acceptedTokenIds, 'sent');
    const receiptJob = { notificationId, content, deferralCount, acceptedPushes };
    await pushReceiptQueue.enqueue(database, jobQueue, [receiptJob], RECEIPT_DELAY_SECONDS);
  }
}

async function checkPushReceipts(context: Context, job: ReceiptJob): Promise<void> {
  const receipts = await context.pushSender.getReceipts(job.acceptedPushes.map((push) => push.receiptId));
  for (const { deviceTokenId, receiptId } of job.acceptedPushes) {
    const receipt = receipts.get(receiptId);
    if (receipt !== undefined && receipt.status !== 'delivered') {
      await handlePushFailure(context, job, deviceTokenId, receipt);
    }
  }
}
