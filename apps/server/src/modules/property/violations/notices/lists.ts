import {
  buildHttpRequest,
  canActAsOwner,
  canViewLedger,
  endpoints,
  isViolationOpen,
  type CalendarDate,
  type NoticeSummary,
  type Page,
  type PageRequest,
  type ReceivedNotice,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../../context';
import type { Database } from '../../../../db/connection';
import { isAnyOf } from '../../../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../../db/pagination';
import type { DB } from '../../../../db/schema';
import { ForbiddenError, NotFoundError } from '../../../../errors';

export interface NoticeRow extends Omit<NoticeSummary, 'pdfUrl'> {
  communityId: string;
  ownershipId: string;
  fileId: string;
  observedOn: CalendarDate;
}

interface AccessibleNotice extends NoticeRow {
  isUnread: boolean;
  /** The copy that the board sent to the member as a tenant, if any. */
  copyId: string | null;
  /** True when that copy is all that the member may see. `fileId` is then the copy's PDF. */
  isTenantCopy: boolean;
}

type NoticeQuery<Row> = SelectQueryBuilder<DB, 'notices' | 'letters' | 'violations' | 'units', Row>;

function selectNotices(database: Database, communityId: string): NoticeQuery<NoticeRow> {
  return database
    .selectFrom('notices')
    .innerJoin('letters', 'letters.id', 'notices.id')
    .innerJoin('violations', 'violations.id', 'notices.violationId')
    .innerJoin('units', 'units.id', 'violations.unitId')
    .select(['notices.id', 'notices.communityId', 'letters.ownershipId', 'fileId', 'violationId', 'number'])
    .select(['subject as category', 'notices.observedOn', 'notices.cureBy'])
    .select(['issuedOn', 'letters.createdAt as issuedAt'])
    .select(['status as violationStatus', 'label as unitLabel', 'acknowledgedAt', 'needsMailing'])
    .where('letters.communityId', '=', communityId);
}

/** A `from` clause for the copy of the enclosing query's notice that `member` has as a current tenant. */
function buildOwnCopyFromClause({ membershipId, rentedOwnershipIds }: Member): RawBuilder<unknown> {
  return sql`
    from notice_copies join residents on residents.id = notice_copies.resident_id
    where notice_copies.notice_id = notices.id and residents.membership_id = ${membershipId}
      and ${isAnyOf('residents.ownershipId', rentedOwnershipIds)}
  `;
}

function selectOwnCopy(member: Member): RawBuilder<{ id: string; fileId: string } | null> {
  return sql`(select json_build_object('id', notice_copies.id, 'fileId', notice_copies.file_id) ${buildOwnCopyFromClause(member)})`;
}

function selectIsUnread(member: Member): RawBuilder<boolean> {
  return sql`(
    not exists (select from letter_reads where user_id = ${member.userId} and letter_id = notices.id)
    and not exists (select ${buildOwnCopyFromClause(member)} and notice_copies.read_at is not null)
  )`;
}

/** Removes what passed between the board and the owners: delivery, acknowledgment and escalation. */
function toTenantCopy<Row extends NoticeRow>(notice: Row): Row & { isTenantCopy: boolean } {
  const violationStatus = isViolationOpen(notice.violationStatus) ? 'noticed' : notice.violationStatus;
  return { ...notice, violationStatus, acknowledgedAt: null, needsMailing: false, isTenantCopy: true };
}

export function addPdfUrl<Row extends NoticeRow>(row: Row): Row & { pdfUrl: string } {
  const parameters = { communityId: row.communityId, noticeId: row.id };
  return { ...row, pdfUrl: buildHttpRequest(endpoints.downloadNotice, parameters).path };
}

/** Throws unless `member` is on the board, is a recipient of the notice or was sent a copy. */
export async function getAccessibleNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<AccessibleNotice> {
  const { copy, ...notice } = await selectNotices(database, member.communityId)
    .select([selectOwnCopy(member).as('copy'), selectIsUnread(member).as('isUnread')])
    .where('notices.id', '=', noticeId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  if (canViewLedger(member, notice.ownershipId)) {
    return { ...notice, copyId: copy?.id ?? null, isTenantCopy: false };
  }
  if (copy === null) {
    throw new ForbiddenError();
  }
  return { ...toTenantCopy(notice), fileId: copy.fileId, copyId: copy.id };
}

function selectReceivedNotices(
  database: Database,
  member: Member,
): NoticeQuery<NoticeRow & { isUnread: boolean }> {
  return selectNotices(database, member.communityId)
    .select(selectIsUnread(member).as('isUnread'))
    .where(isAnyOf('letters.ownershipId', [...member.ownershipIds, ...member.rentedOwnershipIds]))
    .where(
      sql<SqlBool>`(${isAnyOf('letters.ownershipId', member.ownershipIds)} or exists (select ${buildOwnCopyFromClause(member)}))`,
    )
    .orderBy('number', 'desc');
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
    .where('number', '<', sql<number>`${lastNumber}::bigint`)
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
