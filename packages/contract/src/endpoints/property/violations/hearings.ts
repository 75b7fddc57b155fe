import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  calendarDateField,
  createRequiredTextField,
  createTextField,
  idField,
  personNameField,
  positiveCentsField,
  previewHashField,
  timeOfDayField,
} from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { HEARING_OUTCOMES, hearingSchema, MAX_PANEL_SIZE } from '../../../rules/property/hearings';
import { letterPreviewSchema } from '../../platform/letters/letters';
import { violationSchema } from './violations';

const scheduleFields = {
  date: calendarDateField,
  /** In the community's time zone. */
  time: timeOfDayField,
  location: createRequiredTextField(LIMITS.titleLength, 'Say where the hearing is.'),
  /** What the board relies on, apart from the notice and its photos. */
  evidence: v.optional(createTextField(LIMITS.descriptionLength), ''),
};

const decisionFields = {
  outcome: v.picklist(HEARING_OUTCOMES, 'Choose what was decided.'),
  /** Names from `listPanelCandidates`. */
  heardBy: v.pipe(
    v.array(personNameField),
    v.minLength(1, 'Choose who heard it.'),
    v.maxLength(MAX_PANEL_SIZE, `Choose at most ${MAX_PANEL_SIZE} people.`),
  ),
  reason: createRequiredTextField(LIMITS.descriptionLength, 'Give the reason for the decision.'),
  /** Required for `more_time`, and otherwise ignored. */
  cureBy: v.nullish(calendarDateField, null),
  /** Required for `fine`, and otherwise ignored. */
  fineCents: v.nullish(positiveCentsField, null),
};

const panelCandidateSchema = v.object({ name: v.string(), isOnBoard: v.boolean() });
export type PanelCandidate = v.InferOutput<typeof panelCandidateSchema>;

export const hearingEndpoints = defineEndpoints({
  /** An owner asks, or the board records that they did. A violation has one pending hearing, which a repeat returns. */
  requestHearing: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/hearing-requests',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      /** The owner's message, or the board's note of how they asked. */
      text: v.optional(createTextField(LIMITS.descriptionLength), ''),
      /** Only the board's date is used. It defaults to today. */
      requestedOn: v.optional(calendarDateField),
    }),
    response: hearingSchema,
  },
  previewHearingNotice: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/hearing/preview',
    access: 'board',
    request: v.object(scheduleFields),
    response: letterPreviewSchema,
  },
  /** Sets or moves the hearing, and issues its notice. */
  scheduleHearing: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/hearing',
    access: 'board',
    request: v.object({ ...scheduleFields, previewHash: previewHashField }),
    response: violationSchema,
  },
  cancelHearing: {
    method: 'POST',
    url: '/communities/:communityId/hearings/:hearingId/cancel',
    access: 'board',
    request: v.object({ reason: createRequiredTextField(LIMITS.addressLength, 'Say why it is canceled.') }),
    response: violationSchema,
  },
  /** The people who may hear the case, board members first. */
  listPanelCandidates: {
    method: 'GET',
    url: '/communities/:communityId/hearings/:hearingId/panel-candidates',
    access: 'board',
    response: v.object({ candidates: v.array(panelCandidateSchema) }),
  },
  previewDecision: {
    method: 'POST',
    url: '/communities/:communityId/hearings/:hearingId/decision/preview',
    access: 'board',
    request: v.object(decisionFields),
    response: letterPreviewSchema,
  },
  decideHearing: {
    method: 'POST',
    url: '/communities/:communityId/hearings/:hearingId/decision',
    access: 'board',
    request: v.object({ ...decisionFields, previewHash: previewHashField }),
    response: violationSchema,
  },
});
