import { formatDate, getCalendarDate, type Instant } from '@hoa/contract';
import { difference, uniq } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { defineQueue, type JobQueue } from '../../../jobs/job-queue';
import { enqueueEmailJobs, reportRejections, type EmailNotification } from './email-delivery';
import { applyEmailLimit, getEmailAllowance, insertLimitExemption } from './email-limit';
import type { EmailRelease } from './notification';
import { listEmailRecipients, listRecipients, type EmailRecipient } from './recipients';

interface HeldNotification {
  notification: EmailNotification;
  heldAt: Instant;
  timeZone: string;
  archivedAt: Instant | null;
}

/** Returns undefined when another worker has released the notification, or it was canceled. */
function lockHeldNotification(transaction: Transaction, id: string): Promise<HeldNotification | undefined> {
  return transaction
    .selectFrom('heldNotifications')
    .innerJoin('communities', 'communities.id', 'heldNotifications.communityId')
    .select(['content as notification', 'heldAt', 'timeZone', 'archivedAt'])
    .where('heldNotifications.id', '=', id)
    .forUpdate('heldNotifications')
    .$castTo<HeldNotification>()
    .executeTakeFirst();
}

async function listHeldAddresses(database: Database, notificationId: string): Promise<Set<string>> {
  const deliveries = await database
    .selectFrom('notificationDeliveries')
    .select('destination')
    .where((builder) => builder.and({ notificationId, status: 'held' }))
    .execute();
  return new Set(deliveries.map(({ destination }) => destination));
}

/**
 * Resolves the audience again, and returns those in it whose e-mail is held. The delivery to any other address
 * fails: it has been corrected, removed or unsubscribed in the meantime.
 */
async function resolveHeldRecipients(
  transaction: Transaction,
  context: Context,
  { notification, archivedAt }: HeldNotification,
): Promise<EmailRecipient[]> {
  const heldAddresses = await listHeldAddresses(transaction, notification.id);
  const audience = archivedAt === null ? await listRecipients(transaction, notification) : [];
  const recipients = listEmailRecipients(audience).filter(({ to }) => heldAddresses.has(to));
  const currentAddresses = recipients.map(({ to }) => to);
  await reportRejections(
    { ...context, database: transaction },
    { notificationId: notification.id, record: notification, content: notification.email },
    difference([...heldAddresses], currentAddresses),
  );
  return recipients;
}

/** An amount or a deadline in the text may be out of date by now. */
function addDelayNote({ notification, heldAt, timeZone }: HeldNotification, now: Instant): EmailNotification {
  const heldOn = getCalendarDate(heldAt, timeZone);
  if (heldOn === getCalendarDate(now, timeZone)) {
    return notification;
  }
  const note = `This e-mail was written on ${formatDate(heldOn, 'long')} and delayed, so it doesn't show anything that has happened since.`;
  const { email } = notification;
  return { ...notification, email: { ...email, paragraphs: [...email.paragraphs, note] } };
}

async function reportRelease(
  transaction: Transaction,
  { jobQueue, clock }: Context,
  { notification, timeZone }: HeldNotification,
): Promise<void> {
  const { id: notificationId, communityId, email } = notification;
  if (email.releaseQueueName === undefined) {
    return;
  }
  const releasedOn = getCalendarDate(clock.getNow(), timeZone);
  const release: EmailRelease = { notificationId, communityId, releasedOn };
  const options = { group: { id: communityId }, db: fromKysely(transaction) };
  await jobQueue.send(email.releaseQueueName, release, options);
}

