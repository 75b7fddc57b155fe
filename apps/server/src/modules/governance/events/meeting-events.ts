import {
  addSecondsToInstant,
  formatMeetingTitle,
  type EventDetail,
  type MeetingSummary,
} from '@hoa/contract';
import { secondsInHour } from 'date-fns/constants';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { notifyAttendees } from './notifications';
import { getEvent, lockEvent } from './queries';

/** A meeting has no end time, and an event needs one. */
const MEETING_DURATION_SECONDS = 2 * secondsInHour;

async function lockMeetingEvent(
  transaction: Transaction,
  member: Member,
  meetingId: string,
): Promise<EventDetail | undefined> {
  const event = await transaction
    .selectFrom('events')
    .select('id')
    .where('meetingId', '=', meetingId)
    .executeTakeFirst();
  return event && lockEvent(transaction, member, event.id);
}

/** Puts `meeting` in Events, or updates it there. The caller holds the meeting's lock. */
export async function saveMeetingEvent(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  meeting: Pick<MeetingSummary, 'id' | 'title' | 'type' | 'date' | 'location'>,
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id: meetingId, date: startsAt, location } = meeting;
  const previousEvent = await lockMeetingEvent(transaction, member, meetingId);
  const fields = {
    title: formatMeetingTitle(meeting, member.timeZone),
    startsAt,
    endsAt: addSecondsToInstant(startsAt, MEETING_DURATION_SECONDS),
    location,
  };
  const description = 'The notice, with the agenda, is under More → Notices.';
  const { id } = await transaction
    .insertInto('events')
    .values({
      ...fields,
      description,
      meetingId,
      published: true,
      isOwnerOnly: true,
      communityId,
      createdBy,
      createdAt,
    })
    .onConflict((conflict) => conflict.column('meetingId').doUpdateSet(fields))
    .returning('id')
    .executeTakeFirstOrThrow();
  const hasMoved =
    previousEvent !== undefined && (previousEvent.start !== startsAt || previousEvent.location !== location);
  if (hasMoved && startsAt > member.now) {
    await notifyAttendees(transaction, jobQueue, member, await getEvent(transaction, member, id));
  }
}

export async function cancelMeetingEvent(
  transaction: Transaction,
  { now }: Member,
  meetingId: string,
): Promise<void> {
  await transaction
    .updateTable('events')
    .set({ canceledAt: now, description: '' })
    .where('meetingId', '=', meetingId)
    .execute();
}
