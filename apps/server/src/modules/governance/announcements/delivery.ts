import type { Announcement } from '@hoa/contract';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { defineQueue, scheduleByCommunity, type Worker } from '../../../jobs/job-queue';
import { selectAuthorName } from '../../people/auth';
import { listOpenOwnerships } from '../../people/communities';
import { buildEmailAttachments, listAttachments, type AttachedFile } from '../../platform/attachments';
import {
  enqueueDeliveries,
  findUnreachableOwnerships,
  listRecipients,
  type IdentifiedNotification,
  type Recipient,
} from '../../platform/notifications';
import { findDelivery } from './delivery-queries';
import { paperCopyQueue } from './paper-copies';

interface OutgoingAnnouncement extends Pick<Announcement, 'id' | 'title' | 'text' | 'authorName'> {
  communityId: string;
  communityName: string;
  createdBy: string | null;
}

function lockAnnouncement(
  transaction: Transaction,
  announcementId: string,
): Promise<OutgoingAnnouncement | undefined> {
  return transaction
    .selectFrom('announcements')
    .innerJoin('communities', 'communities.id', 'announcements.communityId')
    .select(['announcements.id', 'title', 'text', 'announcements.createdBy', 'communityId'])
    .select(['name as communityName', selectAuthorName('announcements.createdBy').as('authorName')])
    .where('announcements.id', '=', announcementId)
    .forNoKeyUpdate('announcements')
    .executeTakeFirst();
}

function buildNotification(
  announcement: OutgoingAnnouncement,
  files: AttachedFile[],
): IdentifiedNotification {
  const { id, communityId, communityName, title, text, authorName } = announcement;
  const { attachments, paragraphs } = buildEmailAttachments(files);
  return {
    id,
    communityId,
    kind: 'announcement',
    refId: id,
    audience: { type: 'community' },
    push: { title: communityName, body: title },
    email: {
      subject: title,
      heading: title,
      paragraphs: [...text.split(/\n\s*\n/), ...paragraphs, `Posted by ${authorName} for the board.`],
      attachments,
    },
  };
}

/** The author gets the e-mail as their copy, but no push. */
function omitAuthorDevices(recipients: Recipient[], authorId: string | null): Recipient[] {
  return recipients.map((recipient) =>
    recipient.userId === authorId ? { ...recipient, deviceTokenIds: [] } : recipient,
  );
}

/** Returns the number of units that `recipients` do not cover. */
async function recordUnreachedUnits(
  transaction: Transaction,
  { id: announcementId, communityId }: OutgoingAnnouncement,
  recipients: Recipient[],
): Promise<number> {
  const ownerships = await listOpenOwnerships(transaction, communityId);
  const reasons = findUnreachableOwnerships(
    recipients,
    ownerships.map((ownership) => ownership.ownershipId),
  );
  const rows = [...reasons].map(([ownershipId, reason]) => ({
    communityId,
    announcementId,
    ownershipId,
    reason,
  }));
  await insertRows(transaction, 'unreachedOwnerships', rows);
  return rows.length;
}

/** Does nothing for an announcement that was deleted or has already been sent. */
function sendAnnouncement(
  context: Context,
  { announcementId }: { announcementId: string; communityId: string },
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const announcement = await lockAnnouncement(transaction, announcementId);
    if (announcement === undefined || (await findDelivery(transaction, announcementId)) !== null) {
      return;
    }
    const files = await listAttachments(transaction, { column: 'announcementId', id: announcementId });
    const notification = buildNotification(announcement, files);
    const recipients = omitAuthorDevices(
      await listRecipients(transaction, notification),
      announcement.createdBy,
    );
    const counts = await enqueueDeliveries(transaction, context, notification, recipients);
    const unreachedUnitCount = await recordUnreachedUnits(transaction, announcement, recipients);
    await transaction
      .insertInto('announcementDeliveries')
      .values({ announcementId, communityId: announcement.communityId, ...counts, unreachedUnitCount })
      .execute();
  });
}

export const announcementQueue = defineQueue('announcements', sendAnnouncement, scheduleByCommunity);

export const announcementWorkers: Worker[] = [announcementQueue, paperCopyQueue];
