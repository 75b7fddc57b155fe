import { getAppLinkPath, isNotificationOptional, type PushData } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context } from '../../../context';
import type { EmailLink } from '../../../email/email-content';
import { renderEmail, type EmailContent } from '../../../email/render-email';
import { EmailRejectedError, type Email } from '../../../interfaces/mailer';
import { defineQueue } from '../../../jobs/job-queue';
import { createEmailedLinkUrl } from '../links';
import { setDeliveryStatus } from './deliveries';
import type { EmailRejection, NotificationEmail } from './notification';
import type { EmailRecipient } from './recipients';
import { createUnsubscribeLink } from './subscriptions';

interface EmailJob {
  notificationId?: string;
  record: PushData;
  communityName: string;
  recipient: EmailRecipient;
  content: NotificationEmail;
}

async function signLink(context: Context, { recipient, content }: EmailJob): Promise<EmailLink | undefined> {
  if (content.link === undefined) {
    return undefined;
  }
  const url = await createEmailedLinkUrl(context, content.link.target, recipient.to);
  return url === undefined ? undefined : { label: content.link.label, url };
}

/** The links that hold a token are signed here and not stored in the job. */
async function addLinks(context: Context, job: EmailJob): Promise<EmailContent> {
  const { record, recipient, content } = job;
  const { communityId, kind } = record;
  const recordUrl = context.settings.publicUrl + getAppLinkPath({ type: 'record', ...record });
  const recordLink = recipient.isOnApp ? { label: 'Open in HOA Board', url: recordUrl } : undefined;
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

async function reportRejection(
  context: Context,
  { notificationId, record, recipient, content }: EmailJob,
): Promise<void> {
  await setDeliveryStatus(context, notificationId, [recipient.to], 'failed');
  if (content.rejectionQueueName !== undefined) {
    const rejection: EmailRejection = { refId: record.refId, address: recipient.to };
    await context.jobQueue.send(content.rejectionQueueName, rejection);
  }
}

async function sendNotificationEmail(context: Context, job: EmailJob): Promise<void> {
  const email = renderEmail(job.communityName, await addLinks(context, job));
  const attachments = await readAttachments(context, job.content);
  try {
    await context.mailer.sendEmail({ ...email, to: job.recipient.to, attachments });
    await setDeliveryStatus(context, job.notificationId, [job.recipient.to], 'sent');
  } catch (error) {
    if (!(error instanceof EmailRejectedError)) {
      throw error;
    }
    context.logger.warn({ err: error, ...job.record }, 'E-mail was not delivered');
    await reportRejection(context, job);
  }
}

export const emailQueue = defineQueue<EmailJob>('emails', sendNotificationEmail);
