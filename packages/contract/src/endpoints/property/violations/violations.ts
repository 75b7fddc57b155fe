import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  counterField,
  createRequiredTextField,
  createTextField,
  idField,
  positiveCentsField,
  previewHashField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { nextStepSchema } from '../../../rules/processes';
import { VIOLATION_STAGES, violationFactsSchema } from '../../../rules/property/violation-process';
import {
  VIOLATION_EVENT_KINDS,
  VIOLATION_FILTERS,
  VIOLATION_OUTCOMES,
  VIOLATION_STATUSES,
} from '../../../rules/property/violations';
import { stateLimitEntries } from '../../people/communities';
import { photoDownloadSchema, photoSchema } from '../../platform/attachments';
import {
  letterPreviewSchema,
  letterResponseSchema,
  letterSummarySchema,
} from '../../platform/letters/letters';
import { noticeSummarySchema } from './notices';
import { fixReportSchema } from './owner-view';

const longTextField = v.optional(createTextField(LIMITS.descriptionLength), '');

const ruleFields = {
  category: createRequiredTextField(LIMITS.titleLength, 'Enter a category, like Trash bins.'),
  bylawRef: v.nullish(createTextField(LIMITS.titleLength), ''),
  ruleText: longTextField,
  correctiveAction: longTextField,
};

const violationFields = {
  unitId: idField,
  ...ruleFields,
  description: longTextField,
  /** Defaults to the day on which the violation is logged. */
  observedOn: v.optional(calendarDateField),
  cureBy: v.nullish(calendarDateField, null),
  /** Also saves the rule fields as a saved rule, replacing one with the same category. */
  shouldSaveRule: v.optional(v.boolean(), false),
  /** The `revision` of that saved rule as the user saw it, or null if they saw none. Another one gets `rule_changed`. */
  baseRuleRevision: v.nullish(counterField),
};

const savedRuleSchema = v.object({
  id: v.string(),
  category: v.string(),
  bylawRef: v.string(),
  ruleText: v.string(),
  correctiveAction: v.string(),
  revision: v.number(),
});
export type SavedRule = v.InferOutput<typeof savedRuleSchema>;

/** The fields that a violation shares with a saved rule. */
export const RULE_FIELD_NAMES = ['category', 'bylawRef', 'ruleText', 'correctiveAction'] as const;
export type RuleFields = Pick<SavedRule, (typeof RULE_FIELD_NAMES)[number]>;

export const violationSummarySchema = v.object({
  id: v.string(),
  status: v.picklist(VIOLATION_STATUSES),
  category: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  observedOn: v.string(),
  /** Includes the days by which a late delivery has extended the latest notice. */
  cureBy: v.nullable(v.string()),
  /** True while its notice, or a letter about its hearing or fine, is in To mail. */
  needsMailing: v.boolean(),
  stage: v.picklist(VIOLATION_STAGES),
  /** The board's. In a list, it is null for a draft and once the violation has ended. */
  nextStep: v.nullable(nextStepSchema),
  photos: v.array(photoSchema),
});
export type ViolationSummary = v.InferOutput<typeof violationSummarySchema>;

const violationEventSchema = v.object({
  /** Unique among the events of one `kind`. */
  id: v.number(),
  kind: v.picklist(VIOLATION_EVENT_KINDS),
  detail: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
});
export type ViolationEvent = v.InferOutput<typeof violationEventSchema>;

export const violationSchema = v.object({
  ...violationSummarySchema.entries,
  ...savedRuleSchema.entries,
  description: v.string(),
  ownerNames: v.array(v.string()),
  isFormerOwner: v.boolean(),
  fine: violationFactsSchema.entries.fine,
  /** Newest first. */
  notices: v.array(noticeSummarySchema),
  /** Its other letters, newest first. */
  letters: v.array(v.omit(letterSummarySchema, ['pdfUrl', 'isUnread', 'isTenantCopy'])),
  responses: v.array(letterResponseSchema),
  fixReports: v.array(fixReportSchema),
  facts: violationFactsSchema,
  limitSettings: v.object(stateLimitEntries),
  /** False when this is the caller's own unit and another board member must decide. */
  canDecide: v.boolean(),
  history: v.array(violationEventSchema),
  /** The latest violations that were logged for the same ownership before this one. */
  earlierViolations: v.array(violationSummarySchema),
  today: v.string(),
});
export type Violation = v.InferOutput<typeof violationSchema>;

const violationCountsSchema = v.object({
  awaitingAction: v.number(),
  noticed: v.number(),
  draft: v.number(),
});
export type ViolationCounts = v.InferOutput<typeof violationCountsSchema>;

export const violationEndpoints = defineEndpoints({
  listViolations: {
    method: 'GET',
    url: '/communities/:communityId/violations',
    access: 'board',
    request: v.object({
      ...pageFields,
      filter: v.optional(v.picklist(VIOLATION_FILTERS)),
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: v.object({ ...createPageEntries(violationSummarySchema), counts: violationCountsSchema }),
  },
  createViolation: {
    method: 'POST',
    url: '/communities/:communityId/violations',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...violationFields }),
    response: violationSchema,
  },
  getViolation: {
    method: 'GET',
    url: '/communities/:communityId/violations/:violationId',
    access: 'board',
    response: violationSchema,
  },
  updateViolation: {
    method: 'PUT',
    url: '/communities/:communityId/violations/:violationId',
    access: 'board',
    request: v.object({ ...violationFields, baseRevision: baseRevisionField }),
    response: violationSchema,
  },
  setViolationStatus: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/status',
    access: 'board',
    request: v.object({
      status: v.picklist(VIOLATION_OUTCOMES),
      note: longTextField,
      /** Allowed only with `escalated`, and when `addViolationFine` would be. */
      fineCents: v.nullish(positiveCentsField, null),
    }),
    response: violationSchema,
  },
  previewFine: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/fine/preview',
    access: 'board',
    request: v.object({ amountCents: positiveCentsField }),
    response: letterPreviewSchema,
  },
  /** Posts a fine that needs no further hearing, and issues its letter. */
  addViolationFine: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/fine',
    access: 'board',
    request: v.object({ amountCents: positiveCentsField, previewHash: previewHashField }),
    response: violationSchema,
  },
  uploadViolationPhoto: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/photos',
    access: 'board',
    isUpload: true,
    request: v.object({ id: v.optional(idField) }),
    response: photoSchema,
  },
  downloadViolationPhoto: {
    method: 'GET',
    url: '/communities/:communityId/violations/:violationId/photos/:photoId',
    access: 'board',
    request: photoDownloadSchema,
    response: 'file',
  },
  deleteViolationPhoto: {
    method: 'DELETE',
    url: '/communities/:communityId/violations/:violationId/photos/:photoId',
    access: 'board',
  },
  listSavedRules: {
    method: 'GET',
    url: '/communities/:communityId/saved-rules',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(savedRuleSchema) }),
  },
  createSavedRule: {
    method: 'POST',
    url: '/communities/:communityId/saved-rules',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...ruleFields }),
    response: savedRuleSchema,
  },
  getSavedRule: {
    method: 'GET',
    url: '/communities/:communityId/saved-rules/:ruleId',
    access: 'board',
    response: savedRuleSchema,
  },
  updateSavedRule: {
    method: 'PUT',
    url: '/communities/:communityId/saved-rules/:ruleId',
    access: 'board',
    request: v.object({ ...ruleFields, baseRevision: baseRevisionField }),
    response: savedRuleSchema,
  },
  deleteSavedRule: {
    method: 'DELETE',
    url: '/communities/:communityId/saved-rules/:ruleId',
    access: 'board',
  },
});
