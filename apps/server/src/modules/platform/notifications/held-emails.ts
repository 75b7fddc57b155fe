import { randomUUID } from 'node:crypto';
import {
  describeEmailLimit,
  formatNumber,
  type HeldEmails,
  type HeldEmailSummary,
  type Instant,
  type NotificationKind,
} from '@hoa/contract';
import { compact, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { JOB_PRIORITIES } from '../../../jobs/job-queue';
import type { EmailNotification } from './email-delivery';
import { getEmailAllowance } from './email-limit';
import { scheduleByKind, type IdentifiedNotification } from './notification';

/** Stores `notification` once. Its deliveries with the status `held` say who has yet to get it. */
export async function holdEmails(
  transaction: Transaction,
  notification: EmailNotification,
  addresses: string[],
  heldAt: Instant,
): Promise<void> {
  const { id, communityId, kind } = notification;
  await transaction
    .insertInto('heldNotifications')
    .values({
      id,
      communityId,
      kind,
      priority: JOB_PRIORITIES[scheduleByKind(notification).priority],
      content: JSON.stringify(notification),
      heldCount: addresses.length,
      heldAt,
    })
    .execute();
  await transaction
    .updateTable('notificationDeliveries')
    .set({ status: 'held' })
    .where('notificationId', '=', id)
    .where(isAnyOf('destination', addresses))
    .execute();
}

/** Call it when the record of a notification is withdrawn. E-mails that are not held are unaffected. */
export async function cancelHeldEmails(transaction: Transaction, notificationId: string): Promise<void> {
  await transaction.deleteFrom('heldNotifications').where('id', '=', notificationId).execute();
  await transaction
    .updateTable('notificationDeliveries')
    .set({ status: 'failed' })
    .where((builder) => builder.and({ notificationId, status: 'held' }))
    .execute();
}

export async function hasHeldEmails(database: Database, communityId: string): Promise<boolean> {
  const notification = await database
    .selectFrom('heldNotifications')
    .select('id')
    .where('communityId', '=', communityId)
    .limit(1)
    .executeTakeFirst();
  return notification !== undefined;
}

function countHeldEmailsByKind(database: Database, communityId: string): Promise<HeldEmails['kinds']> {
  return database
    .selectFrom('heldNotifications')
    .select(['kind', sql<number>`sum(held_count)`.as('heldCount')])
    .where('communityId', '=', communityId)
    .groupBy(['kind', 'priority'])
    .orderBy('priority', 'desc')
    .orderBy(({ fn }) => fn.min('sequenceNumber'))
    .$narrowType<{ kind: NotificationKind }>()
    .execute();
}

/** Returns null, after one indexed query, when nothing is held. */
export async function findHeldEmailSummary(
  context: Context,
  communityId: string,
): Promise<HeldEmailSummary | null> {
  return (await hasHeldEmails(context.database, communityId)) ? getHeldEmails(context, communityId) : null;
}

export async function getHeldEmails(context: Context, communityId: string): Promise<HeldEmails> {
  const { database, settings } = context;
  const kinds = await countHeldEmailsByKind(database, communityId);
  return {
    ...(await getEmailAllowance(database, context, communityId)),
    heldCount: sumBy(kinds, ({ heldCount }) => heldCount),
    kinds,
    operatorName: settings.operatorName ?? null,
    operatorEmail: settings.operatorEmail ?? null,
  };
}

/** Tells the board of a community that has reached its limit what releases its e-mails. */
export async function buildHoldNotification(
  database: Database,
  context: Context,
  communityId: string,
): Promise<IdentifiedNotification> {
  const allowance = await getEmailAllowance(database, context, communityId);
  const { verifiedDailyLimit } = allowance;
  const { operatorName = 'whoever runs HOA Board for you' } = context.settings;
  const heading = 'Some e-mails are on hold';
  return {
    id: randomUUID(),
    communityId,
    kind: 'held_emails',
    refId: communityId,
    audience: { type: 'board' },
    push: { title: heading, body: "You've reached today's limit. See how to send them sooner." },
    email: {
      subject: heading,
      heading,
      paragraphs: [
        describeEmailLimit(allowance),
        'Nothing is lost: more go out each day. To send them sooner:',
      ],
      items: compact([
        verifiedDailyLimit !== null && {
          title: 'Verify your e-mail address',
          detail: `Raises the limit to ${formatNumber(verifiedDailyLimit)} a day`,
        },
        context.paymentProcessor !== null && { title: 'Set up online payments', detail: 'Ends the limit' },
        { title: `Ask ${operatorName}`, detail: 'They can end the limit' },
      ]),
    },
  };
}
