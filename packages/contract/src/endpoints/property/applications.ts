import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createRequiredTextField,
  createTextField,
  idField,
  previewHashField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { nextStepSchema } from '../../rules/processes';
import {
  APPLICATION_OUTCOMES,
  APPLICATION_STATUSES,
  APPLICATION_STEP_ACTIONS,
  applicationEventSchema,
  applicationFactsSchema,
} from '../../rules/property/applications';
import { attachmentIdsField, attachmentSchema } from '../platform/attachments';
import { commentRequestSchema, commentSchema } from '../platform/comments';
import { letterPreviewSchema, letterResponseSchema } from '../platform/letters/letters';

/** `closed` includes withdrawn applications. */
export const APPLICATION_FILTERS = ['open', 'approved', 'denied', 'closed'] as const;
export type ApplicationFilter = (typeof APPLICATION_FILTERS)[number];

export const applicationSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  status: v.picklist(APPLICATION_STATUSES),
  unitId: v.string(),
  unitLabel: v.string(),
  /** Null for `isEarlierApproval`. */
  decisionDueDate: v.nullable(v.string()),
  decidedOn: v.nullable(v.string()),
  /** Empty unless it is approved with conditions. */
  conditions: v.string(),
  nextStep: v.nullable(nextStepSchema),
  /** True for a change that was approved before the caller bought the unit. They get only this summary of it. */
  isEarlierApproval: v.boolean(),
});
export type ApplicationSummary = v.InferOutput<typeof applicationSummarySchema>;

const applicationDetailSchema = v.object({
  ...v.pick(applicationSummarySchema, ['id', 'title', 'unitId', 'unitLabel']).entries,
  ...applicationFactsSchema.entries,
  description: v.string(),
  receivedOn: v.string(),
  /** True for a paper application. */
  isEnteredByBoard: v.boolean(),
  ownerNames: v.array(v.string()),
  isOwner: v.boolean(),
  canDecide: v.boolean(),
  /** True when the board's messages also go to its owners on paper. */
  needsPaper: v.boolean(),
  attachments: v.array(attachmentSchema),
  /** Oldest first, like `comments` and `responses`. */
  events: v.array(applicationEventSchema),
  comments: v.array(commentSchema),
  /** What was written about its letters. */
  responses: v.array(letterResponseSchema),
  /** The unit's latest application before this one. Only the board gets it. */
  earlierApplication: v.nullable(applicationSummarySchema),
  revision: v.number(),
});
export type ApplicationDetail = v.InferOutput<typeof applicationDetailSchema>;

const applicationFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Name the change.'),
  description: createRequiredTextField(LIMITS.descriptionLength, 'Describe the change.'),
  attachmentIds: attachmentIdsField,
  /** The day on which a paper application reached the board. An owner's value is ignored. */
  receivedOn: v.optional(calendarDateField),
};

const decisionFields = {
  outcome: v.picklist(APPLICATION_OUTCOMES, 'Choose a decision.'),
  /** The conditions of an approval, or the reason that a denial requires. */
  text: v.optional(createTextField(LIMITS.descriptionLength), ''),
  /** The rule that a denial relies on. Omit it when `text` names the rule. */
  rule: v.optional(createTextField(LIMITS.descriptionLength)),
  /** Replaces the decision whose letter has `letterId`. */
  correction: v.optional(
    v.object({
      letterId: idField,
      reason: createRequiredTextField(LIMITS.addressLength, 'Say what was wrong with the decision.'),
    }),
  ),
};

const decisionSchema = v.object({
  id: v.optional(idField),
  ...decisionFields,
  previewHash: previewHashField,
});

const DENIAL_FIELDS = [
  { key: 'rule', message: 'Name the rule that applies.' },
  { key: 'text', message: 'Give the reason.' },
] as const;

/** One check reports both fields, because a form stops at the first check that fails. */
const denialCheck = v.rawCheck<v.InferOutput<typeof decisionSchema>>(({ dataset, addIssue }) => {
  if (dataset.typed && dataset.value.outcome === 'denied') {
    const input = dataset.value;
    for (const { key, message } of DENIAL_FIELDS.filter((field) => input[field.key] === '')) {
      addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value: '' }] });
    }
  }
});

export const applicationEndpoints = defineEndpoints({
  /** Newest first, except that `open` starts with the earliest deadline. */
  listApplications: {
    method: 'GET',
    url: '/communities/:communityId/architectural-applications',
    access: 'member',
    request: v.object({
      ...pageFields,
      filter: v.optional(v.picklist(APPLICATION_FILTERS)),
      unitId: v.optional(idField),
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: v.object({ ...createPageEntries(applicationSummarySchema), openCount: v.number() }),
  },
  createApplication: {
    method: 'POST',
    url: '/communities/:communityId/architectural-applications',
    access: 'member',
    request: v.object({ id: v.optional(idField), unitId: idField, ...applicationFields }),
    response: applicationDetailSchema,
  },
  getApplication: {
    method: 'GET',
    url: '/communities/:communityId/architectural-applications/:applicationId',
    access: 'member',
    response: applicationDetailSchema,
  },
  updateApplication: {
    method: 'PATCH',
    url: '/communities/:communityId/architectural-applications/:applicationId',
    access: 'member',
    request: v.partial(v.object({ ...applicationFields, baseRevision: baseRevisionField })),
    response: applicationDetailSchema,
  },
  /** For a paper application that was entered by mistake and never decided. */
  deleteApplication: {
    method: 'DELETE',
    url: '/communities/:communityId/architectural-applications/:applicationId',
    access: 'board',
  },
  downloadApplicationAttachment: {
    method: 'GET',
    url: '/communities/:communityId/architectural-applications/:applicationId/attachments/:attachmentId',
    access: 'member',
    response: 'file',
  },
  /** An owner's comment answers the board's question. */
  createApplicationComment: {
    method: 'POST',
    url: '/communities/:communityId/architectural-applications/:applicationId/comments',
    access: 'member',
    request: commentRequestSchema,
    response: commentSchema,
  },
  takeApplicationStep: {
    method: 'POST',
    url: '/communities/:communityId/architectural-applications/:applicationId/steps',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      action: v.picklist(APPLICATION_STEP_ACTIONS, 'Choose a step.'),
      /** Becomes a comment. */
      text: v.optional(createTextField(LIMITS.descriptionLength), ''),
      /** The day on which a request for reconsideration reached the board. An owner's value is ignored. */
      receivedOn: v.optional(calendarDateField),
    }),
    response: applicationDetailSchema,
  },
  previewApplicationDecision: {
    method: 'POST',
    url: '/communities/:communityId/architectural-applications/:applicationId/decision/preview',
    access: 'board',
    request: v.pipe(v.object(decisionFields), denialCheck),
    response: letterPreviewSchema,
  },
  decideApplication: {
    method: 'POST',
    url: '/communities/:communityId/architectural-applications/:applicationId/decision',
    access: 'board',
    request: v.pipe(decisionSchema, denialCheck),
    response: applicationDetailSchema,
  },
});
