import { canActAsOwner, canViewLedger } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ForbiddenError, NotFoundError } from '../../errors';
import { selectNotices, selectOwnCopy, toTenantCopy, type NoticeRow } from './notice-lists';

interface AccessibleNotice extends NoticeRow {
  /** The copy that the board sent to the member as a tenant, if any. */
  copyId: string | null;
  /** True when that copy is all that the member may see. `fileId` is then the copy's PDF. */
  isTenantCopy: boolean;
}

/** Throws unless `member` is on the board, is a recipient of the notice or was sent a copy. */
export async function getAccessibleNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<AccessibleNotice> {
  const { copy, ...notice } = await selectNotices(database, member.communityId)
    .select(selectOwnCopy(member).as('copy'))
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

/** Throws unless `member` is a recipient: the board cannot read, acknowledge or answer on an owner's behalf. */
export async function getReceivedNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<NoticeRow> {
  const notice = await getAccessibleNotice(database, member, noticeId);
  if (!canActAsOwner(member, notice.ownershipId)) {
    throw new ForbiddenError();
  }
  return notice;
}
