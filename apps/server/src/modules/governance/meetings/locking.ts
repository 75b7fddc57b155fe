import { MEETING_PUBLISHED_CODE } from '@hoa/contract';
import type { Selectable } from 'kysely';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { Meetings } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';

export function lockMeeting(
  transaction: Transaction,
  member: Member,
  meetingId: string,
): Promise<Selectable<Meetings>> {
  return transaction
    .selectFrom('meetings')
    .selectAll()
    .where('communityId', '=', member.communityId)
    .where('id', '=', meetingId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Every edit takes this lock first, so none can commit during or after publishing. */
export async function lockDraftMeeting(
  transaction: Transaction,
  member: Member,
  meetingId: string,
): Promise<Selectable<Meetings>> {
  const meeting = await lockMeeting(transaction, member, meetingId);
  if (meeting.documentId !== null) {
    throw new ConflictError(MEETING_PUBLISHED_CODE, "These minutes are published, so they can't be changed.");
  }
  return meeting;
}
