import {
  calendarDateField,
  EVENT_END_MESSAGE,
  eventFields,
  formatDate,
  formatInstant,
  formatTimeOfDay,
  getCalendarDate,
  getZonedInstant,
  isSingleDayEvent,
  parseTimeOfDay,
  toTimeOfDay,
  type EventDetail,
  type EventRequest,
  type TimeOfDay,
} from '@hoa/contract';
import * as v from 'valibot';
import type { RecordFields } from '../../../components/forms/use-record-merge';

/** Dates and times are wall-clock values in the community's time zone. `endDate` counts only if `isMultiDay`. */
export const eventFormSchema = v.pipe(
  v.object({
    ...eventFields,
    startDate: v.pipe(v.string(), v.nonEmpty('Choose a date.'), calendarDateField),
    startTime: v.string(),
    isMultiDay: v.boolean(),
    endDate: v.string(),
    endTime: v.string(),
  }),
  v.forward(
    v.check(
      ({ isMultiDay, startDate, endDate }) => !isMultiDay || endDate > startDate,
      'Choose a day after it starts.',
    ),
    ['endDate'],
  ),
  v.forward(
    v.check(({ isMultiDay, startTime, endTime }) => isMultiDay || endTime > startTime, EVENT_END_MESSAGE),
    ['endTime'],
  ),
);
export type EventFormInput = v.InferInput<typeof eventFormSchema>;
export type EventFormOutput = v.InferOutput<typeof eventFormSchema>;

export const NEW_EVENT_VALUES: EventFormInput = {
  title: '',
  startDate: '',
  startTime: '18:00',
  isMultiDay: false,
  endDate: '',
  endTime: '20:00',
  location: '',
  description: '',
  capacity: null,
  published: true,
};

export const EVENT_FIELDS: RecordFields<EventFormInput> = {
  title: { label: 'Event name' },
  startDate: { label: 'Date', formatValue: (date) => formatDate(date, 'full') },
  startTime: { label: 'Starts', formatValue: formatTimeOfDay },
  isMultiDay: { label: 'Length', formatValue: (isMultiDay) => (isMultiDay ? 'Several days' : 'One day') },
  endDate: { label: 'Last day', formatValue: (date) => formatDate(date, 'full') },
  endTime: { label: 'Ends', formatValue: formatTimeOfDay },
  location: { label: 'Where is it?' },
  description: { label: 'Details' },
  capacity: { label: 'How many can come?' },
  published: { label: 'Status', formatValue: (isPublished) => (isPublished ? 'Published' : 'Draft') },
};

/** Keeps the duration of a one-day event that moves to `newStartTime`, but does not pass midnight. */
export function getMovedEndTime(
  { isMultiDay, startTime, endTime }: EventFormInput,
  newStartTime: TimeOfDay,
): TimeOfDay {
  if (isMultiDay || endTime <= startTime) {
    return endTime;
  }
  const getTimeMs = (time: TimeOfDay): number => parseTimeOfDay(time).getTime();
  const endMs = getTimeMs(newStartTime) + getTimeMs(endTime) - getTimeMs(startTime);
  return toTimeOfDay(new Date(Math.min(endMs, getTimeMs('23:59'))));
}

export function toFormValues(event: EventDetail, timeZone: string): EventFormInput {
  const { title, location, description, capacity, published } = event;
  return {
    title,
    startDate: getCalendarDate(event.start, timeZone),
    startTime: formatInstant(event.start, timeZone, 'timeOfDay'),
    isMultiDay: !isSingleDayEvent(event, timeZone),
    endDate: getCalendarDate(event.end, timeZone),
    endTime: formatInstant(event.end, timeZone, 'timeOfDay'),
    location,
    description,
    capacity,
    published,
  };
}

export function toEventRequest(values: EventFormOutput, timeZone: string): EventRequest {
  const { startDate, startTime, isMultiDay, endDate, endTime, ...fields } = values;
  return {
    ...fields,
    start: getZonedInstant(startDate, startTime, timeZone),
    end: getZonedInstant(isMultiDay ? endDate : startDate, endTime, timeZone),
  };
}
