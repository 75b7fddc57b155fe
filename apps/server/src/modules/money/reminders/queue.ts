import { getAmountDue, type CalendarDate } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { defineQueue, scheduleByCommunity, type Worker } from '../../../jobs/job-queue';
import { enqueueLetters } from '../../platform/letters';
import { enqueueNotifications } from '../../platform/notifications';
import { listPayableLedgers } from '../billed-dues';
import { buildOverdueReminder, getPayee, type OverdueReminder } from './notifications';
import { buildOverdueLetter } from './paper-reminders';

interface OverdueReminderJob {
  communityId: string;
  reminders: OverdueReminder[];
  /** Absent from a job of an earlier release, which has no reminder on paper. */
  actor?: Actor;
}

async function addAmountsDue(
  database: Database,
  reminders: OverdueReminder[],
  today: CalendarDate,
): Promise<OverdueReminder[]> {
  const ownershipIds = reminders.map((reminder) => reminder.ownershipId);
  const ledgers = await listPayableLedgers(database, ownershipIds);
  return reminders.map((reminder) => {
    const ledger = ledgers.get(reminder.ownershipId);
    return {
      ...reminder,
      amountDue: ledger && getAmountDue(ledger, today),
      isOnPlan: Boolean(ledger?.paymentPlan),
    };
  });
}

async function sendOverdueReminders(context: Context, job: OverdueReminderJob): Promise<void> {
  const { communityId, actor } = job;
  const payee = await getPayee(context, communityId);
  const reminders = actor ? await addAmountsDue(context.database, job.reminders, actor.today) : job.reminders;
  const notifications = reminders.map((reminder) => buildOverdueReminder(payee, reminder));
  const drafts = reminders
    .filter(({ isOnPaper }) => isOnPaper)
    .map((reminder) => buildOverdueLetter(payee, reminder));
  await context.database.transaction().execute(async (transaction) => {
    await enqueueNotifications(transaction, context.jobQueue, notifications);
    if (actor !== undefined) {
      await enqueueLetters(transaction, context.jobQueue, actor, drafts);
    }
  });
}

/** One job covers all accounts, so that the board does not wait for a notification to be queued for each. */
export const overdueReminderQueue = defineQueue(
  'overdue-reminders',
  sendOverdueReminders,
  scheduleByCommunity,
);

export const reminderWorkers: Worker[] = [overdueReminderQueue];
