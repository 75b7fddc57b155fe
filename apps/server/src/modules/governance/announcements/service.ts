import { randomUUID } from 'node:crypto';
import type {
  Announcement,
  AnnouncementDetail,
  CalendarDate,
  EndpointRequest,
  endpoints,
} from '@hoa/contract';
import { isEqual, pick } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError, ValidationError } from '../../../errors';
import { deleteAttachments, setAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import { cancelHeldEmails } from '../../platform/notifications';
import { announcementQueue } from './delivery';
import { cancelPaperCopies, enqueuePaperCopies } from './paper-copies';
import { getAnnouncement } from './queries';

function assertPinNotExpired(pinnedUntil: CalendarDate | null, today: CalendarDate): void {
  if (pinnedUntil !== null && pinnedUntil < today) {
    throw new ValidationError({ pinnedUntil: 'Choose today or a later date.' });
  }
}

/** Queues one job whatever the community's size: the worker resolves the recipients. */
export function createAnnouncement(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createAnnouncement>,
): Promise<Announcement> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'announcements', input.id))) {
      assertPinNotExpired(input.pinnedUntil, member.today);
      await transaction
        .insertInto('announcements')
        .values({
          ...input,
          id,
          communityId: member.communityId,
          createdBy: member.userId,
          createdAt: member.now,
        })
        .execute();
      await setAttachments(transaction, member, { column: 'announcementId', id }, input.attachmentIds);
      await recordAuditEvent(transaction, member, 'notices', `Posted the announcement “${input.title}”`, {
        type: 'announcement',
        id,
      });
      await announcementQueue.enqueue(transaction, jobQueue, [
        { announcementId: id, communityId: member.communityId },
      ]);
      if (input.isOnPaper === true) {
        await enqueuePaperCopies(transaction, jobQueue, member, id);
      }
    }
    return getAnnouncement(transaction, member, id);
  });
}

function lockEditedAnnouncement(
  transaction: Transaction,
  { communityId }: Member,
  announcementId: string,
): Promise<
  Pick<AnnouncementDetail, 'title' | 'text' | 'editedAt' | 'isOnPaper'> & { attachmentIds: string[] }
> {
  return transaction
    .selectFrom('announcements')
    .select(['title', 'text', 'editedAt', 'isOnPaper', 'attachmentIds'])
    .where((builder) => builder.and({ communityId, id: announcementId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Changes what the app shows and the copies that are not mailed yet. It sends no push or e-mail again. */
export function updateAnnouncement(
  { database, jobQueue }: Context,
  member: Member,
  announcementId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateAnnouncement>,
): Promise<Announcement> {
  return database.transaction().execute(async (transaction) => {
    const previous = await lockEditedAnnouncement(transaction, member, announcementId);
    const { title, text, attachmentIds = previous.attachmentIds, isOnPaper = previous.isOnPaper } = changes;
    await assertNoEditConflict(transaction, 'announcements', { id: announcementId, baseRevision, changes });
    assertPinNotExpired(changes.pinnedUntil, member.today);
    const hasNewContent = !isEqual(
      { title, text, attachmentIds },
      pick(previous, ['title', 'text', 'attachmentIds']),
    );
    await transaction
      .updateTable('announcements')
      .set({ ...changes, editedAt: hasNewContent ? member.now : previous.editedAt })
      .where('id', '=', announcementId)
      .execute();
    await setAttachments(
      transaction,
      member,
      { column: 'announcementId', id: announcementId },
      attachmentIds,
    );
    if (!isOnPaper) {
      await cancelPaperCopies(transaction, member, announcementId);
    } else if (hasNewContent || !previous.isOnPaper) {
      await enqueuePaperCopies(transaction, jobQueue, member, announcementId);
    }
    await recordAuditEvent(transaction, member, 'notices', `Changed the announcement “${changes.title}”`, {
      type: 'announcement',
      id: announcementId,
    });
    return getAnnouncement(transaction, member, announcementId);
  });
}

export function deleteAnnouncement(
  database: Database,
  member: Member,
  announcementId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { title, attachmentIds } = await lockEditedAnnouncement(transaction, member, announcementId);
    await cancelPaperCopies(transaction, member, announcementId);
    await cancelHeldEmails(transaction, announcementId);
    await deleteAttachments(transaction, member, attachmentIds);
    await transaction.deleteFrom('announcements').where('id', '=', announcementId).execute();
    await recordAuditEvent(transaction, member, 'notices', `Deleted the announcement “${title}”`);
  });
}
