import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { createRequiredTextField, createTextField, idField } from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { nextStepSchema } from '../../../rules/processes';
import { violationFactsSchema } from '../../../rules/property/violation-process';
import { attachmentIdsField, photoDownloadSchema, photoSchema } from '../../platform/attachments';

/** An owner's report of a fix. Its text is the letter's response with the same id. */
export const fixReportSchema = v.object({ id: v.string(), photos: v.array(photoSchema) });
export type FixReport = v.InferOutput<typeof fixReportSchema>;

/** An open violation of one of the caller's own units. */
export const ownViolationSchema = v.object({
  id: v.string(),
  category: v.string(),
  unitLabel: v.string(),
  /** Its latest letter. */
  letterId: v.string(),
  nextStep: nextStepSchema,
});
export type OwnViolation = v.InferOutput<typeof ownViolationSchema>;

const violationProgressSchema = v.object({
  facts: violationFactsSchema,
  fixReports: v.array(fixReportSchema),
});
export type ViolationProgress = v.InferOutput<typeof violationProgressSchema>;

export const ownerViolationEndpoints = defineEndpoints({
  getViolationProgress: {
    method: 'GET',
    url: '/communities/:communityId/letters/:letterId/violation',
    access: 'member',
    response: violationProgressSchema,
  },
  reportFix: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/fix-reports',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      text: v.optional(createTextField(LIMITS.descriptionLength), ''),
      attachmentIds: attachmentIdsField,
    }),
    response: v.object({ id: v.string() }),
  },
  downloadFixPhoto: {
    method: 'GET',
    url: '/communities/:communityId/fix-reports/:fixReportId/photos/:photoId',
    access: 'member',
    request: photoDownloadSchema,
    response: 'file',
  },
  /** Tells the owner what is left to do. */
  rejectFixReport: {
    method: 'POST',
    url: '/communities/:communityId/fix-reports/:fixReportId/rejection',
    access: 'board',
    request: v.object({ reason: createRequiredTextField(LIMITS.addressLength, 'Say what is left to do.') }),
  },
});
