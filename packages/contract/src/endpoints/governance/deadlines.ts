import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createIntegerField,
  createRequiredTextField,
  createTextField,
  idField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { RECURRENCE_MONTH_COUNTS } from '../../rules/governance/deadlines';
import { USUAL_DEADLINE_KINDS } from '../../rules/governance/usual-deadlines';
import { LIMITS } from '../../rules/limits';

const DEADLINE_STATUSES = ['open', 'completed'] as const;
export type DeadlineStatus = (typeof DEADLINE_STATUSES)[number];

const LEAD_DAYS_MESSAGE = `Enter a number of days from 0 to ${LIMITS.deadlineLeadDays}.`;
const RECURRENCE_MESSAGE = 'Choose how often it repeats.';

export const deadlineFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Say what has to be done.'),
  dueOn: calendarDateField,
  recurrenceMonths: v.optional(
    v.pipe(v.number(RECURRENCE_MESSAGE), v.values(RECURRENCE_MONTH_COUNTS, RECURRENCE_MESSAGE)),
  ),
  /** A new deadline defaults to `DEFAULT_LEAD_DAYS`. */
  leadDays: v.optional(createIntegerField({ min: 0, max: LIMITS.deadlineLeadDays }, LEAD_DAYS_MESSAGE)),
  note: v.optional(createTextField(LIMITS.descriptionLength)),
};

const referenceFields = {
  /** A board member's. */
  assigneeMembershipId: v.nullish(idField),
  vendorId: v.nullish(idField),
  documentId: v.nullish(idField),
};

/** The board member, vendor or document of a deadline. */
export const deadlineReferenceSchema = v.nullable(v.object({ id: v.string(), name: v.string() }));
export type DeadlineReference = v.InferOutput<typeof deadlineReferenceSchema>;

const deadlineSchema = v.object({
  id: v.string(),
  title: v.string(),
  note: v.string(),
  dueOn: v.string(),
  recurrenceMonths: v.number(),
  leadDays: v.number(),
  /** Becomes null when that member leaves the board. */
  assignee: deadlineReferenceSchema,
  vendor: deadlineReferenceSchema,
  document: deadlineReferenceSchema,
  completedOn: v.nullable(v.string()),
  completedByName: v.nullable(v.string()),
  /** The occurrence that completing this one created. */
  nextOccurrence: v.nullable(v.object({ id: v.string(), dueOn: v.string() })),
  revision: v.number(),
});
export type Deadline = v.InferOutput<typeof deadlineSchema>;

export const deadlineEndpoints = defineEndpoints({
  /** Open deadlines come soonest first, and completed ones most recently completed first. */
  listDeadlines: {
    method: 'GET',
    url: '/communities/:communityId/deadlines',
    access: 'board',
    request: v.object({ ...pageFields, status: v.optional(v.picklist(DEADLINE_STATUSES), 'open') }),
    response: v.object({
      ...createPageEntries(deadlineSchema),
      /** True when the community has any deadline, whatever its status. */
      hasDeadlines: v.boolean(),
    }),
  },
  createDeadline: {
    method: 'POST',
    url: '/communities/:communityId/deadlines',
    access: 'board',
    request: v.object({ ...deadlineFields, ...referenceFields, id: v.optional(idField) }),
    response: deadlineSchema,
  },
  getDeadline: {
    method: 'GET',
    url: '/communities/:communityId/deadlines/:deadlineId',
    access: 'board',
    response: deadlineSchema,
  },
  /** Refused for a completed deadline. */
  updateDeadline: {
    method: 'PATCH',
    url: '/communities/:communityId/deadlines/:deadlineId',
    access: 'board',
    request: v.partial(v.object({ ...deadlineFields, ...referenceFields, baseRevision: baseRevisionField })),
    response: deadlineSchema,
  },
  deleteDeadline: {
    method: 'DELETE',
    url: '/communities/:communityId/deadlines/:deadlineId',
    access: 'board',
  },
  /** Creates the next occurrence of a recurring deadline. A repeat changes nothing. */
  completeDeadline: {
    method: 'POST',
    url: '/communities/:communityId/deadlines/:deadlineId/complete',
    access: 'board',
    response: deadlineSchema,
  },
  /** Deletes the next occurrence, unless that has been changed or completed. A repeat changes nothing. */
  reopenDeadline: {
    method: 'POST',
    url: '/communities/:communityId/deadlines/:deadlineId/reopen',
    access: 'board',
    response: deadlineSchema,
  },
  /** Leaves out each one whose title an open deadline has. */
  listUsualDeadlines: {
    method: 'GET',
    url: '/communities/:communityId/usual-deadlines',
    access: 'board',
    response: v.object({
      items: v.array(
        v.object({
          kind: v.picklist(USUAL_DEADLINE_KINDS),
          title: v.string(),
          dueOn: v.string(),
          isEstimate: v.boolean(),
        }),
      ),
    }),
  },
  /** Skips each of `kinds` that `listUsualDeadlines` leaves out, so a repeat creates nothing. */
  createUsualDeadlines: {
    method: 'POST',
    url: '/communities/:communityId/usual-deadlines',
    access: 'board',
    request: v.object({ kinds: v.array(v.picklist(USUAL_DEADLINE_KINDS)) }),
  },
});
