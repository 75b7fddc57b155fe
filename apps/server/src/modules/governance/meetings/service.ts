import { randomUUID } from 'node:crypto';
import {
  applyAttendance,
  DEFAULT_MEETING_TIME,
  getZonedInstant,
  isCalendarDate,
  isOwnerMeeting,
  type Attendance,
  type EndpointRequest,
  type endpoints,
  type Instant,
  type Meeting,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { setAttachments } from '../../platform/attachments';
import { buildAgenda } from './agenda';
import { listOpenItems } from './agenda-sources';
import { lockDraftMeeting } from './locking';
import { getMeeting } from './queries';
import { applyMeetingEdit, cancelMeeting } from './rescheduling';

function toInstant(date: string, timeZone: string): Instant {
  return isCalendarDate(date) ? getZonedInstant(date, DEFAULT_MEETING_TIME, timeZone) : date;
}

export async function createMeeting(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createMeeting>,
): Promise<Meeting> {
  const { id = randomUUID(), ...fields } = input;
  const { communityId, userId: createdBy, now } = member;
  const date = toInstant(input.date, member.timeZone);
  const openItems = await listOpenItems(database, member);
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'meetings', input.id))) {
      await transaction
        .insertInto('meetings')
        .values({ ...fields, id, communityId, date, agendaBuiltAt: now, createdBy, createdAt: now })
        .execute();
      await buildAgenda(transaction, member, id, openItems);
      await setAttachments(transaction, member, { column: 'meetingId', id }, fields.attachmentIds);
    }
    return getMeeting(transaction, member, id);
  });
}

export function updateMeeting(
  { database, jobQueue }: Context,
  member: Member,
  meetingId: string,
  { baseRevision, ...fields }: EndpointRequest<typeof endpoints.updateMeeting>,
): Promise<void> {
  const changes = { ...fields, date: toInstant(fields.date, member.timeZone) };
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, meetingId);
    await assertNoEditConflict(transaction, 'meetings', { id: meetingId, baseRevision, changes });
    const previousMeeting = await getMeeting(transaction, member, meetingId);
    const meeting = await transaction
      .updateTable('meetings')
      .set(changes)
      .where('id', '=', meetingId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await setAttachments(transaction, member, { column: 'meetingId', id: meetingId }, changes.attachmentIds);
    await applyMeetingEdit({ transaction, jobQueue, member }, previousMeeting, meeting);
    if (isOwnerMeeting(meeting) !== isOwnerMeeting(previousMeeting)) {
      await buildAgenda(transaction, member, meetingId, await listOpenItems(transaction, member));
    }
  });
}

export function deleteMeeting(
  { database, jobQueue }: Context,
  member: Member,
  meetingId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, meetingId);
    const meeting = await getMeeting(transaction, member, meetingId);
    if (meeting.withdrawnVersions.length > 0) {
      throw new ConflictError(
        'meeting_has_versions',
        "This meeting's minutes were published once, so it can't be deleted.",
      );
    }
    await cancelMeeting({ transaction, jobQueue, member }, meeting);
    await setAttachments(transaction, member, { column: 'meetingId', id: meetingId }, []);
    await transaction.deleteFrom('meetings').where('id', '=', meetingId).execute();
  });
}

export function setAttendance(
  database: Database,
  member: Member,
  meetingId: string,
  attendance: Attendance,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { attendees } = await lockDraftMeeting(transaction, member, meetingId);
    await transaction
      .updateTable('meetings')
      .set({ attendees: applyAttendance(attendees, attendance) })
      .where('id', '=', meetingId)
      .execute();
  });
}
