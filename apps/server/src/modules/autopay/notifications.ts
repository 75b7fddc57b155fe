import { formatDate, formatDuesSchedule, formatUnitName } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import type { EmailContent } from '../../email/render-email';
import type { JobQueue } from '../../jobs/job-queue';
import { enqueueNotifications, type Notification } from '../notifications';
import { isActiveEnrollment } from './enrollments';

interface Payer {
  communityId: string;
  unitId: string;
  unitLabel: string;
  userId: string | null;
}

function buildNotification(payer: Payer, content: Omit<EmailContent, 'subject'>): Notification {
  const unitName = formatUnitName(payer.unitLabel);
  return {
    communityId: payer.communityId,
    kind: 'autopay',
    refId: payer.unitId,
    audience: { type: 'users', userIds: payer.userId === null ? [] : [payer.userId] },
    push: { title: content.heading, body: `See autopay for ${unitName}.` },
    email: {
      ...content,
      subject: `${content.heading} for ${unitName}`,
      details: [{ label: 'Home', value: unitName }, ...(content.details ?? [])],
    },
  };
}

export function buildEnabledNotification(
  payer: Payer,
  { paymentDetail, consentText }: { paymentDetail: string; consentText: string },
): Notification {
  return buildNotification(payer, {
    heading: 'Autopay is on',
    paragraphs: ["You're all set. Keep this e-mail as a copy of what you agreed to:", `“${consentText}”`],
    details: [{ label: 'Method', value: paymentDetail }],
  });
}

export function buildDisabledNotification(payer: Payer): Notification {
  return buildNotification(payer, {
    heading: 'Your autopay is off',
    paragraphs: ["Your card or bank account won't be charged for future dues. You can pay them in the app."],
  });
}

/** E-mails each payer whose dues amount, billing period or due day differs from what they were last told. */
export async function notifyAutopayDuesChanges(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId }: Actor,
): Promise<void> {
  const changes = await transaction
    .updateTable('autopayEnrollments')
    .from('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .set(({ ref }) => ({
      notifiedDuesCents: ref('duesCents'),
      notifiedPeriodMonths: ref('billingPeriodMonths'),
      notifiedDueDay: ref('dueDay'),
    }))
    .whereRef('ownerships.id', '=', 'autopayEnrollments.ownershipId')
    .where('autopayEnrollments.communityId', '=', communityId)
    .where(isActiveEnrollment)
    .where(
      sql<SqlBool>`(notified_dues_cents, notified_period_months, notified_due_day)
        <> (dues_cents, billing_period_months, due_day)`,
    )
    .returning(['autopayEnrollments.createdBy as userId', 'unitId', 'label as unitLabel'])
    .returning(['duesCents', 'billingPeriodMonths', 'nextDueDate'])
    .execute();
  const notifications = changes.map((change) =>
    buildNotification(
      { ...change, communityId },
      {
        heading: 'Your dues are changing',
        highlight: formatDuesSchedule(change),
        paragraphs: ['Autopay will follow this change. You can turn it off in the app at any time.'],
        details: [{ label: 'Next due date', value: formatDate(change.nextDueDate, 'long') }],
      },
    ),
  );
  await enqueueNotifications(transaction, jobQueue, notifications);
}
