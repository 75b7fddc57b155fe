import { canActAsOwner } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ForbiddenError, NotFoundError } from '../../errors';
import { assertOwnershipAccess } from '../communities';
import { selectNotices, type NoticeRow } from './notice-lists';

/** Throws unless `member` is on the board or is a recipient of the notice. */
export async function getAccessibleNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<NoticeRow> {
  const notice = await selectNotices(database, member.communityId)
    .where('notices.id', '=', noticeId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  assertOwnershipAccess(member, notice.ownershipId);
  return notice;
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
