import {
  addSecondsToInstant,
  buildHttpRequest,
  canViewBoardRecords,
  endpoints,
  type Announcement,
  type AnnouncementDetail,
  type CalendarDate,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { listAttachments } from '../../platform/attachments';
import { findDelivery } from './delivery-queries';

type AnnouncementRow = Announcement & { sequenceNumber: number; isPinned: boolean; isOnPaper: boolean };
type AnnouncementQuery = SelectQueryBuilder<DB, 'announcements', AnnouncementRow>;

const DASHBOARD_PINNED_LIMIT = 3;
const DASHBOARD_RECENT_LIMIT = 2;
const RECENT_AGE_SECONDS = 14 * 24 * 60 * 60;

const sortKeySchema = v.object({ isPinned: v.boolean(), sequenceNumber: sequenceNumberKey });

function selectAnnouncements(database: Database, { communityId, today }: Actor): AnnouncementQuery {
  const isPinned = sql<boolean>`coalesce(pinned_until >= ${today}, false)`;
  return database
    .selectFrom('announcements')
    .select(['id', 'sequenceNumber', 'title', 'text', 'createdAt', 'editedAt', 'isOnPaper', 'revision'])
    .select([
      isPinned.as('isPinned'),
      sql<CalendarDate | null>`case when ${isPinned} then pinned_until end`.as('pinnedUntil'),
      selectAuthorName('announcements.createdBy').as('authorName'),
    ])
    .where('communityId', '=', communityId)
    .orderBy('sequenceNumber', 'desc');
}

function selectPinned(database: Database, actor: Actor): AnnouncementQuery {
  return selectAnnouncements(database, actor).where('pinnedUntil', '>=', actor.today);
}

function selectUnpinned(database: Database, actor: Actor): AnnouncementQuery {
  return selectAnnouncements(database, actor).where((builder) =>
    builder('pinnedUntil', 'is', null).or('pinnedUntil', '<', actor.today),
  );
}

/** Each half has its own limit. One query ordered by `isPinned` sorts the whole history, and misses the growth budget. */
async function listPinnedFirst(
  database: Database,
  pinned: AnnouncementQuery,
  unpinned: AnnouncementQuery,
): Promise<AnnouncementRow[]> {
  const { rows } = await sql<AnnouncementRow>`
    ${pinned} union all ${unpinned} order by is_pinned desc, sequence_number desc
  `.execute(database);
  return rows;
}

export function getAnnouncement(
  database: Database,
  actor: Actor,
  announcementId: string,
): Promise<AnnouncementRow> {
  return selectAnnouncements(database, actor)
    .where('id', '=', announcementId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export async function getAnnouncementDetail(
  database: Database,
  member: Member,
  announcementId: string,
): Promise<AnnouncementDetail> {
  const announcement = await getAnnouncement(database, member, announcementId);
  const [files, delivery] = await Promise.all([
    listAttachments(database, { column: 'announcementId', id: announcementId }),
    canViewBoardRecords(member) ? findDelivery(database, announcementId) : null,
  ]);
  const attachments = files.map((file) => {
    const parameters = { communityId: member.communityId, announcementId, attachmentId: file.id };
    return { ...file, url: buildHttpRequest(endpoints.downloadAnnouncementAttachment, parameters).path };
  });
  return { ...announcement, attachments, delivery };
}

export async function listAnnouncements(
  database: Database,
  actor: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<Announcement>> {
  const lastKey = decodeCursor(sortKeySchema, cursor);
  let pinned = selectPinned(database, actor).limit(limit + 1);
  let unpinned = selectUnpinned(database, actor).limit(limit + 1);
  if (lastKey?.isPinned) {
    pinned = pinned.where('sequenceNumber', '<', lastKey.sequenceNumber);
  } else if (lastKey !== undefined) {
    pinned = pinned.limit(0);
    unpinned = unpinned.where('sequenceNumber', '<', lastKey.sequenceNumber);
  }
  const rows = await listPinnedFirst(database, pinned, unpinned);
  return createPage(rows, limit, ({ isPinned, sequenceNumber }) => ({ isPinned, sequenceNumber }));
}

/** Returns the newest pinned announcements, then the newest recent ones, in one query. */
export async function listDashboardAnnouncements(database: Database, actor: Actor): Promise<Announcement[]> {
  const recentSince = addSecondsToInstant(actor.now, -RECENT_AGE_SECONDS);
  const rows = await listPinnedFirst(
    database,
    selectPinned(database, actor).limit(DASHBOARD_PINNED_LIMIT),
    selectUnpinned(database, actor).limit(DASHBOARD_RECENT_LIMIT),
  );
  return rows.filter(({ isPinned, createdAt }) => isPinned || createdAt >= recentSince);
}