/** Queues as many e-mails of `held` as the allowance permits, and returns the number that stay held. */
async function releaseNotification(
  transaction: Transaction,
  context: Context,
  held: HeldNotification,
): Promise<number> {
  const { notification } = held;
  const now = context.clock.getNow();
  const recipients = await resolveHeldRecipients(transaction, context, held);
  const { allowedRecipients, heldAddresses } = await applyEmailLimit(
    transaction,
    context,
    notification,
    recipients,
  );
  await enqueueEmailJobs(transaction, context.jobQueue, addDelayNote(held, now), allowedRecipients);
  const releasedAddresses = allowedRecipients.map(({ to }) => to);
  await transaction
    .updateTable('notificationDeliveries')
    .set({ status: 'sending', queuedAt: now })
    .where('notificationId', '=', notification.id)
    .where(isAnyOf('destination', releasedAddresses))
    .execute();
  if (releasedAddresses.length > 0) {
    await reportRelease(transaction, context, held);
  }
  const heldCount = heldAddresses.length;
  if (heldCount === 0) {
    await transaction.deleteFrom('heldNotifications').where('id', '=', notification.id).execute();
  } else {
    await transaction
      .updateTable('heldNotifications')
      .set({ heldCount })
      .where('id', '=', notification.id)
      .execute();
  }
  return heldCount;
}

/** Covers all communities of the founder, so that the bulk mail of one does not use up the day before a letter of another. */
async function releaseHeldEmails(context: Context, { founderId }: { founderId: string }): Promise<void> {
  const notifications = await context.database
    .selectFrom('heldNotifications')
    .innerJoin('communities', 'communities.id', 'heldNotifications.communityId')
    .select(['heldNotifications.id', 'communityId'])
    .where('founderId', '=', founderId)
    .orderBy('priority', 'desc')
    .orderBy('sequenceNumber')
    .execute();
  const exhaustedCommunityIds = new Set<string>();
  for (const { id, communityId } of notifications) {
    if (exhaustedCommunityIds.has(communityId)) {
      continue;
    }
    const heldCount = await context.database.transaction().execute(async (transaction) => {
      const held = await lockHeldNotification(transaction, id);
      return held === undefined ? 0 : releaseNotification(transaction, context, held);
    });
    if (heldCount > 0) {
      exhaustedCommunityIds.add(communityId);
    }
  }
}

export const releaseQueue = defineQueue('email-releases', releaseHeldEmails, ({ founderId }) => ({
  groupId: founderId,
}));

function selectCommunitiesWithHeldEmails(
  database: Database,
): SelectQueryBuilder<DB, 'communities', { id: string; founderId: string }> {
  return database
    .selectFrom('communities')
    .select(['id', 'founderId'])
    .where('id', 'in', database.selectFrom('heldNotifications').select('communityId'));
}

function enqueueReleases(
  database: Database,
  jobQueue: JobQueue,
  communities: { founderId: string }[],
): Promise<void> {
  const jobs = uniq(communities.map(({ founderId }) => founderId)).map((founderId) => ({ founderId }));
  return releaseQueue.enqueue(database, jobQueue, jobs);
}

/** Queues a release for each community that has held e-mails and allowance, from a new day or a higher limit. */
export async function runHeldEmailJob(context: Context): Promise<void> {
  const { database, jobQueue } = context;
  const dueCommunities = [];
  for (const community of await selectCommunitiesWithHeldEmails(database).execute()) {
    const { exhaustedUntil } = await getEmailAllowance(database, context, community.id);
    if (exhaustedUntil === null) {
      dueCommunities.push(community);
    }
  }
  await enqueueReleases(database, jobQueue, dueCommunities);
}

/** Call it once `userId` has verified their address, so that the release does not wait for the scheduler. */
export async function releaseEmailsOfBoardMember(
  { database, jobQueue }: Context,
  userId: string,
): Promise<void> {
  const communityIds = database
    .selectFrom('memberships')
    .select('communityId')
    .where((builder) => builder.and({ userId, role: 'board', status: 'active' }));
  const communities = await selectCommunitiesWithHeldEmails(database)
    .where('id', 'in', communityIds)
    .execute();
  await enqueueReleases(database, jobQueue, communities);
}

/** Ends the community's daily limit and releases its held e-mails. */
export async function liftEmailLimit(
  database: Database,
  jobQueue: JobQueue,
  communityId: string,
): Promise<void> {
  await insertLimitExemption(database, communityId);
  const communities = await selectCommunitiesWithHeldEmails(database).where('id', '=', communityId).execute();
  await enqueueReleases(database, jobQueue, communities);
}
