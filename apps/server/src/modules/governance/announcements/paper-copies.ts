import { getCalendarDate } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { defineQueue, scheduleByCommunity, type JobQueue } from '../../../jobs/job-queue';
import { isCurrentOwnership, listOpenOwnerships } from '../../people/communities';
import { listAttachments } from '../../platform/attachments';
import {
  addressLetter,
  issueLetter,
  listLettersOfMatter,
  listPaperAddressees,
  setMatterStatus,
} from '../../platform/letters';

interface PaperCopyJob {
  communityId: string;
  announcementId: string;
  ownershipId: string;
}

/** False once the ownership has closed, or its copy has been mailed or taken out of To mail. */
async function needsPaperCopy(
  database: Database,
  { announcementId, ownershipId }: PaperCopyJob,
): Promise<boolean> {
  const ownership = await database
    .selectFrom('ownerships')
    .select('id')
    .where('id', '=', ownershipId)
    .where(isCurrentOwnership)
    .where(
      sql<SqlBool>`not exists (
        select from letters
        where matter_id = ${announcementId} and ownership_id = ownerships.id
          and (mailed_on is not null or is_mailing_canceled)
      )`,
    )
    .executeTakeFirst();
  return ownership !== undefined;
}

/** Reads the announcement under its lock, so that a copy never has text that was corrected or deleted meanwhile. */
function issuePaperCopy(context: Context, job: PaperCopyJob): Promise<void> {
  const { announcementId, ownershipId } = job;
  return context.database.transaction().execute(async (transaction) => {
    const announcement = await transaction
      .selectFrom('announcements')
      .innerJoin('communities', 'communities.id', 'announcements.communityId')
      .select(['communityId', 'timeZone', 'title', 'text', 'announcements.createdBy'])
      .where((builder) => builder.and({ 'announcements.id': announcementId, isOnPaper: true }))
      .forNoKeyUpdate('announcements')
      .executeTakeFirst();
    if (announcement === undefined || !(await needsPaperCopy(transaction, job))) {
      return;
    }
    const { communityId, timeZone, title, text, createdBy } = announcement;
    const now = context.clock.getNow();
    const actor = { communityId, userId: createdBy, now, today: getCalendarDate(now, timeZone) };
    const letter = await addressLetter(transaction, actor, {
      kind: 'announcement',
      ownershipId,
      matterId: announcementId,
      title: 'Announcement',
      subject: title,
      details: [],
      sections: [{ heading: '', text }],
      attachments: await listAttachments(transaction, { column: 'announcementId', id: announcementId }),
      paperRule: 'when_needed',
    });
    await issueLetter(transaction, context, actor, letter);
  });
}

export const paperCopyQueue = defineQueue('announcement-copies', issuePaperCopy, scheduleByCommunity);

/** Gives each home that needs paper a copy. A copy that is still in To mail is replaced if its text is outdated. */
export async function enqueuePaperCopies(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  announcementId: string,
): Promise<void> {
  const matter = { kind: 'announcement', matterId: announcementId } as const;
  await setMatterStatus(transaction, { ...matter, communityId: member.communityId }, 'open');
  const ownerships = await listOpenOwnerships(transaction, member.communityId);
  const openIds = ownerships.map(({ ownershipId }) => ownershipId);
  const addressees = await listPaperAddressees(transaction, member.communityId, 'announcement', openIds);
  const copies = await listLettersOfMatter(transaction, member, matter);
  const ownershipIds = uniq([...addressees, ...copies].map(({ ownershipId }) => ownershipId));
  const jobs = ownershipIds.map((ownershipId) => ({
    communityId: member.communityId,
    announcementId,
    ownershipId,
  }));
  await paperCopyQueue.enqueue(transaction, jobQueue, jobs);
}

/** Takes the copies that have not been mailed out of To mail. */
export function cancelPaperCopies(
  transaction: Transaction,
  { communityId }: Member,
  announcementId: string,
): Promise<void> {
  return setMatterStatus(
    transaction,
    { communityId, kind: 'announcement', matterId: announcementId },
    'closed',
  );
}
