import { randomUUID } from 'node:crypto';
import type { Announcement, CalendarDate, EndpointRequest, endpoints } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { cancelHeldEmails } from '../../platform/notifications';
import { announcementQueue } from './delivery';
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
      await recordAuditEvent(transaction, member, 'notices', `Posted the announcement “${input.title}”`);
      await announcementQueue.enqueue(transaction, jobQueue, [
        { announcementId: id, communityId: member.communityId },
      ]);
    }
    return getAnnouncement(transaction, member, id);
  });
}

/** Changes what the app shows, and sends nothing again. */
export function updateAnnouncement(
  database: Database,
  member: Member,
  announcementId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateAnnouncement>,
): Promise<Announcement> {
  return database.transaction().execute(async (transaction) => {
    const { title, text, editedAt } = await getAnnouncement(transaction, member, announcementId);
    await assertNoEditConflict(transaction, 'announcements', { id: announcementId, baseRevision, changes });
    assertPinNotExpired(changes.pinnedUntil, member.today);
    const hasNewWording = changes.title !== title || changes.text !== text;
    await transaction
      .updateTable('announcements')
      .set({ ...changes, editedAt: hasNewWording ? member.now : editedAt })
      .where('id', '=', announcementId)
      .execute();
    await recordAuditEvent(transaction, member, 'notices', `Changed the announcement “${changes.title}”`);
    return getAnnouncement(transaction, member, announcementId);
  });
}

export function deleteAnnouncement(
  database: Database,
  member: Member,
  announcementId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { title } = await transaction
      .deleteFrom('announcements')
      .where('communityId', '=', member.communityId)
      .where('id', '=', announcementId)
      .returning('title')
      .executeTakeFirstOrThrow(() => new NotFoundError());
    await cancelHeldEmails(transaction, announcementId);
    await recordAuditEvent(transaction, member, 'notices', `Deleted the announcement “${title}”`);
  });
}
