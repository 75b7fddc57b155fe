import { getAppLinkPath, isNotificationOptional, type PushData } from '@hoa/contract';
import { compact } from 'es-toolkit';
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { EmailLink } from '../../../email/email-content';
import { renderEmail, type EmailContent } from '../../../email/render-email';
import { EmailRejectedError, type Email } from '../../../interfaces/mailer';
import { defineQueue, type JobQueue } from '../../../jobs/job-queue';
import { findReplyAddress, getCommunity } from '../../people/communities';
import { createEmailedLinkUrl, getLinkLabel } from '../links';
import { setDeliveryStatus } from './deliveries';
import {
  scheduleByKind,
  type EmailRejection,
  type IdentifiedNotification,
  type NotificationEmail,
} from './notification';
import type { EmailRecipient } from './recipients';
import { createUnsubscribeLink } from './subscriptions';

export interface EmailNotification extends IdentifiedNotification {
  email: NotificationEmail;
}

interface EmailJob {
  notificationId?: string;
  record: PushData;
  communityName: string;
  replyTo?: string;
  recipient: EmailRecipient;
  content: NotificationEmail;
}

async function signLink(
  context: Context,
  { record, recipient, content }: EmailJob,
): Promise<EmailLink | undefined> {
  if (content.link === undefined) {
    return undefined;
  }
  const url = await createEmailedLinkUrl(context, content.link.target, recipient.to);
  const label = await getLinkLabel(context, record.communityId, content.link);
  return url === undefined ? undefined : { label, url };
}

/** The links that hold a token are signed here and not stored in the job. */
async function addLinks(context: Context, job: EmailJob): Promise<EmailContent> {
  const { record, recipient, content } = job;
  const { communityId, kind } = record;
  const recordUrl = context.settings.publicUrl + getAppLinkPath({ type: 'record', ...record });
  const canOpenRecord = recipient.isOnApp && kind !== 'access_revoked';
  const recordLink = canOpenRecord ? { label: 'Open in HOA Board', url: recordUrl } : undefined;
  const unsubscribe = isNotificationOptional(kind, 'email')
    ? await createUnsubscribeLink(context, { communityId, kind, subscriberEmail: recipient.subscriberEmail })
    : undefined;
  const [action, secondaryAction] = compact([await signLink(context, job), content.action ?? recordLink]);
  return { ...content, action, secondaryAction, unsubscribe };
}

function readAttachments(
  { fileStore }: Context,
  { attachments = [] }: NotificationEmail,
): Promise<Email['attachments']> {
  return Promise.all(
    attachments.map(async ({ fileName, filePath }) => ({
      fileName,
      content: await fileStore.readFile(filePath),
    })),
  );
}

/** Records that `addresses` will never get the e-mail. */
export async function reportRejections(
  context: Context,
  { notificationId, record, content }: Pick<EmailJob, 'notificationId' | 'record' | 'content'>,
  addresses: string[],
): Promise<void> {
  await setDeliveryStatus(context, notificationId, addresses, 'failed');
  if (content.rejectionQueueName === undefined) {
    return;
  }
  const { communityId, refId } = record;
  const options = { group: { id: communityId }, db: fromKysely(context.database) };
  for (const address of addresses) {
    const rejection: EmailRejection = { communityId, notificationId, refId, address };
    await context.jobQueue.send(content.rejectionQueueName, rejection, options);
  }
}

async function sendNotificationEmail(context: Context, job: EmailJob): Promise<void> {
  const email = renderEmail(job.communityName, await addLinks(context, job));
  const attachments = await readAttachments(context, job.content);
  try {
    await context.mailer.sendEmail({ ...email, to: job.recipient.to, replyTo: job.replyTo, attachments });
    await setDeliveryStatus(context, job.notificationId, [job.recipient.to], 'sent');
  } catch (error) {
    if (!(error instanceof EmailRejectedError)) {
      throw error;
    }
    context.logger.warn({ err: error, ...job.record }, 'E-mail was not delivered');
    await reportRejections(context, job, [job.recipient.to]);
  }
}

export const emailQueue = defineQueue<EmailJob>('emails', sendNotificationEmail, ({ record }) =>
  scheduleByKind(record),
);

/** Queues one job for each of `recipients`. The caller has applied the daily limit. */
export async function enqueueEmailJobs(
  transaction: Transaction,
  jobQueue: JobQueue,
  { id: notificationId, kind, refId, communityId, email }: EmailNotification,
  recipients: EmailRecipient[],
): Promise<void> {
  const community = await getCommunity(transaction, communityId);
  const sharedFields = {
    notificationId,
    record: { kind, refId, communityId },
    communityName: community.name,
    replyTo: email.hasNoReplyTo ? undefined : await findReplyAddress(transaction, community),
    content: email,
  };
  const jobs = recipients.map((recipient) => ({ ...sharedFields, recipient }));
  await emailQueue.enqueue(transaction, jobQueue, jobs);
}
