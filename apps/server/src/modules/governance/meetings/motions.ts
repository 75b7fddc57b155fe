import { randomUUID } from 'node:crypto';
import type { EndpointRequest, endpoints, Motion } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError } from '../../../errors';
import { assertEarlierMeeting } from './approval';
import { lockDraftMeeting } from './locking';
import { selectMotions } from './queries';

interface MotionKey {
  meetingId: string;
  motionId: string;
}

function getMotion(database: Database, member: Member, key: MotionKey): Promise<Motion> {
  return selectMotions(database, member, key.meetingId)
    .where('id', '=', key.motionId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function createMotion(
  database: Database,
  member: Member,
  meetingId: string,
  input: EndpointRequest<typeof endpoints.createMotion>,
): Promise<Motion> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'motions', input.id))) {
      const meeting = await lockDraftMeeting(transaction, member, meetingId);
      if (input.minutesMeetingId) {
        await assertEarlierMeeting(transaction, meeting, input.minutesMeetingId);
      }
      await transaction
        .insertInto('motions')
        .values({ ...input, id, communityId: member.communityId, meetingId, createdBy: member.userId })
        .execute();
    }
    return getMotion(transaction, member, { meetingId, motionId: id });
  });
}

export function updateMotion(
  database: Database,
  member: Member,
  { meetingId, motionId }: MotionKey,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateMotion>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, meetingId);
    const { id } = await getMotion(transaction, member, { meetingId, motionId });
    await assertNoEditConflict(transaction, 'motions', { id, baseRevision, changes });
    await transaction.updateTable('motions').set(changes).where('id', '=', id).execute();
  });
}

export function deleteMotion(
  database: Database,
  member: Member,
  { meetingId, motionId }: MotionKey,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, meetingId);
    await transaction
      .deleteFrom('motions')
      .where((builder) => builder.and({ meetingId, id: motionId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError());
  });
}
