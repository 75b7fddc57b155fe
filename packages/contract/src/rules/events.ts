import { getCalendarDate, type Instant } from './calendar-dates';
import { formatInstant } from './date-formats';

export const EVENT_STATUSES = ['draft', 'scheduled', 'canceled', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const RSVP_ANSWERS = ['yes', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export const EVENT_FULL_MESSAGE = 'Event full';
export const EVENT_END_MESSAGE = 'The event must end after it starts.';

interface Attendance {
  capacity: number | null;
  attendeeCount: number;
  myAnswer: RsvpAnswer | null;
}

interface EventTimes {
  start: Instant;
  end: Instant;
}

/** Also true at a full event when `myAnswer` is already yes. */
export function canAttendEvent({ capacity, attendeeCount, myAnswer }: Attendance): boolean {
  return capacity === null || attendeeCount < capacity || myAnswer === 'yes';
}

/** Returns `event` as it is after the member gives `answer`. */
export function applyRsvp<Event extends Attendance>(event: Event, answer: RsvpAnswer): Event {
  const otherAttendeeCount = event.attendeeCount - (event.myAnswer === 'yes' ? 1 : 0);
  return { ...event, myAnswer: answer, attendeeCount: otherAttendeeCount + (answer === 'yes' ? 1 : 0) };
}

export function isSingleDayEvent({ start, end }: EventTimes, timeZone: string): boolean {
  return getCalendarDate(start, timeZone) === getCalendarDate(end, timeZone);
}

/** Formats `3:00 PM`, `noon`, or `Sun, Apr 4, 3:00 PM` when the event ends on a later day. */
export function formatEventEnd(event: EventTimes, timeZone: string): string {
  const time = formatInstant(event.end, timeZone, 'time').replace('12:00 PM', 'noon');
  return isSingleDayEvent(event, timeZone)
    ? time
    : `${formatInstant(event.end, timeZone, 'weekday')}, ${time}`;
}
