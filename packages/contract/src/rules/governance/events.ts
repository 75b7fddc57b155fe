import { getCalendarDate, type Instant } from '../calendar-dates';
import { formatInstant } from '../date-formats';

export const EVENT_STATUSES = ['draft', 'scheduled', 'canceled', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const RSVP_ANSWERS = ['yes', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export const MAX_RSVP_HEAD_COUNT = 20;

export const EVENT_FULL_MESSAGE = 'Event full';
export const EVENT_END_MESSAGE = 'The event must end after it starts.';

interface Attendance {
  capacity: number | null;
  attendeeCount: number;
  myAnswer: RsvpAnswer | null;
  myHeadCount: number;
}

export interface Rsvp {
  answer: RsvpAnswer;
  /** Without it, a first yes is for one person, and a repeated yes keeps its count. */
  headCount?: number;
}

interface EventTimes {
  start: Instant;
  end: Instant;
}

/** Returns the largest head count that the member may give. The spots that they already hold count as free. */
export function getMaxHeadCount({ capacity, attendeeCount, myHeadCount }: Attendance): number {
  return Math.min((capacity ?? Infinity) - attendeeCount + myHeadCount, MAX_RSVP_HEAD_COUNT);
}

/** Returns `event` as it is after the member gives `rsvp`. */
export function applyRsvp<Event extends Attendance>(event: Event, rsvp: Rsvp): Event {
  const { answer, headCount = Math.max(event.myHeadCount, 1) } = rsvp;
  const myHeadCount = answer === 'yes' ? headCount : 0;
  const attendeeCount = event.attendeeCount - event.myHeadCount + myHeadCount;
  return { ...event, myAnswer: answer, myHeadCount, attendeeCount };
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
