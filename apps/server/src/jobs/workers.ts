import type { Context } from '../context';
import { announcementWorkers } from '../modules/announcements';
import { authWorkers } from '../modules/auth';
import { letterWorkers } from '../modules/letters';
import { notificationWorkers } from '../modules/notifications';
import { reminderWorkers } from '../modules/reminders';
import { unitTransferWorkers } from '../modules/unit-transfers';
import type { Worker } from './job-queue';

export const workers: Worker[] = [
  ...authWorkers,
  ...announcementWorkers,
  ...reminderWorkers,
  ...unitTransferWorkers,
  ...notificationWorkers,
  ...letterWorkers,
];

export async function startWorkers(context: Context): Promise<void> {
  for (const worker of workers) {
    await worker.start(context);
  }
}
