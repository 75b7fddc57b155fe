import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../db/connection';
import { defineQueue, type JobQueue, type Worker } from '../../../jobs/job-queue';
import { dispatchNotification } from './dispatch';
import { emailQueue } from './email-delivery';
import { releaseQueue } from './email-release';
import { scheduleByKind, type IdentifiedNotification, type Notification } from './notification';
import { pushQueue, pushReceiptQueue } from './push-delivery';

const notificationQueue = defineQueue<IdentifiedNotification>(
  'notifications',
  dispatchNotification,
  scheduleByKind,
);

export const notificationWorkers: Worker[] = [
  notificationQueue,
  pushQueue,
  emailQueue,
  pushReceiptQueue,
  releaseQueue,
];

/** Queues delivery in `transaction`: a rolled-back change sends nothing, and a failed send loses no change. */
export function enqueueNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  notifications: Notification[],
): Promise<void> {
  const jobs = notifications.map((notification) => ({
    ...notification,
    id: notification.id ?? randomUUID(),
  }));
  return notificationQueue.enqueue(transaction, jobQueue, jobs);
}

export function enqueueNotification(
  transaction: Transaction,
  jobQueue: JobQueue,
  notification: Notification,
): Promise<void> {
  return enqueueNotifications(transaction, jobQueue, [notification]);
}
