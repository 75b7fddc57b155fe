import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { renderEmail, type EmailContent } from '../../../email/render-email';
import { EmailRejectedError } from '../../../interfaces/mailer';
import { defineQueue, type JobQueue, type Worker } from '../../../jobs/job-queue';

/** An e-mail about a user's sign-in. It belongs to no community, and no preference turns it off. */
interface UserEmail {
  to: string;
  content: EmailContent;
}

/** Sends at once. Use it for a code or token, which the job queue would store. */
export function sendUserEmail({ mailer }: Context, { to, content }: UserEmail): Promise<void> {
  return mailer.sendEmail({ to, ...renderEmail('HOA Board', content) });
}

async function sendQueuedEmail(context: Context, email: UserEmail): Promise<void> {
  try {
    await sendUserEmail(context, email);
  } catch (error) {
    if (!(error instanceof EmailRejectedError)) {
      throw error;
    }
    context.logger.warn({ err: error }, 'E-mail was not delivered');
  }
}

const userEmailQueue = defineQueue('user-emails', sendQueuedEmail, ({ to }) => ({ groupId: to }));

export const authWorkers: Worker[] = [userEmailQueue];

/** Queues `email` in `transaction`, with retries. It must hold no code or token. */
export function enqueueUserEmail(
  transaction: Transaction,
  jobQueue: JobQueue,
  email: UserEmail,
): Promise<void> {
  return userEmailQueue.enqueue(transaction, jobQueue, [email]);
}
