import type { Transaction } from '../../db/connection';
import { defineQueue, type JobQueue, type Worker } from '../../jobs/job-queue';
import type { Notification } from './notification';

const notificationQueue = defineQueue<Notification>('notifications', () => Promise.resolve());

export const notificationWorkers: Worker[] = [notificationQueue];

/** Queues delivery in `transaction`: a rolled-back change sends nothing, and a failed send loses no change. */
export function enqueueNotifications(
  transaction: Transaction,
  jobQueue: JobQueue,
  notifications: Notification[],
): Promise<void> {
  return notificationQueue.enqueue(transaction, jobQueue, notifications);
}

export function enqueueNotification(
  transaction: Transaction,
  jobQueue: JobQueue,
  notification: Notification,
): Promise<void> {
  return enqueueNotifications(transaction, jobQueue, [notification]);
}
