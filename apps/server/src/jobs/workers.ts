import type { Context } from '../context';
import { announcementWorkers } from '../modules/governance/announcements';
import { reminderWorkers } from '../modules/money/reminders';
import { authWorkers } from '../modules/people/auth';
import { unitTransferWorkers } from '../modules/people/unit-transfers';
import { letterWorkers } from '../modules/platform/letters';
import { notificationWorkers } from '../modules/platform/notifications';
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
