import {
  buildHttpRequest,
  canActAsOwner,
  endpoints,
  isViolationOpen,
  type NoticeSummary,
  type Page,
  type PageRequest,
  type ReceivedNotice,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import type { DB } from '../../db/schema';

export interface NoticeRow extends Omit<NoticeSummary, 'pdfUrl'> {
  communityId: string;
  ownershipId: string;
  fileId: string;
}

type NoticeQuery<Row> = SelectQueryBuilder<DB, 'notices' | 'violations' | 'units', Row>;

export function selectNotices(database: Database, communityId: string): NoticeQuery<NoticeRow> {
  return database
    .selectFrom('notices')
    .innerJoin('violations', 'violations.id', 'notices.violationId')
    .innerJoin('units', 'units.id', 'violations.unitId')
    .select(['notices.id', 'notices.communityId', 'notices.ownershipId', 'fileId', 'violationId', 'number'])
    .select(['notices.category', 'notices.cureBy', 'issuedOn', 'notices.createdAt as issuedAt'])
    .select(['status as violationStatus', 'label as unitLabel', 'acknowledgedAt', 'needsMailing'])
    .where('notices.communityId', '=', communityId);
}

/** A `from` clause for the copy of the enclosing query's notice that `member` has as a current tenant. */
function fromOwnCopy({ membershipId, rentedOwnershipIds }: Member): RawBuilder<unknown> {
  return sql`
    from notice_copies join residents on residents.id = notice_copies.resident_id
    where notice_copies.notice_id = notices.id and residents.membership_id = ${membershipId}
      and ${isAnyOf('residents.ownershipId', rentedOwnershipIds)}
  `;
}

export function selectOwnCopy(member: Member): RawBuilder<{ id: string; fileId: string } | null> {
  return sql`(select json_build_object('id', notice_copies.id, 'fileId', notice_copies.file_id) ${fromOwnCopy(member)})`;
}

export function selectIsUnread(member: Member): RawBuilder<boolean> {
  return sql`(
    not exists (select from notice_reads where user_id = ${member.userId} and notice_id = notices.id)
    and not exists (select ${fromOwnCopy(member)} and notice_copies.read_at is not null)
  )`;
}

/** Removes what passed between the board and the owners: delivery, acknowledgment and escalation. */
export function toTenantCopy<Row extends NoticeRow>(notice: Row): Row & { isTenantCopy: boolean } {
  const violationStatus = isViolationOpen(notice.violationStatus) ? 'noticed' : notice.violationStatus;
  return { ...notice, violationStatus, acknowledgedAt: null, needsMailing: false, isTenantCopy: true };
}

export function addPdfUrl<Row extends NoticeRow>(row: Row): Row & { pdfUrl: string } {
  const parameters = { communityId: row.communityId, noticeId: row.id };
  return { ...row, pdfUrl: buildHttpRequest(endpoints.downloadNotice, parameters).path };
}

/** Keeps PostgreSQL off the index of numbers, on which it would read the notices of every unit. */
const unindexedNumber = sql<number>`number + 0`;

function selectReceivedNotices(
  database: Database,
  member: Member,
): NoticeQuery<NoticeRow & { isUnread: boolean }> {
  return selectNotices(database, member.communityId)
    .select(selectIsUnread(member).as('isUnread'))
    .where(isAnyOf('notices.ownershipId', [...member.ownershipIds, ...member.rentedOwnershipIds]))
    .where(
      sql<SqlBool>`(${isAnyOf('notices.ownershipId', member.ownershipIds)} or exists (select ${fromOwnCopy(member)}))`,
    )
    .orderBy(unindexedNumber, 'desc');
}

function toReceivedNotice(member: Member, row: NoticeRow & { isUnread: boolean }): ReceivedNotice {
  return addPdfUrl(
    canActAsOwner(member, row.ownershipId) ? { ...row, isTenantCopy: false } : toTenantCopy(row),
  );
}

export async function listReceivedNotices(
  database: Database,
  member: Member,
  { cursor, limit }: PageRequest,
): Promise<Page<ReceivedNotice>> {
  const lastNumber = decodeCursor(sequenceNumberKey, cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await selectReceivedNotices(database, member)
    .where(unindexedNumber, '<', sql<number>`${lastNumber}::bigint`)
    .limit(limit + 1)
    .execute();
  const notices = rows.map((row) => toReceivedNotice(member, row));
  return createPage(notices, limit, (notice) => notice.number);
}

/** Returns the notices to the units of `member` that they have not opened, newest first. */
export async function listUnreadNotices(database: Database, member: Member): Promise<ReceivedNotice[]> {
  const rows = await selectReceivedNotices(database, member).where(selectIsUnread(member)).execute();
  return rows.map((row) => toReceivedNotice(member, row));
}

/** Returns the notices that have reached nobody, oldest first. */
export async function listNoticesToMail(database: Database, communityId: string): Promise<NoticeSummary[]> {
  const rows = await selectNotices(database, communityId)
    .where(sql.ref<boolean>('needsMailing'))
    .orderBy('number')
    .execute();
  return rows.map(addPdfUrl);
}

/** Returns the newest notice first. */
export async function listNoticesOfViolation(
  database: Database,
  communityId: string,
  violationId: string,
): Promise<NoticeSummary[]> {
  const rows = await selectNotices(database, communityId)
    .where('violationId', '=', violationId)
    .orderBy('number', 'desc')
    .execute();
  return rows.map(addPdfUrl);
}
