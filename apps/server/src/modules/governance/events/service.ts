import { randomUUID } from 'node:crypto';
import {
  formatCount,
  getCalendarDate,
  type CommunityEvent,
  type EventDetail,
  type EventRequest,
  type Instant,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { notifyAttendees } from './notifications';
import { assertEventStatus, getEvent, lockEvent } from './queries';

const FIELDS_THAT_NOTIFY = ['start', 'end', 'location'] as const;

export function createEvent(database: Database, member: Member, input: EventRequest): Promise<EventDetail> {
  const {
    id = randomUUID(),
    start: startsAt,
    end: endsAt,
    published = true,
    baseRevision,
    ...fields
  } = input;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'events', input.id))) {
      await transaction
        .insertInto('events')
        .values({ ...fields, id, startsAt, endsAt, published, communityId, createdBy, createdAt })
        .execute();
    }
    return getEvent(transaction, member, id);
  });
}

function assertAttendeesAreKept(
  { attendeeCount }: CommunityEvent,
  { capacity, published }: EventRequest,
): void {
  const attendance = `${formatCount(attendeeCount, 'person is', 'people are')} already going`;
  if (capacity !== null && capacity < attendeeCount) {
    throw new ConflictError('capacity_too_low', `${attendance}, so the limit can't be lower.`, 'capacity');
  }
  if (published === false && attendeeCount > 0) {
    throw new ConflictError('event_has_attendees', `${attendance}. Cancel the event instead.`, 'published');
  }
}

/** An unchanged time passes, so that the text of an event under way or over can still be corrected. */
function assertNotMovedToPast(event: CommunityEvent, input: EventRequest, member: Member): void {
  if (input.start !== event.start && getCalendarDate(input.start, member.timeZone) < member.today) {
    throw new ValidationError({ start: 'Choose today or a later date.' });
  }
  if (input.end !== event.end && input.end <= member.now) {
    throw new ValidationError({ end: 'This time has passed. Choose a later one.' });
  }
}

function assertNotMeeting({ meetingId }: CommunityEvent): void {
  if (meetingId !== null) {
    throw new ConflictError('event_is_meeting', 'This is a meeting. Change it under Meetings.');
  }
}

function assertPublishable(end: Instant, now: Instant): void {
  if (end <= now) {
    throw new ConflictError(
      'event_ended',
      "This event's date has passed. Choose a new one before publishing.",
    );
  }
}

export function updateEvent(
  { database, jobQueue }: Context,
  member: Member,
  eventId: string,
  input: EventRequest,
): Promise<EventDetail> {
  const {
    title,
    start: startsAt,
    end: endsAt,
    location,
    description,
    capacity,
    published,
    baseRevision,
  } = input;
  const changes = { title, startsAt, endsAt, location, description, capacity, published };
  return database.transaction().execute(async (transaction) => {
    const previousEvent = await lockEvent(transaction, member, eventId);
    assertNotMeeting(previousEvent);
    assertEventStatus(previousEvent, ['draft', 'scheduled', 'ended']);
    await assertNoEditConflict(transaction, 'events', { id: eventId, baseRevision, changes });
    assertAttendeesAreKept(previousEvent, input);
    assertNotMovedToPast(previousEvent, input, member);
    if (published && !previousEvent.published) {
      assertPublishable(endsAt, member.now);
    }
    await transaction.updateTable('events').set(changes).where('id', '=', eventId).execute();
    const event = await getEvent(transaction, member, eventId);
    if (
      event.status === 'scheduled' &&
      FIELDS_THAT_NOTIFY.some((name) => event[name] !== previousEvent[name])
    ) {
      await notifyAttendees(transaction, jobQueue, member, event);
    }
    return event;
  });
}

export function publishEvent(database: Database, member: Member, eventId: string): Promise<EventDetail> {
  return database.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, member, eventId);
    assertPublishable(event.end, member.now);
    await transaction.updateTable('events').set({ published: true }).where('id', '=', eventId).execute();
    return getEvent(transaction, member, eventId);
  });
}

export function cancelEvent(
  { database, jobQueue }: Context,
  member: Member,
  eventId: string,
): Promise<EventDetail> {
  return database.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, member, eventId);
    if (event.status === 'canceled') {
      return event;
    }
    assertNotMeeting(event);
    assertEventStatus(event, ['scheduled']);
    await transaction
      .updateTable('events')
      .set({ canceledAt: member.now })
      .where('id', '=', eventId)
      .execute();
    const canceledEvent: EventDetail = { ...event, status: 'canceled' };
    await notifyAttendees(transaction, jobQueue, member, canceledEvent);
    return canceledEvent;
  });
}

export function deleteEvent(database: Database, member: Member, eventId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    assertEventStatus(await lockEvent(transaction, member, eventId), ['draft', 'canceled', 'ended']);
    await transaction.deleteFrom('events').where('id', '=', eventId).execute();
  });
}
