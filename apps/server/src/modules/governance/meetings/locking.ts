import { getZonedInstant, MEETING_PUBLISHED_CODE } from '@hoa/contract';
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

/** Returns the id of the first meeting from today on whose minutes are not published, if there is one. */
export async function lockNextMeeting(transaction: Transaction, member: Member): Promise<string | undefined> {
  const meeting = await transaction
    .selectFrom('meetings')
    .select('id')
    .where('communityId', '=', member.communityId)
    .where('date', '>=', getZonedInstant(member.today, '00:00', member.timeZone))
    .where('documentId', 'is', null)
    .orderBy('date')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  return meeting?.id;
}
