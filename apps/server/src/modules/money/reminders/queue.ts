import type { Context } from '../../../context';
import { defineQueue, scheduleByCommunity, type Worker } from '../../../jobs/job-queue';
import { enqueueNotifications } from '../../platform/notifications';
import { buildOverdueReminder, getPayee, type OverdueReminder } from './notifications';

interface OverdueReminderJob {
  communityId: string;
  reminders: OverdueReminder[];
}

async function sendOverdueReminders(
  context: Context,
  { communityId, reminders }: OverdueReminderJob,
): Promise<void> {
  const payee = await getPayee(context, communityId);
  const notifications = reminders.map((reminder) => buildOverdueReminder(payee, reminder));
  await context.database
    .transaction()
    .execute((transaction) => enqueueNotifications(transaction, context.jobQueue, notifications));
}

/** One job covers all accounts, so that the board does not wait for a notification to be queued for each. */
export const overdueReminderQueue = defineQueue(
  'overdue-reminders',
  sendOverdueReminders,
  scheduleByCommunity,
);

export const reminderWorkers: Worker[] = [overdueReminderQueue];
