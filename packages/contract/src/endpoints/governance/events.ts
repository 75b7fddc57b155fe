import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  createIntegerField,
  createRequiredTextField,
  createTextField,
  idField,
  instantField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import {
  EVENT_END_MESSAGE,
  EVENT_STATUSES,
  MAX_RSVP_HEAD_COUNT,
  RSVP_ANSWERS,
} from '../../rules/governance/events';
import { LIMITS } from '../../rules/limits';
import { formatNumber } from '../../rules/text';

const MAX_CAPACITY = 100_000;

function createCountField(maxValue: number): v.GenericSchema<number> {
  const message = `Enter a whole number from 1 to ${formatNumber(maxValue)}.`;
  return createIntegerField({ min: 1, max: maxValue }, message);
}

const periodField = v.picklist(['upcoming', 'past']);
export type EventPeriod = v.InferOutput<typeof periodField>;

/** Every editable field but `start` and `end`, which the editor splits into dates and times. */
export const eventFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Give the event a name.'),
  location: v.optional(createTextField(LIMITS.titleLength), ''),
  description: v.optional(createTextField(LIMITS.descriptionLength), ''),
  capacity: v.nullish(createCountField(MAX_CAPACITY), null),
  /** When absent, a new event is published and an existing one keeps its value. */
  published: v.optional(v.boolean()),
};

const eventRequestSchema = v.pipe(
  v.object({
    ...eventFields,
    id: v.optional(idField),
    start: instantField,
    end: instantField,
    baseRevision: baseRevisionField,
  }),
  v.forward(
    v.check(({ start, end }) => end > start, EVENT_END_MESSAGE),
    ['end'],
  ),
);
export type EventRequest = v.InferOutput<typeof eventRequestSchema>;

export const eventSchema = v.object({
  id: v.string(),
  title: v.string(),
  start: v.string(),
  end: v.string(),
  location: v.string(),
  capacity: v.nullable(v.number()),
  published: v.boolean(),
  status: v.picklist(EVENT_STATUSES),
  /** The sum of the head counts of everyone who answered yes. */
  attendeeCount: v.number(),
  myAnswer: v.nullable(v.picklist(RSVP_ANSWERS)),
  /** 0 unless `myAnswer` is yes. */
  myHeadCount: v.number(),
  /** Set for the event that a meeting's notice added. It changes only with its meeting. */
  meetingId: v.nullable(v.string()),
  revision: v.number(),
});
export type CommunityEvent = v.InferOutput<typeof eventSchema>;

const eventDetailSchema = v.object({ ...eventSchema.entries, description: v.string() });
export type EventDetail = v.InferOutput<typeof eventDetailSchema>;

const rsvpSchema = v.object({
  /** The id of the membership. */
  id: v.string(),
  name: v.string(),
  unitLabels: v.array(v.string()),
  answer: v.picklist(RSVP_ANSWERS),
  /** 0 unless `answer` is yes. */
  headCount: v.number(),
});

export const eventEndpoints = defineEndpoints({
  listEvents: {
    method: 'GET',
    url: '/communities/:communityId/events',
    access: 'member',
    request: v.object({ ...pageFields, period: v.optional(periodField) }),
    response: v.object({ ...createPageEntries(eventSchema) }),
  },
  createEvent: {
    method: 'POST',
    url: '/communities/:communityId/events',
    access: 'board',
    request: eventRequestSchema,
    response: eventDetailSchema,
  },
  getEvent: {
    method: 'GET',
    url: '/communities/:communityId/events/:eventId',
    access: 'member',
    response: eventDetailSchema,
  },
  updateEvent: {
    method: 'PUT',
    url: '/communities/:communityId/events/:eventId',
    access: 'board',
    request: eventRequestSchema,
    response: eventDetailSchema,
  },
  publishEvent: {
    method: 'POST',
    url: '/communities/:communityId/events/:eventId/publish',
    access: 'board',
    response: eventDetailSchema,
  },
  cancelEvent: {
    method: 'POST',
    url: '/communities/:communityId/events/:eventId/cancel',
    access: 'board',
    response: eventDetailSchema,
  },
  deleteEvent: {
    method: 'DELETE',
    url: '/communities/:communityId/events/:eventId',
    access: 'board',
  },
  setRsvp: {
    method: 'PUT',
    url: '/communities/:communityId/events/:eventId/rsvp',
    access: 'member',
    request: v.object({
      answer: v.picklist(RSVP_ANSWERS, 'Answer yes or no.'),
      /** The member and their guests. */
      headCount: v.optional(createCountField(MAX_RSVP_HEAD_COUNT)),
    }),
    response: eventDetailSchema,
  },
  listRsvps: {
    method: 'GET',
    url: '/communities/:communityId/events/:eventId/rsvps',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(rsvpSchema), event: eventSchema }),
  },
});
