import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, createRequiredTextField, createTextField, idField } from '../../../fields';
import { MOTION_RESULTS } from '../../../rules/governance/meetings';
import { LIMITS } from '../../../rules/limits';
import { formatNumber } from '../../../rules/text';

const VOTE_COUNT_MESSAGE = 'Enter a whole number.';

/** Null when the votes were not counted. */
const voteCountField = v.nullish(
  v.pipe(
    v.number(VOTE_COUNT_MESSAGE),
    v.integer(VOTE_COUNT_MESSAGE),
    v.minValue(0, VOTE_COUNT_MESSAGE),
    v.maxValue(LIMITS.unitCount, `Enter at most ${formatNumber(LIMITS.unitCount)}.`),
  ),
);

export const motionFields = {
  text: createRequiredTextField(LIMITS.descriptionLength, 'Write down what was moved.'),
  result: v.picklist(MOTION_RESULTS, 'Choose how the vote went.'),
  moverName: v.optional(createTextField(LIMITS.titleLength)),
  seconderName: v.optional(createTextField(LIMITS.titleLength)),
  yesCount: voteCountField,
  noCount: voteCountField,
  abstainCount: voteCountField,
  isConfidential: v.optional(v.boolean()),
};

export const motionSchema = v.object({
  id: v.string(),
  text: v.string(),
  result: v.picklist(MOTION_RESULTS),
  moverName: v.string(),
  seconderName: v.string(),
  yesCount: v.nullable(v.number()),
  noCount: v.nullable(v.number()),
  abstainCount: v.nullable(v.number()),
  /** The earlier meeting whose minutes are approved if the motion passes. */
  minutesMeetingId: v.nullable(v.string()),
  isConfidential: v.boolean(),
  revision: v.number(),
});
export type Motion = v.InferOutput<typeof motionSchema>;

export const motionEndpoints = defineEndpoints({
  createMotion: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/motions',
    access: 'board',
    request: v.object({ ...motionFields, id: v.optional(idField), minutesMeetingId: v.nullish(idField) }),
    response: motionSchema,
  },
  updateMotion: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId/motions/:motionId',
    access: 'board',
    request: v.object({ ...motionFields, baseRevision: baseRevisionField }),
  },
  deleteMotion: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId/motions/:motionId',
    access: 'board',
  },
});
