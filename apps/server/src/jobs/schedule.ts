import type { Context } from '../context';
import { runDailyReportJob } from '../modules/governance/daily-reports';
import { runElectionJob } from '../modules/governance/elections';
import { runAutopayJob } from '../modules/money/autopay';
import { runBillJob } from '../modules/money/bills';
import { runDebtCollectionJob } from '../modules/money/debt-collections';
import { runDuesJob, runLateFeeJob } from '../modules/money/dues';
import { runPaymentReconciliationJob } from '../modules/money/payments';
import { runProcessorSyncJob } from '../modules/money/processor-transactions';
import { runReminderJob } from '../modules/money/reminders';
import { runInstallmentJob } from '../modules/money/special-assessments';
import { deleteExpiredTokens } from '../modules/people/auth';
import { deleteUnclaimedAttachments } from '../modules/platform/attachments';
import { deleteOrphanedFiles } from '../modules/platform/files';
import { runHeldEmailJob } from '../modules/platform/notifications';
import { runRequestClosingJob } from '../modules/property/requests';
import { runFineDueDateJob } from '../modules/property/violations';

const SCHEDULER_QUEUE_NAME = 'scheduler';
const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Dues come first, so that an owner's credit pays them first. */
async function postDuesAndInstallments(context: Context): Promise<void> {
  await runDuesJob(context);
  await runInstallmentJob(context);
}

/** Fines come first, because a fine that is due competes with dues for an owner's money. */
async function updateFinesAndLateFees(context: Context): Promise<void> {
  await runFineDueDateJob(context);
  await runLateFeeJob(context);
}

/**
 * In execution order: dues are posted before their payments are recorded, payments before late fees are assessed,
 * and the daily report sees all three.
 * Each job processes everything that is due at `context.clock` and is idempotent.
 */
export const scheduledJobs = new Map<string, (context: Context) => Promise<void>>([
  ['dues', postDuesAndInstallments],
  ['payment-reconciliation', runPaymentReconciliationJob],
  ['autopay', runAutopayJob],
  ['processor-sync', runProcessorSyncJob],
  ['late-fees', updateFinesAndLateFees],
  ['bills', runBillJob],
  ['reminders', runReminderJob],
  ['debt-collections', runDebtCollectionJob],
  ['request-closing', runRequestClosingJob],
  ['elections', runElectionJob],
  ['daily-reports', runDailyReportJob],
  ['held-emails', runHeldEmailJob],
  ['expired-tokens', deleteExpiredTokens],
  ['unclaimed-attachments', deleteUnclaimedAttachments],
  ['orphaned-files', deleteOrphanedFiles],
]);

/** Limits `context` to one database share, so that a job for thousands of communities takes turns with requests. */
export function createSchedulerContext(context: Context): Context {
  return { ...context, database: context.getDatabaseShare(SCHEDULER_QUEUE_NAME) };
}

export async function runScheduledJobs(context: Context): Promise<void> {
  for (const [jobName, runJob] of scheduledJobs) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error({ err: error, jobName }, 'Scheduled job failed');
    }
  }
}

/** The `stately` policy allows one running and one waiting tick across all processes. */
export async function startScheduler(context: Context): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(SCHEDULER_QUEUE_NAME, {
    policy: 'stately',
    heartbeatSeconds: 30,
    retryLimit: 0,
  });
  await jobQueue.schedule(SCHEDULER_QUEUE_NAME, EVERY_FIVE_MINUTES);
  await jobQueue.send(SCHEDULER_QUEUE_NAME);
  await jobQueue.work(SCHEDULER_QUEUE_NAME, () => runScheduledJobs(createSchedulerContext(context)));
}
